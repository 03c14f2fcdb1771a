import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { gradientRuns, profileOf as profileJob, sampleNearest } from './profile';

const profileOf = (lines) => finishJob(profileJob(lines));
const line = (...heights) => heights.map((ele, index) => [9, 47 + index * 0.009, ele]);

test('a flat kilometre and a steep one get their own colours', () => {
  const runs = gradientRuns(profileOf([line(1000, 1000, 1250)]).samples);
  expect([runs[0].level, runs.at(-1).level]).toEqual([0, 3]);
});

test('a place on the chart is that place on the line', () => {
  const { ele, place } = sampleNearest(profileOf([line(1000, null, 1200)]), 1001);
  expect(ele).toBeCloseTo(1100, -1);
  expect(place.lat).toBeCloseTo(47.009, 3);
});

test('the gap between two segments adds no distance', () => {
  const points = line(1, 2, 3, 4);
  expect(profileOf([points.slice(0, 2), points.slice(2)]).lengthM).toBeCloseTo(2001.5, 0);
});

test('without two heights there is no profile', () => {
  expect([profileOf([line(null, null)]), profileOf([line(5)]), profileOf([])]).toEqual([
    null,
    null,
    null,
  ]);
});
