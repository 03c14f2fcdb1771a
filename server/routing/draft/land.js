import { TOWARDS } from '@tarnway/core/routing/routeAnswer';
import { HURDLE_KEYS, readHurdle } from '../tags/hurdle.js';
import { readLandWay } from '../tags/landWay.js';
import { runsOf } from './Draft.js';

/** A slip road has no name, but the places on its sign serve as one. */
const nameOf = ({ name, ref, destination }) =>
  name ?? ref ?? (destination && TOWARDS + destination.split(/\s*;\s*/).join(', '));

/** Tags that tell ways apart without changing how they are travelled. */
const LABEL_KEY = /name|ref|destination|source|wiki|note|date|description/;

/** Most ways differ from another only in their labels, so those share one record. */
function createWayReader() {
  const known = new Map();
  return (tags, routes) => {
    let gist = routes.map(({ route, state }) => `${route} ${state}`).join();
    for (const key in tags) if (!LABEL_KEY.test(key)) gist += `\n${key}=${tags[key]}`;
    if (!known.has(gist)) known.set(gist, readLandWay(tags, routes));
    return known.get(gist);
  };
}

/** Adds the roads, paths and ferries. */
export function draftLand(draft, { ways, routesOf }) {
  const readWay = createWayReader();
  for (let index = 0; index < ways.count; index++) {
    if (!ways.tag(index, 'highway') && ways.tag(index, 'route') !== 'ferry') continue;
    const tags = ways.tagsOf(index);
    const way = readWay(tags, routesOf(index));
    if (!way) continue;
    for (const run of runsOf(ways.refsOf(index))) {
      draft.addLine(run, way, nameOf(tags), index);
    }
  }
}

/** Adds the barriers, fords and traffic lights. */
export function draftHurdles(draft, { nodes }) {
  for (let node = 0; node < nodes.count; node++) {
    if (!nodes.hasTags(node) || !HURDLE_KEYS.some((key) => nodes.tag(node, key))) continue;
    const hurdle = readHurdle(nodes.tagsOf(node));
    if (hurdle) draft.hurdles.set(node, hurdle);
  }
}
