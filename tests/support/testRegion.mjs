// Small regions for tests, made by the real importer and served by the real app.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '@tarnway/server/http/createApp';
import { importRegion } from '@tarnway/server/region/importRegion';
import { openRegion } from '@tarnway/server/region/openRegion';
import { tileCorners } from '@tarnway/server/region/terrain/tileSource';
import { readSettings } from '@tarnway/server/settings';
import { createMapSketch } from '../../dev/osm/mapSketch.mjs';
import { writeExtract } from '../../dev/osm/writeExtract.mjs';
import { writeTerrainTile } from '../../dev/osm/writeTerrainTile.mjs';
import { samplePath } from './sampleData.mjs';

/**
 * @typedef {object} RegionPlan Either `sample`, or `bbox` with `draw`.
 * @property {'liechtenstein' | 'heidelberg' | 'barcelona'} [sample] A region of SAMPLE_DATA.
 * @property {[number, number, number, number]} [bbox]
 * @property {(sketch: ReturnType<typeof createMapSketch>) => void} [draw]
 * @property {(lon: number, lat: number) => number | null} [heightAt] Leave it out for no terrain.
 */

const QUIET_AND_UNLIMITED = { LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '0' };

let tempRoot;

/** An empty folder that is removed when the process ends. */
export function tempFolder() {
  if (!tempRoot) {
    tempRoot = mkdtempSync(path.join(tmpdir(), 'tarnway-'));
    process.on('exit', () => rmSync(tempRoot, { recursive: true, force: true }));
  }
  return mkdtempSync(tempRoot + path.sep);
}

/** @type {(plan: RegionPlan) => {extract: string, terrain?: string}} The importer's inputs. */
export function regionSources({ sample, bbox, draw, heightAt }) {
  if (sample) {
    const folder = samplePath('regions', sample);
    const extract = path.join(folder, `${sample}.osm.pbf`);
    return sample === 'barcelona' ? { extract } : { extract, terrain: folder };
  }
  const folder = tempFolder();
  const extract = path.join(folder, 'test-region.osm.pbf');
  const sketch = createMapSketch();
  draw(sketch);
  writeExtract(extract, { bbox, ...sketch.elements() });
  if (!heightAt) return { extract };
  for (const corner of tileCorners(bbox)) writeTerrainTile(folder, corner, heightAt);
  return { extract, terrain: folder };
}

/** @param {RegionPlan} plan */
export async function importTestRegion(plan) {
  const dataDir = tempFolder();
  await importRegion({ ...regionSources(plan), dataDir });
  const region = openRegion(dataDir);
  return { region, dataDir, close: region.close };
}

/** Serves an Express app or a plain request handler on a free loopback port. */
export async function listenOnLoopback(handler) {
  // After a long pause of this process, the server would close a connection just as it is reused.
  const server = createServer({ keepAliveTimeout: 0 }, handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}

/**
 * `get` and `post` resolve to fetch's Response.
 * @param {RegionPlan & {env?: Record<string, string>, logger?: object}} plan
 */
export async function serveTestRegion({ env, logger, ...plan }) {
  const { region, dataDir } = await importTestRegion(plan);
  const settings = readSettings({ ...QUIET_AND_UNLIMITED, DATA_DIR: dataDir, ...env });
  const api = createApp({ region, settings, logger });
  const { url, close } = await listenOnLoopback(api.app);
  const headers = { 'Content-Type': 'application/json' };
  return {
    url,
    region,
    dataDir,
    get: (route) => fetch(url + route),
    post: (route, json) =>
      fetch(url + route, { method: 'POST', headers, body: JSON.stringify(json) }),
    async close() {
      await close();
      await api.close();
      region.close();
    },
  };
}
