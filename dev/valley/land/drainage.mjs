import FlatQueue from 'flatqueue';

const UNREACHED = -1;
/** The fall that water is given across a filled hollow, per cell. */
const LEAST_FALL_M = 0.01;
/** Water does not always take the steepest way, or every gully would line up with the grid. */
const LEAST_PULL = 0.4;

/**
 * Where the rain goes, by priority flood (Barnes, Lehman and Mulla, 2014). Hollows in `heights`
 * are filled on the way, so that every cell drains to an outlet.
 *
 * @param {import('../Grid.mjs').Grid} heights
 * @param {number[]} outlets Cells where water leaves. They include the grid's whole rim.
 * @returns {{order: Int32Array, downstream: Int32Array, catchmentsM2: Float32Array}} `order` lists
 *   each cell after the one it drains to. An outlet drains to itself.
 */
export function traceDrainage(heights, outlets, chance) {
  const { side, values, stepM } = heights;
  const straight = [1, -1, side, -side];
  const diagonal = [side + 1, side - 1, 1 - side, -1 - side];
  const offsets = [...straight, ...diagonal];
  const { order, downstream } = flood(values, outlets, offsets);

  for (let cell = 0; cell < values.length; cell++) {
    if (downstream[cell] === cell) continue;
    let steepest = 0;
    for (let i = 0; i < offsets.length; i++) {
      const run = i < straight.length ? 1 : Math.SQRT2;
      const drop = values[cell] - values[cell + offsets[i]];
      const fall = drop > 0 ? (drop * chance.range(LEAST_PULL, 1)) / run : 0;
      if (fall <= steepest) continue;
      steepest = fall;
      downstream[cell] = cell + offsets[i];
    }
  }

  const catchmentsM2 = new Float32Array(values.length).fill(stepM ** 2);
  for (const cell of order.toReversed()) {
    if (downstream[cell] !== cell) catchmentsM2[downstream[cell]] += catchmentsM2[cell];
  }
  return { order, downstream, catchmentsM2 };
}

function flood(values, outlets, offsets) {
  const order = new Int32Array(values.length);
  const downstream = new Int32Array(values.length).fill(UNREACHED);
  const shore = new FlatQueue();
  for (const cell of new Set(outlets)) {
    downstream[cell] = cell;
    shore.push(cell, values[cell]);
  }
  for (let count = 0; shore.length > 0; count++) {
    const cell = shore.pop();
    order[count] = cell;
    for (const offset of offsets) {
      const neighbour = cell + offset;
      if (downstream[neighbour] !== UNREACHED) continue;
      downstream[neighbour] = cell;
      values[neighbour] = Math.max(values[neighbour], values[cell] + LEAST_FALL_M);
      shore.push(neighbour, values[neighbour]);
    }
  }
  return { order, downstream };
}

/** The cells on a grid's rim and along the river. */
export function outletsOf(grid, river) {
  const { side, stepM } = grid;
  const outlets = [];
  for (let i = 0; i < side; i++) {
    outlets.push(i, i * side, (i + 1) * side - 1, side * (side - 1) + i);
  }
  grid.visitNear(river, stepM * Math.SQRT1_2, (cell) => outlets.push(cell));
  return outlets;
}
