import FlatQueue from 'flatqueue';

const MOST_COLORS = 256;
const CLEAR = [0, 0, 0, 0];

/** One channel over some pixels. `error` is the sum of their squared distances from the mean. */
function spreadOf(values, count, sum, squares) {
  return { values, count, sum, squares, mean: sum / count, error: squares - (sum * sum) / count };
}

const restOf = (whole, part) =>
  spreadOf(
    whole.values,
    whole.count - part.count,
    whole.sum - part.sum,
    whole.squares - part.squares,
  );

function measure(values, counts, order, start, end) {
  let count = 0;
  let sum = 0;
  let squares = 0;
  for (let i = start; i < end; i++) {
    const weight = counts[order[i]];
    const value = values[order[i]];
    count += weight;
    sum += weight * value;
    squares += weight * value * value;
  }
  return spreadOf(values, count, sum, squares);
}

/** Moves the shades below the mean of the widest channel to the front, and says where they end. */
function partition(order, { start, end, spreads }) {
  const { values, mean } = spreads.reduce((a, b) => (b.error > a.error ? b : a));
  let middle = start;
  for (let i = start; i < end; i++) {
    const shade = order[i];
    order[i] = order[middle];
    order[middle] = shade;
    middle += +(values[shade] < mean);
  }
  return middle;
}

/**
 * Keeps halving the group of shades that one colour would serve worst.
 *
 * @param {import('./countShades.js').Shades} shades
 * @returns {{colors: number[][], colorOfShade: Uint8Array}} The first colour is clear.
 */
export function choosePalette({ counts, channels }) {
  /** The numbers of all shades but the clear one. A group is a run of them. */
  const order = new Int32Array(counts.length - 1);
  for (let i = 0; i < order.length; i++) order[i] = i + 1;
  const groups = new FlatQueue();
  const canSplit = ({ start, end }) => end - start > 1;
  const measureRun = (start, end) =>
    channels.map((values) => measure(values, counts, order, start, end));

  function addGroup(start, end, spreads) {
    const group = { start, end, spreads };
    const error = spreads.reduce((sum, spread) => sum + spread.error, 0);
    groups.push(group, canSplit(group) ? -error : Infinity);
  }

  if (order.length > 0) addGroup(0, order.length, measureRun(0, order.length));
  while (groups.length > 0 && groups.length < MOST_COLORS - 1 && canSplit(groups.peek())) {
    const worst = groups.pop();
    const middle = partition(order, worst);
    const lower = measureRun(worst.start, middle);
    const upper = worst.spreads.map((whole, channel) => restOf(whole, lower[channel]));
    addGroup(worst.start, middle, lower);
    addGroup(middle, worst.end, upper);
  }

  const colors = [CLEAR];
  const colorOfShade = new Uint8Array(counts.length);
  while (groups.length > 0) {
    const { start, end, spreads } = groups.pop();
    for (let i = start; i < end; i++) colorOfShade[order[i]] = colors.length;
    colors.push(spreads.map(({ mean }) => mean));
  }
  return { colors, colorOfShade };
}
