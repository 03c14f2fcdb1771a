/** Opaque layers that the server draws. The satellite base is Google's, and is not among them. */
export const BASE_TILE_LAYERS = ['outdoor', 'topographic', 'cycling', 'vector'];

export const isBaseLayer = (layer) => BASE_TILE_LAYERS.includes(layer);

/** Transparent layers that lie over any base. */
export const OVERLAY_TILE_LAYERS = ['roads', 'slope'];

/** Tiles below this zoom are transparent. */
export const MIN_TILE_ZOOM = 6;
export const MAX_TILE_ZOOM = 18;

/** A tile is drawn this many pixels wide, and shown at `TILE_POINTS`. */
export const TILE_PIXELS = 512;
export const TILE_POINTS = 256;

/** From each zoom on: the height between contours, and how many make one bold, numbered one. */
export const CONTOUR_STEPS = {
  11: { intervalM: 100, indexEvery: 5 },
  12: { intervalM: 50, indexEvery: 5 },
  13: { intervalM: 25, indexEvery: 4 },
  14: { intervalM: 20, indexEvery: 5 },
  16: { intervalM: 10, indexEvery: 5 },
};
