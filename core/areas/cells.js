import { bboxOfLine } from '../geo/bbox.js';
import {
  latToWorldY,
  lonToWorldX,
  metresPerPoint,
  worldSize,
  worldXToLon,
  worldYToLat,
} from '../geo/mercator.js';
import { sumBy } from '../numbers.js';

/**
 * An offline area of any shape is a set of cells: the squares of the map tiles at one zoom, which
 * are 1.7 km wide in the Alps. What an area covers is then an exact and cheap question.
 *
 * @typedef {number} Cell `x * CELLS_ACROSS + y`
 * @typedef {import('../geo/bbox.js').Bbox} Bbox
 */
export const CELL_ZOOM = 14;
export const CELLS_ACROSS = 2 ** CELL_ZOOM;

export const cellOf = (x, y) => x * CELLS_ACROSS + y;
export const columnOf = (cell) => Math.floor(cell / CELLS_ACROSS);
export const rowOf = (cell) => cell % CELLS_ACROSS;

/** A `[lon, lat]` point as `[x, y]`, counted in cells and their fractions. */
export const toGrid = (point) => [
  lonToWorldX(point[0]) * CELLS_ACROSS,
  latToWorldY(point[1]) * CELLS_ACROSS,
];

const fromGrid = (x, y) => [worldXToLon(x / CELLS_ACROSS), worldYToLat(y / CELLS_ACROSS)];

export const cellAt = ({ lat, lon }) => cellOf(...toGrid([lon, lat]).map(Math.floor));

export const cellWidthM = (lat) => worldSize(0) * metresPerPoint(lat, CELL_ZOOM);

/** @type {(cell: Cell) => Bbox} */
export function bboxOfCell(cell) {
  const [x, y] = [columnOf(cell), rowOf(cell)];
  return [...fromGrid(x, y + 1), ...fromGrid(x + 1, y)];
}

/** @type {(cells: Cell[]) => Bbox} */
export function bboxOfCells(cells) {
  const [left, top, right, bottom] = bboxOfLine(cells.map((cell) => [columnOf(cell), rowOf(cell)]));
  return [...fromGrid(left, bottom + 1), ...fromGrid(right + 1, top)];
}

export const cellsAreaM2 = (cells) =>
  sumBy(cells, (cell) => cellWidthM(fromGrid(0, rowOf(cell) + 0.5)[1]) ** 2);

const gridBoxOf = ([west, south, east, north]) =>
  [...toGrid([west, north]), ...toGrid([east, south])].map(Math.floor);

/** Those of some cells that a box touches. */
export function cellsMeeting(cells, bbox) {
  const [left, top, right, bottom] = gridBoxOf(bbox);
  const [first, last] = [cellOf(left, top), cellOf(right, bottom)];
  return [...cells].filter(
    (cell) => cell >= first && cell <= last && rowOf(cell) >= top && rowOf(cell) <= bottom,
  );
}

/** The cells that a box touches, in order. */
export function* cellsInBbox(bbox) {
  const [left, top, right, bottom] = gridBoxOf(bbox);
  for (let x = left; x <= right; x++) {
    for (let y = top; y <= bottom; y++) yield cellOf(x, y);
  }
}

/** Each side with no cell beyond it, as the corners that follow a corner clockwise. */
function outerSides(cells) {
  const held = new Set(cells);
  const nextCorners = new Map();
  for (const cell of cells) {
    const corners = [cell, cell + CELLS_ACROSS, cell + CELLS_ACROSS + 1, cell + 1];
    const neighbours = [cell - 1, cell + CELLS_ACROSS, cell + 1, cell - CELLS_ACROSS];
    corners.forEach((corner, side) => {
      if (held.has(neighbours[side])) return;
      nextCorners.set(corner, [...(nextCorners.get(corner) ?? []), corners[(side + 1) % 4]]);
    });
  }
  return nextCorners;
}

/** @type {(cells: Cell[]) => import('../geo/polygon.js').Ring[]} Closed, and with those of holes. */
export function ringsAround(cells) {
  const nextCorners = outerSides(cells);
  const rings = [];
  for (const [start, onward] of nextCorners) {
    while (onward.length > 0) {
      const ring = [start, onward.pop()];
      while (ring.at(-1) !== start) ring.push(nextCorners.get(ring.at(-1)).pop());
      const turns = ring.filter((corner, i) => corner - ring[i - 1] !== ring[i + 1] - corner);
      rings.push(turns.map((corner) => fromGrid(columnOf(corner), rowOf(corner))));
    }
  }
  return rings;
}
