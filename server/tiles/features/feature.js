/**
 * What the painter knows of a thing on the map.
 *
 * @typedef {object} Feature
 * @property {Traits} traits
 * @property {number[][]} parts Each is `[x0, y0, x1, y1, …]`: an area's rings, or one line or point.
 * @property {number} [rank] A whole number. Greater areas lie below, and greater labels win.
 * @property {string} [text] A label's words.
 *
 * @typedef {{kind: string, zoom: number} & Record<string, string | number | boolean>} Traits What
 *   styles choose by. `zoom` is the first at which it shows; the classify files name the rest.
 *
 * @typedef {'areas' | 'lines' | 'labels'} Shelf
 */

/** Features are stored once for each of these runs of zooms, with the detail that its last needs. */
export const ZOOM_BANDS = [
  { first: 15, last: 18 },
  { first: 14, last: 14 },
  { first: 13, last: 13 },
  { first: 12, last: 12 },
  { first: 10, last: 11 },
  { first: 6, last: 9 },
];
