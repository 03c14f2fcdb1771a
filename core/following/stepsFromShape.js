import { bearingDeg, pointGapM, turnBetweenDeg } from '../geo/distance.js';
import { simplifyLine } from '../geo/simplify.js';
import { inBatches } from '../jobs/runInSlices.js';
import { turnType } from '../routing/plan/judgeTurn.js';

/** The wobble of a recorded track stays within this, and makes no corner. */
const WOBBLE_M = 9;
/** A corner is judged by the directions this far before and after it, so a wide curve is none. */
const ARM_M = 25;
const MAX_ARM_POINTS = 50;
/** Corners this close together are one turn, such as the two of a hairpin. */
export const ONE_TURN_M = 30;
/** A lesser bend is mostly the path's own, and calling each would make the voice a nuisance. */
const LEAST_TURN_DEG = 56;
const HAIRPIN_DEG = 115;
const U_TURN_DEG = 168;
/** Turns that follow each other within these distances are announced once, as a series. */
const SERIES = { hairpinsWithinM: 400, bendsWithinM: 70, leastCount: 3 };
const POINTS_PER_BATCH = 500;

const directionDeg = (a, b) => bearingDeg(a[0], a[1], b[0], b[1]);
const isHairpin = ({ deg }) => Math.abs(deg) >= HAIRPIN_DEG;

function armEnd(line, index, direction) {
  let end = index;
  while (line[end + direction] && Math.abs(end - index) < MAX_ARM_POINTS) {
    end += direction;
    if (pointGapM(line[index], line[end]) >= ARM_M) return line[end];
  }
  return null;
}

/** 0 where the line only mills about, as it does at a rest. */
function turnDeg(line, first, last) {
  const [before, after] = [armEnd(line, first, -1), armEnd(line, last, 1)];
  if (!before || !after) return 0;
  return turnBetweenDeg(directionDeg(before, line[first]), directionDeg(line[last], after));
}

function* findCorners(line) {
  const corners = [];
  yield* inBatches(line.length - 1, POINTS_PER_BATCH, (start, end) => {
    let index = start;
    for (const point of simplifyLine(line.slice(start, end + 1), WOBBLE_M).slice(1)) {
      index = line.indexOf(point, index + 1);
      const isSameTurn =
        corners.length > 0 && pointGapM(line[corners.at(-1).first], point) < ONE_TURN_M;
      const first = isSameTurn ? corners.pop().first : index;
      corners.push({ first, last: index, deg: turnDeg(line, first, index) });
    }
  });
  return corners;
}

function typeOfTurn(line, { first, last, deg }) {
  if (Math.abs(deg) < U_TURN_DEG) return turnType(deg);
  if (pointGapM(line[first], line[last]) < WOBBLE_M) return 'uTurn';
  return turnDeg(line, first, first) < 0 ? 'sharpLeft' : 'sharpRight';
}

function groupIntoSeries(turns, distances) {
  const groups = [];
  turns.forEach((turn, i) => {
    const before = turns[i - 1];
    const areHairpins = before && isHairpin(before) && isHairpin(turn);
    const withinM = areHairpins ? SERIES.hairpinsWithinM : SERIES.bendsWithinM;
    const isClose = before && distances[turn.first] - distances[before.last] <= withinM;
    if (isClose && turn.type !== 'uTurn' && before.type !== 'uTurn') groups.at(-1).push(turn);
    else groups.push([turn]);
  });
  return groups;
}

/** The turn that a line makes at one of its points, if any. */
export function turnAt(line, index) {
  const deg = turnDeg(line, index, index);
  if (Math.abs(deg) < LEAST_TURN_DEG) return null;
  return typeOfTurn(line, { first: index, last: index, deg });
}

/** A job that finds the steps of a line that came with none, such as an imported track. */
export function* stepsFromShape(line, distances) {
  const turns = (yield* findCorners(line))
    .filter(({ deg }) => Math.abs(deg) >= LEAST_TURN_DEG)
    .map((corner) => ({ ...corner, type: typeOfTurn(line, corner) }));
  const stepAt = ({ first, type }) => ({ type, atM: distances[first] });
  return groupIntoSeries(turns, distances).flatMap((series) => {
    if (series.length < SERIES.leastCount) return series.map(stepAt);
    const type = series.filter(isHairpin).length > series.length / 2 ? 'switchbacks' : 'bends';
    return stepAt({ ...series[0], type });
  });
}
