import { placeToward } from '@tarnway/core/geo/distance';
import { metresPerPoint } from '@tarnway/core/geo/mercator';

/** Up to a jog the map is closest. Each doubling of the speed then shows more of the way ahead. */
const ZOOM = { closest: 16.5, widest: 14, upToMs: 3, perDoubling: 0.7 };

/** The camera that looks along the way, with the user `aheadPoints` of screen below its middle. */
export function cameraAhead({ place, headingDeg, speedMs }, aheadPoints) {
  const doublings = Math.log2(Math.max(speedMs / ZOOM.upToMs, 1));
  const zoom = Math.max(ZOOM.closest - doublings * ZOOM.perDoubling, ZOOM.widest);
  const center = placeToward(place, headingDeg, aheadPoints * metresPerPoint(place.lat, zoom));
  return { center, zoom, headingDeg };
}
