import { z } from 'zod';

/** The figures of a track against a route, as that route was at `routeUpdatedAt`. */
export const comparisonSchema = z.object({
  id: z.string(),
  trackId: z.string(),
  routeId: z.string(),
  routeUpdatedAt: z.string(),
  meanDevM: z.number(),
  maxDevM: z.number(),
  coveragePct: z.number(),
  timeDeltaS: z.number().nullable(),
  createdAt: z.string(),
});

/** A route is compared with tracks, and a track with routes. */
export const PARTNER_KIND = { routes: 'tracks', tracks: 'routes' };

/** The field of a comparison that names an item of each kind. */
export const ID_FIELD = { routes: 'routeId', tracks: 'trackId' };

export const comparisonsOf = (records, kind, id) =>
  [...records.values()].filter((comparison) => comparison[ID_FIELD[kind]] === id);
