// Tiles go out with a palette, which makes them less than half the size: that counts on a weak
// signal and in the phone's cache. sharp can do the same, but takes several times as long.
import { constants, crc32, deflateSync } from 'node:zlib';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { choosePalette } from './choosePalette.js';
import { countShades } from './countShades.js';

const SIZE = TILE_PIXELS;
const COLUMN_BITS = Math.log2(SIZE);
const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const BITS_PER_PIXEL = 8;
const WITH_PALETTE = 3;

function uint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

const chunk = (type, data) => [
  uint32(data.length),
  Buffer.from(type),
  data,
  uint32(crc32(data, crc32(type))),
];

const HEADER = Buffer.from([
  ...uint32(SIZE),
  ...uint32(SIZE),
  BITS_PER_PIXEL,
  WITH_PALETTE,
  0,
  0,
  0,
]);

/** Each row starts with a zero, which says that it is not filtered. */
const rows = new Uint8Array((SIZE + 1) * SIZE);
const rowsView = new DataView(rows.buffer);

function fillRows({ fours, shadesInFours }, colorOfShade) {
  const colorAt = (at) => colorOfShade[shadesInFours[at]];
  rows.fill(0);
  for (let four = 0; four < fours.length; four++) {
    const at = 4 * four;
    const colors =
      (colorAt(at) << 24) | (colorAt(at + 1) << 16) | (colorAt(at + 2) << 8) | colorAt(at + 3);
    const rowsBegun = (fours[four] >> COLUMN_BITS) + 1;
    rowsView.setInt32(fours[four] + rowsBegun, colors);
  }
}

/** PNG's colours are not premultiplied. */
function paletteChunks(colors) {
  const rgb = new Uint8ClampedArray(3 * colors.length);
  const alphas = new Uint8ClampedArray(colors.length);
  colors.forEach((color, index) => {
    alphas[index] = color[3];
    for (let channel = 0; channel < 3; channel++) {
      rgb[3 * index + channel] = (color[channel] * 255) / (color[3] || 1);
    }
  });
  return [...chunk('PLTE', Buffer.from(rgb.buffer)), ...chunk('tRNS', Buffer.from(alphas.buffer))];
}

/** @type {(pixels: import('../raster/pixels.js').Pixels) => Buffer} Makes a PNG. */
export function encodeTile(pixels) {
  const shades = countShades(pixels);
  const { colors, colorOfShade } = choosePalette(shades);
  fillRows(shades, colorOfShade);
  // An overlay is mostly runs of nothing, so looking for other repeats gains it little.
  const isOverlay = 4 * shades.fours.length < pixels.length;
  const strategy = isOverlay ? constants.Z_RLE : constants.Z_DEFAULT_STRATEGY;
  return Buffer.concat([
    PNG_SIGNATURE,
    ...chunk('IHDR', HEADER),
    ...paletteChunks(colors),
    ...chunk('IDAT', deflateSync(rows, { strategy })),
    ...chunk('IEND', Buffer.alloc(0)),
  ]);
}
