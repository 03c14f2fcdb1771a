import Flatbush from 'flatbush';
import { bboxOfLine, growBbox } from './bbox.js';
import { distancesAlong, haversineM, longitudeScale } from './distance.js';
import { nearestFraction } from './segment.js';

const SEGMENTS_PER_BOX = 16;

/**
 * @typedef {object} Pass Where a line comes nearest to a place, on one of the times it goes by.
 * @property {number} index The point at which the nearest segment starts.
 * @property {number} atM From the start of the line.
 * @property {number} gapM From the place.
 */

/** Prepares a line of two or more points for asking where it passes places. */
export function indexLine(line) {
  const distances = distancesAlong(line);
  const boxes = new Flatbush(Math.ceil((line.length - 1) / SEGMENTS_PER_BOX));
  for (let first = 0; first < line.length - 1; first += SEGMENTS_PER_BOX) {
    boxes.add(...bboxOfLine(line.slice(first, first + SEGMENTS_PER_BOX + 1)));
  }
  boxes.finish();

  function nearestOn(index, { lat, lon }) {
    const scale = longitudeScale(lat);
    const [from, to] = [line[index], line[index + 1]];
    const share = nearestFraction(lon * scale, lat, from[0] * scale, from[1], to[0] * scale, to[1]);
    const between = (a, b) => a + (b - a) * share;
    return {
      index,
      atM: between(distances[index], distances[index + 1]),
      gapM: haversineM(lon, lat, between(from[0], to[0]), between(from[1], to[1])),
    };
  }

  function* segmentsNear({ lat, lon }, withinM) {
    const found = boxes.search(...growBbox([lon, lat, lon, lat], withinM));
    for (const box of found.sort((a, b) => a - b)) {
      const end = Math.min((box + 1) * SEGMENTS_PER_BOX, line.length - 1);
      for (let index = box * SEGMENTS_PER_BOX; index < end; index++) yield index;
    }
  }

  return {
    distances,

    /** The few stretches that lie about nearest to a place, each as its first and last point. */
    stretchesNearest: ({ lat, lon }, count) =>
      boxes.neighbors(lon, lat, count).map((box) => ({
        first: box * SEGMENTS_PER_BOX,
        last: Math.min((box + 1) * SEGMENTS_PER_BOX, line.length - 1),
      })),

    /** @returns {Pass[]} One for each stretch of the line within reach of the place, in order. */
    passesNear(place, withinM) {
      const passes = [];
      let lastIndex = -Infinity;
      for (const index of segmentsNear(place, withinM)) {
        const pass = nearestOn(index, place);
        if (pass.gapM > withinM) continue;
        if (index > lastIndex + 1) passes.push(pass);
        else if (pass.gapM < passes.at(-1).gapM) passes[passes.length - 1] = pass;
        lastIndex = index;
      }
      return passes;
    },
  };
}
