import { HURDLE_KEYS, readHurdle } from '../tags/hurdle.js';
import { readLandWay } from '../tags/landWay.js';
import { runsOf } from './Draft.js';

/** A slip road has no name, but the places on its sign serve as one. */
const nameOf = (tags) => tags.name ?? tags.ref ?? tags.destination?.replaceAll(';', ', ');

/** Adds the roads, paths and ferries. */
export function draftLand(draft, { ways, routesOf }) {
  for (let index = 0; index < ways.count; index++) {
    if (!ways.tag(index, 'highway') && ways.tag(index, 'route') !== 'ferry') continue;
    const tags = ways.tagsOf(index);
    const way = readLandWay(tags, routesOf(index));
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
