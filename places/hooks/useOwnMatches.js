import { matchNames } from '@tarnway/core/places/bookmarkIndex';
import { searchableText } from '@tarnway/core/places/nameMatch';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { placeOfBookmark } from '../place';
import useBookmarkEntries from './useBookmarkEntries';

const MAX_BOOKMARK_HITS = 4;

/** What fits a question among the places on the phone: `bookmarks` and `recents`. */
export default function useOwnMatches(question) {
  const entries = useBookmarkEntries();
  const { places } = useStore(useServices().recentSearches.store);
  return useMemo(() => {
    const recents = places.map((place) => ({ place, names: searchableText([place.name]) }));
    return {
      bookmarks: matchNames(entries, question)
        .slice(0, MAX_BOOKMARK_HITS)
        .map(({ bookmark }) => placeOfBookmark(bookmark)),
      recents: matchNames(recents, question).map(({ place }) => place),
    };
  }, [entries, places, question]);
}
