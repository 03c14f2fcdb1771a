import { contours } from 'd3-contour';
import { bboxCenter, growBbox } from '@tarnway/core/geo/bbox';
import { longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';
import { latToWorldY, lonToWorldX, worldXToLon, worldYToLat } from '@tarnway/core/geo/mercator';
import { simplified } from '../../tiles/features/shapes.js';
import { projectBbox, WORLD_UNITS } from '../../tiles/tileView.js';
import { scanRings } from '../areas/scanRings.js';

const FINEST_CELL_M = 60;
const MOST_CELLS = 2_000_000;
/** Just enough to straighten the steps from one cell to the next. */
const TOLERANCE_CELLS = 0.8;

/** Hands distances on to each cell from those that a sweep in this direction has already passed. */
function sweep(gaps, { columns, rows, cellM }, step) {
  const diagonalM = cellM * Math.SQRT2;
  for (let row = 1; row < rows; row++) {
    for (let column = 1; column < columns - 1; column++) {
      const passed = row * columns + column;
      const at = step > 0 ? passed : gaps.length - 1 - passed;
      const behind = at - step * columns;
      const straight = Math.min(gaps[at - step], gaps[behind]) + cellM;
      const diagonal = Math.min(gaps[behind - 1], gaps[behind + 1]) + diagonalM;
      gaps[at] = Math.min(gaps[at], straight, diagonal);
    }
  }
}

/**
 * Squared paper over a box and a margin around it. Marks on it are a byte for each cell, 0 or 1.
 * @param {import('@tarnway/core/geo/bbox').Bbox} bbox
 */
export function createSheet(bbox, marginM) {
  const [left, top, right, bottom] = projectBbox(growBbox(bbox, marginM), WORLD_UNITS);
  const unitM = (360 * METRES_PER_DEGREE * longitudeScale(bboxCenter(bbox).lat)) / WORLD_UNITS;
  const [width, height] = [right - left, bottom - top];
  const cell = Math.max(FINEST_CELL_M / unitM, Math.sqrt((width * height) / MOST_CELLS));
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)];
  const grid = { columns, rows, cellM: cell * unitM };
  const toCells = (units, at) => (units - (at % 2 ? top : left)) / cell - 0.5;
  const toDegrees = (cells, at) =>
    at % 2
      ? worldYToLat((top + cells * cell) / WORLD_UNITS)
      : worldXToLon((left + cells * cell) / WORLD_UNITS);

  return {
    cellM: grid.cellM,

    noMarks: () => new Uint8Array(columns * rows),

    /** Beyond the sheet it is -1, which a typed array neither stores nor finds. */
    cellAt(lon, lat) {
      const column = Math.floor((lonToWorldX(lon) * WORLD_UNITS - left) / cell);
      const row = Math.floor((latToWorldY(lat) * WORLD_UNITS - top) / cell);
      return column >= 0 && column < columns && row >= 0 && row < rows
        ? row * columns + column
        : -1;
    },

    areNeighbours: (a, b) =>
      Math.abs((a % columns) - (b % columns)) <= 1 && Math.abs(a - b) <= columns + 1,

    /** The runs of cells within rings of map units. */
    runsWithin: (rings) =>
      scanRings(
        rings.map((xy) => xy.map(toCells)),
        grid,
      ),

    /** For each cell, about how many metres away the nearest mark is. */
    gapsTo(marks) {
      const gaps = new Float32Array(marks.length);
      for (let at = 0; at < marks.length; at++) gaps[at] = marks[at] ? 0 : Infinity;
      sweep(gaps, grid, 1);
      sweep(gaps, grid, -1);
      return gaps;
    },

    /** The polygons where values reach a level. Each ring is `[lon0, lat0, lon1, lat1, …]`. */
    trace(values, level) {
      const { coordinates } = contours().size([columns, rows]).contour(values, level);
      return coordinates.map((rings) =>
        rings.map((ring) => simplified(ring.flat(), TOLERANCE_CELLS).map(toDegrees)),
      );
    },
  };
}
