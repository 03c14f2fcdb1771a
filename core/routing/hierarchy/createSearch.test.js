import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomLcg } from 'd3-random';
import FlatQueue from 'flatqueue';
import { readGraphBytes } from '@tarnway/server/routing/storedGraph';
import { routingMap } from '../../../tests/support/routingMap.mjs';
import { withoutSampleData } from '../../../tests/support/sampleData.mjs';
import { importTestRegion } from '../../../tests/support/testRegion.mjs';
import { decodeGraph } from '../graphFile.js';
import { priceGraph } from '../network/prepareNetwork.js';
import { DEFAULT_OPTIONS } from '../routeRequest.js';
import { buildHierarchy } from './buildHierarchy.js';
import { createSearch } from './createSearch.js';

const OPTION_VALUES = {
  maxSacScale: [1, 2, 3, 4, 5, 6],
  viaFerrata: [false, true],
  maxMtbScale: [0, 1, 2, 3, 4, 5, 6],
  avoidUnpaved: [false, true],
};

const withEachValue = (choices, name) =>
  choices.flatMap((options) => OPTION_VALUES[name].map((value) => ({ ...options, [name]: value })));

const EVERY_CHOICE = Object.entries(DEFAULT_OPTIONS).flatMap(([activity, defaults]) =>
  Object.keys(defaults)
    .reduce(withEachValue, [{}])
    .map((options) => ({ activity, options })),
);

const random = randomLcg(5);
const pick = (items) => items[Math.floor(random() * items.length)];

function listArcsFrom({ vertexCount, tails, heads, lanes, costs }) {
  const arcsFrom = Array.from({ length: vertexCount }, () => []);
  tails.forEach((tail, i) =>
    arcsFrom[tail].push({ head: heads[i], lane: lanes[i], cost: costs[i] }),
  );
  return arcsFrom;
}

function plainDijkstra(arcsFrom, sources) {
  const settled = new Float64Array(arcsFrom.length).fill(Infinity);
  const queue = new FlatQueue();
  for (const { vertex, cost } of sources) queue.push(vertex, cost);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const vertex = queue.pop();
    if (settled[vertex] < Infinity) continue;
    settled[vertex] = cost;
    for (const arc of arcsFrom[vertex]) queue.push(arc.head, cost + arc.cost);
  }
  return settled;
}

/** What the path costs when it is walked lane by lane. It throws if its lanes do not join up. */
function walk(arcsFrom, { source, lanes, target }) {
  let { vertex, cost } = source;
  for (const lane of lanes) {
    const arc = arcsFrom[vertex].find((one) => one.lane === lane);
    vertex = arc.head;
    cost += arc.cost;
  }
  assert.equal(vertex, target.vertex);
  return cost + target.cost;
}

function assertEqualsDijkstra(graph, choice, { starts, endsEach }) {
  const { arcs } = priceGraph(graph, choice);
  const arcsFrom = listArcsFrom(arcs);
  const search = createSearch(buildHierarchy(arcs));
  const anySeeds = () =>
    Array.from({ length: pick([1, 2, 3]) }, () => ({
      vertex: pick(arcs.tails),
      cost: pick([0, 900]),
    }));

  let found = 0;
  for (let start = 0; start < starts; start++) {
    const sources = anySeeds();
    const costs = plainDijkstra(arcsFrom, sources);
    for (let end = 0; end < endsEach; end++) {
      const targets = anySeeds();
      const cheapest = Math.min(...targets.map(({ vertex, cost }) => costs[vertex] + cost));
      const path = search(sources, targets);
      assert.equal(path?.cost ?? Infinity, cheapest, JSON.stringify(choice));
      if (!path) continue;
      assert.equal(walk(arcsFrom, path), cheapest);
      found++;
    }
  }
  assert.ok(found > 0, `No pair had a path for ${JSON.stringify(choice)}`);
}

const LAND = [
  'highway=residential',
  'highway=residential oneway=yes',
  'highway=residential access=destination',
  'highway=primary oneway=-1',
  'highway=tertiary',
  'highway=unclassified surface=gravel',
  'highway=via_ferrata',
  ...[1, 2, 3, 4, 5, 6].map((level) => `highway=path sac_scale=T${level} mtb:scale=${level}`),
];
const OFF_LAND = ['waterway=river', 'waterway=canal', 'piste:type=downhill', 'aerialway=t-bar'];
const GRID_SIZE = 14;

function drawJumble(map) {
  for (let cell = 0; cell < GRID_SIZE ** 2; cell++) {
    const [x, y] = [(cell % GRID_SIZE) * 200, Math.floor(cell / GRID_SIZE) * 200];
    const sides = [`${x + 200},${y}`, `${x},${y + 200}`, `${x + 200},${y + 200}`];
    const [from, to] = sides.map((end) => map.way(`${x},${y} ${end}`, pick(LAND)));
    sides.forEach((end) => map.way(`${x},${y} ${end}`, pick(OFF_LAND)));
    const via = map.node(`${x},${y}`, random() < 0.1 && pick(['barrier=stile', 'waterway=weir']));
    const members = [
      { type: 'way', ref: from, role: 'from' },
      { type: 'node', ref: via, role: 'via' },
      { type: 'way', ref: to, role: 'to' },
    ];
    map.relation(members, `type=restriction restriction=${pick(['no', 'only'])}_right_turn`);
  }
}

test("costs equal plain Dijkstra's for every activity and option, on a jumble of ways", async () => {
  const { graph } = await routingMap(drawJumble, (x, y) => 900 + 80 * Math.sin(x / 400) + y / 10);
  for (const choice of EVERY_CHOICE)
    assertEqualsDijkstra(graph, choice, { starts: 20, endsEach: 20 });
});

test('and on Liechtenstein', { skip: withoutSampleData }, async (t) => {
  const { region, close } = await importTestRegion({ sample: 'liechtenstein' });
  t.after(close);
  const graph = decodeGraph(readGraphBytes(region.db));
  for (const choice of EVERY_CHOICE)
    assertEqualsDijkstra(graph, choice, { starts: 4, endsEach: 50 });
});
