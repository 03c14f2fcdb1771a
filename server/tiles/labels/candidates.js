import { scatter } from '../scatter.js';
import { layOutAlong, layOutPointer, MeasuredLine } from './alongLine.js';
import {
  layOutBesideSymbol,
  layOutBlock,
  layOutShield,
  layOutSymbol,
  setBlock,
} from './layouts.js';

/** Where a name is tried beside its symbol, as steps right and down. */
const SIDES = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
];
/** Where a name without a symbol is tried, in halves of its own width and height. */
const NUDGES = [[0, 0], ...SIDES];
/** Where a name is tried within its stretch of a line, as shares of the room to spare. */
const SHIFTS = [0, -0.4, 0.4, -0.2, 0.2];
/** With less room to spare than this, a further pair of places would hardly differ. */
const ROOM_PER_SHIFT_PX = 70;
/** A shorter line than this many shields is a stub at a junction. */
const LEAST_SHIELD_LENGTHS = 2;
const ROUNDING_PX = 3;
const LOTS = 2 ** 24;

/** One place where a label could go. Of a label's candidates, the first that fits bars the rest. */
export class Candidate {
  /**
   * @param {{look: object, text: string, rank: number}} label
   * @param {{x: number, y: number, along?: number}} anchor In world pixels, and how far along its line.
   * @param {number} reach How far the layout can lie from the anchor.
   * @param {number} choice 0 for the label's best place, and higher for those it would settle for.
   * @param {(candidate: Candidate) => import('./layouts.js').Layout | null} layOut Called only if
   *   the layout is needed, which for most candidates it never is.
   */
  constructor({ look, text, rank }, { x, y, along = 0 }, reach, choice, layOut) {
    this.look = look;
    this.text = text;
    this.rank = rank;
    // Whole numbers need no memory of their own, and a city tile has thousands of candidates around it.
    this.x = x | 0;
    this.y = y | 0;
    this.along = along | 0;
    this.reach = (reach + look.padding + ROUNDING_PX) | 0;
    // Lots are drawn among equals: an order by position would chain labels across the whole map.
    this.turn = ((choice + scatter(this.x, this.y)) * LOTS) | 0;
    this.layOut = layOut;
    this.knownLayout = undefined;
    /** @type {boolean | undefined} */
    this.isShown = undefined;
  }

  get layout() {
    if (this.knownLayout === undefined) this.knownLayout = this.layOut(this);
    return this.knownLayout;
  }
}

const byText = (a, b) => Number(a.text > b.text) - Number(a.text < b.text);

/** Sorts the candidate that wins first. */
export function byPrecedence(a, b) {
  return a.look.order - b.look.order || b.rank - a.rank || a.turn - b.turn || byText(a, b);
}

export function pointCandidates(label, [x, y]) {
  const { look, text } = label;
  const anchor = { x, y };
  if (!look.set || !text) {
    return [new Candidate(label, anchor, look.symbol.clearance, 0, () => layOutSymbol(look, x, y))];
  }
  const block = setBlock(text, look);
  const reach = Math.max(block.width, block.height) + 2 * (look.symbol?.clearance ?? 0);
  const layOut = ([right, down]) =>
    look.symbol
      ? layOutBesideSymbol(block, look, x, y, [right, down])
      : layOutBlock(block, look, x + (right * block.width) / 2, y + (down * block.height) / 2);
  return (look.symbol ? SIDES : NUDGES).map(
    (side, choice) => new Candidate(label, anchor, reach, choice, () => layOut(side)),
  );
}

/** How much of a line a label needs, and how it is laid out at some distance along it. */
function fitToLine({ look, text }, line) {
  if (!look.set) {
    const { size } = look.symbol;
    return {
      length: 3 * size,
      reach: size,
      layOut: ({ along }) => layOutPointer(look, line, along),
    };
  }
  const row = look.set(text);
  const reach = row.width / 2 + row.size + look.lift;
  return look.shield
    ? {
        length: LEAST_SHIELD_LENGTHS * (row.width + row.size),
        reach,
        layOut: ({ x, y }) => layOutShield(row, look, x, y),
      }
    : { length: row.width, reach, layOut: ({ along }) => layOutAlong(row, look, line, along) };
}

const gapToBox = ({ x, y }, box) => Math.max(box[0] - x, box[1] - y, x - box[2], y - box[3]);

/** Cuts a line into stretches about `look.every` long, and tries a few places in those near `box`. */
export function lineCandidates(label, xy, box) {
  const line = new MeasuredLine(xy);
  const { length, reach, layOut } = fitToLine(label, line);
  if (line.length < length) return [];
  const count = Math.max(Math.floor(line.length / Math.max(label.look.every, length)), 1);
  const stretch = line.length / count;
  const spare = stretch - length;
  const choices = Math.min(1 + 2 * Math.floor(spare / ROOM_PER_SHIFT_PX), SHIFTS.length);
  const candidates = [];
  for (let index = 0; index < count; index++) {
    const middle = (index + 0.5) * stretch;
    const stretchesAway = Math.round(gapToBox(line.pointAt(middle), box) / stretch);
    if (stretchesAway > 0) {
      index += stretchesAway - 1;
      continue;
    }
    for (let choice = 0; choice < choices; choice++) {
      const along = middle + SHIFTS[choice] * spare;
      const { x, y } = line.pointAt(along);
      candidates.push(new Candidate(label, { x, y, along }, reach, choice, layOut));
    }
  }
  return candidates;
}
