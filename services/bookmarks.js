import { isOnEarth } from '@tarnway/core/geo/bbox';
import { MIN_CORNERS } from '@tarnway/core/places/outline';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { indexBookmarks } from '@tarnway/core/places/bookmarkIndex';
import { z } from 'zod';
import { createStore } from 'zustand';

/** A point has one `[lon, lat, ele?]` in `coords`, and a polygon its corners. */
const bookmarkSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    shape: z.enum(['point', 'polygon']),
    coords: z.array(z.array(z.number()).refine(isOnEarth)).min(1),
    color: z
      .string()
      .regex(/^#[0-9a-f]{6}$/i)
      .default('#7C3AED'),
  })
  .refine(({ shape, coords }) => shape === 'point' || coords.length >= MIN_CORNERS);

/**
 * The collection of bookmarks. Its `index` store follows it with `entries` for the map, the list
 * and search (see `indexBookmarks`), which are null until the first are ready.
 */
export function createBookmarks(storage) {
  const collection = storage.collection('bookmarks', bookmarkSchema);
  const index = createStore(() => ({ entries: null }));
  collection.store.subscribe(async ({ records }) => {
    const entries = await runInSlices(indexBookmarks([...records.values()]));
    if (records === collection.store.getState().records) index.setState({ entries });
  });
  return { ...collection, index };
}
