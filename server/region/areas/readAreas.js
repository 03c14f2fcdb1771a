import { bboxContains, bboxOfLine } from '@tarnway/core/geo/bbox';
import { ringAreaM2, ringContains } from '@tarnway/core/geo/polygon';
import { MISSING } from '../extract/indexIds.js';
import { wayLines } from '../extract/wayLines.js';
import { closeAlongBox, closeStraight } from './closeGaps.js';
import { isClosed, joinLines } from './joinLines.js';

/**
 * @typedef {object} Area
 * @property {string} osmId Such as `way/12` or `relation/34`.
 * @property {Record<string, string>} tags
 * @property {import('@tarnway/core/geo/polygon').Polygon[]} polygons Largest first, rings closed.
 */

const AREA_RELATIONS = new Set(['multipolygon', 'boundary']);
const RING_ROLES = new Set(['outer', 'inner', '']);
const TRIANGLE_POINTS = 4;

function ringsOf(lines, bbox, tags) {
  const joined = joinLines(lines);
  const pieces = joined.filter((line) => !isClosed(line));
  if (pieces.length > 0) {
    // A straight cut across a forest does no harm, but one across a boundary would invent a border.
    const closers = closeAlongBox(pieces, bbox) ?? (tags.boundary ? null : closeStraight(pieces));
    if (closers) joined.push(...joinLines([...pieces, ...closers]));
  }
  return joined.filter((ring) => ring.length >= TRIANGLE_POINTS && isClosed(ring));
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

function wayPolygons(extract, way, tags) {
  const lines = wayLines(extract, way);
  const isWhole = lines.length === 1 && isClosed(lines[0]);
  return (isWhole ? lines : ringsOf(lines, extract.bbox, tags)).map((ring) => [ring]);
}

function relationPolygons(extract, relation, tags) {
  const roleByWay = new Map();
  for (const { type, index, role } of extract.relations.membersOf(relation)) {
    if (type === 'way' && index !== MISSING && RING_ROLES.has(role)) roleByWay.set(index, role);
  }
  const outer = [];
  const inner = [];
  for (const [way, role] of roleByWay) {
    (role === 'inner' ? inner : outer).push(...wayLines(extract, way));
  }
  return nest(ringsOf(outer, extract.bbox, tags), ringsOf(inner, extract.bbox, tags));
}

/**
 * The closed ways, multipolygons and boundaries whose tags are wanted. An area that the extract's
 * edge cuts through is closed along that edge.
 *
 * @param {import('../extract/readExtract.js').Extract} extract
 * @param {(tags: Record<string, string>) => unknown} isWanted
 * @returns {Generator<Area>}
 */
export function* readAreas(extract, isWanted) {
  const { ways, relations } = extract;

  function* areasOf(type, elements, isArea, polygonsOf) {
    for (let index = 0; index < elements.count; index++) {
      if (!elements.hasTags(index) || !isArea(index)) continue;
      const tags = elements.tagsOf(index);
      if (!isWanted(tags)) continue;
      const polygons = polygonsOf(extract, index, tags);
      if (polygons.length > 0) yield { osmId: `${type}/${elements.ids[index]}`, tags, polygons };
    }
  }

  const isAreaWay = (way) => ways.isClosed(way) && ways.tag(way, 'area') !== 'no';
  const isAreaRelation = (relation) => AREA_RELATIONS.has(relations.tag(relation, 'type'));
  yield* areasOf('way', ways, isAreaWay, wayPolygons);
  yield* areasOf('relation', relations, isAreaRelation, relationPolygons);
}
