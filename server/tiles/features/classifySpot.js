import { MAX_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { taggedHeightM } from '../../places/describePlace.js';
import { kindOf } from '../../places/kindOf.js';
import { firstZoomSpanning } from '../tileView.js';
import { mapNameOf, tagTable } from './tagValues.js';

const named = (zoom) => ({ zoom, hasSymbol: false });
const landmark = (zoom) => ({ zoom, hasSymbol: true });
const measured = (zoom) => ({ zoom, hasSymbol: true, showsHeight: true });

/** The kinds of place that the map marks. Most are those of search, so that the two agree. */
const SPOTS = {
  city: named(6),
  town: named(8),
  village: named(10),
  district: named(12),
  hamlet: named(12),
  neighbourhood: named(14),
  locality: named(14),
  peak: measured(10),
  hut: measured(12),
  pass: measured(13),
  spotHeight: { ...named(14), showsHeight: true },
  airport: landmark(11),
  castle: landmark(13),
  palace: landmark(15),
  station: landmark(14),
  stop: landmark(16),
  tower: landmark(14),
  waterfall: landmark(14),
  cave: landmark(15),
  church: landmark(15),
  worship: landmark(15),
};

/** What only the map shows. */
const mapOnlyKindOf = tagTable([
  ['tower:type', 'observation', 'tower'],
  ['man_made', 'lighthouse', 'tower'],
  ['man_made', 'survey_point cairn', 'spotHeight'],
  ['information', 'guidepost', 'spotHeight'],
]);

const FINER_KINDS = {
  castle: tagTable([['castle_type', 'palace stately manor', 'palace']]),
  station: tagTable([
    ['station', 'subway', 'stop'],
    ['amenity', 'bus_station ferry_terminal', 'stop'],
  ]),
  worship: tagTable([['religion', 'christian', 'church']]),
};

function spotKindOf(tags) {
  const kind = kindOf(tags);
  return kind in SPOTS ? (FINER_KINDS[kind]?.(tags) ?? kind) : mapOnlyKindOf(tags);
}

/** A label's second line is its note, which is set smaller. */
function textOf(kind, tags, heightM) {
  const name = kind === 'spotHeight' ? '' : mapNameOf(tags);
  return [name, heightM === null ? '' : Math.round(heightM)].join('\n').trimEnd();
}

const FIRST_NAMELESS_ZOOM = 14;

const firstZoomOf = (kind, { name }) => Math.max(SPOTS[kind].zoom, name ? 0 : FIRST_NAMELESS_ZOOM);

/** A capital is named before a neighbour of up to this many times its size. */
const CAPITAL_WEIGHT = 10;

const weightOfTown = ({ population, capital }) =>
  Number(population) * (capital === 'yes' || capital === '2' ? CAPITAL_WEIGHT : 1);

/**
 * @param {Record<string, string>} tags
 * @param {number | null} groundM Ranks a peak that has no `ele`. It is too rough to be printed.
 * @returns {Omit<import('./feature.js').Feature, 'parts'> | undefined}
 */
export function classifySpot(tags, groundM) {
  const kind = spotKindOf(tags);
  if (!kind) return undefined;
  const { hasSymbol, showsHeight } = SPOTS[kind];
  const heightM = showsHeight ? taggedHeightM(tags) : null;
  const text = textOf(kind, tags, heightM);
  if (!text && !hasSymbol) return undefined;
  const size = showsHeight ? (heightM ?? groundM) : weightOfTown(tags);
  return { traits: { kind, zoom: firstZoomOf(kind, tags) }, text, rank: Math.max(size | 0, 0) };
}

/** An area is named from the zoom at which it is about `fromPx` across. */
const WATER_NAME = { kind: 'lakeName', fromPx: 28 };
const GREEN_NAME = { kind: 'parkName', fromPx: 110 };
const LAND_NAME = { kind: 'landName', fromPx: 110 };
const AREA_NAMES = {
  lake: WATER_NAME,
  glacier: WATER_NAME,
  reserve: GREEN_NAME,
  forest: GREEN_NAME,
  park: GREEN_NAME,
  beach: LAND_NAME,
  island: LAND_NAME,
  hospital: LAND_NAME,
  sight: LAND_NAME,
};

const areaNameOf = (tags) => (tags.place === 'square' ? LAND_NAME : AREA_NAMES[kindOf(tags)]);

/** A town's outline is left out, since its node lies where its name belongs. */
const isLandmark = (tags) => SPOTS[spotKindOf(tags)]?.hasSymbol;

export const hasAreaLabel = (tags) => isLandmark(tags) || (tags.name && areaNameOf(tags));

/** @param {number} span The side of a square as large as the area, in map units. */
export function classifyAreaLabel(tags, span) {
  if (isLandmark(tags)) return classifySpot(tags, null);
  const text = mapNameOf(tags);
  const naming = text && areaNameOf(tags);
  if (!naming) return undefined;
  const zoom = firstZoomSpanning(span, naming.fromPx);
  if (zoom > MAX_TILE_ZOOM) return undefined;
  return { traits: { kind: naming.kind, zoom }, text, rank: Math.round(span) };
}
