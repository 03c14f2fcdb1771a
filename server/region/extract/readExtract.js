import { isOnEarth } from '@tarnway/core/geo/bbox';
import { CUT_A_PART, RegionError } from '../RegionError.js';
import { checkEnding } from './checkEnding.js';
import { Nodes, Relations, UNITS_PER_DEGREE, Ways } from './elements.js';
import { indexIds } from './indexIds.js';
import { readBlocks } from './readBlocks.js';
import { createColumns, readElements } from './readElements.js';
import { readHeader } from './readHeader.js';

/**
 * An OpenStreetMap extract, held in typed arrays. elements.js says how to read each type.
 *
 * @typedef {object} Extract
 * @property {[number, number, number, number]} bbox The header's box, or else the one around all
 *   nodes. Ways that cross the border can reach far beyond it.
 * @property {Nodes} nodes
 * @property {Ways} ways
 * @property {Relations} relations
 * @property {(wayIndex: number) => Record<string, string>[]} routesOf The tags of each route
 *   relation that holds a way. They are shared between ways: don't change them.
 */

const NO_ROUTES = Object.freeze([]);
const OUT_OF_ROOM = /maximum size exceeded|allocation failed/;
const FILE_FAULTS = {
  ENOENT: 'there is no such file.',
  EISDIR: 'it is a folder, not a file.',
  EACCES: 'there is no permission to read it.',
};

function indexRoutes(relations) {
  const routesByWay = new Map();
  for (let relation = 0; relation < relations.count; relation++) {
    if (relations.tag(relation, 'type') !== 'route') continue;
    const tags = relations.tagsOf(relation);
    for (const { index } of relations.waysOf(relation)) {
      const routes = routesByWay.get(index) ?? [];
      // A route that goes out and back lists a way twice.
      if (routes.at(-1) !== tags) routes.push(tags);
      routesByWay.set(index, routes);
    }
  }
  return (wayIndex) => routesByWay.get(wayIndex) ?? NO_ROUTES;
}

function bboxOfNodes({ lons, lats }) {
  const least = (values) => values.reduce((a, b) => Math.min(a, b)) / UNITS_PER_DEGREE;
  const most = (values) => values.reduce((a, b) => Math.max(a, b)) / UNITS_PER_DEGREE;
  return [least(lons), least(lats), most(lons), most(lats)];
}

/** A block without compression has no checksum, so damage to it shows only here. */
function checkNodes({ count, lons, lats, tagStarts }) {
  if (count === 0) throw new RegionError('it holds no map data.');
  if ([lons.length, lats.length, tagStarts.length - 1].some((length) => length !== count)) {
    throw new Error('a node lacks its id or position');
  }
  for (let node = 0; node < count; node++) {
    if (!isOnEarth([lons[node] / UNITS_PER_DEGREE, lats[node] / UNITS_PER_DEGREE])) {
      throw new Error('a node lies off the earth');
    }
  }
}

function checkBbox([west, south, east, north]) {
  if (!isOnEarth([west, south]) || !isOnEarth([east, north])) {
    throw new Error('its box lies off the earth');
  }
  if (east - west > 180) {
    throw new RegionError(`it crosses the 180th meridian, or half the earth. ${CUT_A_PART}`);
  }
}

function assemble(columns, [header, ...moreHeaders]) {
  if (moreHeaders.length > 0) {
    throw new RegionError('it is several extracts in a row. Join them with: osmium merge');
  }
  const { textNumbers } = columns;
  const dictionary = { textNumbers, texts: [...textNumbers.keys()] };
  const indexOf = {
    node: indexIds(columns.nodes.ids.finish()),
    way: indexIds(columns.ways.ids.finish()),
    relation: indexIds(columns.relations.ids.finish()),
  };
  const nodes = new Nodes(columns.nodes, dictionary);
  const ways = new Ways(columns.ways, dictionary, indexOf, nodes.count);
  const relations = new Relations(columns.relations, dictionary, indexOf);
  checkNodes(nodes);
  checkEnding({ nodes, ways, relations }, columns.elementsInLastBlock);
  const bbox = header.bbox ?? bboxOfNodes(nodes);
  checkBbox(bbox);
  return { bbox, nodes, ways, relations, routesOf: indexRoutes(relations) };
}

function reasonFor(error) {
  if (error instanceof RegionError) return error.message;
  if (OUT_OF_ROOM.test(error.message)) return `it is too large. ${CUT_A_PART}`;
  return FILE_FAULTS[error.code] ?? `it is damaged (${error.message}). Download it again.`;
}

/**
 * @param {string} file An .osm.pbf file, with its elements in any order.
 * @param {{onProgress?: (share: number) => void}} [options] `share` runs from 0 to 1.
 * @returns {Promise<Extract>}
 */
export async function readExtract(file, { onProgress } = {}) {
  const columns = createColumns();
  const headers = [];
  try {
    for await (const { type, bytes, shareRead } of readBlocks(file)) {
      if (type === 'OSMHeader') headers.push(readHeader(bytes));
      else if (type === 'OSMData') readElements(bytes, columns);
      else throw new Error('a block is of an unknown type');
      onProgress?.(shareRead);
    }
    return assemble(columns, headers);
  } catch (error) {
    throw new RegionError(`Cannot read the extract: ${reasonFor(error)}`, { cause: error });
  }
}
