import { estimateTimeS } from '@tarnway/core/activities';
import { measureTrack } from '@tarnway/core/figures/trackFigures';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { trackAsRoute } from '@tarnway/core/tracks/trackLines';
import { trimTrack } from '@tarnway/core/tracks/trim';
import { comparisonsOf } from '../services/comparisons';

const now = () => new Date().toISOString();

/** A route's times follow its activity. What was chosen or worked out for the old one goes. */
export async function changeActivity({ routes, tracks }, kind, id, activity) {
  if (kind === 'tracks') return tracks.amend(id, { activity });
  const { options, climbTimeS, ...route } = await routes.open(id);
  const retimed = (part) => ({
    ...part,
    estTimeS: estimateTimeS(activity, part.distanceM, part.ascentM),
  });
  const legs = route.legs?.map(retimed);
  return routes.put([{ ...retimed(route), activity, legs, updatedAt: now() }]);
}

export async function deleteLine(services, kind, id) {
  const { comparisons } = services;
  const own = comparisonsOf(comparisons.store.getState().records, kind, id);
  await services[kind].remove([id]);
  // A comparison that outlasts its line is never shown.
  await Promise.allSettled([comparisons.remove(own.map((comparison) => comparison.id))]);
}

/** Stores the part of a track between two distances as a new track, and answers its id. */
export async function saveTrimmedCopy({ tracks, drivers }, track, { name, fromM, toM }) {
  const segments = await runInSlices(trimTrack(track.segments, fromM, toM));
  const figures = await runInSlices(measureTrack(segments));
  const id = drivers.newId();
  await tracks.put([{ ...track, ...figures, segments, id, name, createdAt: now() }]);
  return id;
}

/** Stores a new route along a track, and answers its id. */
export async function saveAsRoute({ routes, drivers }, { name, activity, segments }) {
  const route = await runInSlices(trackAsRoute(activity, segments));
  const id = drivers.newId();
  const createdAt = now();
  await routes.put([{ ...route, id, name, createdAt, updatedAt: createdAt }]);
  return id;
}
