import { workerData } from 'piscina';
import Database from 'better-sqlite3';
import { createTerrain } from '@tarnway/core/terrain/terrain';
import { encodeTile } from './encode/encodeTile.js';
import { createPainter } from './paint/createPainter.js';

const { file, info, grid, styles } = workerData;
const db = new Database(file, { readonly: true });
const paint = createPainter({ db, info, terrain: createTerrain(grid) });

/** Loading this module has opened the region, so nothing is left to do. */
export function open() {}

export default function drawTile({ layer, ...address }) {
  // A copy, because a small Buffer would take the whole of Node's buffer pool with it.
  return new Uint8Array(encodeTile(paint(styles[layer], address)));
}
