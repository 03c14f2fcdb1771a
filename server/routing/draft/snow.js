import { pointGapM } from '@tarnway/core/geo/distance';
import { readAreas } from '../../region/areas/readAreas.js';
import { readSnowWay } from '../tags/snowWay.js';
import { endsOf, runsOf } from './Draft.js';
import { weaveMesh } from './mesh.js';

/** Lifts and pistes seldom share a node, so a skier is taken to cross this much open snow. */
const LINK_REACH_M = 70;
const PISTE_HALF_WIDTH_M = 12;
const AREA_MARGIN_M = 25;
const ROADS_LINKED = 2;
const SKI_LINK = { kind: 'skiLink', type: 'piste', surface: 'snow', foot: 'yes' };

/** With less of a rise, coarse terrain cannot tell that a lift or piste was drawn backwards. */
const CLEAR_RISE_M = 15;

const isLift = (line) => line.way.type === 'lift';
const isPisteArea = (tags) => readSnowWay(tags)?.kind === 'downhill';

/** A way's tags, with those of the piste route that it is part of where it has none itself. */
function snowTagsOf({ ways, routesOf }, index) {
  if (ways.tag(index, 'piste:type') ?? ways.tag(index, 'aerialway')) return ways.tagsOf(index);
  const route = routesOf(index).find((tags) => tags['piste:type']);
  if (!route) return null;
  const { 'piste:type': type, 'piste:difficulty': difficulty } = route;
  return { 'piste:type': type, 'piste:difficulty': difficulty, ...ways.tagsOf(index) };
}

function isDrawnBackwards(draft, terrain, line) {
  const [fromM, toM] = endsOf(line).map((node) => terrain.heightAt(...draft.pointOf(node)) ?? NaN);
  if (isLift(line)) return fromM - toM > CLEAR_RISE_M;
  return line.way.kind === 'downhill' && line.way.oneway === 1 && toM - fromM > CLEAR_RISE_M;
}

/** A lift is boarded at its stations only, so its pylons are left out. */
function stationsOf(osmNodes, run) {
  const isEnd = (i) => i === 0 || i === run.length - 1;
  return run.filter((node, i) => isEnd(i) || osmNodes.tag(node, 'aerialway') === 'station');
}

function draftLiftsAndPistes(draft, extract, terrain) {
  const { nodes, ways } = extract;
  const onSnow = draft.startLayer();
  const lines = [];
  for (let index = 0; index < ways.count; index++) {
    const tags = snowTagsOf(extract, index);
    const way = tags && readSnowWay(tags);
    if (!way || (ways.isClosed(index) && isPisteArea(tags))) continue;
    for (const run of runsOf(ways.refsOf(index))) {
      const kept = way.type === 'lift' ? stationsOf(nodes, run) : run;
      lines.push(draft.addLine(Array.from(kept, onSnow), way, tags['piste:name'] ?? tags.name));
    }
  }
  const backwards = lines.filter((line) => isDrawnBackwards(draft, terrain, line));
  backwards.forEach((line) => line.nodes.reverse());
  return lines;
}

/** Covers each piste that is mapped as an area with strands that lead downhill. */
function draftPisteAreas(draft, extract, terrain) {
  const heightOf = (knot) => terrain.heightAt(...knot.point) ?? NaN;
  const areas = [];
  for (const { tags, polygons } of readAreas(extract, isPisteArea, ['piste:type'])) {
    const way = { ...readSnowWay(tags), kind: 'pisteArea', oneway: 1 };
    for (const polygon of polygons) {
      const mesh = weaveMesh(draft, polygon);
      const lines = [...mesh.strands, ...mesh.strands.map((strand) => strand.toReversed())]
        .filter(([from, to]) => heightOf(from) >= heightOf(to))
        .map(([from, to]) => draft.addLine([from.node, to.node], way, tags.name));
      areas.push({ outline: polygon[0], mesh, lines });
    }
  }
  return areas;
}

function linkPisteAreas(draft, areas, snowLines) {
  const linesNear = draft.indexLines([...snowLines, ...areas.flatMap((area) => area.lines)]);
  for (const { outline, mesh } of areas) {
    for (const node of new Set(linesNear(outline, LINK_REACH_M).flatMap((line) => line.nodes))) {
      const [knot] = mesh.knotsNear(draft.pointOf(node), AREA_MARGIN_M);
      if (knot && knot.node !== node) draft.addLine([node, knot.node], SKI_LINK);
    }
  }
}

function nodesInReach(draft, lines, point, reachM, limit = Infinity) {
  const nearest = draft.linesInReach(lines, point, reachM).slice(0, limit);
  return nearest.map((line) => draft.nodeNear(line, point));
}

/** Links each of the ends to the stations and pistes close by. */
function linkEnds(draft, snowLines, ends) {
  const snowNear = draft.indexLines(snowLines);
  for (const end of ends) {
    const point = draft.pointOf(end);
    const others = snowNear([point], LINK_REACH_M).filter((line) => !line.nodes.includes(end));
    const stations = others.filter(isLift).flatMap((lift) => lift.nodes);
    const pistes = others.filter((line) => !isLift(line));
    const linked = new Set([
      ...stations.filter((station) => pointGapM(draft.pointOf(station), point) <= LINK_REACH_M),
      ...nodesInReach(draft, pistes, point, LINK_REACH_M),
    ]);
    for (const node of linked) draft.addLine([end, node], SKI_LINK);
  }
}

/** Links each of the ends to the roads close by, and the rest of a piste to those that it touches. */
function linkRoads(draft, snowLines, ends, roads) {
  const snowNear = draft.indexLines(snowLines);
  const isNearSnow = (road) => snowNear(draft.pointsOf(road), LINK_REACH_M).length > 0;
  const roadsNear = draft.indexLines(roads.filter(isNearSnow));
  for (const node of new Set(snowLines.flatMap((line) => line.nodes))) {
    const point = draft.pointOf(node);
    const reachM = ends.has(node) ? LINK_REACH_M : PISTE_HALF_WIDTH_M;
    const linked = nodesInReach(draft, roadsNear([point], reachM), point, reachM, ROADS_LINKED);
    for (const onRoad of new Set(linked)) draft.addLine([node, onRoad], SKI_LINK);
  }
}

/** Adds the lifts and pistes, and joins them to each other and to the land that is drafted. */
export function draftSnow(draft, extract, terrain) {
  const roads = draft.lines.filter(({ way }) => way.foot && !way.isTunnel && !way.isBridge);
  const snowLines = draftLiftsAndPistes(draft, extract, terrain);
  const ends = new Set(snowLines.flatMap((line) => (isLift(line) ? line.nodes : endsOf(line))));
  linkPisteAreas(draft, draftPisteAreas(draft, extract, terrain), snowLines);
  linkEnds(draft, snowLines, ends);
  linkRoads(draft, snowLines, ends, roads);
}
