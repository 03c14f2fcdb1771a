import { TOWARDS } from '@tarnway/core/routing/routeAnswer';
import { HURDLE_KEYS, readHurdle } from '../tags/hurdle.js';
import { readLandWay } from '../tags/landWay.js';
import { runsOf } from './Draft.js';

/** A slip road has no name, but the places on its sign serve as one. */
function nameOf(ways, index) {
  const name = ways.tag(index, 'name') ?? ways.tag(index, 'ref');
  const sign = ways.tag(index, 'destination');
  return name ?? (sign && TOWARDS + sign.split(/\s*;\s*/).join(', '));
}

/** Tags that tell ways apart without changing how they are travelled. */
const DETAIL_KEY =
  /name|ref|destination|source|wiki|note|date|description|lanes|width|parking|crossing|incline/;

/** Without a prototype it is a hash table, in which V8 misses a key far sooner. */
const asTable = (tags) => Object.assign(Object.create(null), tags);

/** Most ways differ from another only in such details, so those share one record. */
function createWayReader({ ways, routesOf }) {
  const { tagStarts, tagPairs, texts } = ways;
  const isDetail = texts.map((text) => DETAIL_KEY.test(text));
  const known = new Map();
  return (index) => {
    const routes = routesOf(index);
    let gist = [...new Set(routes.map(({ route, state }) => `${route} ${state}`))].join();
    for (let at = tagStarts[index]; at < tagStarts[index + 1]; at += 2) {
      if (!isDetail[tagPairs[at]]) gist += ` ${tagPairs[at]}=${tagPairs[at + 1]}`;
    }
    if (!known.has(gist)) known.set(gist, readLandWay(asTable(ways.tagsOf(index)), routes));
    return known.get(gist);
  };
}

/** Adds the roads, paths and ferries. */
export function draftLand(draft, extract) {
  const { ways } = extract;
  const readWay = createWayReader(extract);
  for (const index of ways.withAnyTag(['highway', 'route'])) {
    if (!ways.tag(index, 'highway') && ways.tag(index, 'route') !== 'ferry') continue;
    const way = readWay(index);
    if (!way) continue;
    for (const run of runsOf(ways.refsOf(index))) {
      draft.addLine(run, way, nameOf(ways, index), index);
    }
  }
}

/** Adds the barriers, fords and traffic lights. */
export function draftHurdles(draft, { nodes }) {
  for (const node of nodes.withAnyTag(HURDLE_KEYS)) {
    const hurdle = readHurdle(nodes.tagsOf(node));
    if (hurdle) draft.hurdles.set(node, hurdle);
  }
}
