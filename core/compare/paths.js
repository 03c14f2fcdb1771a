import { createPaceMeter } from '../figures/paceMeter.js';
import { haversineM } from '../geo/distance.js';
import { asStage, inBatches } from '../jobs/runInSlices.js';
import { countPoints, visitPoints } from '../tracks/trackPoints.js';
import {
  createSpots,
  gapBetween,
  overGroundM,
  setSpot,
  spotAt,
  spotBetween,
  spotOf,
} from './space.js';

/**
 * A line in space, with the distance from its start to each spot.
 *
 * @typedef {{spots: import('./space.js').Spots, alongM: Float64Array, lengthM: number}} Path
 */

/** A chord of this length runs 5 mm under the ground. Longer segments are cut into pieces. */
const LONGEST_CHORD_M = 500;
const MAX_ADDED_SPOTS = 100_000;
const POINTS_PER_BATCH = 500;

/** A job that answers a track's Path, with its `movingS`, and that so far at each point. */
export function* pathOfTrack(segments) {
  const spots = createSpots(countPoints(segments));
  const alongM = new Float64Array(spots.count);
  const movedS = new Float64Array(spots.count);
  const pace = createPaceMeter();
  let lastSpot;
  yield* visitPoints(segments, (point, previous, index) => {
    const spot = spotOf(point.lon, point.lat);
    const stepM = previous ? overGroundM(gapBetween(lastSpot, spot)) : 0;
    if (!previous) pace.startSegment();
    setSpot(spots, index, spot);
    alongM[index] = index === 0 ? 0 : alongM[index - 1] + stepM;
    movedS[index] = pace.add(point, stepM);
    lastSpot = spot;
  });
  const lengthM = alongM[spots.count - 1];
  return { spots, alongM, lengthM, movedS, movingS: pace.read(lengthM).movingS };
}

function* measureVertices(line) {
  const vertexAlongM = new Float64Array(line.length);
  yield* inBatches(line.length - 1, POINTS_PER_BATCH, (start, end) => {
    for (let i = start; i < end; i++) {
      const stepM = haversineM(line[i][0], line[i][1], line[i + 1][0], line[i + 1][1]);
      vertexAlongM[i + 1] = vertexAlongM[i] + stepM;
    }
  });
  return vertexAlongM;
}

/** A job that answers a route's Path, with `vertexAlongM` for the points of its geometry. */
export function* pathOfRoute(geometry) {
  const line = geometry.length === 1 ? [geometry[0], geometry[0]] : geometry;
  const vertexAlongM = yield* asStage(measureVertices(line), 0, 0.5);
  const lengthM = vertexAlongM[line.length - 1];
  const pieceM = Math.max(LONGEST_CHORD_M, lengthM / MAX_ADDED_SPOTS);
  const spots = createSpots(line.length + Math.ceil(lengthM / pieceM));
  const alongM = new Float64Array(spots.count);
  let count = 1;
  setSpot(spots, 0, spotOf(line[0][0], line[0][1]));
  for (let i = 1; i < line.length; i++) {
    const from = spotAt(spots, count - 1);
    const to = spotOf(line[i][0], line[i][1]);
    const stepM = vertexAlongM[i] - vertexAlongM[i - 1];
    let doneM = 0;
    do {
      doneM = Math.min(doneM + pieceM, stepM);
      setSpot(spots, count, doneM === stepM ? to : spotBetween(from, to, doneM, stepM));
      alongM[count++] = vertexAlongM[i - 1] + doneM;
      if (count % POINTS_PER_BATCH === 0) yield 0.5 + i / line.length / 2;
    } while (doneM < stepM);
  }
  spots.count = count;
  return { spots, alongM, lengthM, vertexAlongM };
}

/** A function that gives the spot at a distance along a Path, for distances that never fall. */
export function walkAlong({ spots, alongM }) {
  let index = 0;
  return function spotAlong(distanceM) {
    while (index + 2 < spots.count && alongM[index + 1] < distanceM) index++;
    const [from, to] = [spotAt(spots, index), spotAt(spots, index + 1)];
    return spotBetween(from, to, distanceM - alongM[index], alongM[index + 1] - alongM[index]);
  };
}
