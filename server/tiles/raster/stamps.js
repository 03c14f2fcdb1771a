// Letters and symbols are drawn once by Skia, and from then on pressed onto tiles like stamps.
import { createCanvas } from '@napi-rs/canvas';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import * as pixelMaths from './pixels.js';

const { blend, shareOf } = pixelMaths;

/**
 * @typedef {object} Stamp Its lengths are in grains.
 * @property {Uint8Array} mask How much it covers, up to 255, of a pixel centred on each grain.
 * @property {number} width
 * @property {number} height
 * @property {number} left Where its corner lies, measured from its anchor, like `top`.
 * @property {number} top
 */

const SIZE = TILE_PIXELS;
/** Grains to a pixel. They keep a stamp sharp at any angle, with one look-up for each pixel. */
const GRAINS = 3;
/** Room around a drawing for its soft edge. */
const SPARE_GRAINS = 2;
const BYTES_PER_PIXEL = 4;
/** Places on a stamp are counted in whole numbers, with this many bits below a grain. */
const FRACTION_BITS = 16;
const ONE_GRAIN = 1 << FRACTION_BITS;

/** Blurs one of every `stride` values with those that lie `step` places before and after it. */
function averagedWithNeighbours(values, stride, step) {
  const averaged = new Uint8Array(Math.ceil(values.length / stride));
  for (let at = step; at < averaged.length - step; at++) {
    const sum = values[(at - step) * stride] + values[at * stride] + values[(at + step) * stride];
    averaged[at] = (sum / GRAINS) | 0;
  }
  return averaged;
}

/**
 * @param {import('../tileView.js').Box} box What the drawing takes around its anchor, in pixels.
 * @param {(context: import('@napi-rs/canvas').SKRSContext2D) => void} draw
 * @returns {Stamp}
 */
export function cutStamp(box, draw) {
  const [left, top] = box.slice(0, 2).map((side) => Math.floor(side * GRAINS) - SPARE_GRAINS);
  const [right, bottom] = box.slice(2).map((side) => Math.ceil(side * GRAINS) + SPARE_GRAINS);
  const [width, height] = [right - left, bottom - top];
  const context = createCanvas(width, height).getContext('2d');
  context.setTransform(GRAINS, 0, 0, GRAINS, -left, -top);
  draw(context);
  const alphas = new Uint8Array(context.canvas.data()).subarray(BYTES_PER_PIXEL - 1);
  const mask = averagedWithNeighbours(averagedWithNeighbours(alphas, BYTES_PER_PIXEL, 1), 1, width);
  return { mask, width, height, left, top };
}

/** Presses a stamp with its anchor at `x`, `y`, turned by the angle with this `cos` and `sin`. */
export function pressStamp(pixels, stamp, ink, { x, y, cos, sin }) {
  const { mask, left, top } = stamp;
  // Marked as whole numbers here, or V8 checks that for each pixel.
  const width = stamp.width | 0;
  const height = stamp.height | 0;
  const color = ink.color | 0;
  const strength = ink.strength | 0;
  const middleX = x + ((left + width / 2) * cos - (top + height / 2) * sin) / GRAINS;
  const middleY = y + ((left + width / 2) * sin + (top + height / 2) * cos) / GRAINS;
  const reachX = (width * Math.abs(cos) + height * Math.abs(sin)) / GRAINS / 2;
  const reachY = (width * Math.abs(sin) + height * Math.abs(cos)) / GRAINS / 2;
  const firstColumn = Math.max(Math.round(middleX - reachX), 0) | 0;
  const endColumn = Math.min(Math.round(middleX + reachX), SIZE) | 0;
  const endRow = Math.min(Math.round(middleY + reachY), SIZE) | 0;
  const acrossStep = (cos * GRAINS * ONE_GRAIN) | 0;
  const downStep = (-sin * GRAINS * ONE_GRAIN) | 0;
  const startX = (firstColumn + 0.5 - x) * GRAINS;

  for (let row = Math.max(Math.round(middleY - reachY), 0) | 0; row < endRow; row++) {
    const startY = (row + 0.5 - y) * GRAINS;
    let across = ((startX * cos + startY * sin - left) * ONE_GRAIN) | 0;
    let down = ((startY * cos - startX * sin - top) * ONE_GRAIN) | 0;
    for (let place = row * SIZE + firstColumn; place < row * SIZE + endColumn; place++) {
      // Unsigned, so that what lies before the stamp seems to lie far beyond it.
      const grainX = across >>> FRACTION_BITS;
      const grainY = down >>> FRACTION_BITS;
      across += acrossStep;
      down += downStep;
      if (grainX >= width || grainY >= height) continue;
      const cover = mask[grainY * width + grainX];
      // The top bit is added so that a mask's 255 counts as a whole share.
      const share = shareOf(cover + (cover >> 7), strength);
      pixels[place] = blend(pixels[place], color, share);
    }
  }
}
