// Letters and symbols are drawn once by Skia, and from then on pressed onto tiles like stamps.
import { createCanvas } from '@napi-rs/canvas';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { blend, FULL } from './pixels.js';

/**
 * @typedef {object} Stamp
 * @property {Uint8Array} mask How much of each pixel it covers, up to 255, row by row.
 * @property {number} width
 * @property {number} height
 * @property {number} left Where its corner lies, measured from its anchor, like `top`.
 * @property {number} top
 */

const SIZE = TILE_PIXELS;
const MASK_FULL = 255;

/**
 * @param {import('../tileView.js').Box} box What to keep of the drawing, around its anchor.
 * @param {(context: import('@napi-rs/canvas').SKRSContext2D) => void} draw
 * @returns {Stamp}
 */
export function cutStamp(box, draw) {
  const left = Math.floor(box[0]);
  const top = Math.floor(box[1]);
  const width = Math.ceil(box[2]) - left;
  const height = Math.ceil(box[3]) - top;
  const context = createCanvas(width, height).getContext('2d');
  context.translate(-left, -top);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  draw(context);
  const { data } = context.getImageData(0, 0, width, height);
  const mask = new Uint8Array(width * height);
  for (let place = 0; place < mask.length; place++) mask[place] = data[4 * place + 3];
  return { mask, width, height, left, top };
}

/** The stamp without its empty margins, but for one pixel that sampling fades into. */
export function trimStamp(stamp) {
  let [firstX, firstY, lastX, lastY] = [stamp.width, stamp.height, 0, 0];
  stamp.mask.forEach((share, place) => {
    if (share === 0) return;
    firstX = Math.min(firstX, (place % stamp.width) - 1);
    lastX = Math.max(lastX, (place % stamp.width) + 1);
    lastY = Math.floor(place / stamp.width) + 1;
    firstY = Math.min(firstY, lastY - 2);
  });
  const width = Math.max(lastX - firstX + 1, 0);
  const height = Math.max(lastY - firstY + 1, 0);
  const mask = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = (firstY + row) * stamp.width + firstX;
    mask.set(stamp.mask.subarray(start, start + width), row * width);
  }
  return { mask, width, height, left: stamp.left + firstX, top: stamp.top + firstY };
}

function sample(mask, width, across, down) {
  const column = across | 0;
  const row = down | 0;
  const at = row * width + column;
  const upper = mask[at] + (mask[at + 1] - mask[at]) * (across - column);
  const lower = mask[at + width] + (mask[at + width + 1] - mask[at + width]) * (across - column);
  return upper + (lower - upper) * (down - row);
}

/** Presses a stamp with its anchor at `x`, `y`, turned by the angle whose `cos` and `sin` these are. */
export function pressStamp(pixels, stamp, { color, strength }, { x, y, cos, sin }) {
  const { mask, width, height, left, top } = stamp;
  const middleX = x + (left + width / 2) * cos - (top + height / 2) * sin;
  const middleY = y + (left + width / 2) * sin + (top + height / 2) * cos;
  const reachX = (width * Math.abs(cos) + height * Math.abs(sin)) / 2;
  const reachY = (width * Math.abs(sin) + height * Math.abs(cos)) / 2;
  const firstColumn = Math.max(Math.round(middleX - reachX), 0) | 0;
  const endColumn = Math.min(Math.round(middleX + reachX), SIZE) | 0;
  const endRow = Math.min(Math.round(middleY + reachY), SIZE) | 0;
  const gain = strength / MASK_FULL;

  for (let row = Math.max(Math.round(middleY - reachY), 0) | 0; row < endRow; row++) {
    const rowAcross = (0.5 - x) * cos + (row + 0.5 - y) * sin - left - 0.5;
    const rowDown = (row + 0.5 - y) * cos - (0.5 - x) * sin - top - 0.5;
    for (let column = firstColumn; column < endColumn; column++) {
      const across = rowAcross + column * cos;
      const down = rowDown - column * sin;
      if (across < 0 || down < 0 || across >= width - 1 || down >= height - 1) continue;
      const share = (sample(mask, width, across, down) * gain + 0.5) | 0;
      if (share === 0) continue;
      const place = row * SIZE + column;
      pixels[place] = share === FULL ? color : blend(pixels[place], color, share);
    }
  }
}
