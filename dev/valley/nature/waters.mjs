import { pointOf } from '../frame.mjs';
import { RIVER } from '../gazetteer.mjs';
import {
  advance,
  headingOf,
  lengthOf,
  nearestOf,
  pinOn,
  QUARTER_TURN,
  roundCorners,
  simplify,
  splitByTags,
  stretchesWhere,
} from '../plane.mjs';

const STREAM_FROM_M2 = 170_000;
const ALL_YEAR_FROM_M2 = 450_000;
const SHORTEST_STREAM_M = 350;
/** Streams rise on the mountainsides. What gathers on the valley floor seeps away. */
const LEAST_STREAM_FALL_M = 70;
const STREAM_BANK_SLOPE = 0.3;
const RIVER_HALF_WIDTH_M = 10;

const RIVER_IN_LAKE = { waterway: 'river', canoe: 'yes', motorboat: 'no' };
const NAMED_RIVER = { ...RIVER_IN_LAKE, name: RIVER.name };

const STREAM_NAMES = [
  ['Lärchbach', [2650, -1465]],
  ['Gamsbach', [-2000, -20]],
  ['Eisbach', [-1150, -2600]],
  ['Jägerbach', [500, 3400]],
  ['Mühlbach', [3900, 3700]],
  ['Weißach', [-4850, -3450]],
  ['Schartenbach', [-4150, -5600]],
  ['Auerbach', [3200, 7200]],
  ['Sonnengraben', [-100, 800]],
  ['Hirschgraben', [2600, 1900]],
  ['Rötelgraben', [-2100, -1200]],
  ['Dohlenlaine', [2650, -2300]],
  ['Windlaine', [-6700, 5800]],
];

/**
 * Draws the river, its weir, the lakes and the streams.
 * @param {import('../site.mjs').Site} site
 * @returns {{river: number[][], streams: number[][][]}}
 */
export function drawWaters(site) {
  const { lakes, shoreGaps } = site.land;
  const river = site.land.river.map(([x, y]) => [x, y]);
  const streams = traceStreams(site, river);
  for (const [name, point] of STREAM_NAMES) nearestOf(streams, point).name = name;

  const offTheLakes = (line) =>
    stretchesWhere(line, ([x, y]) => shoreGaps.at(x, y) > -shoreGaps.stepM);
  for (const { line, name, catchmentM2 } of streams) {
    const intermittent = catchmentM2 < ALL_YEAR_FROM_M2 ? 'yes' : undefined;
    for (const stretch of offTheLakes(line))
      site.way(stretch, { waterway: 'stream', name, intermittent });
    site.claim(line, 5);
    cutBed(site.land, line);
  }
  for (const { shore, name, ele } of lakes) {
    site.area([shore], { natural: 'water', water: 'lake', name, ele });
    site.claim(shore, 8);
  }
  for (const stretch of offTheLakes(river)) drawRiverBanks(site, stretch);
  drawWeir(site, river);
  site.claim(river, 2 * RIVER_HALF_WIDTH_M);
  const riverTags = (point) => (shoreGaps.at(...point) < 0 ? RIVER_IN_LAKE : NAMED_RIVER);
  for (const { line, tags } of splitByTags(river, riverTags)) site.way(line, tags);
  return { river, streams: streams.map(({ line }) => line) };
}

/** Follows each stream up from its mouth, always along its largest feeder. */
function traceStreams({ land, chance }, river) {
  const { heights, shoreGaps } = land;
  const { downstream, catchmentsM2 } = land.drainage;
  const feeders = new Map();
  downstream.forEach((below, cell) => {
    if (below === cell || catchmentsM2[cell] < STREAM_FROM_M2) return;
    const all = [...(feeders.get(below) ?? []), cell];
    feeders.set(
      below,
      all.sort((a, b) => catchmentsM2[b] - catchmentsM2[a]),
    );
  });

  function streamsAbove(mouth, first, parentLine) {
    const cells = [first];
    while (feeders.has(cells[0])) cells.unshift(feeders.get(cells[0])[0]);
    const points = cells.map((cell) => heights.pointOf(cell));
    const fallM = heights.values[cells[0]] - heights.values[mouth];
    if (lengthOf(points) < SHORTEST_STREAM_M || fallM < LEAST_STREAM_FALL_M) return [];
    const end = parentLine ? pinOn(parentLine, heights.pointOf(mouth)) : heights.pointOf(mouth);
    // Every other cell is enough, and hides the grid's stair steps.
    const course = [...points.filter((_, i) => i % 2 === 0), end];
    const line = simplify(roundCorners(chance.meander(course, 1, 0.2), 2), 1);
    const tributaries = cells.slice(1).flatMap((cell) =>
      feeders
        .get(cell)
        .slice(1)
        .flatMap((feeder) => streamsAbove(cell, feeder, line)),
    );
    return [{ line, catchmentM2: catchmentsM2[first] }, ...tributaries];
  }

  const mouths = [...feeders.keys()].filter((cell) => downstream[cell] === cell);
  return mouths.flatMap((mouth) => {
    const isOnRim = heights.pointOf(mouth).some((metres) => Math.abs(metres) === heights.reachM);
    const parentLine = isOnRim || shoreGaps.values[mouth] < 0 ? undefined : river;
    return feeders.get(mouth).flatMap((feeder) => streamsAbove(mouth, feeder, parentLine));
  });
}

/** A smoothed line clips the sides of its gully. This lowers them, so that it never runs uphill. */
function cutBed({ heights, shoreGaps }, line) {
  let lowestM = Infinity;
  const bed = line.map(([x, y]) => {
    lowestM = Math.min(lowestM, heights.at(x, y));
    return [x, y, lowestM];
  });
  heights.visitNear(bed, heights.stepM, (cell, gapM, bedM) => {
    if (shoreGaps.values[cell] < heights.stepM) return;
    heights.values[cell] = Math.min(heights.values[cell], bedM + gapM * STREAM_BANK_SLOPE);
  });
}

const headingAt = (line, i) => headingOf(line[i - 1] ?? line[i], line[i + 1] ?? line[i]);

function drawRiverBanks(site, line) {
  const bank = (side) => {
    const swell = site.chance.noise(160);
    return line.map((point, i) =>
      advance(
        point,
        headingAt(line, i) + side * QUARTER_TURN,
        RIVER_HALF_WIDTH_M * (1 + swell(...point) / 3),
      ),
    );
  };
  site.area([[...bank(1), ...bank(-1).reverse()]], { natural: 'water', water: 'river' });
}

function drawWeir(site, river) {
  const middle = pinOn(river, pointOf(RIVER.weir));
  const across = headingAt(river, river.indexOf(middle)) + QUARTER_TURN;
  const end = (side) => advance(middle, across, side * 1.4 * RIVER_HALF_WIDTH_M);
  site.way([end(-1), middle, end(1)], { waterway: 'weir', name: RIVER.weir.name });
}
