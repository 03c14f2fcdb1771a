import { contours } from 'd3-contour';
import { nearestFraction } from '@tarnway/core/geo/segment';
import { clamp } from '@tarnway/core/numbers';
import { mix, segmentsOf } from './plane.mjs';

/** A square of numbers over the plane, centred on the valley's middle, south row first. */
export class Grid {
  /** @param {(x: number, y: number, cell: number) => number} valueAt */
  constructor({ reachM, stepM }, valueAt) {
    this.reachM = reachM;
    this.stepM = stepM;
    this.side = (2 * reachM) / stepM + 1;
    this.values = new Float32Array(this.side ** 2);
    for (let row = 0, cell = 0; row < this.side; row++) {
      for (let column = 0; column < this.side; column++, cell++) {
        this.values[cell] = valueAt(column * stepM - reachM, row * stepM - reachM, cell);
      }
    }
  }

  /** The column of an x or the row of a y, with its fraction. */
  lineAt(metres) {
    return clamp((metres + this.reachM) / this.stepM, 0, this.side - 1);
  }

  cellAt([x, y]) {
    return Math.round(this.lineAt(y)) * this.side + Math.round(this.lineAt(x));
  }

  pointOf(cell) {
    const { side, stepM, reachM } = this;
    return [(cell % side) * stepM - reachM, Math.floor(cell / side) * stepM - reachM];
  }

  /** The value anywhere, blended from the four cells around. */
  at(x, y) {
    const { side, values } = this;
    const across = this.lineAt(x);
    const up = this.lineAt(y);
    const column = Math.min(Math.floor(across), side - 2);
    const row = Math.min(Math.floor(up), side - 2);
    const cell = row * side + column;
    const south = mix(values[cell], values[cell + 1], across - column);
    const north = mix(values[cell + side], values[cell + side + 1], across - column);
    return mix(south, north, up - row);
  }

  /** The rise per metre to the east and to the north. */
  gradientAt(x, y) {
    const { stepM } = this;
    const east = this.at(x + stepM, y) - this.at(x - stepM, y);
    const north = this.at(x, y + stepM) - this.at(x, y - stepM);
    return [east / (2 * stepM), north / (2 * stepM)];
  }

  /** A copy in which each cell is the mean of the square that reaches `cells` around it. */
  blurred(cells) {
    const { side, values } = this;
    const means = blurAndTranspose(blurAndTranspose(values, side, cells), side, cells);
    return new Grid(this, (_x, _y, cell) => means[cell]);
  }

  /**
   * Calls `visit(cell, gapM, heightM)` once for each cell near a line, with the height that the
   * line carries at its nearest point.
   */
  visitNear(line, radiusM, visit) {
    const nearest = new Map();
    for (const [[ax, ay, aHeight], [bx, by, bHeight]] of segmentsOf(line)) {
      const southWest = [Math.min(ax, bx) - radiusM, Math.min(ay, by) - radiusM];
      const northEast = [Math.max(ax, bx) + radiusM, Math.max(ay, by) + radiusM];
      this.#visitBox(southWest, northEast, (x, y, cell) => {
        const share = nearestFraction(x, y, ax, ay, bx, by);
        const gapM = Math.sqrt((mix(ax, bx, share) - x) ** 2 + (mix(ay, by, share) - y) ** 2);
        if (gapM < radiusM && gapM < (nearest.get(cell)?.gapM ?? Infinity)) {
          nearest.set(cell, { gapM, heightM: mix(aHeight, bHeight, share) });
        }
      });
    }
    nearest.forEach(({ gapM, heightM }, cell) => visit(cell, gapM, heightM));
  }

  #visitBox([west, south], [east, north], visit) {
    const { side, stepM, reachM } = this;
    const [lastColumn, lastRow] = [this.lineAt(east), this.lineAt(north)];
    for (let row = Math.ceil(this.lineAt(south)); row <= lastRow; row++) {
      for (let column = Math.ceil(this.lineAt(west)); column <= lastColumn; column++) {
        visit(column * stepM - reachM, row * stepM - reachM, row * side + column);
      }
    }
  }

  /** Replaces each value near a line with `change(value, gapM, heightM)`. */
  changeNear(line, radiusM, change) {
    this.visitNear(line, radiusM, (cell, gapM, heightM) => {
      this.values[cell] = change(this.values[cell], gapM, heightM);
    });
  }

  /** The polygons, each `[outline, ...holes]`, in which the values reach `threshold`. */
  polygonsFrom(threshold) {
    const { coordinates } = contours().size([this.side, this.side]).contour(this.values, threshold);
    // d3-contour puts a cell's value at the middle of its unit square.
    const toMetres = (corner) => corner.map((line) => (line - 0.5) * this.stepM - this.reachM);
    return coordinates.map((rings) => rings.map((ring) => ring.map(toMetres)));
  }
}

function blurAndTranspose(values, side, cells) {
  const means = new Float32Array(values.length);
  for (let row = 0; row < side; row++) {
    const valueIn = (column) => values[row * side + clamp(column, 0, side - 1)];
    let sum = 0;
    for (let column = -cells; column <= cells; column++) sum += valueIn(column);
    for (let column = 0; column < side; column++) {
      means[column * side + row] = sum / (2 * cells + 1);
      sum += valueIn(column + cells + 1) - valueIn(column - cells);
    }
  }
  return means;
}
