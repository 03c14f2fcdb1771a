import { bboxesOverlap, bboxOfLine } from '@tarnway/core/geo/bbox';
import { advance, crossingsOf, headingOf, nearestOn, pinOn, splitByTags } from '../plane.mjs';

const RIVER_SPAN_M = 44;
const STREAM_SPAN_M = 12;

/** Skiers cross on the snow, and mountain trails step over a stream. */
const needsBridges = ({ highway, surface }) =>
  highway && !['ground', 'rock', undefined].includes(surface);

/** A way in pieces, of which those that cross water are bridges. */
export function splitAtBridges({ line, tags }, { river, streams }) {
  if (!needsBridges(tags)) return [{ line, tags }];
  const box = bboxOfLine(line);
  const abutmentsOver = (water, spanM) =>
    crossingsOf(line, water).map((crossing) => pinAbutments(line, crossing, spanM));
  const spans = [
    ...abutmentsOver(river, RIVER_SPAN_M),
    ...streams
      .filter((stream) => bboxesOverlap(box, bboxOfLine(stream)))
      .flatMap((stream) => abutmentsOver(stream, STREAM_SPAN_M)),
  ].map((abutments) => abutments.map((abutment) => line.indexOf(abutment)));

  const bridgeTags = { ...tags, bridge: 'yes', layer: 1 };
  const isOnBridge = (index) => spans.some(([first, last]) => index >= first && index < last);
  return splitByTags(line, (_from, index) => (isOnBridge(index) ? bridgeTags : tags));
}

function pinAbutments(line, crossing, spanM) {
  const { index } = nearestOn(line, crossing);
  const heading = headingOf(line[index - 1], line[index]);
  return [-spanM / 2, spanM / 2].map((metres) => pinOn(line, advance(crossing, heading, metres)));
}
