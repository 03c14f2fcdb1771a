import { turnBetweenDeg } from '@tarnway/core/geo/distance';

/**
 * The part of the sky that the chart shows, and where things lie in it.
 *
 * @typedef {object} SkyFrame
 * @property {number} width
 * @property {number} height
 * @property {number} topDeg
 * @property {(azimuth: number) => number} x
 * @property {(altitudeDeg: number) => number} y
 */

export const CHART_HEIGHT = 232;
/** Points kept for labels: over the highest thing shown, and under the lowest. */
const HEADROOM = 34;
const FOOTROOM = 52;
const SIDE_ROOM_DEG = 18;
const MIN_REACH_DEG = 50;
const MIN_TOP_DEG = 24;

/** @returns {SkyFrame} It fits the arc of the `sun` or the `moon`, or for `all`, the whole sky. */
export function frameSky({ day, skyline, view, width }) {
  const points = view === 'all' ? [...day.sun.path, ...day.moon.path] : day[view].path;
  const highest = points.reduce((a, b) => (b.altitudeDeg > a.altitudeDeg ? b : a));
  const facing = Math.abs(turnBetweenDeg(180, highest.azimuth)) < 90 ? 180 : 0;
  const turnOf = ({ azimuth }) => Math.abs(turnBetweenDeg(facing, azimuth));
  const arcDeg = Math.max(MIN_REACH_DEG, ...points.filter((p) => p.altitudeDeg > 0).map(turnOf));
  const reachDeg = view === 'all' ? 180 : Math.min(arcDeg + SIDE_ROOM_DEG, 180);

  const crestsDeg = (skyline?.ridges ?? [])
    .filter((ridge) => turnOf(ridge) <= reachDeg)
    .map((ridge) => skyline.altitudeAt(ridge.azimuth));
  const topDeg = Math.max(MIN_TOP_DEG, highest.altitudeDeg, ...crestsDeg);
  const pointsPerDeg = (CHART_HEIGHT - HEADROOM - FOOTROOM) / (topDeg - Math.min(0, ...crestsDeg));
  return {
    width,
    height: CHART_HEIGHT,
    topDeg,
    x: (azimuth) => (width / 2) * (1 + turnBetweenDeg(facing, azimuth) / reachDeg),
    y: (altitudeDeg) => HEADROOM + (topDeg - altitudeDeg) * pointsPerDeg,
  };
}

export const spotIn = (frame, { azimuth, altitudeDeg }) => ({
  x: frame.x(azimuth),
  y: frame.y(altitudeDeg),
});

export const pairText = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** An SVG path through SkyPoints. It lifts the pen where they leave one side for the other. */
export function lineThrough(frame, points) {
  const spots = points.map((point) => spotIn(frame, point));
  const isJoined = (spot, i) => Math.abs(spot.x - spots[i - 1]?.x) < frame.width / 2;
  return spots.map((spot, i) => `${isJoined(spot, i) ? 'L' : 'M'}${pairText(spot)}`).join('');
}
