import { firstWhere } from '@tarnway/core/geo/along';
import { placeGapM } from '@tarnway/core/geo/distance';
import { sketchLines } from '@tarnway/core/geo/sketch';
import { visitPoints } from '@tarnway/core/tracks/trackPoints';
import { ROUNDING_M } from '@tarnway/core/tracks/trim';

const alongOf = (point) => point[2];

/** A job that answers a track's `lines` of `[lon, lat, alongM]`, and their `sketches`. */
export function* prepareTrim(segments = []) {
  const lines = [];
  let alongM = 0;
  yield* visitPoints(segments, (point, previous) => {
    if (previous) alongM += placeGapM(previous, point);
    else lines.push([]);
    lines.at(-1).push([point.lon, point.lat, alongM]);
  });
  return { lines, sketches: yield* sketchLines(lines) };
}

const countBefore = (line, atM) => firstWhere(line.length, (i) => alongOf(line[i]) >= atM);

/** What a trim would keep: exact at its ends, and quick enough to follow a finger. */
export function keptLines({ lines, sketches }, { fromM, toM }) {
  return lines.flatMap((line, index) => {
    const start = countBefore(line, fromM - ROUNDING_M);
    const end = countBefore(line, toM + ROUNDING_M);
    if (end - start < 2) return [];
    const [first, last] = [line[start], line[end - 1]];
    const isBetween = (point) => alongOf(point) > alongOf(first) && alongOf(point) < alongOf(last);
    return [[first, ...sketches[index].filter(isBetween), last]];
  });
}

export const keptLengthM = (kept) =>
  kept.reduce((sum, line) => sum + alongOf(line.at(-1)) - alongOf(line[0]), 0);
