import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';

const NONE = [];

/** @returns {import('@tarnway/core/places/bookmarkIndex').BookmarkEntry[]} */
export default function useBookmarkEntries() {
  return useStore(useServices().bookmarks.index, (index) => index.entries ?? NONE);
}
