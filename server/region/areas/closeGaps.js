// An extract leaves out what lies beyond its edge, so the outline of an area that crosses the edge
// arrives in open pieces. These functions make up the lines that close them again.
import { bboxRing } from '@tarnway/core/geo/bbox';
import { lineLengthM, pointGapM } from '@tarnway/core/geo/distance';
import { clamp, sumBy } from '@tarnway/core/numbers';

/** A line was cut by the box if this many of its longest segments would have reached the edge. */
const SEGMENTS_TO_EDGE = 4;

const totalLengthM = (lines) => sumBy(lines, lineLengthM);
const endsOf = (lines) => lines.flatMap((line) => [line[0], line.at(-1)]);

function longestSegmentM(lines) {
  let longest = 0;
  for (const line of lines) {
    for (let i = 1; i < line.length; i++) {
      longest = Math.max(longest, pointGapM(line[i - 1], line[i]));
    }
  }
  return longest;
}

/** The nearest point of the box's edge. `around` counts sides, anticlockwise from the south-west. */
function exitOf(end, [west, south, east, north]) {
  const lon = clamp(end[0], west, east);
  const lat = clamp(end[1], south, north);
  const eastward = (lon - west) / (east - west);
  const northward = (lat - south) / (north - south);
  return [
    { onEdge: [lon, south], around: eastward },
    { onEdge: [east, lat], around: 1 + northward },
    { onEdge: [lon, north], around: 3 - eastward },
    { onEdge: [west, lat], around: 4 - northward },
  ]
    .map((exit) => ({ ...exit, end, depthM: pointGapM([lon, lat], exit.onEdge) }))
    .reduce((a, b) => (b.depthM < a.depthM ? b : a));
}

function edgePath(from, to, bbox) {
  const corners = bboxRing(bbox).slice(0, -1);
  const path = [from.end, from.onEdge];
  for (let corner = Math.floor(from.around) + 1; corner <= to.around; corner++) {
    path.push(corners[corner % corners.length]);
  }
  return [...path, to.onEdge, to.end];
}

/**
 * Walking round the box, each end of a piece switches between inside and outside the area. That
 * leaves two ways to pair the ends, and the one that takes less of the edge is the likely one.
 *
 * @returns The closing lines, or null if the pieces were not cut by this box.
 */
export function closeAlongBox(pieces, bbox) {
  const exits = endsOf(pieces).map((end) => exitOf(end, bbox));
  const reachM = longestSegmentM(pieces) * SEGMENTS_TO_EDGE;
  if (exits.some(({ depthM }) => depthM > reachM)) return null;
  exits.sort((a, b) => a.around - b.around);
  const oneLapLater = { ...exits[0], around: exits[0].around + 4 };
  const paths = exits.map((exit, i) => edgePath(exit, exits[i + 1] ?? oneLapLater, bbox));
  const [even, odd] = [0, 1].map((parity) => paths.filter((_, i) => i % 2 === parity));
  return totalLengthM(even) <= totalLengthM(odd) ? even : odd;
}

/**
 * Joins each end to the nearest other one.
 * @returns The closing lines, or null if they would be longer than what is known of the outline.
 */
export function closeStraight(pieces) {
  const ends = endsOf(pieces);
  const chords = [];
  while (ends.length > 0) {
    const from = ends.pop();
    const to = ends.reduce((a, b) => (pointGapM(from, b) < pointGapM(from, a) ? b : a));
    ends.splice(ends.indexOf(to), 1);
    chords.push([from, to]);
  }
  return totalLengthM(chords) < totalLengthM(pieces) ? chords : null;
}
