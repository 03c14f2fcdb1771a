import { placeAlong } from '@tarnway/core/geo/along';
import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { bearingDeg, distancesAlong } from '@tarnway/core/geo/distance';
import { pointBetween } from '@tarnway/core/geo/crossings';
import {
  BEARING_STEP_DEG,
  CM_PER_M,
  DM_PER_M,
  forwardLane,
  GRAPH_UNITS_PER_DEGREE,
  NO_HEIGHT,
  oppositeLane,
  POINT_SPACING_M,
} from '@tarnway/core/routing/graph';
import { NumberList } from '../../region/extract/NumberList.js';
import { indexEdges } from './indexEdges.js';
import { junctionHeights, runsStraight } from './junctionHeights.js';

/** A lane's direction is judged over this distance, so that a kink at the junction does not count. */
const BEARING_REACH_M = 20;

/** Ascent is costed from heights this far apart. Closer ones add only the terrain's errors. */
const ASCENT_SPACING_M = 90;

const toUnits = (degrees) => Math.round(degrees * GRAPH_UNITS_PER_DEGREE);
const toCm = (metres) => Math.round(metres * CM_PER_M);
const pointAlong = (line, distances, atM) => placeToPoint(placeAlong({ line, distances }, atM));

function bearingSteps(from, to) {
  return Math.floor(bearingDeg(from[0], from[1], to[0], to[1]) / BEARING_STEP_DEG);
}

/** Collects the points of all edges, with more filled in wherever they have a height to give. */
function createPointWriter() {
  const lons = new NumberList(Int32Array);
  const lats = new NumberList(Int32Array);
  const heightsDm = new NumberList(Int32Array);

  function write(point, heightM) {
    lons.push(toUnits(point[0]));
    lats.push(toUnits(point[1]));
    heightsDm.push(Number.isNaN(heightM) ? NO_HEIGHT : Math.round(heightM * DM_PER_M));
  }

  /** @returns {number} How many points there are now. */
  function writeEdge(points, distances, heightOf) {
    write(points[0], heightOf(points[0], 0));
    for (let i = 1; i < points.length; i++) {
      const stepM = distances[i] - distances[i - 1];
      const parts = Math.ceil(stepM / POINT_SPACING_M);
      for (let part = 1; part < parts; part++) {
        const point = pointBetween(points[i - 1], points[i], part / parts);
        const heightM = heightOf(point, distances[i - 1] + (stepM * part) / parts);
        if (!Number.isNaN(heightM)) write(point, heightM);
      }
      write(points[i], heightOf(points[i], distances[i]));
    }
    return lons.length;
  }

  const finish = () => ({
    lons: lons.finish(),
    lats: lats.finish(),
    heightsDm: heightsDm.finish(),
  });
  return { writeEdge, finish };
}

/** @returns {number[]} The ascent as drawn, and the ascent the other way. */
function measureAscents(points, distances, heightOf) {
  const lengthM = distances[distances.length - 1];
  const samples = Math.ceil(lengthM / ASCENT_SPACING_M);
  const ascentsM = [0, 0];
  let lastM = heightOf(points[0], 0);
  for (let sample = 1; sample <= samples; sample++) {
    const alongM = (lengthM * sample) / samples;
    const heightM = heightOf(pointAlong(points, distances, alongM), alongM);
    if (heightM > lastM) ascentsM[0] += heightM - lastM;
    if (heightM < lastM) ascentsM[1] += lastM - heightM;
    lastM = heightM;
  }
  return ascentsM;
}

/** The part of the graph that says where its edges run: their points, lengths, bearings and boxes. */
export function shapeEdges(draft, topology, terrain) {
  const { edgeLines, lanePositions, laneOrigins } = topology;
  function edgePoints(edge) {
    const lane = forwardLane(edge);
    const points = [];
    for (let at = lanePositions[lane]; at <= lanePositions[oppositeLane(lane)]; at++) {
      points.push(draft.pointOf(edgeLines[edge].nodes[at]));
    }
    return points;
  }
  const junctionsM = junctionHeights({ draft, topology, terrain, edgePoints });
  const onGround = (point) => terrain.heightAt(point[0], point[1]) ?? NaN;

  const writer = createPointWriter();
  const pointStarts = new Uint32Array(edgeLines.length + 1);
  const edgeLengthsCm = new Uint32Array(edgeLines.length);
  const laneBearings = new Uint8Array(laneOrigins.length);
  const laneAscentsCm = new Uint32Array(laneOrigins.length);

  edgeLines.forEach(({ way }, edge) => {
    const points = edgePoints(edge);
    const distances = distancesAlong(points);
    const lengthM = distances[points.length - 1];
    const forward = forwardLane(edge);
    const backward = oppositeLane(forward);
    const fromM = junctionsM[laneOrigins[forward]];
    const riseM = junctionsM[laneOrigins[backward]] - fromM;
    const inStraightLine = (_point, alongM) => fromM + (riseM * alongM) / (lengthM || 1);
    const heightOf = runsStraight(way) ? inStraightLine : onGround;
    const along = (alongM) => pointAlong(points, distances, alongM);

    pointStarts[edge + 1] = writer.writeEdge(points, distances, heightOf);
    edgeLengthsCm[edge] = toCm(lengthM);
    laneBearings[forward] = bearingSteps(points[0], along(BEARING_REACH_M));
    laneBearings[backward] = bearingSteps(points.at(-1), along(lengthM - BEARING_REACH_M));
    laneAscentsCm.set(measureAscents(points, distances, heightOf).map(toCm), forward);
  });

  const shapes = { ...writer.finish(), pointStarts };
  return { ...shapes, edgeLengthsCm, laneBearings, laneAscentsCm, edgeBoxes: indexEdges(shapes) };
}
