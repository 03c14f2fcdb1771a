import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

const folder = mkdtempSync(path.join(tmpdir(), 'tarnway-gpx-'));
after(() => rmSync(folder, { recursive: true }));

function runOn(content) {
  const file = path.join(folder, 'Walk.gpx');
  writeFileSync(file, content);
  const tool = path.join(import.meta.dirname, 'gpx.mjs');
  return spawnSync(process.execPath, [tool, file], { encoding: 'utf8' });
}

test('the tool prints what a file holds', () => {
  const at = 'lat="47" lon="9"';
  const track = `<trk><trkseg><trkpt ${at}/></trkseg></trk>`;
  const { stdout } = runOn(`<gpx><wpt ${at}/><rte><rtept ${at}/></rte>${track}</gpx>`);
  assert.deepEqual(JSON.parse(stdout), {
    tracks: [{ name: 'Walk', points: 1, segments: 1, distanceM: 0, ascentM: 0, durationS: null }],
    routes: [{ name: 'Walk', points: 1, distanceM: 0 }],
    bookmarks: 1,
  });
});

test('a refusal goes to stderr, with exit code 1', () => {
  const { status, stdout, stderr } = runOn('<gpx><trk>');
  assert.deepEqual([status, stdout, stderr], [1, '', 'Not a valid GPX file\n']);
});
