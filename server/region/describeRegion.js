import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { unescape } from 'node:querystring';
import polylabel from 'polylabel';
import { bboxCenter } from '@tarnway/core/geo/bbox';
import { polygonsContain, ringAreaM2 } from '@tarnway/core/geo/polygon';
import { gridSpacingM } from '@tarnway/core/terrain/terrain';
import { isUrl } from './download.js';

/**
 * @typedef {object} RegionInfo What `GET /region` answers.
 * @property {string} name
 * @property {import('@tarnway/core/geo/polygon').Polygon[]} outline The land that is mapped.
 * @property {import('@tarnway/core/geo/bbox').Bbox} bbox The box around the outline.
 * @property {{lat: number, lon: number}} center It lies within the outline.
 * @property {string} attribution
 * @property {string} version Changes with each import. Safe in a URL and as a file name.
 * @property {number | null} terrainResolutionM
 */

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';
const CENTRING_DEG = 0.001;

/** `baden-wuerttemberg-latest.osm.pbf` gives `Baden Wuerttemberg`. */
function nameFromSource(source) {
  const fileName = path.basename(isUrl(source) ? unescape(new URL(source).pathname) : source);
  // A browser or wget numbers a second download: `NAME.osm (1).pbf`, or `NAME.osm.pbf.1`.
  const stem = fileName
    .replace(/ ?\(\d+\)|\.\d+$/g, '')
    .replace(/(-latest|-\d{6})?(\.osm)?(\.pbf)?$/i, '');
  const words = stem.normalize().match(/[^-_\s]+/g) ?? ['region'];
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

/** The middle of the box around Croatia lies in Bosnia. */
function centerOf(bbox, outline) {
  if (polygonsContain(outline, bboxCenter(bbox))) return bboxCenter(bbox);
  const largest = outline.reduce((a, b) => (ringAreaM2(b[0]) > ringAreaM2(a[0]) ? b : a));
  const [lon, lat] = polylabel(largest, CENTRING_DEG);
  return { lat, lon };
}

/** @returns {RegionInfo} */
export function describeRegion(options, { bbox, outline, terrain: { grid } }) {
  return {
    name: options.name?.trim() || nameFromSource(options.extract),
    bbox,
    center: centerOf(bbox, outline),
    attribution: options.attribution ?? OSM_ATTRIBUTION,
    version: randomBytes(6).toString('hex'),
    // SRTM's two spacings are known as 30 m and 90 m.
    terrainResolutionM: grid && Math.round(gridSpacingM(grid) / 10) * 10,
    outline,
  };
}
