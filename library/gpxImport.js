import { checkGpxSize } from '@tarnway/core/gpx/limits';
import { readGpx } from '@tarnway/core/gpx/readGpx';
import { inBatches, runInSlices } from '@tarnway/core/jobs/runInSlices';
import { countText, listText } from '../ui/quantities';

/** More waypoints than this crowd the map, so the user is asked first. */
const MANY_WAYPOINTS = 200;
/** Android's key-value store is small, and must keep room for routes and tracks. */
export const MAX_BOOKMARKS = 10_000;
const READING_SHARE = 0.8;
const ITEMS_PER_BATCH = 100;

function* asItems(found, newId) {
  const createdAt = new Date().toISOString();
  const shapes = {
    tracks: (track) => ({ ...track, source: 'imported', createdAt }),
    routes: (route) => ({ ...route, createdAt, updatedAt: createdAt }),
    bookmarks: ({ name, lat, lon, ele }) => ({
      name,
      shape: 'point',
      coords: [ele == null ? [lon, lat] : [lon, lat, ele]],
    }),
  };
  const items = { tracks: [], routes: [], bookmarks: [] };
  for (const [kind, shape] of Object.entries(shapes)) {
    const asItem = (entry) => ({ id: newId(), ...shape(entry) });
    yield* inBatches(found[kind].length, ITEMS_PER_BATCH, (start, end) => {
      items[kind].push(...found[kind].slice(start, end).map(asItem));
    });
  }
  return items;
}

/** The picker's copy must not outlast a track that the user deletes. */
async function takeBytes(file) {
  try {
    checkGpxSize(file.size);
    return await file.readBytes();
  } finally {
    await Promise.allSettled([file.discard()]);
  }
}

/**
 * Stores all that a GPX file holds, or nothing. Answers the new `{tracks, routes, bookmarks}`.
 *
 * @param {import('../drivers/documents').PickedDocument} file
 * @param {object} options Also `signal` and `onProgress`, as for a job.
 * @param {(question: {count: number, isTooMany: boolean}) => Promise<boolean>} options.askWaypoints
 *   Whether to keep a great many waypoints.
 */
export async function importGpx(services, file, { signal, onProgress, askWaypoints }) {
  const found = await runInSlices(readGpx(await takeBytes(file), file.name), {
    signal,
    onProgress: (share) => onProgress(share * READING_SHARE),
  });

  const count = found.bookmarks.length;
  const isTooMany =
    count > Math.max(MAX_BOOKMARKS - services.bookmarks.store.getState().records.size, 0);
  const mustAsk = isTooMany || count > MANY_WAYPOINTS;
  if (mustAsk && !(await askWaypoints({ count, isTooMany }))) found.bookmarks = [];

  onProgress(READING_SHARE);
  const items = await runInSlices(asItems(found, services.drivers.newId), { signal });
  await services.storage.putTogether(
    Object.entries(items).map(([kind, list]) => [services[kind], list]),
    { signal, onProgress: (share) => onProgress(READING_SHARE + share * (1 - READING_SHARE)) },
  );
  return items;
}

/** Such as `Imported 2 tracks, 1 route and 3 bookmarks.` */
export function importedText({ tracks, routes, bookmarks }) {
  const counts = Object.entries({ track: tracks, route: routes, bookmark: bookmarks })
    .filter(([, list]) => list.length > 0)
    .map(([noun, list]) => countText(list.length, noun));
  if (counts.length === 0) return 'Nothing was imported: the file holds only waypoints.';
  return `Imported ${listText(counts)}.`;
}
