import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { CONTOUR_LIFT_M } from '../relief/paintRelief.js';
import { scatter } from '../scatter.js';
import { layOutAlong, MeasuredLine } from './alongLine.js';
import { Candidate } from './candidates.js';

const SEED_SPACING_PX = TILE_PIXELS / 4;
const MOST_STEPS = 5;
const CLOSE_ENOUGH_PX = 0.3;

/**
 * Walks up or down the slope to a height, by Newton's method.
 * @returns The place, with the contour's direction there; or null if it is not near.
 */
function settleOn(surface, heightM, { x, y }, stepsLeft = MOST_STEPS) {
  const here = surface.heightAt(x, y);
  const eastRise = surface.heightAt(x + 1, y) - here;
  const southRise = surface.heightAt(x, y + 1) - here;
  const rise = Math.hypot(eastRise, southRise);
  const gap = (heightM + CONTOUR_LIFT_M - here) / rise;
  if (stepsLeft === 0 || !(Math.abs(gap) < SEED_SPACING_PX)) return null;
  const next = { x: x + (gap * eastRise) / rise, y: y + (gap * southRise) / rise };
  if (Math.abs(gap) >= CLOSE_ENOUGH_PX) return settleOn(surface, heightM, next, stepsLeft - 1);
  return { ...next, cos: -southRise / rise, sin: eastRise / rise };
}

function layOutOnContour(row, look, surface, heightM, middle) {
  const follow = (from, step) =>
    from &&
    settleOn(surface, heightM, { x: from.x + from.cos * step, y: from.y + from.sin * step });
  const step = row.width / 3;
  const [behind, ahead] = [follow(middle, -step), follow(middle, step)];
  const points = [follow(behind, -step), behind, middle, ahead, follow(ahead, step)];
  if (points.includes(null)) return null;
  const line = new MeasuredLine(points.flatMap(({ x, y }) => [x, y]));
  return layOutAlong(row, look, line, line.length / 2);
}

/** Heights for the index contours nearest to some scattered places in a tile. */
export function contourCandidates(look, { intervalM, indexEvery }, surface, { left, top }) {
  const indexM = intervalM * indexEvery;
  const candidates = [];
  for (let y = top; y < top + TILE_PIXELS; y += SEED_SPACING_PX) {
    for (let x = left; x < left + TILE_PIXELS; x += SEED_SPACING_PX) {
      const seed = {
        x: x + scatter(x, y) * SEED_SPACING_PX,
        y: y + scatter(y, x) * SEED_SPACING_PX,
      };
      const heightM = Math.round(surface.heightAt(seed.x, seed.y) / indexM) * indexM;
      const middle = heightM !== 0 && settleOn(surface, heightM, seed);
      if (!middle) continue;
      const label = { look, text: String(heightM), rank: 0 };
      const row = look.set(label.text);
      const layOut = () => layOutOnContour(row, look, surface, heightM, middle);
      candidates.push(new Candidate(label, middle, row.width + row.size, 0, layOut));
    }
  }
  return candidates;
}
