import { MIN_TILE_ZOOM } from '../cartography/layers.js';
import { CELL_ZOOM, columnOf, rowOf } from './cells.js';

/** It shows every trail. The next zoom would make an area three times as large. */
export const DEEPEST_AREA_ZOOM = 15;
export const MAX_TILES_PER_PACK = 16;

/** The `z/x/y` of each tile that shows a part of the cells, the widest first. */
export function tilesOfCells(cells) {
  const tiles = new Set();
  for (let zoom = MIN_TILE_ZOOM; zoom <= DEEPEST_AREA_ZOOM; zoom++) {
    const scale = 2 ** (zoom - CELL_ZOOM);
    for (const cell of cells) {
      const [left, top] = [columnOf(cell) * scale, rowOf(cell) * scale];
      for (let x = Math.floor(left); x < left + scale; x++) {
        for (let y = Math.floor(top); y < top + scale; y++) tiles.add(`${zoom}/${x}/${y}`);
      }
    }
  }
  return [...tiles];
}
