// What an extract's contents say about the land that it was cut for, as marks on a sheet.
import { sumBy } from '@tarnway/core/numbers';
import { projectedCoastlines, seaRings } from '../../tiles/features/seaRings.js';
import { isRing, projectLine } from '../../tiles/features/shapes.js';
import { projectBbox, WORLD_UNITS } from '../../tiles/tileView.js';
import { readAreas } from '../areas/readAreas.js';

/** A few marks lie anywhere, such as those of a trail that loops out and back. */
const STRAY_SHARE = 0.005;

const isLakeOrGlacier = ({ natural, water }) =>
  natural === 'glacier' || (natural === 'water' && water !== 'river');

const runsOf = (sheet, { polygons }) => sheet.runsWithin(polygons.flat().map(projectLine));

export function markRuns(marks, runs) {
  for (const [start, end] of runs) marks.fill(1, start, end);
  return marks;
}

export function countMarks(marks, runs = [[0, marks.length]]) {
  let count = 0;
  for (const [start, end] of runs) for (let at = start; at < end; at++) count += marks[at];
  return count;
}

/** Cutting tools complete a multipolygon, so its ways may lie wholly outside. */
function flagMultipolygonWays({ ways, relations }) {
  const flags = new Uint8Array(ways.count);
  for (let relation = 0; relation < relations.count; relation++) {
    if (relations.tag(relation, 'type') !== 'multipolygon') continue;
    for (const { index } of relations.waysOf(relation)) flags[index] = 1;
  }
  return flags;
}

/**
 * A way is in an extract if any one of its nodes is inside, so a river or a forest can run on far
 * beyond the cut. Land is `proven` to be inside only by a lone node, by a small way, or by a trail
 * or stream that is continued at both ends.
 *
 * @returns {{anything: Uint8Array, proven: Uint8Array}}
 */
export function markContents(sheet, extract) {
  const { nodes, ways } = extract;
  const [anything, proven] = [sheet.noMarks(), sheet.noMarks()];
  const { visits } = ways;
  const cells = new Int32Array(nodes.count);
  for (let node = 0; node < nodes.count; node++) {
    cells[node] = sheet.cellAt(nodes.lonOf(node), nodes.latOf(node));
    anything[cells[node]] = 1;
    if (visits[node] === 0) proven[cells[node]] = 1;
  }

  const isInMultipolygon = flagMultipolygonWays(extract);
  const isSmall = (refs) => refs.every((node) => sheet.areNeighbours(cells[node], cells[refs[0]]));
  const isContinued = (refs) => visits[refs[0]] > 1 && visits[refs.at(-1)] > 1;
  for (let way = 0; way < ways.count; way++) {
    if (isInMultipolygon[way]) continue;
    const refs = ways.refsOf(way);
    const isInNetwork = ways.tag(way, 'highway') ?? ways.tag(way, 'waterway');
    if ((isInNetwork && isContinued(refs)) || isSmall(refs)) {
      for (const node of refs) proven[cells[node]] = 1;
    }
  }
  return { anything, proven };
}

/**
 * Looks for the smallest country or district that has all the marks within it or within `slackM`.
 * @returns Its runs of cells, if there is one.
 */
export function findBorder(sheet, extract, marks, slackM) {
  const count = countMarks(marks);
  const sizeOf = (runs) => sumBy(runs, ([start, end]) => end - start);

  function leavesOnlyStrays(runs) {
    const gaps = sheet.gapsTo(markRuns(sheet.noMarks(), runs));
    return countMarks(marks.map((mark, at) => mark && gaps[at] > slackM)) <= STRAY_SHARE * count;
  }

  return [...readAreas(extract, (tags) => tags.boundary === 'administrative', ['boundary'])]
    .filter((area) => !area.isCut)
    .map((area) => runsOf(sheet, area))
    .filter((runs) => countMarks(marks, runs) > count / 2)
    .sort((a, b) => sizeOf(a) - sizeOf(b))
    .find(leavesOnlyStrays);
}

export const findLakesAndGlaciers = (sheet, extract) =>
  [...readAreas(extract, isLakeOrGlacier, ['natural'])].flatMap((area) => runsOf(sheet, area));

/**
 * @returns The runs of cells that tiles would paint as sea, which takes in any land whose coast the
 *   extract lacks; and whether all of its coasts are those of islands.
 */
export function findSea(sheet, extract) {
  const coastlines = projectedCoastlines(extract);
  const rings = seaRings(coastlines, projectBbox(extract.bbox, WORLD_UNITS));
  return { runs: sheet.runsWithin(rings), isAroundIslands: coastlines.every(isRing) };
}
