import { haversineM } from '../geo/distance.js';
import { createClimbCounter } from './climb.js';

/** Distance and climb of one unbroken line, fed a point at a time. Routes and tracks share it. */
export function createLineMeter() {
  const climb = createClimbCounter();
  let distanceM = 0;
  let lastLon = null;
  let lastLat = null;

  return {
    /** Answers the distance from the point before. */
    add(lon, lat, ele) {
      const stepM = lastLon === null ? 0 : haversineM(lastLon, lastLat, lon, lat);
      distanceM += stepM;
      climb.add(ele, distanceM);
      lastLon = lon;
      lastLat = lat;
      return stepM;
    },
    /** @returns {{distanceM: number, ascentM: number, descentM: number}} */
    read: () => ({ distanceM, ...climb.read() }),
  };
}
