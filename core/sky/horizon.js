import { EARTH_RADIUS_M, longitudeScale, RADIANS_PER_DEGREE } from '../geo/distance.js';
import { heightOnCrest } from '../terrain/crest.js';
import { COVER } from '../terrain/land.js';
import { gridSpacingM, NO_HEIGHT } from '../terrain/terrain.js';

/**
 * @typedef {object} Ridge What blocks the view in one direction. Null stands for unknown.
 * @property {number} azimuth Degrees clockwise from north.
 * @property {number | null} altitudeDeg With its trees, if it has any.
 * @property {number | null} bareAltitudeDeg
 * @property {number | null} distanceM
 * @property {boolean | null} forest
 * @property {true} [isPartial] Some terrain is missing this way, so the true ridge may be higher.
 *
 * @typedef {{lat: number, lon: number, ele?: number}} Viewpoint `ele` is a summit's true height.
 * @typedef {{elevationM: number | null, horizon: Ridge[]}} HorizonAnswer
 */

export const HORIZON_REACH_M = 20_000;
export const AZIMUTH_STEP_DEG = 2;
export const TREE_HEIGHT_M = 20;
export const EYE_HEIGHT_M = 2;
/** No terrain grid says what the ground does nearer than this. */
const NEAREST_M = 30;
/** A summit that claims to be higher than this above the terrain has a wrong height, or feet. */
const MAX_LIFT_M = 400;

const IS_FOREST = { [COVER.unknown]: null, [COVER.open]: false, [COVER.forest]: true };
const UNKNOWN_RIDGE = { altitudeDeg: null, bareAltitudeDeg: null, distanceM: null, forest: null };

// `|| 0` turns −0 into 0, as JSON does.
const angleOf = (slope) => Math.round((Math.atan(slope) / RADIANS_PER_DEGREE) * 100) / 100 || 0;

function elevationOf(terrain, { lat, lon, ele }) {
  const heightM = terrain.heightAt(lon, lat);
  return heightM !== null && ele > heightM && ele < heightM + MAX_LIFT_M ? ele : heightM;
}

/** `eyeM` is null where there is no terrain. */
function eyeAt(terrain, viewpoint) {
  const { lat, lon } = viewpoint;
  const elevationM = elevationOf(terrain, viewpoint);
  if (elevationM === null) return { lat, lon, eyeM: null };
  return { lat, lon, eyeM: Math.max(elevationM, heightOnCrest(terrain, viewpoint)) + EYE_HEIGHT_M };
}

/**
 * Follows a ray over the grid's columns or rows, and notes the steepest sight line in `best`.
 * Crests lie on those lines, where even steps along the ray would stride over them.
 * Each axis has the ray's `start` and its advance `perM`, in samples.
 */
function crossGridLines(heights, eyeM, along, across, best) {
  const { start, perM, last, stride } = along;
  const { start: sideStart, perM: sidePerM, last: sideLast, stride: sideStride } = across;
  const step = Math.sign(perM);
  const stepM = Math.abs(1 / perM);
  let line = step * Math.ceil(step * (start + perM * NEAREST_M));
  let distanceM = Math.abs((line - start) / perM);
  for (; distanceM <= HORIZON_REACH_M; line += step, distanceM += stepM) {
    const side = sideStart + sidePerM * distanceM;
    if (line < 0 || line > last || side < 0 || side >= sideLast) {
      best.isPartial = true;
      return;
    }
    const share = side - (side | 0);
    const at = line * stride + (side | 0) * sideStride;
    const before = heights[at];
    const after = heights[at + sideStride];
    if (before === NO_HEIGHT || after === NO_HEIGHT) {
      best.isPartial = true;
      continue;
    }
    const curvature = distanceM / (2 * EARTH_RADIUS_M);
    const slope = (before + (after - before) * share - eyeM) / distanceM - curvature;
    if (slope > best.slope) {
      best.slope = slope;
      best.distanceM = distanceM;
      best.at = at + Math.round(share) * sideStride;
    }
  }
}

function traceRay({ terrain, cover }, { lat, lon, eyeM }, azimuth) {
  if (eyeM === null) return { azimuth, ...UNKNOWN_RIDGE };
  const { west, north, samplesPerDegree, columns, rows, heights } = terrain.grid;
  const spacingM = gridSpacingM(terrain.grid);
  const eastward = {
    start: (lon - west) * samplesPerDegree,
    perM: Math.sin(azimuth * RADIANS_PER_DEGREE) / (spacingM * longitudeScale(lat)),
    last: columns - 1,
    stride: 1,
  };
  const southward = {
    start: (north - lat) * samplesPerDegree,
    perM: -Math.cos(azimuth * RADIANS_PER_DEGREE) / spacingM,
    last: rows - 1,
    stride: columns,
  };
  const best = { slope: -Infinity, distanceM: NaN, at: -1, isPartial: false };
  crossGridLines(heights, eyeM, eastward, southward, best);
  crossGridLines(heights, eyeM, southward, eastward, best);
  if (best.at < 0) return { azimuth, ...UNKNOWN_RIDGE };

  const forest = IS_FOREST[cover[best.at]];
  return {
    azimuth,
    altitudeDeg: angleOf(best.slope + (forest ? TREE_HEIGHT_M / best.distanceM : 0)),
    bareAltitudeDeg: angleOf(best.slope),
    distanceM: Math.round(best.distanceM),
    forest,
    ...(best.isPartial && { isPartial: true }),
  };
}

/** @type {(land: import('../terrain/land.js').Land, from: Viewpoint, azimuth: number) => Ridge} */
export const ridgeToward = (land, viewpoint, azimuth) =>
  traceRay(land, eyeAt(land.terrain, viewpoint), azimuth);

/** @returns {HorizonAnswer} What `GET /horizon` answers. */
export function traceHorizon(land, viewpoint) {
  const elevationM = elevationOf(land.terrain, viewpoint);
  const eye = eyeAt(land.terrain, viewpoint);
  return {
    elevationM: elevationM === null ? null : Math.round(elevationM * 10) / 10,
    horizon: Array.from({ length: 360 / AZIMUTH_STEP_DEG }, (_, index) =>
      traceRay(land, eye, index * AZIMUTH_STEP_DEG),
    ),
  };
}
