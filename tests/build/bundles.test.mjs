import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { exportApp } from '../../dev/expoCli.mjs';
import { tempFolder } from '../support/testRegion.mjs';

const NOT_FOR_PHONES = /^\/(dev|tests|bench|server)\/|\/node_modules\/(leaflet|idb|express)\//;

/** ESLint keeps these out of our own code, and this out of the libraries. */
const NOT_IN_HERMES =
  /\.toSorted\(|\b(Object|Map)\.groupBy\(|Array\.fromAsync\(|\.(keys|values|entries)\(\)\.(map|filter|toArray)\(|new Intl\.(?!Collator|DateTimeFormat|NumberFormat)|WebAssembly\.\w+\(/;

test('both phone bundles hold the real drivers, nothing from dev/, and nothing that Hermes lacks', async () => {
  const output = tempFolder();
  // Bytecode would add over a minute, and its compiler is not built for Linux on Arm.
  const plain = ['--no-bytecode', '--no-minify', '--source-maps'];
  await exportApp(['-p', 'android', '-p', 'ios', ...plain, '--output-dir', output]);

  for (const platform of ['android', 'ios']) {
    const folder = path.join(output, '_expo/static/js', platform);
    const sourceMap = readdirSync(folder).find((name) => name.endsWith('.map'));
    const { sources, sourcesContent } = JSON.parse(
      readFileSync(path.join(folder, sourceMap), 'utf8'),
    );
    assert.ok(sources.includes('/drivers/map/GoogleSurface.js'), `${platform} has the map driver`);
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
    );
    assert.deepEqual(
      sources.filter((_, index) => NOT_IN_HERMES.test(sourcesContent[index])),
      [],
    );
  }
});
