import { worldPoint, worldSize } from '@tarnway/core/geo/mercator';
import { PIN_SIZE } from '@tarnway/core/places/pinGroups';
import { indexBoxes } from './boxIndex.js';

/** From here on every place gets its pin, whatever it covers. */
const LAST_CLEAR_ZOOM = 17;
/** Longer names are broken over two lines. */
const LONGEST_LINE = 16;

const centred = (fromZoom, letterWidth) => ({ fromZoom, letterWidth, halfHeight: letterWidth });
/** A name and a height, above or below a symbol. */
const besideSymbol = (fromZoom) => ({ fromZoom, letterWidth: 5.5, halfHeight: 36 });

/** About how much room the tiles give to a kind's name, in screen points. The first kinds win. */
const NAME_ROOMS = {
  city: centred(10, 10),
  town: centred(10, 9),
  village: centred(10, 8),
  district: centred(12, 7),
  hamlet: centred(12, 6),
  hut: besideSymbol(13),
  peak: besideSymbol(10),
  castle: besideSymbol(14),
};
const KINDS = Object.keys(NAME_ROOMS);

const orderOf = ({ kind }) => (kind in NAME_ROOMS ? KINDS.indexOf(kind) : KINDS.length);
const winsOver = (a, b) => (orderOf(b) - orderOf(a) || a.rank - b.rank) > 0;

/** A pin touches the name when its middle is within `across` and `down` screen points of it. */
function nameOf(place) {
  const { fromZoom, letterWidth, halfHeight } = NAME_ROOMS[place.kind];
  const across = (Math.min(place.name.length, LONGEST_LINE) * letterWidth + PIN_SIZE) / 2;
  return { ...worldPoint(place), place, fromZoom, across, down: halfHeight + PIN_SIZE / 2 };
}

function widestBoxOf({ x, y, fromZoom, across, down }) {
  const [dx, dy] = [across / worldSize(fromZoom), down / worldSize(fromZoom)];
  return [x - dx, y - dy, x + dx, y + dy];
}

/**
 * Pins lie above the tiles, and so must keep off their lettering.
 *
 * @param {import('./readPlaces.js').MappedPlace[]} places
 * @returns {(poi: import('@tarnway/core/places/kinds').Poi) => number} The zoom from which a pin
 *   covers the name of no settlement or greater landmark, or 0 if it never does.
 */
export function createClearZoomFinder(places) {
  const names = places.filter(({ kind, name }) => name && kind in NAME_ROOMS).map(nameOf);
  const namesIn = indexBoxes(names, widestBoxOf);
  return (poi) => {
    const { x, y } = worldPoint(poi);
    const zooms = namesIn([x, y, x, y])
      .filter((name) => winsOver(name.place, poi))
      .map((name) => Math.min(name.across / Math.abs(x - name.x), name.down / Math.abs(y - name.y)))
      .map((leastWorldSize) => Math.ceil(Math.log2(leastWorldSize / worldSize(0))));
    return Math.min(Math.max(0, ...zooms), LAST_CLEAR_ZOOM);
  };
}
