import { bboxContains, growBbox } from '@tarnway/core/geo/bbox';
import { bearingDeg } from '@tarnway/core/geo/distance';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { createRouter } from '@tarnway/core/routing/createRouter';
import { chooseNetwork } from '@tarnway/core/routing/network/choices';
import { prepareNetwork } from '@tarnway/core/routing/network/prepareNetwork';
import { HOUR_MS } from '@tarnway/core/units';
import { readGraph } from '@tarnway/server/routing/storedGraph';
import { reportsOf } from '@tarnway/server/traffic/report';
import { VALLEY } from '../valley/gazetteer.mjs';
import { VALLEY_INCIDENTS } from './valleyIncidents.mjs';

const ABOUT = { code: 'DE', name: 'the practice valley', roads: 'made-up roads' };
const SOURCE = 'Made up for practice';
const COVERED_AROUND_M = 20_000;

function layOnRoads({ db, terrain }) {
  const graph = readGraph(db);
  const network = finishJob(prepareNetwork(graph, chooseNetwork({ activity: 'car' })));
  const { plan } = createRouter({ graph, network, terrain });
  const periods = [[Date.now() - HOUR_MS, Infinity]];
  return Object.entries(VALLEY_INCIDENTS).flatMap(([id, { between, isSpot, ...told }]) => {
    const { geometry } = plan(between);
    const [from, to] = [geometry[0], geometry.at(-1)];
    const where = isSpot
      ? { lines: [[from]], headingDeg: bearingDeg(from[0], from[1], to[0], to[1]) }
      : { lines: [geometry] };
    return reportsOf({ id, ...told, ...where, periods }, { code: ABOUT.code, source: SOURCE });
  });
}

/** @returns {import('@tarnway/server/traffic/trafficRouter').Feed} */
export function createValleyFeed(region) {
  const bbox = growBbox(VALLEY.bbox, COVERED_AROUND_M);
  let reports;
  return {
    about: ABOUT,
    bbox,
    covers: (place) => bboxContains(bbox, place),
    reports: () => (reports ??= layOnRoads(region)),
    health: () => ({ updatedAt: new Date().toISOString(), isStale: false, hasGaps: false }),
  };
}
