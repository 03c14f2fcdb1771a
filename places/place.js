import { ringAreaM2 } from '@tarnway/core/geo/polygon';
import { bookmarkSpot } from '@tarnway/core/places/bookmarkIndex';
import { PLACE_KINDS } from '@tarnway/core/places/kinds';

/**
 * @typedef {object} Place Whatever a row or a sheet shows. A pressed point has only `lat` and `lon`.
 * @property {number} lat
 * @property {number} lon
 * @property {string} [name]
 * @property {string} [kind]
 * @property {number} [ele]
 * @property {string} [locality]
 * @property {string} [osmId]
 * @property {string} [shapeId]
 * @property {import('@tarnway/core/places/kinds').Poi} [poi]
 * @property {object} [bookmark]
 */

/** What a place without a name is called. */
export const NAMELESS = 'Map point';

export function placeOfPoi(poi) {
  const { osmId, name, kind, lat, lon, ele } = poi;
  return { osmId, name, kind, lat, lon, ele, poi };
}

export function placeOfBookmark(bookmark) {
  return { ...bookmarkSpot(bookmark), name: bookmark.name, bookmark };
}

export const placeKey = ({ bookmark, osmId, kind, lat, lon }) =>
  bookmark?.id ?? `${kind} ${osmId ?? [lat, lon]}`;

export const isArea = ({ bookmark }) => bookmark?.shape === 'polygon';

/** Such as `Peak · 2,599 m · Balzers`, with `quantities` from useQuantities. */
export function placeDetails(place, quantities) {
  if (isArea(place)) return `Area · ${quantities.area(ringAreaM2(place.bookmark.coords))}`;
  const details = [
    place.bookmark ? 'Bookmark' : PLACE_KINDS[place.kind]?.label,
    place.ele != null && quantities.height(place.ele),
    place.locality,
  ];
  return details.filter(Boolean).join(' · ');
}
