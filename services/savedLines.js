import { isOnEarth } from '@tarnway/core/geo/bbox';

/**
 * @typedef {import('@tarnway/core/routing/routeAnswer').RouteAnswer & RouteFields} Route
 *   Of the answer, a route that was imported has only the geometry and the four figures.
 *
 * @typedef {object} RouteFields
 * @property {string} id
 * @property {string} name
 * @property {import('@tarnway/core/activities').Activity} activity
 * @property {{lat: number, lon: number, label?: string, straight?: boolean}[]} waypoints
 * @property {import('@tarnway/core/routing/routeRequest').RouteOptions} [options]
 * @property {import('./useSupplies').Supply[]} [supplies] Water and shelter along the way.
 * @property {string} createdAt
 * @property {string} updatedAt
 *
 * @typedef {object} Track Also holds the figures of `measureTrack`.
 * @property {string} id
 * @property {string} name
 * @property {import('@tarnway/core/activities').Activity} activity
 * @property {object[][]} segments Track points. A pause ends a segment.
 * @property {'recorded' | 'imported'} source
 * @property {string} createdAt
 */

/** The day that an item goes by: when a track was made outdoors, if it knows. */
export const dateOf = (summary) => summary.startedAt ?? summary.createdAt;

/** The points of a route or a track, as one line. */
export const lineOf = ({ geometry, segments }) =>
  geometry ?? segments.flat().map((point) => [point.lon, point.lat]);

const { isFinite } = Number;
const isLinePoint = (point) =>
  isFinite(point[0]) && isFinite(point[1]) && isFinite(point[2] ?? 0) && isOnEarth(point);

export const routeLayout = {
  isPoint: isLinePoint,
  split({ geometry, waypoints, legs, steps, warnings, surfaces, wayTypes, supplies, ...summary }) {
    const details = { waypoints, legs, steps, warnings, surfaces, wayTypes, supplies };
    const hasUnroutedLeg = Boolean(legs?.some((leg) => leg.unrouted));
    return { summary: { ...summary, hasUnroutedLeg }, details, parts: [geometry], line: geometry };
  },
  join: ({ details, parts }) => ({ ...details, geometry: parts[0] }),
};

export const trackLayout = {
  isPoint: ({ lon, lat, ele, t }) => isLinePoint([lon, lat, ele]) && typeof (t ?? '') === 'string',
  split({ segments, ...summary }) {
    return { summary, details: {}, parts: segments, line: lineOf({ segments }) };
  },
  join: ({ parts }) => ({ segments: parts }),
};
