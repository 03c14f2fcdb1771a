import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { Router } from 'express';
import { AREA_FORMAT, encodePack, PIECE_BYTES } from '@tarnway/core/areas/areaFiles';
import { tilesOfCells } from '@tarnway/core/areas/areaTiles';
import { sumBy } from '@tarnway/core/numbers';
import { busy, createQueue } from '../http/queue.js';
import { addressOf } from './addressOf.js';
import { createRequestReader } from './areaRequests.js';
import { createAreaCutter } from './createAreaCutter.js';
import { sampleTiles } from './sampleTiles.js';

const gzip = promisify(zlib.gzip);

/** Under full load, about as many packs as are drawn in half the time that the app waits for one. */
export const MOST_OPEN_CALLS = 12;
const RETRY_AFTER_S = 5;

/**
 * `POST /areas/manifest`, `/areas/file` and `/areas/tiles`: all that a phone needs to go offline.
 *
 * @param {object} parts
 * @param {import('../region/openRegion.js').Region} parts.region
 * @param {import('@tarnway/core/routing/graph').Graph} parts.graph
 * @param {ReturnType<import('../tiles/createTileService.js').createTileService>} parts.tiles
 */
export function createAreaService({ region, graph, tiles }) {
  const read = createRequestReader(region.info);
  const cutter = createAreaCutter({ region, graph });
  const calls = createQueue({
    atOnce: MOST_OPEN_CALLS,
    waiting: 0,
    refusal: () => busy('Too many areas are being downloaded.', RETRY_AFTER_S),
  });

  /** Once the caller has gone, the tiles that were not begun are left out. */
  async function drawAll(layer, paths, response) {
    const wanted = paths.map((path) => ({ layer, ...addressOf(path) }));
    const pictures = await tiles.store.forDownload(wanted, response);
    return pictures.filter(Boolean).map(({ png }) => png);
  }

  async function estimateTiles({ cells, layers }, response) {
    const all = tilesOfCells(cells);
    const sample = sampleTiles(all, region.info.outline);
    const estimates = layers.map(async (layer) => {
      const pngs = await drawAll(layer, sample, response);
      const sampleBytes = sumBy(pngs, (png) => png.length);
      return [layer, Math.round((sampleBytes * all.length) / sample.length)];
    });
    return Object.fromEntries(await Promise.all(estimates));
  }

  async function sendManifest(body, response) {
    const wish = read.manifestRequest(body);
    const [cut, tileBytes] = await Promise.all([
      cutter.cut(wish.cells),
      estimateTiles(wish, response),
    ]);
    const files = Object.entries(cut.files).map(([name, { content, checksum }]) => [
      name,
      { bytes: content.length, checksum },
    ]);
    response.json({
      format: AREA_FORMAT,
      version: region.info.version,
      name: cut.name,
      files: Object.fromEntries(files),
      tileBytes,
    });
  }

  async function sendPiece(body, response) {
    const { cells, name, offset } = read.fileRequest(body);
    const { content } = (await cutter.cut(cells)).files[name];
    const packed = await gzip(content.subarray(offset, offset + PIECE_BYTES));
    response.type('bin').set('Content-Encoding', 'gzip').end(packed);
  }

  async function sendTiles(body, response) {
    const { layer, tiles: paths } = read.tilesRequest(body);
    const pngs = await drawAll(layer, paths, response);
    response.type('bin').end(encodePack(pngs));
  }

  const unlessBusy = (send) => (request, response) => calls.run(() => send(request.body, response));

  const router = Router()
    .post('/areas/manifest', unlessBusy(sendManifest))
    .post('/areas/file', unlessBusy(sendPiece))
    .post('/areas/tiles', unlessBusy(sendTiles));
  return { router, close: cutter.close };
}
