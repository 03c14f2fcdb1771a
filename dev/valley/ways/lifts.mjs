import { pointOf } from '../frame.mjs';
import { headingOf, rectangle, subdivide } from '../plane.mjs';

const PYLON_SPACING_M = 220;
const CLEARING_M = 20;
const STATION = { lengthM: 30, widthM: 16 };

/** @param {import('../site.mjs').Site} site */
export function drawLift(site, { name, bottom, top, tags }) {
  const line = subdivide([pointOf(bottom), pointOf(top)], PYLON_SPACING_M);
  const heading = headingOf(line[0], line[1]);
  site.way(line, { ...tags, name });
  site.clear(line, CLEARING_M);
  site.claim(line, STATION.widthM);
  for (const pylon of line.slice(1, -1)) site.node(pylon, { aerialway: 'pylon' });
  for (const station of [bottom, top]) {
    const point = pointOf(station);
    site.mark(station, { aerialway: 'station' });
    site.area([rectangle(point, heading, STATION.lengthM, STATION.widthM)], {
      building: 'transportation',
    });
  }
}
