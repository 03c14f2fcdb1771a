import { bboxContains, bboxOfLine } from '@tarnway/core/geo/bbox';
import { ringAreaM2, ringContains } from '@tarnway/core/geo/polygon';
import { wayLines } from '../extract/wayLines.js';
import { closeAlongBox, closeStraight } from './closeGaps.js';
import { isClosed, joinLines } from './joinLines.js';

/**
 * @typedef {object} Area
 * @property {string} osmId Such as `way/12` or `relation/34`.
 * @property {Record<string, string>} tags
 * @property {import('@tarnway/core/geo/polygon').Polygon[]} polygons Largest first, rings closed.
 * @property {boolean} isCut Whether the extract lacks part of the outline.
 */

const AREA_RELATIONS = new Set(['multipolygon', 'boundary']);
const RING_ROLES = new Set(['outer', 'inner', '']);
const TRIANGLE_POINTS = 4;

export const isAreaWay = (ways, way) => ways.isClosed(way) && ways.tag(way, 'area') !== 'no';

function ringsOf(lines, bbox, tags) {
  const joined = joinLines(lines);
  const pieces = joined.filter((line) => !isClosed(line));
  if (pieces.length > 0) {
    // A straight cut across a forest does no harm, but one across a boundary would invent a border.
    const closers = closeAlongBox(pieces, bbox) ?? (tags.boundary ? null : closeStraight(pieces));
    if (closers) joined.push(...joinLines([...pieces, ...closers]));
  }
  const rings = joined.filter((ring) => ring.length >= TRIANGLE_POINTS && isClosed(ring));
  return { rings, isCut: pieces.length > 0 };
}

/** A hole may touch its outline, so three of its corners vote. */
function holds(outline, outlineBbox, hole) {
  const cornersInside = [0, 1 / 3, 2 / 3].filter((share) => {
    const [lon, lat] = hole[Math.floor(share * hole.length)];
    return bboxContains(outlineBbox, { lat, lon }) && ringContains(outline, { lat, lon });
  });
  return cornersInside.length >= 2;
}

/** Gives each hole to the smallest outline around it. */
function nest(outlines, holes) {
  const parts = outlines
    .map((ring) => ({ rings: [ring], bbox: bboxOfLine(ring), areaM2: ringAreaM2(ring) }))
    .sort((a, b) => b.areaM2 - a.areaM2);
  for (const hole of holes) {
    parts.findLast(({ rings, bbox }) => holds(rings[0], bbox, hole))?.rings.push(hole);
  }
  return parts.map(({ rings }) => rings);
}

function shapeOfWay(extract, way, tags) {
  const lines = wayLines(extract, way);
  if (lines.length === 1 && isClosed(lines[0])) return { polygons: [lines], isCut: false };
  const { rings, isCut } = ringsOf(lines, extract.bbox, tags);
  return { polygons: nest(rings, []), isCut };
}

function shapeOfRelation(extract, relation, tags) {
  const roleByWay = new Map();
  for (const { index, role } of extract.relations.waysOf(relation)) {
    if (RING_ROLES.has(role)) roleByWay.set(index, role);
  }
  const outer = [];
  const inner = [];
  for (const [way, role] of roleByWay) {
    (role === 'inner' ? inner : outer).push(...wayLines(extract, way));
  }
  const { rings, isCut } = ringsOf(outer, extract.bbox, tags);
  return { polygons: nest(rings, ringsOf(inner, extract.bbox, tags).rings), isCut };
}

/**
 * The closed ways, multipolygons and boundaries whose tags are wanted. An area that the extract's
 * edge cuts through is closed along that edge.
 *
 * @param {import('../extract/readExtract.js').Extract} extract
 * @param {(tags: Record<string, string>) => unknown} isWanted
 * @param {string[]} [keys] If all wanted areas have one of these tags, the rest are skipped faster.
 * @returns {Generator<Area>}
 */
export function* readAreas(extract, isWanted, keys) {
  const { ways, relations } = extract;

  function* areasOf(elements, isArea, shapeOf) {
    for (let index = 0; index < elements.count; index++) {
      if (!elements.hasTags(index) || !isArea(index)) continue;
      if (keys?.every((key) => elements.tag(index, key) === undefined)) continue;
      const tags = elements.tagsOf(index);
      if (!isWanted(tags)) continue;
      const shape = shapeOf(extract, index, tags);
      if (shape.polygons.length > 0) yield { osmId: elements.osmIdOf(index), tags, ...shape };
    }
  }

  const isAreaRelation = (relation) => AREA_RELATIONS.has(relations.tag(relation, 'type'));
  yield* areasOf(ways, (way) => isAreaWay(ways, way), shapeOfWay);
  yield* areasOf(relations, isAreaRelation, shapeOfRelation);
}
