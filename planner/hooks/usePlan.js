import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { straightRoute } from '@tarnway/core/routing/straightRoute';
import { useMemo } from 'react';
import { useServices } from '../../services/ServicesContext';
import useSavedLine from '../../services/useSavedLine';
import useSupplies from '../../services/useSupplies';
import { isSameRequest, requestOf } from '../draft';

/** A route that was saved while the server was out of reach gets another try. */
const lacksRouting = ({ legs }) =>
  legs?.some((leg) => ['unavailable', 'notInArea'].includes(leg.unrouted));

/** The saved route that a draft came from, for as long as the draft asks for the same. */
function useUnchangedRoute(routeId, request) {
  const { summary, item, isUnreadable } = useSavedLine('routes', routeId);
  const isSame = item && isSameRequest(requestOf(item), request) && !lacksRouting(item);
  return { unchanged: isSame ? item : null, isOpening: Boolean(summary) && !item && !isUnreadable };
}

/** The router's answer, or straight lines if it fails. The last answer stays while it works. */
function useRouted(request, enabled) {
  const { api } = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['route', request],
    queryFn: ({ signal }) => api.post('/route', request, { signal }),
    enabled,
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  const answer = useMemo(() => {
    if (!enabled) return null;
    return isError ? straightRoute(request.activity, request.waypoints) : data;
  }, [enabled, isError, request, data]);
  return { answer, hasFailed: enabled && isError, isRouting: isFetching, retry: () => refetch() };
}

/**
 * The route for a draft. While `isRouting`, `route` is the one before, or null.
 * `isSettled` means that it belongs to the draft, with nothing more to come.
 */
export default function usePlan(draft) {
  const request = useMemo(() => requestOf(draft), [draft]);
  const { unchanged, isOpening } = useUnchangedRoute(draft.routeId, request);
  const { answer, ...progress } = useRouted(request, Boolean(request) && !unchanged && !isOpening);
  const { supplies, isLoading } = useSupplies(progress.hasFailed ? null : answer?.geometry);
  const route = useMemo(
    () => unchanged ?? (answer ? { ...answer, supplies } : null),
    [unchanged, answer, supplies],
  );
  return { route, isSettled: Boolean(route) && !progress.isRouting && !isLoading, ...progress };
}
