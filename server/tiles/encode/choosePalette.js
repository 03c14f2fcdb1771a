import FlatQueue from 'flatqueue';
import { COUNT, SHADE_FIELDS } from './countShades.js';

const MOST_COLORS = 256;

/** Some shades, with their mean colour, how far they stray from it, and in which channel most. */
function groupOf(members, shades) {
  const group = { members, mean: [], error: 0, widest: 0 };
  let widestError = 0;
  for (let channel = 0; channel < COUNT; channel++) {
    let count = 0;
    let sum = 0;
    let squares = 0;
    for (let i = 0; i < members.length; i++) {
      const weight = shades[members[i] * SHADE_FIELDS + COUNT];
      const value = shades[members[i] * SHADE_FIELDS + channel];
      count += weight;
      sum += weight * value;
      squares += weight * value * value;
    }
    const error = squares - (sum * sum) / count;
    group.mean.push(sum / count);
    group.error += error;
    if (error > widestError) {
      group.widest = channel;
      widestError = error;
    }
  }
  return group;
}

function split({ members, mean, widest }, shades) {
  let lowCount = 0;
  for (let i = 0; i < members.length; i++) {
    const shade = members[i];
    if (shades[shade * SHADE_FIELDS + widest] >= mean[widest]) continue;
    members[i] = members[lowCount];
    members[lowCount++] = shade;
  }
  return [members.subarray(0, lowCount), members.subarray(lowCount)];
}

/**
 * Keeps halving the group of shades that one colour would serve worst.
 *
 * @param {Float64Array} shades From `countShades`.
 * @returns {{colors: number[][], colorOfShade: Uint8Array}}
 */
export function choosePalette(shades) {
  const all = new Int32Array(shades.length / SHADE_FIELDS).map((_, shade) => shade);
  const groups = new FlatQueue();
  const add = (members) => {
    const group = groupOf(members, shades);
    groups.push(group, members.length > 1 ? -group.error : Infinity);
  };
  add(all);
  while (groups.length < MOST_COLORS && groups.peek().members.length > 1) {
    split(groups.pop(), shades).forEach(add);
  }

  const colors = [];
  const colorOfShade = new Uint8Array(all.length);
  while (groups.length > 0) {
    const { members, mean } = groups.pop();
    for (let i = 0; i < members.length; i++) colorOfShade[members[i]] = colors.length;
    colors.push(mean);
  }
  return { colors, colorOfShade };
}
