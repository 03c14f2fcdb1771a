import {
  advance,
  gap,
  lengthOf,
  nearestOn,
  pinOn,
  QUARTER_TURN,
  simplify,
  stationsAlong,
} from '../plane.mjs';
import { isRoad } from '../ways/kinds.mjs';

const GENERATIONS = 3;
const BLOCK_M = 112;
const STEP_M = 20;
/** None is a whole number of steps, or rounding, which differs by processor, would pick the streets. */
const SHORTEST_M = { through: 50, levelDeadEnd: 70, slopingDeadEnd: 90 };
const LEVEL_SLOPE = 0.06;
/** A street that comes this near to another one runs into it. */
const MEETING_M = 44;
const STEEPEST_SLOPE = 0.26;
const WATER_MARGIN_M = 55;

// prettier-ignore
const NAME_STEMS = [
  'Kirch', 'Linden', 'Schmied', 'Enzian', 'Bäcker', 'Ahorn', 'Schul', 'Brunnen', 'Färber', 'Anger',
  'Zirben', 'Gerber', 'Holunder', 'Kapellen', 'Säge', 'Almrausch', 'Weber', 'Birken', 'Schützen',
  'Arnika', 'Wagner', 'Eschen', 'Drechsler', 'Föhren', 'Krämer', 'Finken', 'Sattler', 'Edelweiß',
  'Hafner', 'Weiden', 'Schäffler',
];
const NAME_ENDINGS = ['straße', 'weg', 'gasse'];

/** No name repeats for as long as the two lists' lengths have no common factor. */
const streetName = (number) =>
  NAME_STEMS[number % NAME_STEMS.length] + NAME_ENDINGS[number % NAME_ENDINGS.length];

const isStreet = ({ highway }) => highway === 'residential';

/**
 * Grows side streets off a village's roads, then more off those.
 * @param {import('../site.mjs').Site} site
 * @param {import('../ways/network.mjs').Network} network
 */
export function growStreets(site, network, { middle, radiusM }) {
  const { land, chance } = site;
  const lines = network
    .waysThat(isRoad)
    .map(({ line }) => line)
    .filter((line) => nearestOn(line, middle).gapM < radiusM);

  const isBuildable = (point, limitM) =>
    gap(point, middle) < limitM &&
    land.slopes.at(...point) < STEEPEST_SLOPE &&
    Math.min(land.shoreGaps.at(...point), nearestOn(land.river, point).gapM) > WATER_MARGIN_M;

  function trace(parent, start, firstHeading) {
    const limitM = radiusM * chance.range(0.7, 1.15);
    const curl = chance.range(-0.045, 0.045);
    const points = [start];
    for (let heading = firstHeading; ; heading += curl + chance.range(-0.06, 0.06)) {
      const next = advance(points.at(-1), heading, STEP_M);
      if (!isBuildable(next, limitM)) return { points };
      const met = lines.find((line) => line !== parent && nearestOn(line, next).gapM < MEETING_M);
      if (met) return { points: [...points, next], met };
      points.push(next);
    }
  }

  function branch(parent, start, heading) {
    const { points, met } = trace(parent, start, heading);
    const deadEnd = land.slopes.at(...start) < LEVEL_SLOPE ? 'levelDeadEnd' : 'slopingDeadEnd';
    if (lengthOf(points) < SHORTEST_M[met ? 'through' : deadEnd]) return;
    points[0] = pinOn(parent, start);
    if (met) points.push(pinOn(met, points.at(-1)));
    const name = streetName(network.waysThat(isStreet).length);
    lines.push(simplify(points, 0.5));
    network.add(lines.at(-1), { highway: 'residential', name, surface: 'asphalt', maxspeed: 30 });
  }

  function branchFrom(parent) {
    for (const side of [QUARTER_TURN, -QUARTER_TURN]) {
      const stations = [...stationsAlong(parent, BLOCK_M * chance.range(0.9, 1.3))];
      for (const { point, heading } of stations) {
        if (chance.happens(0.85)) branch(parent, point, heading + side + chance.range(-0.2, 0.2));
      }
    }
  }

  for (let generation = 0, grown = 0; generation < GENERATIONS; generation++) {
    const parents = lines.slice(grown);
    grown = lines.length;
    parents.forEach(branchFrom);
  }
}
