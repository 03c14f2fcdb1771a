import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { unitsPerPixel } from '../tileView.js';
import { mapNameOf, tagTable } from './tagValues.js';

const spot = (kind, zoom, options) => ({ kind, zoom, ...options });
const SETTLEMENT = { needsText: true, isSettlement: true };
const WITH_HEIGHT = { showsHeight: true };

/** Things with a symbol, which may be mapped as a node or as an outline. */
export const landmarkOf = tagTable([
  ['tourism', 'alpine_hut wilderness_hut', spot('hut', 12, WITH_HEIGHT)],
  ['historic', 'castle', spot('castle', 13)],
  ['aeroway', 'aerodrome', spot('airport', 11, { needsText: true })],
  ['railway', 'station halt', spot('station', 14)],
  ['amenity', 'place_of_worship', spot('worship', 15)],
  ['tower:type', 'observation', spot('tower', 14)],
  ['man_made', 'lighthouse', spot('tower', 14)],
]);

const nodeSpotOf = tagTable([
  ['natural', 'peak volcano', spot('peak', 10, WITH_HEIGHT)],
  ['natural', 'hill', spot('peak', 13, WITH_HEIGHT)],
  ['natural', 'saddle', spot('saddle', 13, WITH_HEIGHT)],
  ['natural', 'cave_entrance', spot('cave', 15)],
  ['mountain_pass', 'yes', spot('saddle', 13, WITH_HEIGHT)],
  ['waterway', 'waterfall', spot('waterfall', 14)],
  ['place', 'city', spot('city', 6, SETTLEMENT)],
  ['place', 'town', spot('town', 8, SETTLEMENT)],
  ['place', 'village', spot('village', 10, SETTLEMENT)],
  ['place', 'suburb borough', spot('suburb', 12, SETTLEMENT)],
  ['place', 'hamlet', spot('hamlet', 12, SETTLEMENT)],
  ['place', 'quarter', spot('hamlet', 14, SETTLEMENT)],
  ['place', 'neighbourhood isolated_dwelling farm', spot('dwelling', 14, SETTLEMENT)],
  ['place', 'locality islet', spot('locality', 14, SETTLEMENT)],
  ['information', 'guidepost', spot('spotHeight', 14, { showsHeight: true, needsText: true })],
  [
    'man_made',
    'survey_point cairn',
    spot('spotHeight', 14, { showsHeight: true, needsText: true }),
  ],
]);

function textOf({ kind, showsHeight }, tags, heightM) {
  const name = kind !== 'spotHeight' && mapNameOf(tags);
  const height = showsHeight && heightM !== null && String(Math.round(heightM));
  // A label's second line is its note, which is set smaller.
  return [name || '', height || ''].join('\n').trimEnd();
}

function traitsOf({ kind, zoom }, tags) {
  if (kind === 'worship' && tags.religion === 'christian') return { kind: 'church', zoom };
  return { kind, zoom: tags.station === 'subway' ? zoom + 1 : zoom };
}

const heightOf = (tags) => (/^-?\d+(\.\d+)?( ?m)?$/.test(tags.ele) ? parseFloat(tags.ele) : null);

/**
 * @param {Record<string, string>} tags
 * @param {number | null} groundM Ranks a peak that has no `ele`. It is too rough to be printed.
 * @returns {Omit<import('./feature.js').Feature, 'parts'> | undefined}
 */
export function classifySpot(tags, groundM) {
  const found = landmarkOf(tags) ?? nodeSpotOf(tags);
  if (!found) return undefined;
  const heightM = heightOf(tags);
  const text = textOf(found, tags, heightM);
  if (found.needsText && !text) return undefined;
  const size = found.isSettlement ? Number(tags.population) : (heightM ?? groundM);
  return { traits: traitsOf(found, tags), text, rank: Math.max(size | 0, 0) };
}

/** An area is named from the zoom at which it is about this many pixels across. */
const NAMED_FROM_PX = { lakeName: 28, landName: 110, parkName: 110 };

export const areaNameKindOf = tagTable([
  ['water', 'river canal stream', null],
  ['natural', 'water glacier bay', 'lakeName'],
  ['natural', 'wood wetland heath', 'parkName'],
  ['natural', 'beach', 'landName'],
  ['landuse', 'reservoir', 'lakeName'],
  ['landuse', 'forest cemetery', 'parkName'],
  ['leisure', 'park garden golf_course nature_reserve', 'parkName'],
  ['boundary', 'national_park', 'parkName'],
  ['place', 'island islet square', 'landName'],
]);

/** @param {number} span The side of a square as large as the area, in map units. */
export function classifyAreaName(tags, span) {
  const text = mapNameOf(tags);
  const kind = text && areaNameKindOf(tags);
  if (!kind) return undefined;
  const zoom = Math.ceil(Math.log2((NAMED_FROM_PX[kind] * unitsPerPixel(0)) / span));
  if (zoom > MAX_TILE_ZOOM) return undefined;
  return { traits: { kind, zoom: Math.max(zoom, MIN_TILE_ZOOM) }, text, rank: Math.round(span) };
}
