import assert from 'node:assert/strict';
import sharp from 'sharp';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';

/** `#RRGGBB` as `[red, green, blue]`. */
export const rgbOf = (hex) => [...Buffer.from(hex.slice(1), 'hex')];

/** The greatest difference in any channel that the first colour has. */
export const colorGap = (a, b) => Math.max(...a.map((value, at) => Math.abs(value - b[at])));

/** @returns {Promise<Buffer>} Red, green, blue and alpha of each pixel of a tile, row by row. */
export async function decodeTile(response) {
  assert.equal(response.status, 200);
  assert.equal(response.headers.get('Content-Type'), 'image/png');
  const picture = sharp(await response.arrayBuffer()).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height], [TILE_PIXELS, TILE_PIXELS]);
  return data;
}

/**
 * Fetches the tiles within half a tile of a world pixel.
 * @returns {Promise<(right: number, down: number) => number[]>} The colour at a step from there.
 */
export async function pixelsAround(server, layer, zoom, [middleX, middleY]) {
  const tileOf = (pixel) => Math.floor(pixel / TILE_PIXELS);
  const tilesAround = (pixel) =>
    new Set([tileOf(pixel - TILE_PIXELS / 2), tileOf(pixel + TILE_PIXELS / 2 - 1)]);
  const tiles = new Map();
  for (const x of tilesAround(middleX)) {
    for (const y of tilesAround(middleY)) {
      const response = await server.get(`/tiles/${layer}/${zoom}/${x}/${y}`);
      tiles.set(`${x}/${y}`, await decodeTile(response));
    }
  }
  return (right, down) => {
    const [x, y] = [middleX + right, middleY + down];
    const start = 4 * ((y % TILE_PIXELS) * TILE_PIXELS + (x % TILE_PIXELS));
    return [...tiles.get(`${tileOf(x)}/${tileOf(y)}`).subarray(start, start + 4)];
  };
}
