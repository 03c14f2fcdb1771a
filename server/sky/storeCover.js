import { COVER } from '@tarnway/core/terrain/land';
import { readAreas } from '../region/areas/readAreas.js';
import { writeBlob } from '../region/blobs.js';

/** About a kilometre. */
const BLOCKS_PER_DEGREE = 100;

const isForest = (tags) => tags.landuse === 'forest' || tags.natural === 'wood';

const columnOf = (grid, lon) => (lon - grid.west) * grid.samplesPerDegree;
const rowOf = (grid, lat) => (grid.north - lat) * grid.samplesPerDegree;

/** Sets the samples of a row that lie from `left` up to `right`. */
function fillRow({ grid, cover }, row, left, right, value) {
  const indexOf = (x) => row * grid.columns + Math.min(Math.max(Math.ceil(x), 0), grid.columns);
  cover.fill(value, indexOf(left), indexOf(right));
}

/**
 * An extract that is cut along a border leaves much of its box empty. So land counts as open only
 * in the blocks where something is mapped.
 */
function markMappedLand(sheet, { nodes, bbox: [west, south, east, north] }) {
  const { grid } = sheet;
  const size = grid.samplesPerDegree / BLOCKS_PER_DEGREE;
  const blocksAcross = Math.ceil(grid.columns / size);
  const [left, right] = [west, east].map((lon) => columnOf(grid, lon));
  const [top, bottom] = [north, south].map((lat) => rowOf(grid, lat));

  const blocks = new Set();
  for (let node = 0; node < nodes.count; node++) {
    const x = columnOf(grid, nodes.lonOf(node));
    const y = rowOf(grid, nodes.latOf(node));
    if (x < left || x > right || y < top || y > bottom) continue;
    blocks.add(Math.floor(y / size) * blocksAcross + Math.floor(x / size));
  }
  for (const block of blocks) {
    const x = (block % blocksAcross) * size;
    const y = Math.floor(block / blocksAcross) * size;
    for (let row = Math.ceil(Math.max(y, top)); row < Math.min(y + size, bottom); row++) {
      fillRow(sheet, row, Math.max(x, left), Math.min(x + size, right), COVER.open);
    }
  }
}

/** For each row of the grid, the columns at which a polygon's rings cross it. */
function crossingsByRow(grid, rings) {
  const crossings = new Map();
  for (const ring of rings) {
    const xs = ring.map(([lon]) => columnOf(grid, lon));
    const ys = ring.map(([, lat]) => rowOf(grid, lat));
    for (let i = 1; i < ring.length; i++) {
      const firstRow = Math.max(Math.ceil(Math.min(ys[i - 1], ys[i])), 0);
      const endRow = Math.min(Math.max(ys[i - 1], ys[i]), grid.rows);
      for (let row = firstRow; row < endRow; row++) {
        const share = (row - ys[i - 1]) / (ys[i] - ys[i - 1]);
        if (!crossings.has(row)) crossings.set(row, []);
        crossings.get(row).push(xs[i - 1] + (xs[i] - xs[i - 1]) * share);
      }
    }
  }
  return crossings;
}

function markForest(sheet, rings) {
  for (const [row, xs] of crossingsByRow(sheet.grid, rings)) {
    xs.sort((a, b) => a - b);
    for (let i = 0; i < xs.length; i += 2) fillRow(sheet, row, xs[i], xs[i + 1], COVER.forest);
  }
}

/** The import step that stores, for each height of the terrain, whether forest grows there. */
export function storeCover({ db, extract, terrain: { grid } }) {
  if (!grid) return {};
  const sheet = { grid, cover: new Uint8Array(grid.heights.length).fill(COVER.unknown) };
  markMappedLand(sheet, extract);
  let forests = 0;
  for (const { polygons } of readAreas(extract, isForest)) {
    for (const rings of polygons) markForest(sheet, rings);
    forests++;
  }
  writeBlob(db, 'cover', sheet.cover);
  return { forests };
}
