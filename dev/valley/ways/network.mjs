import { bboxesOverlap, bboxOfLine } from '@tarnway/core/geo/bbox';
import { pointOf } from '../frame.mjs';
import {
  crossingsOf,
  nearestOf,
  pinOn,
  roundCorners,
  segmentsOf,
  simplify,
  subdivide,
} from '../plane.mjs';
import { splitAtBridges } from './bridges.mjs';
import { isRoad } from './kinds.mjs';
import { createSurveyor } from './surveyor.mjs';

const ROAD_VERGE_M = 6;
const PATH_VERGE_M = 4;
/** A surveyed line is straightened by this share of its bends' length before it is rounded. */
const STRAIGHTENING = 0.05;

const isPlace = (stop) => !Array.isArray(stop);

/**
 * The valley's roads, trails and pistes. They stay open to new junctions until they are drawn.
 * @typedef {ReturnType<typeof createNetwork>} Network
 * @param {import('../site.mjs').Site} site
 */
export function createNetwork(site, waters) {
  const surveyor = createSurveyor(site, waters);
  const ways = [];

  function add(line, tags, routes = []) {
    ways.push({ line, tags, routes });
    surveyor.keepOff(line);
    site.claim(line, isRoad(tags) ? ROAD_VERGE_M : PATH_VERGE_M);
  }

  const waysThat = (suits) => ways.filter(({ tags }) => suits(tags));

  const lineNear = (point, suits) => nearestOf(waysThat(suits), point).line;

  /** Makes a junction on the nearest way that suits. */
  const junctionNear = (point, suits) => pinOn(lineNear(point, suits), point);

  function smooth(line, { bendM, wobble }) {
    const straightened = subdivide(simplify(line, bendM * STRAIGHTENING), bendM);
    const bent = site.chance.meander(straightened, wobble ? 2 : 0, wobble);
    return simplify(roundCorners(bent, 3), 0.5);
  }

  /** Surveys one way of the plan, and adds it. */
  function lay({ build, tags, stops, routes }) {
    const points = stops.map((stop, i) => {
      if (isPlace(stop)) return pointOf(stop);
      return i === 0 || i === stops.length - 1 ? junctionNear(stop, build.joins) : stop;
    });
    const line = [points[0]];
    let stretch = [points[0]];
    segmentsOf(points).forEach(([from, to], i) => {
      stretch.push(...surveyor.findLine(from, to, build).slice(1));
      if (isPlace(stops[i + 1]) || to === points.at(-1)) {
        line.push(...smooth(stretch, build).slice(1));
        stretch = [to];
      }
    });
    if (build.clearingM) site.clear(line, build.clearingM);
    add(line, tags, routes);
  }

  function joinAtCrossings() {
    const boxes = ways.map(({ line }) => bboxOfLine(line));
    ways.forEach(({ line }, i) => {
      const earlier = ways.filter((_, other) => other < i && bboxesOverlap(boxes[i], boxes[other]));
      for (const other of earlier) {
        for (const crossing of crossingsOf(line, other.line)) {
          line[line.indexOf(pinOn(line, crossing))] = pinOn(other.line, crossing);
        }
      }
    });
  }

  function draw() {
    joinAtCrossings();
    const membersByRoute = new Map();
    for (const way of ways) {
      const members = splitAtBridges(way, waters).map(({ line, tags }) => ({
        type: 'way',
        ref: site.way(line, tags),
      }));
      for (const route of way.routes)
        membersByRoute.set(route, [...(membersByRoute.get(route) ?? []), ...members]);
    }
    membersByRoute.forEach((members, route) => site.relation(members, { type: 'route', ...route }));
  }

  return { add, lay, waysThat, lineNear, junctionNear, draw };
}
