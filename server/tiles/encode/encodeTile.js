// Tiles go out with a palette, which makes them a third of the size: that counts on a weak signal
// and in the phone's cache. sharp can do the same, but takes several times as long as the drawing.
import { crc32, deflateSync } from 'node:zlib';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { choosePalette } from './choosePalette.js';
import { countShades } from './countShades.js';

export const COMPRESSION_LEVEL = 2;

const SIZE = TILE_PIXELS;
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

function fillRows(shadeOfPixel, colorOfShade) {
  for (let y = 0; y < SIZE; y++) {
    for (let place = y * SIZE; place < (y + 1) * SIZE; place++) {
      rows[place + y + 1] = colorOfShade[shadeOfPixel[place]];
    }
  }
}

/**
 * @param {import('../raster/pixels.js').Pixels} pixels They are overwritten.
 * @returns {Buffer} A PNG.
 */
export function encodeTile(pixels) {
  const { colors, colorOfShade } = choosePalette(countShades(pixels));
  fillRows(pixels, colorOfShade);
  const unmultiplied = colors.flatMap(([red, green, blue, alpha]) =>
    [red, green, blue].map((value) => Math.min(Math.round((value * 255) / (alpha || 1)), 255)),
  );
  return Buffer.concat([
    PNG_SIGNATURE,
    ...chunk('IHDR', HEADER),
    ...chunk('PLTE', Buffer.from(unmultiplied)),
    ...chunk('tRNS', Buffer.from(colors.map((color) => Math.round(color[3])))),
    ...chunk('IDAT', deflateSync(rows, { level: COMPRESSION_LEVEL })),
    ...chunk('IEND', Buffer.alloc(0)),
  ]);
}
