import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

/**
 * A saved route or track: its summary at once, and the whole item once its file is read.
 *
 * @param {'routes' | 'tracks'} kind
 * @param {string | null} id
 */
export default function useSavedLine(kind, id) {
  const collection = useServices()[kind];
  const summary = useStore(collection.store, (state) => state.records.get(id));
  const { data, isError } = useQuery({
    // A file never changes, so its name says when to read again.
    queryKey: [kind, summary?.file],
    queryFn: () => collection.open(id),
    enabled: Boolean(summary),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  const item = useMemo(() => data && summary && { ...data, ...summary }, [data, summary]);
  return { summary, item, isUnreadable: isError };
}
