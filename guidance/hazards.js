import { distancesAlong } from '@tarnway/core/geo/distance';
import { warningText } from '../ui/route/routeWords';

const UNROUTED_TEXT = 'No mapped way, only a straight line';

/** A step tells of these already. */
const TOLD_BY_STEPS = ['ferry', 'portage'];
const isMissedStart = ({ kind, atM }) => kind === 'waypointMissed' && atM === 0;

function unroutedStretches({ geometry, legs = [] }) {
  const unrouted = legs.filter((leg) => leg.unrouted);
  const distances = unrouted.length > 0 && distancesAlong(geometry);
  return unrouted.map(({ startIndex, endIndex }) => ({
    atM: distances[startIndex],
    lengthM: distances[endIndex] - distances[startIndex],
    text: UNROUTED_TEXT,
  }));
}

export const inOrder = (hazards) => [...hazards].sort((a, b) => a.atM - b.atM);

/** @returns {import('@tarnway/core/following/course').Hazard[]} Its warnings and unrouted legs. */
export function hazardsOf(route) {
  const warnings = (route.warnings ?? [])
    .filter((warning) => !TOLD_BY_STEPS.includes(warning.kind) && !isMissedStart(warning))
    .map(({ atM, lengthM, ...warning }) => ({
      atM,
      lengthM,
      // A voice would read the dot out.
      text: warningText(warning).replace(' · ', ', '),
    }));
  const hazards = inOrder([...warnings, ...unroutedStretches(route)]);
  return hazards.map((hazard, index) => ({ id: `route/${index}`, ...hazard }));
}
