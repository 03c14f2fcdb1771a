import { placeAlong } from '../geo/along.js';
import { bearingDeg, distancesAlong, placeGapM, turnBetweenDeg } from '../geo/distance.js';
import { indexLine } from '../geo/lineIndex.js';

/** How far a feed's idea of a road may lie from the map's. */
const REACH_M = 20;
const SAME_DIRECTION_DEG = 60;
const PROBES = { spacingM: 40, most: 40 };
/** How far a route that follows the same road goes between two places, for each metre between them. */
const ALONG_LINE = { least: 0.75, most: 1.5 };
const BETWEEN_ENDS = { least: 0.75, most: 4 };
/** A road that merely forks off, or crosses at a sharp angle, runs beside the route for less. */
const LEAST_SHARED_M = 100;
/** A slip road runs beside its motorway for long, so nearly all of it must be driven. */
const NEARLY_ALL = 0.9;

const indexes = new WeakMap();

/** The same for a feed's `N0164` and a map's `N 164`. */
const roadKey = (name) => name?.toUpperCase().replace(/[\s-]|(?<!\d)0+/g, '');

function openRoute(geometry, steps) {
  if (!indexes.has(geometry)) indexes.set(geometry, indexLine(geometry));
  const { distances, passesNear } = indexes.get(geometry);
  return {
    geometry,
    passesAt: (place) => passesNear(place, REACH_M),
    placeAt: (atM) => placeAlong({ line: geometry, distances }, atM),
    roads: steps
      .slice(0, -1)
      .map(({ name, atM }, i) => ({ key: roadKey(name), fromM: atM, toM: steps[i + 1].atM })),
  };
}

/** The stretches on which the route goes from one place to another that lies `gapM` on. */
function drivenBetween(fromPasses, toPasses, gapM, { least, most }) {
  return fromPasses.flatMap(({ atM: fromM }) => {
    const to = toPasses.find(({ atM }) => atM - fromM >= least * gapM);
    return to && to.atM - fromM <= most * gapM ? [{ fromM, toM: to.atM }] : [];
  });
}

function meetSpot({ geometry, passesAt }, place, { headingDeg, isBothWays }) {
  function isItsDirection({ index }) {
    if (headingDeg === undefined) return true;
    const [from, to] = [geometry[index], geometry[index + 1]];
    const routeDeg = bearingDeg(from[0], from[1], to[0], to[1]);
    const offDeg = Math.abs(turnBetweenDeg(headingDeg, routeDeg));
    return offDeg <= SAME_DIRECTION_DEG || (isBothWays && offDeg >= 180 - SAME_DIRECTION_DEG);
  }
  return passesAt(place)
    .filter(isItsDirection)
    .map(({ atM }) => ({ fromM: atM, toM: atM }));
}

/** Of a route that joins and leaves a long stretch between its ends, only the road's number tells. */
function meetBetweenEnds({ roads, placeAt }, incident) {
  const { end, road, isBothWays } = incident;
  const [key, gapM] = [roadKey(road), placeGapM(incident, end)];
  const isBetween = (place) => Math.hypot(placeGapM(place, incident), placeGapM(place, end)) < gapM;
  const pieces = roads.filter((piece) => {
    if (!key || piece.key !== key) return false;
    const [from, to] = [placeAt(piece.fromM), placeAt(piece.toM)];
    const isItsDirection = isBothWays || placeGapM(to, end) < placeGapM(from, end);
    return isItsDirection && isBetween(from) && isBetween(to);
  });
  return joinStretches(pieces, 0);
}

function meetEnds(route, incident) {
  const { end, isBothWays } = incident;
  const [atStart, atEnd] = [route.passesAt(incident), route.passesAt(end)];
  if (atStart.length + atEnd.length === 0) return meetBetweenEnds(route, incident);
  if (atStart.length === 0 || atEnd.length === 0) {
    const headingDeg = bearingDeg(incident.lon, incident.lat, end.lon, end.lat);
    return meetSpot(route, atStart.length > 0 ? incident : end, { headingDeg, isBothWays });
  }
  const gapM = placeGapM(incident, end);
  return [
    ...drivenBetween(atStart, atEnd, gapM, BETWEEN_ENDS),
    ...(isBothWays ? drivenBetween(atEnd, atStart, gapM, BETWEEN_ENDS) : []),
  ];
}

/** Evenly spaced places along a line, from its first point to its last. */
function probeLine(line) {
  const distances = distancesAlong(line);
  const lengthM = distances[line.length - 1];
  const steps = Math.min(Math.ceil(lengthM / PROBES.spacingM), PROBES.most);
  const places = Array.from({ length: steps + 1 }, (_, step) =>
    placeAlong({ line, distances }, (lengthM * step) / steps),
  );
  return { places, lengthM, stepM: lengthM / steps };
}

function joinStretches(pieces, longestGapM) {
  const joined = [];
  for (const piece of pieces.sort((a, b) => a.fromM - b.fromM)) {
    const last = joined[joined.length - 1];
    if (last && piece.fromM - last.toM <= longestGapM) last.toM = Math.max(last.toM, piece.toM);
    else joined.push({ ...piece });
  }
  return joined;
}

function meetLine({ passesAt }, { line, isBothWays, isSlipRoad }) {
  const { places, lengthM, stepM } = probeLine(line);
  const passes = places.map(passesAt);
  const pieces = [];
  for (let i = 1; i < passes.length; i++) {
    pieces.push(...drivenBetween(passes[i - 1], passes[i], stepM, ALONG_LINE));
    if (isBothWays) pieces.push(...drivenBetween(passes[i], passes[i - 1], stepM, ALONG_LINE));
  }
  const leastM = isSlipRoad
    ? NEARLY_ALL * lengthM
    : Math.min(ALONG_LINE.least * lengthM, LEAST_SHARED_M);
  return joinStretches(pieces, lengthM / 2)
    .filter(({ fromM, toM }) => toM - fromM >= leastM)
    .map(({ fromM, toM }) => ({ fromM, toM, share: Math.min((toM - fromM) / lengthM, 1) }));
}

function meet(route, incident) {
  if (incident.line) return meetLine(route, incident);
  return incident.end ? meetEnds(route, incident) : meetSpot(route, incident, incident);
}

function asHazard(incident, { fromM, toM, share = 1 }, time) {
  const delayS = Math.round((incident.delayS ?? 0) * share);
  const minutes = Math.round(delayS / 60);
  const delay = minutes > 0 ? ` with a delay of ${minutes} minute${minutes > 1 ? 's' : ''}` : '';
  return {
    id: time === 0 ? incident.id : `${incident.id}#${time + 1}`,
    atM: fromM,
    lengthM: toM - fromM,
    text: incident.title + delay,
    delayS,
    incident,
  };
}

/**
 * The incidents that a route drives through in their direction, in order, once for each time.
 * A route that shares only part of a stretch gets that part of its delay.
 *
 * @param {number[][]} geometry Two or more points.
 * @param {import('./incident.js').Incident[]} incidents
 * @param {{name?: string, atM: number}[]} [steps] The route's, which name its roads.
 * @returns {(import('../following/course.js').Hazard & {incident: object})[]}
 */
export function incidentsOnRoute(geometry, incidents, steps = []) {
  if (incidents.length === 0) return [];
  const route = openRoute(geometry, steps);
  return incidents
    .flatMap((incident) => meet(route, incident).map((met, time) => asHazard(incident, met, time)))
    .sort((a, b) => a.atM - b.atM);
}
