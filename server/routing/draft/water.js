import { PORTAGE, readWaterWay } from '../tags/waterWay.js';
import { endsOf, runsOf } from './Draft.js';
import { draftLakes } from './lakes.js';
import { nearestOnLine } from './nearestOnLine.js';
import { draftObstacles, readObstacles } from './obstacles.js';

const WATER_KEYS = ['waterway', 'canoe', 'whitewater', 'portage'];

/** A river is mapped along its middle, so a portage that ends on the bank may be this far off. */
const PORTAGE_REACH_M = 120;

function draftWaterways(draft, { nodes, ways }) {
  const afloat = draft.startLayer();
  const lines = [];
  for (const index of ways.withAnyTag(WATER_KEYS)) {
    const tags = ways.tagsOf(index);
    const way = readWaterWay(tags);
    if (!way) continue;
    for (const run of runsOf(ways.refsOf(index))) {
      lines.push(draft.addLine(Array.from(run, afloat), way, tags.name));
      const gates = run.filter((node) => nodes.tag(node, 'waterway') === 'lock_gate');
      gates.forEach((gate) => draft.hurdles.set(afloat(gate), { closedTo: [], kind: 'lock' }));
    }
  }
  return lines;
}

/** Leads the loose ends of the mapped portages to the water, and says what each goes around. */
function launchPortages(draft, portages, obstacles, waterNear) {
  for (const portage of portages) {
    const points = draft.pointsOf(portage);
    const isBeside = (point) => nearestOnLine(points, point).gapM <= PORTAGE_REACH_M;
    const around = obstacles.find((obstacle) => obstacle.points.some(isBeside))?.kind;
    portage.way = { ...PORTAGE, around };

    const isLoose = (end) => !portages.some((line) => line !== portage && line.nodes.includes(end));
    for (const end of endsOf(portage).filter(isLoose)) {
      const point = draft.pointOf(end);
      const [water] = draft.linesInReach(
        waterNear([point], PORTAGE_REACH_M),
        point,
        PORTAGE_REACH_M,
      );
      const launch = water && draft.nodeNear(water, point);
      if (water && launch !== end) draft.addLine([end, launch], portage.way);
    }
  }
}

/** Adds the rivers, canals, lakes and portages. */
export function draftWater(draft, extract) {
  const lines = draftWaterways(draft, extract);
  const obstacles = readObstacles(extract);
  const waterways = lines.filter((line) => line.way !== PORTAGE);
  draftLakes(draft, extract, waterways, obstacles);

  const isOpenWater = ({ way }) => way.boat && way.surface === 'water';
  const waterNear = draft.indexLines(draft.lines.filter(isOpenWater));
  draftObstacles(draft, obstacles, waterNear);
  const portages = lines.filter((line) => line.way === PORTAGE);
  launchPortages(draft, portages, obstacles, waterNear);
}
