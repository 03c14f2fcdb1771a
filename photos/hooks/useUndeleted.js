import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';

/** The server's photos without those that the user has deleted, whether or not it knows yet. */
export default function useUndeleted(photos) {
  const { ownPhotos } = useServices();
  const { records } = useStore(ownPhotos.store);
  const { remoteIds } = useStore(ownPhotos.deleted);
  return useMemo(() => {
    const gone = new Set(remoteIds);
    records.forEach(({ status, remoteId }) => status === 'deleting' && gone.add(remoteId));
    return (photos ?? []).filter(({ remoteId }) => !gone.has(remoteId));
  }, [photos, records, remoteIds]);
}
