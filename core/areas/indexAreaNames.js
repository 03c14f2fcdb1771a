import { bboxContains, growBbox } from '../geo/bbox.js';
import { kindsCalled, needleOf } from '../places/nameMatch.js';

/**
 * @typedef {import('../places/rankPlaces.js').Candidate & {hit: object, houses?: object}} NamedPlace
 *   A record of an area's `names`, where the most important come first. `houses` are by number.
 */

/** How many places are taken as the most important, the best fitting and the nearest. */
const BATCH = 100;
const NEARBY_M = [1000, 5000];

function mayFit(words) {
  const wishes = words.map((word) => ({ needle: needleOf(word), kinds: kindsCalled(word) }));
  return ({ names, otherNames, towns, kind }) => {
    let isNamed = false;
    for (let i = 0; i < wishes.length; i++) {
      const { needle, kinds } = wishes[i];
      if (names.includes(needle) || otherNames.includes(needle) || kinds.includes(kind)) {
        isNamed = true;
      } else if (!towns.includes(needle)) return false;
    }
    return isNamed;
  };
}

function firstBatch(places, isWanted) {
  const batch = [];
  for (let i = 0; i < places.length && batch.length < BATCH; i++) {
    if (isWanted(places[i])) batch.push(places[i]);
  }
  return batch;
}

function candidatesAmong(places, words, near) {
  const matches = places.filter(mayFit(words));
  if (matches.length <= BATCH) return matches;
  const phrase = words.join(' ');
  const fitting = [`| ${phrase} |`, `| ${phrase}`, ` ${phrase}`];
  const spot = near && [near.lon, near.lat, near.lon, near.lat];
  const boxes = spot ? NEARBY_M.map((reachM) => growBbox(spot, reachM)) : [];
  return [
    matches.slice(0, BATCH),
    ...fitting.map((text) => firstBatch(matches, ({ names }) => names.includes(text))),
    ...boxes.map((box) => firstBatch(matches, (place) => bboxContains(box, place))),
  ].flat();
}

/** @type {(lists: NamedPlace[][]) => import('../places/rankPlaces.js').PlaceIndex} A list an area. */
export const indexAreaNames = (lists) => ({
  candidates: (words, near) => lists.flatMap((places) => candidatesAmong(places, words, near)),
  keyOf: ({ kind, hit }) => `${kind} ${hit.osmId}`,
  hitOf: ({ hit }) => hit,
  housesOn: ({ houses }, number) => houses?.[number] ?? [],
});
