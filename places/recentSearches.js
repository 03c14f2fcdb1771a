import { z } from 'zod';
import { placeKey } from './place';

const MAX_RECENT = 10;

const schema = z.object({
  places: z
    .array(z.looseObject({ name: z.string(), lat: z.number(), lon: z.number() }))
    .default([]),
});

/** The places last picked from search, the latest first. */
export function createRecentSearches(storage) {
  const store = storage.state('recentSearches', schema);
  return {
    store,
    clear: () => store.setState({ places: [] }),

    add({ distanceM, ...place }) {
      // A copy of a bookmark would outlive its renaming or deletion.
      if (place.bookmark) return;
      const others = store.getState().places.filter((old) => placeKey(old) !== placeKey(place));
      store.setState({ places: [place, ...others].slice(0, MAX_RECENT) });
    },
  };
}
