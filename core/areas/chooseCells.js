import { bboxCenter, bboxesOverlap, bboxOfLine, growBbox, sharedBbox } from '../geo/bbox.js';
import { polygonsTouch, ringContains } from '../geo/polygon.js';
import { inBatches } from '../jobs/runInSlices.js';
import { bboxOfCell, cellOf, cellsInBbox, cellWidthM, toGrid } from './cells.js';
import { isTooLarge, isTooWide } from './limits.js';

/** A corridor reaches at least this far to each side of its line. */
export const CORRIDOR_M = 1000;

const STEPS_PER_CELL = 16;
const POINTS_PER_BATCH = 500;

function addBox(cells, [left, top, right, bottom], reach) {
  for (let x = Math.floor(left - reach); x <= right + reach; x++) {
    for (let y = Math.floor(top - reach); y <= bottom + reach; y++) cells.add(cellOf(x, y));
  }
}

/** A job that answers the set of cells within `reachM` of a line. */
export function* cellsAlong(line, reachM = 0) {
  const cells = new Set();
  let from = toGrid(line[0]);
  yield* inBatches(line.length, POINTS_PER_BATCH, (start, end) => {
    for (let i = start; i < end; i++) {
      const to = toGrid(line[i]);
      const reach = reachM / cellWidthM(line[i][1]);
      let stepsLeft = 1 + Math.floor(Math.hypot(to[0] - from[0], to[1] - from[1]) * STEPS_PER_CELL);
      for (; stepsLeft > 0; stepsLeft--) {
        const next = from.map((value, axis) => value + (to[axis] - value) / stepsLeft);
        addBox(cells, bboxOfLine([from, next]), reach);
        from = next;
      }
    }
  });
  return cells;
}

function* cellsOfPolygon(ring, candidates) {
  const cells = yield* cellsAlong([...ring, ring[0]]);
  yield* inBatches(candidates.length, 1, (i) => {
    if (ringContains(ring, bboxCenter(bboxOfCell(candidates[i])))) cells.add(candidates[i]);
  });
  return cells;
}

function* cellsOfShape({ ring, line }, candidates) {
  if (!ring && !line) return candidates;
  const touched = yield* ring ? cellsOfPolygon(ring, candidates) : cellsAlong(line, CORRIDOR_M);
  return candidates.filter((cell) => touched.has(cell));
}

const bboxOfShape = ({ bbox, ring, line }) =>
  bbox ?? (ring ? bboxOfLine(ring) : growBbox(bboxOfLine(line), CORRIDOR_M));

/**
 * A job that answers the cells to download for a shape, as far as it lies in the region.
 *
 * @param {{bbox: number[]} | {ring: number[][]} | {line: number[][]}} shape
 * @returns {import('../jobs/runInSlices.js').Job<
 *   {cells: number[], leavesRegion: boolean} | {refusal: 'outsideRegion' | 'tooLarge'}>}
 */
export function* chooseCells(shape, { bbox: regionBbox, outline }) {
  const whole = bboxOfShape(shape);
  if (!bboxesOverlap(whole, regionBbox)) return { refusal: 'outsideRegion' };
  const mapped = sharedBbox(whole, regionBbox);
  if (isTooWide(mapped)) return { refusal: 'tooLarge' };
  const cells = yield* cellsOfShape(shape, [...cellsInBbox(mapped)]);
  const isMapped = (cell) => polygonsTouch(outline, bboxOfCell(cell));
  if (!cells.some(isMapped)) return { refusal: 'outsideRegion' };
  if (isTooLarge(cells)) return { refusal: 'tooLarge' };
  const isCut = mapped.some((side, i) => side !== whole[i]);
  return { cells, leavesRegion: isCut || !cells.every(isMapped) };
}
