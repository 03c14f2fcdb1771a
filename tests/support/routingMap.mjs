// Small maps to route on, drawn in metres east and north of one spot.
import { longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { createRouter } from '@tarnway/core/routing/createRouter';
import { decodeGraph, encodeGraph } from '@tarnway/core/routing/graphFile';
import { chooseNetwork } from '@tarnway/core/routing/network/choices';
import { prepareNetwork } from '@tarnway/core/routing/network/prepareNetwork';
import { readExtract } from '@tarnway/server/region/extract/readExtract';
import { buildGraph } from '@tarnway/server/routing/graph/buildGraph';
import { regionSources } from './testRegion.mjs';

export const MAP_BBOX = [9.4, 47.4, 9.6, 47.6];
const [ORIGIN_LON, ORIGIN_LAT] = [9.5, 47.5];
const METRES_PER_LON = METRES_PER_DEGREE * longitudeScale(ORIGIN_LAT);

const toDegrees = ([x, y]) => [ORIGIN_LON + x / METRES_PER_LON, ORIGIN_LAT + y / METRES_PER_DEGREE];

export function toMetres([lon, lat]) {
  return [(lon - ORIGIN_LON) * METRES_PER_LON, (lat - ORIGIN_LAT) * METRES_PER_DEGREE];
}

/** `'0,0 500,20'` is two points. */
const readPoints = (text) => text.split(' ').map((xy) => toDegrees(xy.split(',').map(Number)));

export const waypointsAt = (text) => readPoints(text).map(([lon, lat]) => ({ lat, lon }));

/** `'highway=path name=Ridge'` is two tags. */
const readTags = (text) => Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));

/** Turns a drawing in metres into one that a test region can take. */
export const inMetres = (draw) => (sketch) =>
  draw({
    node: (point, tags) => sketch.node(readPoints(point)[0], tags && readTags(tags)),
    way: (points, tags) => sketch.way(readPoints(points), readTags(tags)),
    area: (rings, tags) => sketch.area(rings.map(readPoints), readTags(tags)),
    relation: (members, tags) => sketch.relation(members, readTags(tags)),
  });

/** @param {(x: number, y: number) => number | null} [heightAt] */
export async function routingMap(draw, heightAt = () => null) {
  const terrain = { heightAt: (lon, lat) => heightAt(...toMetres([lon, lat])) };
  const { extract } = regionSources({ bbox: MAP_BBOX, draw: inMetres(draw) });
  const bytes = encodeGraph(buildGraph(await readExtract(extract), terrain));
  const graph = finishJob(decodeGraph(bytes));

  function plan(activity, points, options) {
    const network = finishJob(prepareNetwork(graph, chooseNetwork({ activity, options })));
    return createRouter({ graph, network, terrain }).plan(waypointsAt(points));
  }
  return { graph, plan };
}

/**
 * A direct way of 1 km between two streets, beside a detour that is `detourM` longer.
 * `takes` says which of the two an activity chooses.
 */
export async function directOrDetour({ direct, detour, detourM = 1000, more, heightAt }) {
  const { plan } = await routingMap((map) => {
    map.way('-100,0 0,0', 'highway=residential');
    map.way('1000,0 1100,0', 'highway=residential');
    map.way('0,0 500,0 1000,0', direct);
    const corners = `0,0 0,${detourM / 2} 1000,${detourM / 2} 1000,0`;
    const detourWay = map.way(corners, detour ?? 'highway=residential');
    more?.(map, detourWay);
  }, heightAt);

  function choice({ geometry, legs }) {
    const isDetour = geometry.some((point) => toMetres(point)[1] > 1);
    return legs[0].unrouted ?? (isDetour ? 'detour' : 'direct');
  }
  const route = (activity, options) => plan(activity, '-100,0 1100,0', options);
  return {
    plan,
    route,
    takes: (activity, options) => choice(route(activity, options)),
    returnsBy: (activity) => choice(plan(activity, '1100,0 -100,0')),
  };
}

export const warningKinds = ({ warnings }) => warnings.map(({ kind }) => kind);

/** The steps between departure and arrival, such as `'left Dorfstrasse'`. */
export function directions({ steps }) {
  const words = ({ type, exit, name }) => [type, exit, name].filter(Boolean).join(' ');
  return steps.slice(1, -1).map(words);
}
