import { ACTIVITIES } from '@tarnway/core/activities';
import { placeGapM } from '@tarnway/core/geo/distance';
import { DEFAULT_OPTIONS, MIN_WAYPOINTS } from '@tarnway/core/routing/routeRequest';
import { z } from 'zod';
import { ACTIVITY_LOOKS } from '../ui/activityLooks';

const SAME_PLACE_M = 10;

/** The route that is being planned. A waypoint's `straight` is about the leg that arrives at it. */
export const draftSchema = z.object({
  activity: z.enum(ACTIVITIES).default('hike'),
  options: z.looseObject({}).default({}),
  waypoints: z
    .array(
      z.object({
        id: z.string(),
        lat: z.number(),
        lon: z.number(),
        label: z.string().optional(),
        straight: z.boolean().optional(),
      }),
    )
    .default([]),
  /** Whether a lone waypoint is the destination, so that the next place becomes the start. */
  isBackwards: z.boolean().default(false),
  /** The saved route that the draft was opened from. */
  routeId: z.string().nullable().default(null),
});

export const needsStart = ({ waypoints, isBackwards }) => waypoints.length === 0 || isBackwards;

/** What the router is asked for a draft or a saved route. Null with too few waypoints. */
export function requestOf({ activity, options, waypoints }) {
  if (waypoints.length < MIN_WAYPOINTS) return null;
  return {
    activity,
    options: { ...DEFAULT_OPTIONS[activity], ...options },
    waypoints: waypoints.map(({ lat, lon, straight = false }) => ({ lat, lon, straight })),
  };
}

export const isSameRequest = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The waypoints in a new order. A leg stays straight only while its two ends are neighbours. */
export function rearranged(before, after) {
  const straightLegs = new Set();
  before.forEach(({ id, straight }, index) => {
    const fromId = before[index - 1]?.id;
    if (straight) straightLegs.add(`${fromId} ${id}`).add(`${id} ${fromId}`);
  });
  return after.map(({ straight, ...waypoint }, index) =>
    straightLegs.has(`${after[index - 1]?.id} ${waypoint.id}`)
      ? { ...waypoint, straight: true }
      : waypoint,
  );
}

export function isLoop(waypoints) {
  return (
    waypoints.length > MIN_WAYPOINTS && placeGapM(waypoints[0], waypoints.at(-1)) < SAME_PLACE_M
  );
}

export function suggestName({ activity, waypoints }) {
  const activityName = ACTIVITY_LOOKS[activity].label;
  const [start, end] = [waypoints[0].label, waypoints.at(-1).label];
  if (isLoop(waypoints)) return start ? `Round trip from ${start}` : `${activityName} round trip`;
  if (end) return `${start ?? activityName} to ${end}`;
  return start ? `${activityName} from ${start}` : `${activityName} route`;
}
