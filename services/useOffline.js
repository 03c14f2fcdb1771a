import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isOffline } from './connection';
import { useServices } from './ServicesContext';

const PROBE_EVERY_MS = 5000;

/** Whether the app is offline. While it is, and a screen cares, the server is tried again. */
export default function useOffline() {
  const { api, connection } = useServices();
  const worthProbing = useStore(connection, (state) => state.hasNetwork && !state.serverAnswers);
  useQuery({
    queryKey: ['health'],
    queryFn: ({ signal }) => api.get('/health', { signal }),
    enabled: worthProbing,
    initialData: null,
    staleTime: Infinity,
    refetchInterval: PROBE_EVERY_MS,
  });
  return useStore(connection, isOffline);
}
