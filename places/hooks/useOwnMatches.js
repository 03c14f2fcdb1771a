import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { ownMatches } from '../search';
import useBookmarkEntries from './useBookmarkEntries';

/** The `ownMatches` of a question. */
export default function useOwnMatches(question) {
  const entries = useBookmarkEntries();
  const { places } = useStore(useServices().recentSearches.store);
  return useMemo(() => ownMatches(entries, places, question), [entries, places, question]);
}
