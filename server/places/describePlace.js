import { PLACE_KINDS } from '@tarnway/core/places/kinds';
import { METRES_PER_FOOT } from '@tarnway/core/units';

const HEIGHT_TAG = /^(-?\d+(?:\.\d+)?)\s*(?:(ft|feet|')|m.*)?$/;
const HEIGHT_RANGE_M = { least: -500, most: 9000 };

/** What sets a place above others of its kind. Each adds up to this much to its rank. */
const BONUS = { named: 3, inWikipedia: 4, high: 8, populous: 3 };
const FULL_BONUS_HEIGHT_M = 4000;
const FULL_BONUS_POPULATION = 1e6;

/** Notes between mappers and translations, which would only make answers long. */
const UNSHOWN_TAG = /^(source|note|fixme|created_by|check_date|name:)/i;

/** Reads `2108`, `2108.5 m`, `2108,5`, `2,108` and `6916 ft`. */
export function taggedHeightM({ ele = '' }) {
  const plain = ele
    .trim()
    .replace(/[,' ](?=\d{3}(\D|$))/, '')
    .replace(',', '.');
  const [, digits, feet] = HEIGHT_TAG.exec(plain) ?? [];
  const heightM = digits * (feet ? METRES_PER_FOOT : 1);
  return heightM > HEIGHT_RANGE_M.least && heightM < HEIGHT_RANGE_M.most ? heightM : null;
}

function heightOf({ kind, tags, lat, lon }, terrain) {
  // The terrain grid cuts summits off by some 50 m, and no height is better than a wrong one.
  const heightM = taggedHeightM(tags) ?? (kind === 'peak' ? null : terrain.heightAt(lon, lat));
  return heightM === null ? null : Math.round(heightM);
}

function rankOf({ kind, tags }, ele) {
  const shares = {
    named: tags.name ? 1 : 0,
    inWikipedia: tags.wikipedia || tags.wikidata ? 1 : 0,
    high: kind === 'peak' ? ele / FULL_BONUS_HEIGHT_M : 0,
    populous: Math.log(tags.population) / Math.log(FULL_BONUS_POPULATION),
  };
  let rank = PLACE_KINDS[kind].importance;
  for (const [merit, share] of Object.entries(shares)) {
    if (share > 0) rank += BONUS[merit] * Math.min(share, 1);
  }
  return Math.round(rank * 10) / 10;
}

/**
 * Works out a place's height and rank, and its record if it is a point of interest.
 *
 * @param {{osmId: string, kind: string, tags: object, lat: number, lon: number}} element
 * @returns {{ele: number | null, rank: number, poi?: import('@tarnway/core/places/kinds').Poi}}
 */
export function describePlace(element, terrain) {
  const { osmId, kind, lat, lon } = element;
  const ele = heightOf(element, terrain);
  const rank = rankOf(element, ele);
  const { category, label } = PLACE_KINDS[kind];
  if (!category) return { ele, rank };
  const shownTags = Object.entries(element.tags).filter(([key]) => !UNSHOWN_TAG.test(key));
  const tags = Object.fromEntries(shownTags);
  const name = tags.name ?? label;
  return { ele, rank, poi: { osmId, name, category, kind, lat, lon, ele, rank, tags } };
}
