import { randomLcg } from 'd3-random';
import { routingMap } from './routingMap.mjs';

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

function drawJumble(map, size) {
  const random = randomLcg(5);
  const pick = (items) => items[Math.floor(random() * items.length)];
  for (let cell = 0; cell < size ** 2; cell++) {
    const [x, y] = [(cell % size) * 200, Math.floor(cell / size) * 200];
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

const hills = (x, y) => 900 + 80 * Math.sin(x / 400) + y / 10;

/** The graph of a seeded grid of 200 m cells, with every kind of way, barrier and banned turn. */
export async function jumbleOfWays(size) {
  return (await routingMap((map) => drawJumble(map, size), hills)).graph;
}
