import {
  edgeOf,
  exitsOf,
  isBackward,
  junctionAfter,
  NONE,
  oppositeLane,
} from '@tarnway/core/routing/graph';
import { MISSING } from '../../region/extract/indexIds.js';

const RESTRICTION = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|entry|exit)$/;

/** @returns {'no' | 'only' | undefined} What a relation's tags demand of a car. */
function readDemand(tags) {
  if (/\b(motorcar|motor_vehicle)\b/.test(tags.except)) return undefined;
  const value =
    tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? tags.restriction;
  return RESTRICTION.exec(value)?.[1];
}

/** Finds the lanes that a restriction's members stand for. */
function createTracer(topology, ways) {
  const lineOf = (lane) => topology.edgeLines[edgeOf(lane)];
  const isDrivable = (lane) => lineOf(lane).way.oneway !== (isBackward(lane) ? 1 : -1);
  const exitsOnto = (junction, osmWays) =>
    [...exitsOf(topology, junction)].filter((lane) => osmWays.includes(lineOf(lane).osmWay));

  /** A two-way road that runs on through the junction does not say which half is meant. */
  const unambiguous = (lanes) => (lanes.length === 1 ? lanes : []);

  function driveAlong(firstLane, viaWays) {
    const lanes = [firstLane];
    const isNew = (lane) => !lanes.some((driven) => edgeOf(driven) === edgeOf(lane));
    for (;;) {
      const next = exitsOnto(junctionAfter(topology, lanes.at(-1)), viaWays).find(isNew);
      if (next === undefined) return lanes;
      lanes.push(next);
    }
  }

  /** @returns {number[][]} Each sequence of lanes from a `from` way to a `to` way. */
  return ({ fromWays, viaNodes, viaWays, toWays }) => {
    const viaEnds = viaWays.flatMap((way) => [ways.refsOf(way)[0], ways.refsOf(way).at(-1)]);
    const starts = [...new Set([...viaNodes, ...viaEnds])]
      .map((node) => topology.junctionByNode[node] ?? NONE)
      .filter((junction) => junction !== NONE);
    const arrivalsAt = (junction) =>
      fromWays.flatMap((way) =>
        unambiguous(exitsOnto(junction, [way]).map(oppositeLane).filter(isDrivable)),
      );
    const departuresFrom = (junction) =>
      toWays.flatMap((way) => unambiguous(exitsOnto(junction, [way]).filter(isDrivable)));

    return starts.flatMap(arrivalsAt).flatMap((arrival) => {
      const lanes = driveAlong(arrival, viaWays);
      return departuresFrom(junctionAfter(topology, lanes.at(-1))).map((to) => [...lanes, to]);
    });
  };
}

/** Every way of straying from a manoeuvre that has to be driven to its end. */
function deviationsFrom(topology, lanes) {
  return lanes.slice(1).flatMap((required, i) => {
    const others = exitsOf(topology, topology.laneOrigins[required]);
    return [...others]
      .filter((lane) => lane !== required)
      .map((lane) => [...lanes.slice(0, i + 1), lane]);
  });
}

/** @returns {number[][]} The turn restrictions for cars, as sequences of lanes that are banned. */
export function readBans({ ways, relations }, topology) {
  const trace = createTracer(topology, ways);
  const bans = [];
  for (let relation = 0; relation < relations.count; relation++) {
    if (!/^restriction(:motorcar)?$/.test(relations.tag(relation, 'type'))) continue;
    const demand = readDemand(relations.tagsOf(relation));
    const members = relations.membersOf(relation);
    if (!demand || members.some(({ index }) => index === MISSING)) continue;
    const indexesOf = (role, type) =>
      members.filter((one) => one.role === role && one.type === type).map(({ index }) => index);
    const manoeuvres = trace({
      fromWays: indexesOf('from', 'way'),
      viaNodes: indexesOf('via', 'node'),
      viaWays: indexesOf('via', 'way'),
      toWays: indexesOf('to', 'way'),
    });
    for (const lanes of manoeuvres) {
      bans.push(...(demand === 'no' ? [lanes] : deviationsFrom(topology, lanes)));
    }
  }
  return bans;
}
