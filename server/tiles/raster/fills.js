import { createCanvas, ImageData } from '@napi-rs/canvas';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';

const context = createCanvas(TILE_PIXELS, TILE_PIXELS).getContext('2d');
const below = new ImageData(TILE_PIXELS, TILE_PIXELS);

export const texturedBrush = (texture) => context.createPattern(texture, 'repeat');

/**
 * @param {import('./pixels.js').Pixels} pixels Opaque, as every style with areas has a ground.
 * @param {import('../features/feature.js').Feature[]} areas Holes turn against their outlines.
 * @param {(kind: string) => string | object} brushOfKind A colour, or a `texturedBrush`.
 */
export function fillAreas(pixels, areas, brushOfKind) {
  const bytes = new Uint8Array(pixels.buffer);
  below.data.set(bytes);
  context.reset();
  context.putImageData(below, 0, 0);
  for (const { traits, parts } of areas) {
    context.beginPath();
    for (const xy of parts) {
      context.moveTo(xy[0], xy[1]);
      for (let at = 2; at < xy.length; at += 2) context.lineTo(xy[at], xy[at + 1]);
    }
    context.fillStyle = brushOfKind(traits.kind);
    context.fill();
  }
  bytes.set(context.canvas.data());
}
