import { PIN_CLEARANCE } from '../cartography/symbols.js';
import { worldPoint, worldSize } from '../geo/mercator.js';

/** The width of a pin's disc, in screen points. */
export const PIN_SIZE = 2 * PIN_CLEARANCE;
/** No two pins stand closer than this many screen points, so that each can be tapped. */
export const PIN_GAP = 44;
/** Places this many squares outside the view still decide what shows inside it. */
export const MARGIN_SQUARES = 3;

/** The whole zoom that pins are laid out for. Phones report 15 as 14.99999. */
export const pinZoom = ({ zoom }) => Math.floor(zoom + 0.001);

/**
 * Gathers points into groups that one pin each can stand for, at the group's first point.
 * A grid square holds at most one pin. The grid is fixed to the world, so panning moves no pin.
 *
 * @template {{x: number, y: number}} Point See `worldPoint`.
 * @param {Point[]} points The most important first.
 * @param {{bbox: number[], camera: {zoom: number}}} viewport
 * @param {number} squareSize In screen points, and at least PIN_GAP.
 * @returns {Point[][]} The groups in view, the most important first.
 */
export function groupPins(points, { bbox: [west, south, east, north], camera }, squareSize) {
  const gap = PIN_GAP / worldSize(pinZoom(camera));
  const squaresAcross = worldSize(pinZoom(camera)) / squareSize;
  const from = worldPoint({ lat: north, lon: west });
  const to = worldPoint({ lat: south, lon: east });
  const margin = MARGIN_SQUARES / squaresAcross;
  const isWithin = (reach, { x, y }) =>
    x > from.x - reach && x < to.x + reach && y > from.y - reach && y < to.y + reach;

  const rowLength = Math.ceil(squaresAcross) + 1;
  const neighbourSteps = [-rowLength, 0, rowLength].flatMap((step) => [step - 1, step, step + 1]);
  const squares = new Map();
  const groups = [];

  function openSquare(key, first) {
    const isTooClose = (square) =>
      square && Math.hypot(square.first.x - first.x, square.first.y - first.y) < gap;
    const crowding = neighbourSteps.map((step) => squares.get(key + step)).find(isTooClose);
    const square = { first, group: crowding?.group ?? [] };
    if (!crowding && isWithin(gap / 2, first)) groups.push(square.group);
    squares.set(key, square);
    return square;
  }

  for (const point of points) {
    if (!isWithin(margin, point)) continue;
    const row = Math.floor(point.y * squaresAcross);
    const key = row * rowLength + Math.floor(point.x * squaresAcross);
    (squares.get(key) ?? openSquare(key, point)).group.push(point);
  }
  return groups;
}
