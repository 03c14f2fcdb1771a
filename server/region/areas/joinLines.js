/** A number is a far cheaper key than a text. Two points hardly ever share one, but they may. */
const endKey = (point) => point[0] + point[1] * Math.PI;

const isSamePoint = (a, b) => a[0] === b[0] && a[1] === b[1];

export const isClosed = (line) => isSamePoint(line[0], line.at(-1));

/**
 * Joins `[lon, lat]` lines that share an end, in any order and direction.
 * @returns Closed rings, and open lines where nothing continues them.
 */
export function joinLines(lines) {
  if (lines.length === 1) return [lines[0]];
  const joined = lines.filter(isClosed);
  const unused = new Set(lines.filter((line) => !isClosed(line)));
  const linesByEnd = new Map();
  for (const line of unused) {
    for (const key of [endKey(line[0]), endKey(line.at(-1))]) {
      linesByEnd.set(key, [...(linesByEnd.get(key) ?? []), line]);
    }
  }

  function extend(chain) {
    while (!isClosed(chain)) {
      const end = chain.at(-1);
      const meetsEnd = (line) => isSamePoint(line[0], end) || isSamePoint(line.at(-1), end);
      const next = linesByEnd.get(endKey(end)).find((line) => unused.has(line) && meetsEnd(line));
      if (!next) break;
      unused.delete(next);
      const onward = isSamePoint(next[0], end) ? next : next.toReversed();
      for (let i = 1; i < onward.length; i++) chain.push(onward[i]);
    }
    return chain;
  }

  for (const line of unused) {
    unused.delete(line);
    joined.push(extend(extend(line.toReversed()).reverse()));
  }
  return joined;
}
