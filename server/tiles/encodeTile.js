import sharp from 'sharp';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';

const RAW = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 };

/** @type {(rgba: Uint8ClampedArray) => Promise<Buffer>} */
export function encodeTile(rgba) {
  return sharp(rgba, { raw: RAW }).png({ compressionLevel: 3 }).toBuffer();
}
