// OpenStreetMap has no sea, only coastlines with the water on their right. Each open coastline is
// led out to a frame and closed around it. Water then has one more ring around it than land does,
// wherever the extract was cut, and copies of the frame bring land to none and water to one.
import { joinLines } from '../../region/areas/joinLines.js';
import { wayLines } from '../../region/extract/wayLines.js';
import { boxOfParts, isRing, projectLine, reversed } from './shapes.js';

const [LEFT, TOP, RIGHT, BOTTOM] = [0, 1, 2, 3];

/** The side of the box that a point is nearest to, or farthest beyond. */
function nearestSide(x, y, box) {
  const depths = [x - box[LEFT], y - box[TOP], box[RIGHT] - x, box[BOTTOM] - y];
  return depths.indexOf(Math.min(...depths));
}

/** Clockwise, each at the start of the side with the same number. */
const cornersOf = ([left, top, right, bottom]) => [
  [left, bottom],
  [left, top],
  [right, top],
  [right, bottom],
];

function closeAroundFrame(xy, regionBox, frame) {
  const leadOut = (x, y) => {
    const side = nearestSide(x, y, regionBox);
    return { side, point: side === LEFT || side === RIGHT ? [frame[side], y] : [x, frame[side]] };
  };
  const start = leadOut(xy[0], xy[1]);
  const end = leadOut(xy.at(-2), xy.at(-1));
  const corners = cornersOf(frame);
  const toStart = corners.slice(0, start.side + 1);
  const fromEnd = corners.slice(end.side + 1);
  return [...toStart, start.point, xy, end.point, ...fromEnd, corners[0]].flat();
}

/** How many more rings turn clockwise around a point than against it. */
function windingAt(x, y, rings) {
  let winding = 0;
  for (const xy of rings) {
    for (let at = 0; at + 2 < xy.length; at += 2) {
      const goesUp = xy[at + 1] > y;
      if (goesUp === xy[at + 3] > y) continue;
      const share = (y - xy[at + 1]) / (xy[at + 3] - xy[at + 1]);
      if (xy[at] + share * (xy[at + 2] - xy[at]) < x) winding += goesUp ? 1 : -1;
    }
  }
  return winding;
}

/** A point in the water, one unit off the middle of the longest coastline. */
function pointOffshore(coastlines) {
  const xy = coastlines.reduce((longest, line) => (line.length > longest.length ? line : longest));
  let at = 2 * Math.floor((xy.length / 2 - 1) / 2);
  // Two nodes in one place have no side.
  while (at > 0 && xy[at] === xy[at + 2] && xy[at + 1] === xy[at + 3]) at -= 2;
  const dx = xy[at + 2] - xy[at];
  const dy = xy[at + 3] - xy[at + 1];
  const length = Math.hypot(dx, dy);
  return [xy[at] + dx / 2 - dy / length, xy[at + 1] + dy / 2 + dx / length];
}

/** An extract's coastlines, joined, each `[x0, y0, x1, y1, …]` in map units. */
export function projectedCoastlines(extract) {
  const lines = [];
  for (let way = 0; way < extract.ways.count; way++) {
    if (extract.ways.tag(way, 'natural') === 'coastline') lines.push(...wayLines(extract, way));
  }
  return joinLines(lines).map(projectLine);
}

/**
 * @param {number[][]} coastlines From `projectedCoastlines`.
 * @param {import('../tileView.js').Box} regionBox
 * @returns {number[][]} The rings of the sea.
 */
export function seaRings(coastlines, regionBox) {
  if (coastlines.length === 0) return [];
  // The frame stands well off, so that no shore is drawn along the region's edge.
  const margin = regionBox[RIGHT] - regionBox[LEFT];
  const frame = boxOfParts([regionBox, ...coastlines]).map((value, side) =>
    side < RIGHT ? value - margin : value + margin,
  );
  const rings = coastlines.map((xy) => (isRing(xy) ? xy : closeAroundFrame(xy, regionBox, frame)));
  const missing = 1 - windingAt(...pointOffshore(coastlines), rings);
  const corners = cornersOf(frame);
  const clockwise = [...corners, corners[0]].flat();
  return rings.concat(Array(Math.abs(missing)).fill(missing > 0 ? clockwise : reversed(clockwise)));
}
