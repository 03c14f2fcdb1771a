import { haversineM } from '../geo/distance.js';
import { finishJob } from '../jobs/runInSlices.js';
import { sumBy } from '../numbers.js';
import { createSpots, setSpot, spotOf } from './space.js';
import { indexSegments } from './stripTree.js';

/** Only this many candidates, those with the most similar boxes, have their outlines compared. */
const SHORTLIST = 20;
/** What another activity, and each metre of difference in length, weigh against a metre of gap. */
const OTHER_ACTIVITY_M = 100;
const LENGTH_WEIGHT = 0.05;

function boxGapM({ bbox: a }, { bbox: b }) {
  return (haversineM(a[0], a[1], b[0], b[1]) + haversineM(a[2], a[3], b[2], b[3])) / 2;
}

function meanGapM(fromOutline, toOutline) {
  // The end is repeated, so that a single point makes a segment too.
  const line = [...toOutline, toOutline.at(-1)];
  const spots = createSpots(line.length);
  line.forEach(([lon, lat], index) => setSpot(spots, index, spotOf(lon, lat)));
  const gapM = finishJob(indexSegments(spots));
  return sumBy(fromOutline, ([lon, lat]) => gapM(spotOf(lon, lat))) / fromOutline.length;
}

const outlineGapM = ({ outline: a }, { outline: b }) => (meanGapM(a, b) + meanGapM(b, a)) / 2;

function sortByMismatch(summary, candidates, gapM) {
  const mismatchOf = (candidate) =>
    gapM(summary, candidate) +
    LENGTH_WEIGHT * Math.abs(summary.distanceM - candidate.distanceM) +
    (summary.activity === candidate.activity ? 0 : OTHER_ACTIVITY_M);
  return candidates
    .map((candidate) => ({ candidate, mismatch: mismatchOf(candidate) }))
    .sort((a, b) => a.mismatch - b.mismatch)
    .map(({ candidate }) => candidate);
}

/**
 * Orders the routes that a track may have followed, or the tracks of a route, likeliest first.
 * It needs only summaries: `{bbox, distanceM, activity, outline}`.
 */
export function rankPartners(summary, candidates) {
  const rough = sortByMismatch(summary, candidates, boxGapM);
  const shortlist = sortByMismatch(summary, rough.slice(0, SHORTLIST), outlineGapM);
  return [...shortlist, ...rough.slice(SHORTLIST)];
}
