import { PLACE_KINDS } from '@tarnway/core/places/kinds';
import { searchIn } from '@tarnway/core/places/rankPlaces';
import { openPois } from '../places/poiTable.js';
import { openAddresses } from './addressTable.js';
import { openNames } from './nameIndex.js';

/** @returns {import('@tarnway/core/places/rankPlaces').PlaceIndex} */
export function openPlaceIndex(db) {
  const names = openNames(db);
  const addresses = openAddresses(db);
  const pois = openPois(db);
  return {
    candidates: names.candidates,
    keyOf: (place) => place.number,
    hitOf(place) {
      const hit = names.hitOf(place.number);
      return { ...hit, poi: PLACE_KINDS[hit.kind].category && pois.byOsmId(hit.osmId) };
    },
    housesOn: (street, foldedNumber) => addresses.onStreet(street.number, foldedNumber),
  };
}

export const createSearch = (db) => searchIn(openPlaceIndex(db));
