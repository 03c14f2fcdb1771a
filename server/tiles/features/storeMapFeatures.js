import polylabel from 'polylabel';
import { MAX_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { joinLines } from '../../region/areas/joinLines.js';
import { readAreas } from '../../region/areas/readAreas.js';
import { wayLines } from '../../region/extract/wayLines.js';
import { firstZoomSpanning, projectBbox, WORLD_UNITS } from '../tileView.js';
import { classifyArea, isReserve, SEA } from './classifyArea.js';
import { classifyAreaLabel, classifySpot, hasAreaLabel } from './classifySpot.js';
import { classifyWay } from './classifyWay.js';
import { createFeatureWriter } from './createFeatureWriter.js';
import { projectedCoastlines, seaRings } from './seaRings.js';
import { boxOfParts, projectLine, reversed, signedArea } from './shapes.js';

const BORDER = { kind: 'border', zoom: 6, level: 0 };
const RESERVE = { kind: 'reserve', zoom: 11, level: 0 };
/** Joining may turn a way round, which would put these on the wrong side or the wrong way. */
const DIRECTED_KINDS = new Set(['cliff', 'cycleLane', 'oneWay']);
/** How exactly a label is centred, as a share of its area's width. */
const CENTRING = 0.05;
const NARROW_LETTER_PX = 8;

/** Outlines turn clockwise and holes against them, as the painter needs. */
function ringsOf(polygon) {
  return polygon.map((ring, index) => {
    const xy = projectLine(ring);
    const isOutline = index === 0;
    return signedArea(xy) > 0 === isOutline ? xy : reversed(xy);
  });
}

const spanOf = (rings) => Math.sqrt(Math.abs(signedArea(rings[0])));

function addAreaLabel(writer, tags, polygon, span) {
  const label = classifyAreaLabel(tags, span);
  if (!label || span < 1) return;
  const middle = polylabel(polygon, (CENTRING * span * 360) / WORLD_UNITS);
  writer.add('labels', { ...label, parts: [projectLine([middle])] });
}

function addAreas(writer, extract) {
  const isWanted = (tags) => classifyArea(tags) || hasAreaLabel(tags) || isReserve(tags);
  for (const { tags, polygons } of readAreas(extract, isWanted)) {
    const traits = classifyArea(tags);
    const shapes = polygons.map(ringsOf);
    for (const parts of shapes) {
      if (traits) writer.add('areas', { traits, parts, rank: Math.round(spanOf(parts)) });
      if (isReserve(tags)) writer.add('lines', { traits: RESERVE, parts: parts.slice(0, 1) });
    }
    addAreaLabel(writer, tags, polygons[0], spanOf(shapes[0]));
  }
}

function addSpots(writer, { nodes }, terrain) {
  for (let node = 0; node < nodes.count; node++) {
    if (!nodes.hasTags(node)) continue;
    const place = [nodes.lonOf(node), nodes.latOf(node)];
    const label = classifySpot(nodes.tagsOf(node), terrain.heightAt(...place));
    if (label) writer.add('labels', { ...label, parts: [projectLine([place])] });
  }
}

function borderWays({ relations }) {
  const found = new Set();
  for (let relation = 0; relation < relations.count; relation++) {
    const { boundary, admin_level: level } = relations.tagsOf(relation);
    if (boundary !== 'administrative' || level !== '2') continue;
    for (const { index } of relations.waysOf(relation)) found.add(index);
  }
  return [...found];
}

/** Sorts the ways by what is drawn or written along them. */
function groupWays({ ways, routesOf }) {
  const groups = new Map();
  for (let way = 0; way < ways.count; way++) {
    if (!ways.hasTags(way) || ways.tag(way, 'building')) continue;
    const tags = ways.tagsOf(way);
    for (const mark of classifyWay(tags, routesOf(way))) {
      const key = JSON.stringify(mark);
      if (!groups.has(key)) groups.set(key, { mark, members: [] });
      groups.get(key).members.push(way);
    }
  }
  return groups.values();
}

/** A name waits for the zoom at which its line could hold it. */
function addLineLabel(writer, { traits, text }, xy) {
  const [left, top, right, bottom] = boxOfParts([xy]);
  const neededPx = (text.length + 1) * NARROW_LETTER_PX;
  const zoom = Math.max(
    traits.zoom,
    firstZoomSpanning(Math.hypot(right - left, bottom - top), neededPx),
  );
  if (zoom <= MAX_TILE_ZOOM)
    writer.add('labels', { traits: { ...traits, zoom }, text, parts: [xy] });
}

/** Ways that meet are joined, so that dashes and names run on. */
function addGroup(writer, extract, { mark, members }) {
  const lines = members.flatMap((way) => wayLines(extract, way));
  for (const line of DIRECTED_KINDS.has(mark.traits.kind) ? lines : joinLines(lines)) {
    const xy = projectLine(line);
    if ('text' in mark) addLineLabel(writer, mark, xy);
    else writer.add('lines', { ...mark, parts: [xy] });
  }
}

/** The import step that stores what tiles are drawn from. */
export function storeMapFeatures({ db, extract, terrain }) {
  const regionBox = projectBbox(extract.bbox, WORLD_UNITS);
  const writer = createFeatureWriter(regionBox);
  addAreas(writer, extract);
  addSpots(writer, extract, terrain);

  for (const group of groupWays(extract)) addGroup(writer, extract, group);
  addGroup(writer, extract, { mark: { traits: BORDER }, members: borderWays(extract) });
  const sea = seaRings(projectedCoastlines(extract), regionBox);
  if (sea.length > 0) writer.add('areas', { traits: SEA, parts: sea, rank: WORLD_UNITS });

  const { areas, lines, labels } = writer.store(db);
  return { mapAreas: areas, mapLines: lines, mapLabels: labels };
}
