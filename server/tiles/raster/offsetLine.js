/** At a hairpin the two sides would meet far away. This holds a corner to about twice the offset. */
const LEAST_CORNER_SPREAD = 0.5;

function directionBetween(xy, from, to) {
  const dx = xy[to] - xy[from];
  const dy = xy[to + 1] - xy[from + 1];
  const length = Math.sqrt(dx * dx + dy * dy) || 1;
  return { x: dx / length, y: dy / length };
}

/** The line that runs `distance` to the right of `[x0, y0, x1, y1, …]`, with y pointing down. */
export function offsetLine(xy, distance) {
  const beside = [];
  let before = directionBetween(xy, 0, 2);
  for (let at = 0; at < xy.length; at += 2) {
    const after = at + 2 < xy.length ? directionBetween(xy, at, at + 2) : before;
    const spread = Math.max(1 + before.x * after.x + before.y * after.y, LEAST_CORNER_SPREAD);
    beside.push(
      xy[at] - ((before.y + after.y) * distance) / spread,
      xy[at + 1] + ((before.x + after.x) * distance) / spread,
    );
    before = after;
  }
  return beside;
}
