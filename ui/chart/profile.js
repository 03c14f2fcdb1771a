import { heightAlong, placeAlong } from '@tarnway/core/geo/along';
import { pointGapM } from '@tarnway/core/geo/distance';
import { clamp, sumBy } from '@tarnway/core/numbers';

const SAMPLE_COUNT = 120;
const POINTS_PER_BATCH = 5000;
/** Heights are too rough to say how steep anything shorter is. */
const GRADIENT_SPAN_M = 100;

/** The gradient, up or down, at which each class after the first begins. */
export const GRADIENT_LIMITS_PCT = [5, 12, 20, 30];

/**
 * @typedef {{atM: number, ele: number, place: {lat: number, lon: number}}} ProfileSample
 * @typedef {{samples: (ProfileSample & {gradientPct: number})[], lengthM: number, lowM: number,
 *   highM: number}} Profile
 */

/** The points that have a height, with their distance from the start. Pauses add no distance. */
function* knownHeights(lines) {
  const count = sumBy(lines, (line) => line.length);
  const points = [];
  const distances = [];
  let lengthM = 0;
  let seenCount = 0;
  for (const line of lines) {
    let [previous] = line;
    for (const point of line) {
      lengthM += pointGapM(previous, point);
      previous = point;
      if (point[2] != null) {
        points.push(point);
        distances.push(lengthM);
      }
      if (++seenCount % POINTS_PER_BATCH === 0) yield seenCount / count;
    }
  }
  return { line: points, distances, lengthM };
}

function evenSamples(path) {
  const [fromM, toM] = [path.distances[0], path.distances.at(-1)];
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const atM = fromM + (index * (toM - fromM)) / (SAMPLE_COUNT - 1);
    return { atM, ele: heightAlong(path, atM), place: placeAlong(path, atM) };
  });
}

function withGradients(samples) {
  const reach = Math.ceil(GRADIENT_SPAN_M / 2 / (samples[1].atM - samples[0].atM));
  return samples.map((sample, index) => {
    const from = samples[Math.max(index - reach, 0)];
    const to = samples[Math.min(index + reach, samples.length - 1)];
    return { ...sample, gradientPct: (100 * (to.ele - from.ele)) / (to.atM - from.atM) };
  });
}

/** A job that answers the Profile of lines: heights at even steps, or null if they have none. */
export function* profileOf(lines) {
  const known = yield* knownHeights(lines);
  if (!(known.distances.at(-1) > known.distances[0])) return null;
  const samples = withGradients(evenSamples(known));
  const heights = samples.map((sample) => sample.ele);
  return {
    samples,
    lengthM: known.lengthM,
    lowM: Math.min(...heights),
    highM: Math.max(...heights),
  };
}

/** The samples cut into runs of one gradient class. Neighbours share their joining sample. */
export function gradientRuns(samples) {
  const runs = [];
  for (const sample of samples) {
    const level = GRADIENT_LIMITS_PCT.filter(
      (limit) => Math.abs(sample.gradientPct) >= limit,
    ).length;
    runs.at(-1)?.samples.push(sample);
    if (level !== runs.at(-1)?.level) runs.push({ level, samples: [sample] });
  }
  return runs;
}

export function sampleNearest({ samples }, atM) {
  const share = (atM - samples[0].atM) / (samples.at(-1).atM - samples[0].atM);
  return samples[Math.round(clamp(share, 0, 1) * (samples.length - 1))];
}
