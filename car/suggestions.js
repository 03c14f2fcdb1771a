import { worldPoint } from '@tarnway/core/geo/mercator';
import { placeOfBookmark } from '../places/place';

/** A moving car may show only six rows, and bookmarks must be among them. */
const MOST_RECENTS = 4;
const MOST_BOOKMARKS = 8;

/** Where distances count from: the car or, with no position, the middle of the phone's map. */
export const originOf = ({ position, lastView }) =>
  position.store.getState().fix ?? lastView.getState().camera.center;

/** What "Where to?" offers before anything is typed: the latest places and the nearest bookmarks. */
export function suggestPlaces(recents, bookmarkEntries, origin) {
  const { x, y } = worldPoint(origin);
  const nearest = bookmarkEntries
    .map((entry) => ({ entry, gap: Math.hypot(entry.x - x, entry.y - y) }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, MOST_BOOKMARKS);
  return {
    recents: recents.slice(0, MOST_RECENTS),
    bookmarks: nearest.map(({ entry }) => placeOfBookmark(entry.bookmark)),
  };
}
