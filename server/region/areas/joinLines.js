const endKey = ([lon, lat]) => `${lon},${lat}`;

export function isClosed(line) {
  const last = line.at(-1);
  return line[0][0] === last[0] && line[0][1] === last[1];
}

/**
 * Joins `[lon, lat]` lines that share an end, in any order and direction.
 * @returns Closed rings, and open lines where nothing continues them.
 */
export function joinLines(lines) {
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
      const key = endKey(chain.at(-1));
      const next = linesByEnd.get(key).find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      const onward = endKey(next[0]) === key ? next : next.toReversed();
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
