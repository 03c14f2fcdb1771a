import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomLcg } from 'd3-random';
import FlatQueue from 'flatqueue';
import { jumbleOfWays } from '../../../tests/support/jumbleOfWays.mjs';
import { withoutSampleData } from '../../../tests/support/sampleData.mjs';
import { sampleGraph } from '../../../tests/support/sampleGraph.mjs';
import { finishJob } from '../../jobs/runInSlices.js';
import { createSetting } from '../createSetting.js';
import { listArcs } from '../network/arcs.js';
import { chooseNetwork, listChoices } from '../network/choices.js';
import { CLOSED } from '../network/costs.js';
import { PROFILES } from '../profiles/profiles.js';
import { buildHierarchy } from './buildHierarchy.js';
import { createSearch } from './createSearch.js';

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
  const setting = createSetting(graph, choice);
  const arcs = finishJob(listArcs(setting));
  const arcsFrom = listArcsFrom(arcs);
  const search = createSearch(finishJob(buildHierarchy(arcs)));
  function anySeed() {
    const state = setting.turns.stateAfter(pick(arcs.lanes));
    return { state, vertex: arcs.vertices[state], cost: pick([0, 900]) };
  }
  const anySeeds = () => Array.from({ length: pick([1, 2, 3]) }, anySeed);

  let found = 0;
  for (let start = 0; start < starts; start++) {
    const sources = anySeeds();
    const costs = plainDijkstra(arcsFrom, sources);
    for (let end = 0; end < endsEach; end++) {
      const targets = anySeeds();
      const cheapest = Math.min(...targets.map(({ vertex, cost }) => costs[vertex] + cost));
      const path = search({ sources, targets, limit: CLOSED });
      assert.equal(path?.cost ?? Infinity, cheapest, JSON.stringify(choice));
      if (!path) continue;
      assert.equal(walk(arcsFrom, path), cheapest);
      found++;
    }
  }
  assert.ok(found > 0, `No pair had a path for ${JSON.stringify(choice)}`);
}

test("costs equal plain Dijkstra's for every activity and option, on a jumble of ways", async () => {
  const graph = await jumbleOfWays(14);
  for (const choice of listChoices())
    assertEqualsDijkstra(graph, choice, { starts: 20, endsEach: 20 });
});

test('and for every activity on Liechtenstein', { skip: withoutSampleData }, async () => {
  const { graph } = await sampleGraph('liechtenstein');
  for (const activity of Object.keys(PROFILES))
    assertEqualsDijkstra(graph, chooseNetwork({ activity }), { starts: 3, endsEach: 50 });
});
