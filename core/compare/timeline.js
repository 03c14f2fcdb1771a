import { estimateTimeS } from '../activities.js';
import { createClimbCounter } from '../figures/climb.js';
import { valueAlong } from '../geo/along.js';
import { asStage, inBatches } from '../jobs/runInSlices.js';
import { walkAlong } from './paths.js';
import { gapBetween, spotAt } from './space.js';

/** @typedef {{spot: import('./space.js').Spot, planS: number}} Station */

const TRACK_SAMPLES = 120;
const ROUTE_STATIONS = 1500;
const POINTS_PER_BATCH = 500;
/** A sample further than this from the route is not on the way, and has no planned time. */
const ON_THE_WAY_M = 150;
/** Passing a metre of route costs a little, so that a match skips no lap. */
const COST_PER_METRE = 0.1;
/** An out-and-back fits both ways. The track ran backwards only if that fits this much better. */
const BACKWARDS_COST_SHARE = 0.7;

/** The estimated time to each point of a route; and, for going backwards, from each to the start. */
function* estimateVertices({ activity, geometry }, vertexAlongM) {
  const climb = createClimbCounter();
  const [forwardS, backwardS] = [[], []];
  yield* inBatches(geometry.length, POINTS_PER_BATCH, (start, end) => {
    for (let i = start; i < end; i++) {
      climb.add(geometry[i][2], vertexAlongM[i]);
      const { ascentM, descentM } = climb.read();
      forwardS.push(estimateTimeS(activity, vertexAlongM[i], ascentM));
      backwardS.push(estimateTimeS(activity, vertexAlongM[i], descentM));
    }
  });
  return { forwardS, backwardS };
}

/** Evenly spaced Stations, which share out `totalS` as the times at the vertices do. */
function placeStations(routePath, vertexS, totalS) {
  const { vertexAlongM, lengthM } = routePath;
  const spotAlong = walkAlong(routePath);
  return Array.from({ length: ROUTE_STATIONS + 1 }, (_, station) => {
    const alongM = (station / ROUTE_STATIONS) * lengthM;
    const timeS = valueAlong(vertexAlongM, alongM, (vertex) => vertexS[vertex]);
    return { spot: spotAlong(alongM), planS: (timeS / vertexS.at(-1)) * totalS };
  });
}

/** A loop can be joined anywhere, so its stations go round twice. */
function unrolled(stations) {
  if (gapBetween(stations[0].spot, stations.at(-1).spot) > ON_THE_WAY_M) return stations;
  const lapS = stations.at(-1).planS - stations[0].planS;
  return [...stations, ...stations.map(({ spot, planS }) => ({ spot, planS: planS + lapS }))];
}

/** The indexes of track points at even distances, with the first and the last. */
function sampleTrack({ alongM, lengthM }) {
  const samples = [0];
  let nextM = lengthM / TRACK_SAMPLES;
  for (let i = 1; i < alongM.length - 1; i++) {
    if (alongM[i] < nextM) continue;
    samples.push(i);
    nextM = alongM[i] + lengthM / TRACK_SAMPLES;
  }
  return [...samples, alongM.length - 1];
}

/**
 * Gives each sample a station, never an earlier one than the sample before it has, so that the gaps
 * sum to the least. The nearest station alone could not tell the way out from the way back.
 */
function* matchInOrder(samples, trackSpots, stations, spacingM) {
  const costs = new Float64Array(stations.length);
  const cameFrom = samples.map(() => new Uint16Array(stations.length));
  yield* inBatches(samples.length, 1, (row) => {
    const spot = spotAt(trackSpots, samples[row]);
    let [leastCost, leastStation] = [Infinity, 0];
    for (let station = 0; station < stations.length; station++) {
      leastCost += COST_PER_METRE * spacingM;
      if (costs[station] < leastCost) {
        leastCost = costs[station];
        leastStation = station;
      }
      cameFrom[row][station] = leastStation;
      costs[station] = leastCost + gapBetween(stations[station].spot, spot);
    }
  });
  const cost = Math.min(...costs);
  const matches = [];
  for (let row = samples.length - 1, station = costs.indexOf(cost); row >= 0; row--) {
    matches.unshift({ index: samples[row], ...stations[station] });
    station = cameFrom[row][station];
  }
  return { cost, matches };
}

/**
 * A job that answers `{distanceM, deltaS}` along a track: the moving time lost (above 0) or gained
 * against the plan since the track joined the route. It is empty where there is nothing to tell.
 */
export function* traceTimeline(trackPath, routePath, route) {
  if (trackPath.movingS === null || trackPath.lengthM === 0 || routePath.lengthM === 0) return [];
  const { spots, alongM, movedS } = trackPath;
  const samples = sampleTrack(trackPath);
  const spacingM = routePath.lengthM / ROUTE_STATIONS;
  const match = (stations) => matchInOrder(samples, spots, unrolled(stations), spacingM);

  const times = yield* asStage(estimateVertices(route, routePath.vertexAlongM), 0, 0.2);
  const onward = placeStations(routePath, times.forwardS, route.estTimeS);
  const forward = yield* asStage(match(onward), 0.2, 0.6);
  const reversed = placeStations(routePath, times.backwardS, -route.estTimeS).reverse();
  const backward = yield* asStage(match(reversed), 0.6, 1);

  const { matches } = backward.cost < BACKWARDS_COST_SHARE * forward.cost ? backward : forward;
  const onTheWay = matches.filter(
    ({ index, spot }) => gapBetween(spot, spotAt(spots, index)) <= ON_THE_WAY_M + spacingM,
  );
  const [joined] = onTheWay;
  if (onTheWay.length < 2) return [];
  return onTheWay.map(({ index, planS }) => ({
    distanceM: alongM[index],
    deltaS: movedS[index] - movedS[joined.index] - (planS - joined.planS),
  }));
}
