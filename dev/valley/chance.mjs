import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';
import { advance, between, gap, headingOf, mix, QUARTER_TURN, segmentsOf } from './plane.mjs';

/** All of the valley's randomness, so that one seed always gives the same valley. */
export function createChance(seed) {
  const random = randomLcg(seed);
  const range = (low, high) => mix(low, high, random());

  /** A smooth field of about −1 to 1. Each octave adds detail half as large and half as strong. */
  function noise(wavelengthM, octaves = 1) {
    const simplex = createNoise2D(random);
    return (x, y) => {
      let sum = 0;
      for (let octave = 0, detail = 1; octave < octaves; octave++, detail *= 2) {
        sum += simplex((x * detail) / wavelengthM, (y * detail) / wavelengthM) / detail;
      }
      return sum;
    };
  }

  /** Bends every segment sideways at its middle, `passes` times over. The given points stay. */
  function meander(line, passes, sway) {
    if (passes === 0) return line;
    const bent = segmentsOf(line).flatMap(([a, b]) => {
      const sideways = headingOf(a, b) + QUARTER_TURN;
      return [a, advance(between(a, b, 0.5), sideways, gap(a, b) * range(-sway, sway))];
    });
    return meander([...bent, line.at(-1)], passes - 1, sway);
  }

  return { range, noise, meander, happens: (odds) => random() < odds };
}
