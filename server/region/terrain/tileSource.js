// SRTM tiles: one degree each, named by the south-west corner, as big-endian int16 from the north.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { NO_HEIGHT } from '@tarnway/core/terrain/terrain';
import { download, isUrl } from '../download.js';
import { RegionError } from '../RegionError.js';

/** At 3 and at 1 arc-seconds. Neighbouring tiles share their edge. */
const TILE_SIDES = [1201, 3601];
const MAX_TILE_BYTES = Math.max(...TILE_SIDES) ** 2 * Int16Array.BYTES_PER_ELEMENT;
const TILE_FILE = /^([NS]\d\d[EW]\d\d\d).*\.hgt(\.gz)?$/i;
const GZIP_SIGNATURE = '1f8b';
/** What tools other than NASA's write for a void. */
const OTHER_VOIDS = [-9999, -32767, 32767];
const [DEEPEST_M, HIGHEST_M] = [-11_000, 9000];
/** Up to this share of impossible heights are taken as voids. */
const MOST_IMPOSSIBLE = 0.001;
const FOLDER_FAULTS = {
  ENOENT: 'there is no such folder',
  ENOTDIR: 'it is a file. Give its folder',
};

/** The `{west, south}` of each tile that a box touches. */
export function tileCorners([west, south, east, north]) {
  const corners = [];
  for (let lat = Math.floor(south); lat < north; lat++) {
    for (let lon = Math.floor(west); lon < east; lon++) corners.push({ west: lon, south: lat });
  }
  return corners;
}

export function tileName({ west, south }) {
  const lat = String(Math.abs(south)).padStart(2, '0');
  const lon = String(Math.abs(west)).padStart(3, '0');
  return `${south < 0 ? 'S' : 'N'}${lat}${west < 0 ? 'W' : 'E'}${lon}`;
}

async function folderFinder(folder) {
  const entries = await readdir(folder, { recursive: true }).catch((error) => {
    const reason = FOLDER_FAULTS[error.code] ?? error.message;
    throw new RegionError(`Cannot read the terrain in ${folder}: ${reason}.`);
  });
  const nameOf = (entry) => TILE_FILE.exec(path.basename(entry))?.[1].toUpperCase();
  const files = new Map(entries.map((entry) => [nameOf(entry), path.join(folder, entry)]));
  return (name) => files.get(name);
}

function urlFinder(template, workDir) {
  if (!template.includes('{tile}')) {
    throw new RegionError(
      'The terrain address needs {tile} where a name such as N47E009 goes, and may hold {lat} for N47.',
    );
  }
  return async (name) => {
    const url = template.replaceAll('{tile}', name).replaceAll('{lat}', name.slice(0, 3));
    const file = path.join(workDir, 'terrain-tile');
    return (await download(url, file)) ? file : undefined;
  };
}

function unifyVoids(heights) {
  let impossible = 0;
  for (let at = 0; at < heights.length; at++) {
    const height = heights[at];
    if (Math.abs(height) <= HIGHEST_M || height === NO_HEIGHT) continue;
    if (OTHER_VOIDS.includes(height)) {
      heights[at] = NO_HEIGHT;
    } else if (height > HIGHEST_M || height < DEEPEST_M) {
      heights[at] = NO_HEIGHT;
      impossible++;
    }
  }
  if (impossible > MOST_IMPOSSIBLE * heights.length) {
    throw new Error('it holds impossible heights. They must be big-endian whole metres');
  }
}

/** A tile of nothing but voids is as good as missing. */
function decodeTile(stored, { west, south }) {
  // A name can't tell: fetch has already unpacked a .gz that was served with a Content-Encoding.
  const isPacked = stored.toString('hex', 0, 2) === GZIP_SIGNATURE;
  const bytes = isPacked ? gunzipSync(stored, { maxOutputLength: MAX_TILE_BYTES }) : stored;
  const side = Math.sqrt(bytes.length / Int16Array.BYTES_PER_ELEMENT);
  if (!TILE_SIDES.includes(side)) {
    throw new Error(`${bytes.length} bytes fit neither 1 nor 3 arc-seconds`);
  }
  const heights = new Int16Array(bytes.swap16().buffer, bytes.byteOffset, side * side);
  unifyVoids(heights);
  if (heights.every((height) => height === NO_HEIGHT)) return null;
  return { west, north: south + 1, samplesPerDegree: side - 1, columns: side, rows: side, heights };
}

/**
 * @param {string} source A folder, or an address with `{tile}` in it.
 * @returns A function that loads the tile at `{west, south}` as a TerrainGrid, or gives null.
 */
export async function openTileSource(source, workDir) {
  const findFile = isUrl(source) ? urlFinder(source, workDir) : await folderFinder(source);
  return async (corner) => {
    const name = tileName(corner);
    const file = await findFile(name);
    if (!file) return null;
    try {
      return decodeTile(await readFile(file), corner);
    } catch (error) {
      throw new RegionError(`The terrain tile ${name} is damaged: ${error.message}.`);
    }
  };
}
