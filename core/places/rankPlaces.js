import { placeGapM } from '../geo/distance.js';
import { foldText } from './fold.js';
import { matchQuality, queryReadings, searchableText } from './nameMatch.js';
import { parseCoordinates } from './parseCoordinates.js';

/**
 * @typedef {{kind: string, lat: number, lon: number, importance: number, names: string,
 *   otherNames: string, towns: string}} Candidate The last three are searchable texts.
 * @typedef {[label: string, lat: number, lon: number, osmId: string, towns: string[]]} House
 *
 * @typedef {object} PlaceIndex The server's database, or the areas on a phone.
 * @property {(words: string[], near?: object) => Candidate[]} candidates Places that may fit.
 * @property {(place: Candidate) => unknown} keyOf The same for two copies of one place.
 * @property {(place: Candidate) => import('./kinds.js').SearchHit} hitOf
 * @property {(street: Candidate, foldedNumber: string) => House[]} housesOn
 */

const MAX_HITS = 20;
const HOUSE_NUMBER = /(?<=^|[\s,.])\d{1,5}( ?[a-z])?(?=$|[\s,])/i;
const POSTCODE = /\b\d{4,5}\b/;

// A score is a place's importance (0 to 100), plus points for how well its name fits, less points
// for each doubling of its distance.
const FULL_MATCH_POINTS = 100;
const POINTS_PER_DOUBLING = 5;
const CLOSE_BY_M = 500;
/** An old name or a translation counts a little less than the name on the map. */
const OTHER_NAME_SHARE = 0.9;
/** Among a city's many translations, any fewer letters than this begin some word. */
const MIN_OTHER_NAME_PREFIX = 4;
/** A kind or the first words of a name, with its town, fit at least this well. Less may be chance. */
const SURE_QUALITY = 0.73;

export const foldHouseNumber = (text) => foldText(text).replaceAll(' ', '');

function nameQuality(words, { names, otherNames, towns, kind }) {
  const own = matchQuality(words, { names, towns, kind });
  const opening = (word) => (word.length < MIN_OTHER_NAME_PREFIX ? ` ${word} ` : ` ${word}`);
  if (!words.some((word) => otherNames.includes(opening(word)))) return own;
  const other = matchQuality(words, { names: otherNames, towns, kind });
  return Math.max(own, other * OTHER_NAME_SHARE);
}

function scoreOf({ place, quality }, near) {
  const doublings = near ? Math.log2(1 + placeGapM(near, place) / CLOSE_BY_M) : 0;
  return place.importance + quality * FULL_MATCH_POINTS - doublings * POINTS_PER_DOUBLING;
}

/**
 * @param {PlaceIndex} index
 * @returns {(query: string, near?: {lat: number, lon: number}) =>
 *   import('./kinds.js').SearchHit[]} The best hit comes first.
 */
export function searchIn(index) {
  function matchNames(query, near) {
    const matches = new Map();
    for (const words of queryReadings(query)) {
      for (const place of index.candidates(words, near)) {
        const quality = nameQuality(words, place);
        const key = index.keyOf(place);
        const bestSoFar = matches.get(key)?.quality ?? 0;
        if (quality > bestSoFar) matches.set(key, { place, quality, words });
      }
    }
    return [...matches.values()];
  }

  function housesOn({ place: street, words }, houseNumber) {
    const houses = index.housesOn(street, foldHouseNumber(houseNumber));
    return houses.flatMap(([label, lat, lon, osmId, towns]) => {
      const house = { label, lat, lon, osmId, locality: towns[0] };
      const place = { ...street, lat, lon, towns: searchableText(towns) };
      const quality = nameQuality(words, place);
      return quality > 0 ? { place, quality, house } : [];
    });
  }

  /** A number may be part of a name or a house's. An unmapped house gives its street. */
  function matchPlaces(query, near) {
    const named = matchNames(query, near);
    const [houseNumber] = HOUSE_NUMBER.exec(query) ?? [];
    if (!houseNumber) return named;
    const streets = matchNames(query.replace(HOUSE_NUMBER, '').replace(POSTCODE, ''), near);
    const matches = named.concat(streets.flatMap((street) => housesOn(street, houseNumber)));
    return matches.length > 0 ? matches : streets;
  }

  /** "Heidelberg, Germany" also fits a trail there with "Germany" in its name, but means the city. */
  function withPlacesNamed(name, matches, near) {
    if (matches.some(({ quality }) => quality >= SURE_QUALITY)) return matches;
    const named = matchNames(name, near).filter(({ quality }) => quality >= OTHER_NAME_SHARE);
    const keys = new Set(named.map(({ place }) => index.keyOf(place)));
    return named.concat(matches.filter(({ place }) => !keys.has(index.keyOf(place))));
  }

  /** Pasted places end in a county or country, which only settlements are indexed by. */
  function matchLeadingParts(query, near) {
    const parts = query.split(',');
    const longerTexts = parts.length > 1 ? [query, parts.slice(0, 2).join()] : [];
    for (const text of new Set(longerTexts)) {
      const matches = matchPlaces(text, near);
      if (matches.length > 0) return withPlacesNamed(parts[0], matches, near);
    }
    return matchPlaces(parts[0], near);
  }

  function hitOf({ place, house }) {
    const hit = index.hitOf(place);
    if (!house) return hit;
    const { label, lat, lon, osmId, locality } = house;
    const name = `${hit.name} ${label}`;
    return { name, lat, lon, kind: 'address', osmId, locality };
  }

  function findHits(query, near) {
    const typed = parseCoordinates(query);
    if (typed) return [{ name: query, ...typed, kind: 'coordinates' }];
    return matchLeadingParts(query, near)
      .map((match) => ({ ...match, score: scoreOf(match, near) }))
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_HITS)
      .map(hitOf);
  }

  return (query, near) =>
    findHits(query, near).map((hit) =>
      near ? { ...hit, distanceM: Math.round(placeGapM(near, hit)) } : hit,
    );
}
