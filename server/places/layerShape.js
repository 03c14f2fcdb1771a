import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { polygonsAreaM2 } from '@tarnway/core/geo/polygon';
import { simplifyLine } from '@tarnway/core/geo/simplify';

/**
 * A named area that the map can put in focus.
 *
 * @typedef {object} LayerShape
 * @property {string} id Such as `relation-34`. It stays the same from one import to the next.
 * @property {string} name
 * @property {string} kind
 * @property {import('@tarnway/core/geo/polygon').Polygon[]} polygons
 * @property {number[]} bbox
 * @property {number} areaM2
 */

const SHAPE_KINDS = new Set([
  ...['lake', 'glacier', 'forest', 'reserve', 'park', 'island', 'beach', 'landform', 'skiArea'],
  ...['neighbourhood', 'district', 'municipality', 'region'],
]);

/** What a phone's map draws as one hole without a stutter. */
const MAX_POINTS = 2000;
const FINEST_TOLERANCE_M = 2;
const TRIANGLE_POINTS = 4;

/** Rings too small to outlast the tolerance are dropped. */
function simplifyPolygons(polygons, toleranceM) {
  const hasArea = (ring) => ring.length >= TRIANGLE_POINTS;
  const simpler = polygons
    .map((rings) => rings.map((ring) => simplifyLine(ring, toleranceM)))
    .filter(([outline]) => hasArea(outline))
    .map((rings) => rings.filter(hasArea));
  const isLight = simpler.flat(2).length <= MAX_POINTS;
  return isLight ? simpler : simplifyPolygons(simpler, toleranceM * 2);
}

/** @returns {LayerShape | undefined} */
export function layerShapeOf({ osmId, tags, polygons }, kind) {
  if (!polygons || !tags.name || !SHAPE_KINDS.has(kind)) return undefined;
  const simplified = simplifyPolygons(polygons, FINEST_TOLERANCE_M);
  if (simplified.length === 0) return undefined;
  return {
    id: osmId.replace('/', '-'),
    name: tags.name,
    kind,
    polygons: simplified,
    bbox: bboxOfLine(simplified.flat(2)),
    areaM2: polygonsAreaM2(polygons),
  };
}
