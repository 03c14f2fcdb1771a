import { bboxOfLine, growBbox } from '@tarnway/core/geo/bbox';
import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { metresPerPoint, worldPoint, worldXToLon, worldYToLat } from '@tarnway/core/geo/mercator';
import { sumBy } from '@tarnway/core/numbers';
import { groupPins, pinZoom } from '@tarnway/core/places/pinGroups';

/** Each pin is a native view that the map must take a picture of. This allows about twenty. */
const SQUARE = 128;

/** The view grown to whole map tiles, so that a small pan asks for the same box again. */
export function boxToFetch({ bbox: [west, south, east, north], camera }) {
  const across = 2 ** pinZoom(camera);
  const down = (share) => Math.floor(share * across) / across;
  const up = (share) => Math.ceil(share * across) / across;
  const from = worldPoint({ lat: north, lon: west });
  const to = worldPoint({ lat: south, lon: east });
  return [
    worldXToLon(down(from.x)),
    worldYToLat(up(to.y)),
    worldXToLon(up(to.x)),
    worldYToLat(down(from.y)),
  ];
}

/** @returns {{photos: object[], count: number}[]} A pin shows the first of its ListedPhotos. */
export function clusterPhotos(photos, viewport) {
  const points = photos.map((photo) => ({ ...worldPoint(photo), photo }));
  return groupPins(points, viewport, SQUARE).map((group) => ({
    photos: group.map(({ photo }) => photo),
    count: sumBy(group, ({ photo }) => photo.count),
  }));
}

/** A box around all that a pin stands for. The photos that were only counted lie near the others. */
export function boxOfCluster({ photos, count }, zoom) {
  const bbox = bboxOfLine(photos.map(placeToPoint));
  if (count === photos.length) return bbox;
  return growBbox(bbox, (SQUARE / 2) * metresPerPoint(photos[0].lat, zoom));
}
