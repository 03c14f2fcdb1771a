import { MISSING } from './indexIds.js';

/** A way as `[lon, lat]` lines: one, or several where nodes in its middle are missing. */
export function wayLines({ nodes, ways }, wayIndex) {
  const lines = [[]];
  for (const node of ways.refsOf(wayIndex)) {
    if (node === MISSING) lines.push([]);
    else lines.at(-1).push([nodes.lonOf(node), nodes.latOf(node)]);
  }
  return lines.filter((line) => line.length > 1);
}
