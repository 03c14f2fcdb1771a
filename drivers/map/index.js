import { Platform } from 'react-native';
import AndroidTiles from './AndroidTiles';
import GoogleArea from './GoogleArea';
import GoogleLine from './GoogleLine';
import GooglePin from './GooglePin';
import GoogleSurface from './GoogleSurface';
import IosTiles from './IosTiles';

/**
 * The map view, as components. Places are `{lat, lon}`, lines are `[lon, lat]` points, and sizes
 * are screen points. Tiles, lines and areas stack by `zIndex`; pins lie above them all.
 *
 * @typedef {{center: {lat: number, lon: number}, zoom: number, headingDeg?: number}} Camera
 *   At zoom 0 the world is 256 points wide. `center` is the middle of what `padding` leaves.
 *
 * @typedef {object} MapDriver
 * @property {Function} Surface The map, whose children are the other four. Props: `initialCamera`,
 *   `padding` (`{top, right, bottom, left}`), `minZoom`, `maxZoom`, `isSatellite`, `isInteractive`,
 *   `onReady()`, `onPress(place)`, `onLongPress(place)`, `onPan()` while the user drags, and
 *   `onSettle(camera)`. Its ref has `moveCamera(camera, durationMs)`, where `zoom` may be left out.
 *   `logoBottom` keeps the map's logo that far above its lower edge, and moves nothing else.
 * @property {boolean} survivesHiding Whether a Surface may stay while its screen lies under another.
 *   Android's comes back with every line as it first was.
 * @property {Function} Tiles Props: `urlTemplate`, `zIndex`. Where `savesTiles` holds, also
 *   `folderUri` and `isOffline`; elsewhere a template may be an address from `tileFiles.uriOf`.
 *   Saved tiles may end at a `deepestZoom`.
 * @property {boolean} enlargesTiles Whether Tiles shows anything beyond its `deepestZoom`.
 * @property {boolean} savesTiles Whether Tiles itself saves what it draws, as `z/x/y` in
 *   `folderUri`, and looks there first. With `isOffline` it looks nowhere else.
 * @property {(zoom: number) => number[]} tileZoomsAt The levels that it may draw at a zoom.
 * @property {Function} Line Props: `points` (two or more), `color`, `width`, `isDashed`, `zIndex`.
 * @property {Function} Area Props: `outline`, `holes`, `fillColor`, `strokeColor`, `strokeWidth`,
 *   `zIndex`.
 * @property {Function} Pin Draws its children at a place. Props: `place`, `anchor` (`{x, y}`, from
 *   0 to 1), `label` for screen readers, `zIndex`, `opacity`, `onPress()`, `onMove(place)` to make
 *   it draggable, and `look`, which must change whenever the children look different.
 */

const isAndroid = Platform.OS === 'android';

/** @type {MapDriver} */
export const map = {
  Surface: GoogleSurface,
  survivesHiding: !isAndroid,
  Tiles: isAndroid ? AndroidTiles : IosTiles,
  savesTiles: isAndroid,
  enlargesTiles: isAndroid,
  // Google doesn't say how it rounds.
  tileZoomsAt: (zoom) => [Math.floor(zoom), Math.ceil(zoom)],
  Line: GoogleLine,
  Area: GoogleArea,
  Pin: GooglePin,
};
