import crc32 from 'crc-32';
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

const SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const FRAME_BYTES = 12;
const SIGNATURE_CHECKSUM = crc32.bstr('\x89PNG\r\n\x1a\n');
const END_CHECKSUM = crc32.bstr('IEND');

/** A tile needs no checksum from us, since a PNG has one for each of its chunks. */
export function isSoundPng(bytes) {
  if (crc32.buf(bytes.subarray(0, SIGNATURE_BYTES)) !== SIGNATURE_CHECKSUM) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let checksum = null;
  for (let at = SIGNATURE_BYTES; at + FRAME_BYTES <= bytes.length;) {
    const end = at + FRAME_BYTES + view.getUint32(at);
    if (end > bytes.length) return false;
    checksum = view.getInt32(end - 4);
    if (crc32.buf(bytes.subarray(at + 4, end - 4)) !== checksum) return false;
    at = end;
  }
  return checksum === END_CHECKSUM;
}
