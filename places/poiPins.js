import { worldPoint } from '@tarnway/core/geo/mercator';
import { groupPins, PIN_GAP, pinZoom } from '@tarnway/core/places/pinGroups';
import { MAX_ZOOM } from '../map/camera';

/** One pin in a square of this many screen points leaves the map readable. */
export const POI_SQUARE = 80;
/** Each pin is a native view that the phone's map must take a picture of. */
const MAX_PINS = 70;
/** From afar only peaks, huts and castles show; then passes and water; then food and the rest. */
const LEAST_RANK_BY_ZOOM = { 10: 60, 11: 56, 12: 50, 13: 40, 14: 30 };

const byImportance = (a, b) => b.rank - a.rank || (a.osmId < b.osmId ? -1 : 1);

/**
 * The points of interest that get a pin in a view: those of a `category`, or else the best of
 * those that leave the map's names readable.
 */
export function choosePois(pois, viewport, category) {
  const zoom = pinZoom(viewport.camera);
  const leastRank = LEAST_RANK_BY_ZOOM[zoom] ?? 0;
  const suitsZoom = ({ rank, clearZoom = 0 }) => rank >= leastRank && zoom >= clearZoom;
  const points = pois
    .filter((poi) => (category ? poi.category === category : suitsZoom(poi)))
    .sort(byImportance)
    .map((poi) => ({ ...worldPoint(poi), poi }));
  return groupPins(points, viewport, zoom < MAX_ZOOM ? POI_SQUARE : PIN_GAP)
    .slice(0, MAX_PINS)
    .map(([first]) => first.poi);
}
