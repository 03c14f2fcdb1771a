import { cellAt, cellsMeeting } from '@tarnway/core/areas/cells';
import { bboxOfLine, growBbox } from '@tarnway/core/geo/bbox';
import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { byVersion, holdAll } from '../services/heldAreas';

/** An area may be of use to a route if it comes this close to the box around its waypoints. */
const DETOUR_ROOM_M = 3000;

const holds = (areas, waypoints) => holdAll(areas, waypoints.map(cellAt));
const legsOf = (waypoints) => waypoints.slice(1).map((to, i) => [waypoints[i], to]);
const countUnrouted = ({ legs }) => legs.filter((leg) => leg.unrouted).length;

/** The groups of areas to plan in, in turn. One area alone comes first, as it is quicker to open. */
function groupsFor(areas, waypoints) {
  const box = growBbox(bboxOfLine(waypoints.map(placeToPoint)), DETOUR_ROOM_M);
  const roomiestFirst = areas
    .map((area) => ({ ...area, room: cellsMeeting(area.cells, box) }))
    .sort((a, b) => a.isDamaged - b.isDamaged || b.room.length - a.room.length);
  const alone = roomiestFirst.find((area) => holds([area], waypoints));
  const addsRoom = (area, i, group) => !holdAll(group.slice(0, i), area.room);
  const together = byVersion(roomiestFirst)
    .map((group) => group.filter(addsRoom).sort((a, b) => (a.id < b.id ? -1 : 1)))
    .filter((group) => group.some((area) => area !== alone));
  return alone ? [[alone], ...together] : together;
}

/** A leg that leaves the areas is not planned, since it would end on some way at their edge. */
async function planIn(areas, request, openRouter) {
  const leaves = legsOf(request.waypoints).map((leg) => !leg[1].straight && !holds(areas, leg));
  const waypoints = request.waypoints.map((waypoint, i) =>
    leaves[i - 1] ? { ...waypoint, straight: true } : waypoint,
  );
  const answer = await (await openRouter(areas))?.plan({ ...request, waypoints });
  // There may well be a connection, beyond the areas' edge.
  const blameAreas = (leg, i) =>
    leaves[i] || leg.unrouted === 'noConnection'
      ? { ...leg, straight: undefined, unrouted: 'notInArea' }
      : leg;
  return answer && { ...answer, legs: answer.legs.map(blameAreas) };
}

/** What `POST /route` would answer, or null if no leg has both its ends in the areas. */
export async function routeInAreas(request, { areas, openRouter }) {
  if (!legsOf(request.waypoints).some((leg) => holds(areas, leg))) return null;
  let best = null;
  for (const group of groupsFor(areas, request.waypoints)) {
    const answer = await planIn(group, request, openRouter);
    if (answer && (!best || countUnrouted(answer) < countUnrouted(best))) best = answer;
    if (best && countUnrouted(best) === 0) break;
  }
  return best;
}

/** Prepares the router that would be asked first for a route from a place. */
export async function prepareRouterAt(place, choice, { areas, openRouter }) {
  if (!holds(areas, [place])) return;
  const [group] = groupsFor(areas, [place]);
  await (await openRouter(group))?.prepare(choice);
}
