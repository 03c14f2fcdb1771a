import { useQuery } from '@tanstack/react-query';
import {
  lightRuns,
  likelyStartMs,
  scheduleStops,
  untilNightfall,
} from '@tarnway/core/sky/routeLight';
import { traceSunlight } from '@tarnway/core/sky/sunlight';
import { UNKNOWN_LAND } from '@tarnway/core/terrain/land';
import { useMemo, useState } from 'react';
import { clockAt } from './clockAt';
import { useServices } from './ServicesContext';

/**
 * @typedef {object} RouteLight
 * @property {import('@tarnway/core/sky/clock').Clock} clock That of the start.
 * @property {number} startMs
 * @property {(startMs: number) => void} setStartMs
 * @property {import('@tarnway/core/sky/routeLight').Stop[]} stops
 * @property {import('@tarnway/core/sky/routeLight').LightRun[]} runs
 * @property {boolean} isFindingShade
 */

/** With no router's answer the line is a guess, and so would its shade be. */
const isGuess = ({ legs = [] }) => legs.some((leg) => leg.unrouted === 'unavailable');

/** Darkness needs no terrain, so it is known at once and offline. Sun and shade follow. */
function useRuns(stops, startMs, wantsShade) {
  const { api } = useServices();
  const request = useMemo(
    () => stops && { startAt: new Date(startMs).toISOString(), stops },
    [stops, startMs],
  );
  const { data, isLoading } = useQuery({
    queryKey: ['sunlight', request],
    queryFn: ({ signal }) => api.post('/sunlight', request, { signal }),
    enabled: wantsShade,
    staleTime: Infinity,
  });
  const runs = useMemo(() => {
    if (!request) return null;
    const { lights } = data ?? traceSunlight(UNKNOWN_LAND, request);
    return untilNightfall(lightRuns(request.stops, lights));
  }, [request, data]);
  return { runs, isFindingShade: isLoading };
}

/** @returns {RouteLight | null} The light that one meets along a route, or null without a route. */
export default function useRouteLight(route, activity, firstStartMs = null) {
  const { drivers } = useServices();
  const [chosenMs, setStartMs] = useState(firstStartMs);
  const stops = useMemo(() => route && scheduleStops(route, activity), [route, activity]);
  const clock = stops && clockAt(stops[0]);
  const startMs = stops && (chosenMs ?? likelyStartMs(stops[0], clock, drivers.now()));
  const found = useRuns(stops, startMs, Boolean(route) && !isGuess(route));
  return stops && { clock, startMs, setStartMs, stops, ...found };
}
