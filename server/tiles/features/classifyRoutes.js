import { WAYMARK_COLORS } from '@tarnway/core/cartography/symbols';
import { shieldTextOf } from './tagValues.js';

const MOST_WAYMARKS = 3;
const USUAL_WAYMARK = 'red';

/** Networks by their first letter, as in `ncn` or `rwn`, the widest first. */
const REACHES = [
  { letters: /^[in]/i, reach: 'national', zoom: 8, numberZoom: 10 },
  { letters: /^r/i, reach: 'regional', zoom: 10, numberZoom: 12 },
  { letters: /^/, reach: 'local', zoom: 12, numberZoom: 13 },
];

const reachOf = (route) => REACHES.find(({ letters }) => letters.test(route.network ?? ''));

const routesFor = (uses, routes) =>
  routes
    .filter((route) => route.state !== 'proposed' && uses.test(route.route))
    .sort((a, b) => reachOf(a).zoom - reachOf(b).zoom);

/** The first colour that `osmc:symbol` names, but for white, which would not show on the map. */
function waymarkColorOf(route) {
  const words = `${route['osmc:symbol']}:${route.colour}`.toLowerCase().split(/[:_]/);
  return words.find((word) => Object.hasOwn(WAYMARK_COLORS, word)) ?? USUAL_WAYMARK;
}

function numbersOf(kind, routes) {
  const numbers = new Map();
  for (const route of routes) {
    const text = shieldTextOf(route);
    const { reach, numberZoom } = reachOf(route);
    if (text && !numbers.has(text)) numbers.set(text, { kind, zoom: numberZoom, reach });
  }
  return [...numbers].map(([text, traits]) => ({ traits, text }));
}

function waymarksOf(routes, level, beside) {
  const zoomByColor = new Map();
  for (const route of routes) {
    const color = waymarkColorOf(route);
    if (!zoomByColor.has(color)) zoomByColor.set(color, reachOf(route).zoom);
  }
  return [...zoomByColor].slice(0, MOST_WAYMARKS).map(([color, zoom], lane) => ({
    traits: { kind: 'waymark', zoom, level, color, lane, beside },
  }));
}

function widestOf(kind, routes, level) {
  return routes.slice(0, 1).map((route) => {
    const { reach, zoom } = reachOf(route);
    return { traits: { kind, zoom, level, reach } };
  });
}

const WALKING = /\b(hiking|foot)\b/;
const CYCLING = /\bbicycle\b/;
const MOUNTAIN_BIKING = /\bmtb\b/;

export const isOutdoorRoute = ({ route }) =>
  WALKING.test(route) || CYCLING.test(route) || MOUNTAIN_BIKING.test(route);

/**
 * @param {Record<string, string>[]} routes The tags of the route relations that use a way.
 * @param {number} level The way's. Routes lie over bridges as over the ground, and dim in tunnels.
 * @param {string} size The way's.
 * @returns {import('./classifyWay.js').Mark[]}
 */
export function classifyRoutes(routes, level, size) {
  const routeLevel = Math.min(level, 0);
  const walks = routesFor(WALKING, routes);
  const rides = routesFor(CYCLING, routes);
  const mountainRides = routesFor(MOUNTAIN_BIKING, routes);
  return [
    ...waymarksOf(walks, routeLevel, size),
    ...numbersOf('walkNumber', walks),
    ...widestOf('cycleRoute', rides, routeLevel),
    ...numbersOf('cycleNumber', rides),
    ...widestOf('mtbRoute', mountainRides, routeLevel),
    ...numbersOf('mtbNumber', mountainRides),
  ];
}
