import { useQuery } from '@tanstack/react-query';
import { straightRoute } from '@tarnway/core/routing/straightRoute';
import { useMemo } from 'react';
import { useServices } from '../../services/ServicesContext';

/** The route from one place to another, or a straight line if routing fails. Null meanwhile. */
export default function useWayThere(activity, from, to) {
  const { api } = useServices();
  const request = useMemo(
    () => from && { activity, waypoints: [from, { lat: to.lat, lon: to.lon }] },
    [activity, from, to],
  );
  const { data, isError, refetch } = useQuery({
    queryKey: ['route', request],
    queryFn: ({ signal }) => api.post('/route', request, { signal }),
    enabled: Boolean(request),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const route = useMemo(() => {
    const answer = isError ? straightRoute(request.activity, request.waypoints) : data;
    return answer ? { ...answer, ...request, name: to.name } : null;
  }, [isError, data, request, to]);
  return { route, hasFailed: isError, retry: () => refetch() };
}
