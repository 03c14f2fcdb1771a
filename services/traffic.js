import { keepPreviousData, QueryObserver } from '@tanstack/react-query';
import { simplifyLine } from '@tarnway/core/geo/simplify';
import { COARSE_ROUTE } from '@tarnway/core/traffic/incident';
import { createStore } from 'zustand';
import { isOffline } from './connection';

/**
 * What is known of the traffic in a box or along a route. That there are no incidents means that
 * none is reported only while the status is `live`.
 *
 * @typedef {import('@tarnway/core/traffic/incident').TrafficAnswer & {status: Status}} Traffic
 * @typedef {'loading' | 'offline' | 'uncovered' | 'missing' | 'stale' | 'live'} Status With
 *   `uncovered` no feed exists for the area, with `missing` all or part of one has never been read,
 *   and with `stale` one has stopped being renewed.
 */

const REFRESH_MS = 60_000;
/** An answer this old, as after the app has slept, says nothing about the roads now. */
const OUTDATED_MS = 3 * REFRESH_MS;
const SMALLEST_CELL_DEG = 1 / 64;
const CELLS_ACROSS = 4;

const NOTHING = { countries: [], isPartial: false, incidents: [], omitted: 0 };
const LOADING = { ...NOTHING, status: 'loading' };

/** Grows a box to a grid, so that a small move of the map asks for the same box. */
function snapOutwards([west, south, east, north]) {
  const fitting = 2 ** Math.floor(Math.log2((east - west) / CELLS_ACROSS));
  const cell = Math.max(fitting, SMALLEST_CELL_DEG);
  const down = (degrees, limit) => Math.max(Math.floor(degrees / cell) * cell, -limit);
  const up = (degrees, limit) => Math.min(Math.ceil(degrees / cell) * cell, limit);
  return [down(west, 180), down(south, 90), up(east, 180), up(north, 90)];
}

function boxCall(api, box) {
  const bbox = snapOutwards(box).join(',');
  return {
    queryKey: ['traffic', bbox],
    queryFn: ({ signal }) => api.get('/traffic', { params: { bbox }, signal }),
  };
}

function routeCall(api, geometry) {
  const coarse = simplifyLine(geometry, COARSE_ROUTE.toleranceM, COARSE_ROUTE.maxPoints);
  const line = coarse.map((point) => point.slice(0, 2));
  return {
    queryKey: ['traffic', line],
    queryFn: ({ signal }) => api.post('/traffic', { line }, { signal }),
  };
}

/** The options of the query for a `{bbox}` or for a route's `{geometry}`. */
export const trafficQuery = (api, { bbox, geometry }) => ({
  ...(geometry ? routeCall(api, geometry) : boxCall(api, bbox)),
  placeholderData: keepPreviousData,
  staleTime: REFRESH_MS,
  refetchInterval: REFRESH_MS,
});

function statusOf({ data, isPlaceholderData, dataUpdatedAt }) {
  if (!data || isPlaceholderData || Date.now() - dataUpdatedAt > OUTDATED_MS) return 'loading';
  if (data.countries.length === 0) return 'uncovered';
  if (data.countries.some(({ updatedAt }) => !updatedAt)) return 'missing';
  if (data.countries.some(({ isStale }) => isStale)) return 'stale';
  return data.countries.some(({ hasGaps }) => hasGaps) ? 'missing' : 'live';
}

/** @returns {Traffic} Offline, it keeps the last answer, less the incidents that have ended since. */
export function trafficOf(result, isAppOffline) {
  const answer = result.data ?? NOTHING;
  if (!isAppOffline && !result.isError) return { ...answer, status: statusOf(result) };
  const goesOn = ({ endsAt }) => !endsAt || Date.parse(endsAt) > Date.now();
  return { ...answer, incidents: answer.incidents.filter(goesOn), status: 'offline' };
}

/** Keeps the Traffic of one box or route fresh in its `store`, with no screen. */
export function createTrafficWatch({ api, queries, connection }) {
  const store = createStore(() => LOADING);
  let watching = null;

  function publish() {
    const result = watching.observer.getCurrentResult();
    store.setState(trafficOf(result, isOffline(connection.getState())));
  }

  function begin(area) {
    watching = { area, observer: new QueryObserver(queries, trafficQuery(api, area)) };
    watching.stops = [
      watching.observer.subscribe(publish),
      connection.subscribe((now, before) => isOffline(now) !== isOffline(before) && publish()),
    ];
    publish();
  }

  function carryOn(area) {
    const { observer } = watching;
    const isSameRoute = area.geometry && area.geometry === watching.area.geometry;
    watching.area = area;
    if (!isSameRoute) observer.setOptions(trafficQuery(api, area));
    const { isFetching, dataUpdatedAt, errorUpdatedAt } = observer.getCurrentResult();
    const isDue = Date.now() - Math.max(dataUpdatedAt, errorUpdatedAt) > REFRESH_MS;
    if (isDue && !isFetching) observer.refetch();
  }

  return {
    store,

    /**
     * Watches a `{bbox}` or a route's `{geometry}`. Call it again at every fix: that costs little,
     * and keeps it fresh on a locked iPhone, whose timers stand still.
     */
    look: (area) => (watching ? carryOn(area) : begin(area)),

    stop() {
      watching?.stops.forEach((stop) => stop());
      watching = null;
      store.setState(LOADING, true);
    },
  };
}
