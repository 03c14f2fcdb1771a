// A spot numbers a place along the Z-order curve over the map, to about a metre. Each square of
// each zoom's grid is then one run of spots, so one plain index serves every zoom.
import { worldPoint } from '@tarnway/core/geo/mercator';

const BITS = 25;
const ACROSS = 2 ** BITS;

function gridPoint(place) {
  const { x, y } = worldPoint(place);
  return [x, y].map((share) => Math.min(Math.floor(share * ACROSS), ACROSS - 1));
}

function interleave(x, y) {
  let spot = 0;
  for (let bit = BITS - 1; bit >= 0; bit--) {
    spot = spot * 4 + ((y >> bit) & 1) * 2 + ((x >> bit) & 1);
  }
  return spot;
}

export const spotOf = (place) => interleave(...gridPoint(place));

/** The smallest squares of which `limit` cover a box, each as its `[first, last]` spot. */
export function squaresOver([west, south, east, north], limit) {
  let corners = [...gridPoint({ lat: north, lon: west }), ...gridPoint({ lat: south, lon: east })];
  let spotsInSquare = 1;
  while ((corners[2] - corners[0] + 1) * (corners[3] - corners[1] + 1) > limit) {
    corners = corners.map((index) => index >> 1);
    spotsInSquare *= 4;
  }
  const [left, top, right, bottom] = corners;
  const squares = [];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const first = interleave(x, y) * spotsInSquare;
      squares.push([first, first + spotsInSquare - 1]);
    }
  }
  return squares;
}
