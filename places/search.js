import { matchNames } from '@tarnway/core/places/bookmarkIndex';
import { searchableText } from '@tarnway/core/places/nameMatch';
import { parseCoordinates } from '@tarnway/core/places/parseCoordinates';
import { coordinateText } from '../ui/quantities';
import { placeOfBookmark } from './place';

const MAX_BOOKMARK_HITS = 4;

/** The place that a text names by its coordinates, if it does. */
export function coordinatesHit(typed) {
  const spot = parseCoordinates(typed);
  return spot && { ...spot, name: coordinateText(spot), kind: 'coordinates' };
}

/** What fits a question among the places on the phone: `bookmarks` and `recents`. */
export function ownMatches(bookmarkEntries, recentPlaces, question) {
  const recents = recentPlaces.map((place) => ({ place, names: searchableText([place.name]) }));
  return {
    bookmarks: matchNames(bookmarkEntries, question)
      .slice(0, MAX_BOOKMARK_HITS)
      .map(({ bookmark }) => placeOfBookmark(bookmark)),
    recents: matchNames(recents, question).map(({ place }) => place),
  };
}

/** The options of the query for the server's `hits` around a place. `asked` repeats the question. */
export function searchQuery(api, typed, { lat, lon }) {
  const near = `${lon.toFixed(3)},${lat.toFixed(3)}`;
  return {
    queryKey: ['search', typed, near],
    queryFn: async ({ signal }) => ({
      asked: typed,
      hits: await api.get('/search', { params: { q: typed, near }, signal }),
    }),
  };
}
