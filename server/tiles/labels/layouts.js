// How a label is laid out, in world pixels.
import { sumBy } from '@tarnway/core/numbers';

/**
 * @typedef {{sign: import('./signs.js').Sign, inks: object, x: number, y: number, cos: number,
 *   sin: number}} Print `inks` has the ink of the sign's `body`, and of its `halo` if any.
 *
 * @typedef {object} Layout
 * @property {() => Print[]} prints Made when asked for, since most layouts are never shown.
 * @property {import('../tileView.js').Box[]} boxes The room that it keeps to itself.
 * @property {import('../tileView.js').Box} bounds The box around those.
 */

/** No label reaches farther than this from its anchor, so neither does its effect on others. */
export const MOST_REACH_PX = 240;

const LINE_HEIGHT = 1.15;
const LONGEST_UNBROKEN = 16;
/** Above and below, the space between lines already keeps a name off its symbol. */
const SIDE_GAP_PX = 3;
const SHIELD_PADDING_PX = 5;

const boxAround = (x, y, halfWidth, halfHeight) => [
  x - halfWidth,
  y - halfHeight,
  x + halfWidth,
  y + halfHeight,
];

/** @returns {Layout} */
export function layoutOf(prints, boxes) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const box of boxes) {
    for (let axis = 0; axis < 2; axis++) {
      bounds[axis] = Math.min(bounds[axis], box[axis]);
      bounds[axis + 2] = Math.max(bounds[axis + 2], box[axis + 2]);
    }
  }
  return { prints, boxes, bounds };
}

export const squareAround = (x, y, half) => boxAround(x, y, half, half);

const upright = (sign, inks, x, y) => ({ sign, inks, x, y: Math.round(y), cos: 1, sin: 0 });

const printsOfRow = ({ letters, width }, inks, middleX, y) =>
  letters().map(({ sign, middle }) => upright(sign, inks, middleX - width / 2 + middle, y));

/** Breaks a long name at the space or hyphen nearest its middle. */
function breakName(name) {
  const breaks = [...name.matchAll(/[ -]/g)].map(({ index }) => index + 1);
  if (name.length <= LONGEST_UNBROKEN || breaks.length === 0) return [name];
  const offMiddle = (at) => Math.abs(at - name.length / 2);
  const at = breaks.reduce((best, next) => (offMiddle(next) < offMiddle(best) ? next : best));
  return [name.slice(0, at).trim(), name.slice(at).trim()];
}

/** Sets a name, and below it the note that follows a line break. */
export function setBlock(text, look) {
  const [name, note] = text.split('\n');
  const rows = breakName(name).filter(Boolean).map(look.set);
  if (note) rows.push(look.setNote(note));
  return {
    rows,
    width: Math.max(...rows.map((row) => row.width)),
    height: sumBy(rows, (row) => row.size * LINE_HEIGHT),
  };
}

export function layOutBlock({ rows, height }, look, x, y) {
  const middles = [];
  const boxes = [];
  let top = y - height / 2;
  for (const row of rows) {
    const half = (row.size * LINE_HEIGHT) / 2;
    middles.push(top + half);
    boxes.push(boxAround(x, top + half, row.width / 2 + look.padding, half + look.padding));
    top += 2 * half;
  }
  const prints = () => rows.flatMap((row, i) => printsOfRow(row, look.inks, x, middles[i]));
  return layoutOf(prints, boxes);
}

export function layOutSymbol({ symbol, padding }, x, y) {
  return layoutOf(
    () => [upright(symbol.sign, symbol.inks, Math.round(x), y)],
    [squareAround(x, y, Math.max(symbol.clearance, symbol.size / 2 + padding))],
  );
}

/** @param {[number, number]} side Which way the text lies from the symbol, as steps right and down. */
export function layOutBesideSymbol(block, look, x, y, [right, down]) {
  const { clearance } = look.symbol;
  const textX = x + right * (clearance + SIDE_GAP_PX + block.width / 2);
  const text = layOutBlock(block, look, textX, y + down * (clearance + block.height / 2));
  const symbol = layOutSymbol(look, x, y);
  return layoutOf(() => [...symbol.prints(), ...text.prints()], [...symbol.boxes, ...text.boxes]);
}

export function layOutShield(row, { shield, inks, padding }, x, y) {
  const width = 2 * Math.round(Math.max(row.width / 2 + SHIELD_PADDING_PX, shield.height / 2));
  const middleX = Math.round(x);
  const plate = upright(shield.signOf(width), shield.inks, middleX, y);
  return layoutOf(
    () => [plate, ...printsOfRow(row, inks, middleX, y)],
    [boxAround(x, y, width / 2 + padding, shield.height / 2 + padding)],
  );
}
