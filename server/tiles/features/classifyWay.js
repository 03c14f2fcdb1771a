import { clamp } from '@tarnway/core/numbers';
import { isSet } from '../../routing/tags/values.js';
import { classifyHighway } from './classifyHighway.js';
import { classifyRoutes, isOutdoorRoute } from './classifyRoutes.js';
import { mapNameOf, shieldTextOf, tagTable } from './tagValues.js';

/** @typedef {{traits: import('./feature.js').Traits, text?: string}} Mark A line, or with text a label. */

const HIGHEST_LEVEL = 3;

const line = (kind, zoom, nameKind, nameZoom) => ({ kind, zoom, nameKind, nameZoom });

const SIDING = line('siding', 14);

const lineOf = tagTable([
  ['waterway', 'river', line('river', 8, 'riverName', 12)],
  ['waterway', 'canal', line('canal', 11, 'streamName', 14)],
  ['waterway', 'stream', line('stream', 12, 'streamName', 14)],
  ['waterway', 'ditch drain', line('ditch', 14, 'streamName', 16)],
  ['waterway', 'weir dam', line('weir', 14)],
  ['railway', 'rail', line('rail', 8)],
  ['railway', 'narrow_gauge light_rail', line('rail', 11)],
  ['railway', 'funicular', line('rail', 12, 'liftName', 15)],
  ['railway', 'tram subway monorail', SIDING],
  ['aerialway', 'cable_car gondola mixed_lift chair_lift', line('lift', 12, 'liftName', 14)],
  ['aerialway', 'drag_lift t-bar j-bar platter', line('dragLift', 13, 'liftName', 15)],
  ['aerialway', 'rope_tow magic_carpet', line('dragLift', 15, 'liftName', 17)],
  ['aeroway', 'runway', line('runway', 10)],
  ['aeroway', 'taxiway', line('taxiway', 13)],
  ['natural', 'cliff', line('cliff', 13, 'ridgeName', 15)],
  ['natural', 'arete ridge', { nameKind: 'ridgeName', nameZoom: 13 }],
  ['natural', 'valley gorge', { nameKind: 'ridgeName', nameZoom: 12 }],
  ['natural', 'tree_row', line('hedge', 15)],
  ['barrier', 'hedge', line('hedge', 17)],
  ['barrier', 'city_wall', line('wall', 15)],
  ['barrier', 'wall retaining_wall', line('wall', 17)],
  ['man_made', 'pier breakwater groyne', line('pier', 14)],
  ['power', 'line', line('power', 14)],
  ['route', 'ferry', line('ferry', 13)],
]);

const pisteOf = tagTable([
  ['piste:type', 'nordic', 'nordic'],
  ['piste:type', 'skitour', 'tour'],
  ['piste:type', 'downhill', 'downhill'],
]);

const pisteDifficultyOf = tagTable([
  ['piste:difficulty', 'novice', 'novice'],
  ['piste:difficulty', 'easy', 'easy'],
  ['piste:difficulty', 'intermediate', 'intermediate'],
  ['piste:difficulty', 'advanced expert', 'advanced'],
  ['piste:difficulty', 'freeride extreme', 'tour'],
]);

/** -1 in a tunnel, 0 on the ground, and from 1 up on bridges. */
function levelOf(tags) {
  if (isSet(tags.tunnel) && tags.tunnel !== 'building_passage') return -1;
  if (!isSet(tags.bridge)) return 0;
  return clamp(Number.parseInt(tags.layer, 10) || 1, 1, HIGHEST_LEVEL);
}

function plainLineOf(tags) {
  const found = lineOf(tags);
  return found?.kind === 'rail' && tags.service ? SIDING : found;
}

function plainMarksOf(tags, level) {
  const found = plainLineOf(tags);
  // Culverts and underground railways would only clutter a town.
  if (!found || (level < 0 && found.kind !== 'rail')) return [];
  const { kind, zoom, nameKind, nameZoom } = found;
  const text = nameKind && mapNameOf(tags);
  return [
    kind && { traits: { kind, zoom, level, seasonal: Boolean(isSet(tags.intermittent)) } },
    text && { traits: { kind: nameKind, zoom: nameZoom }, text },
  ];
}

function pisteMarksOf(tags) {
  const use = pisteOf(tags);
  if (!use) return [];
  const grade = use === 'downhill' ? (pisteDifficultyOf(tags) ?? 'ungraded') : use;
  const name = mapNameOf({ name: tags['piste:name'] ?? (tags.highway ? undefined : tags.name) });
  const number = shieldTextOf({ ref: tags['piste:ref'] ?? (tags.highway ? undefined : tags.ref) });
  const text = name ?? number;
  return [
    { traits: { kind: 'piste', zoom: 13, level: 0, grade } },
    text && { traits: { kind: 'pisteName', zoom: 15, grade }, text },
  ];
}

function highwayMarksOf(tags, allRoutes, level) {
  const routes = allRoutes.filter(isOutdoorRoute);
  const highway = tags.highway && classifyHighway(tags, level, routes.length > 0);
  if (!highway) return [];
  if (routes.length === 0) return highway.marks;
  return [...highway.marks, ...classifyRoutes(routes, level, highway.size)];
}

/** @returns {Mark[]} Everything that is drawn or written along a way. */
export function classifyWay(tags, routes) {
  if (tags.area === 'yes' || isSet(tags.indoor)) return [];
  const level = levelOf(tags);
  return [
    ...highwayMarksOf(tags, routes, level),
    ...plainMarksOf(tags, level),
    ...pisteMarksOf(tags),
  ].filter(Boolean);
}
