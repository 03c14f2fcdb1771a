import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { placeGapM } from '@tarnway/core/geo/distance';
import { createStore } from 'zustand';
import { isBackOnline } from '../services/connection';
import { createRouteTraffic } from './createRouteTraffic';

/**
 * @typedef {object} Preview The way to a chosen place, before the driver sets off.
 * @property {'none' | 'forbidden' | 'locating' | 'routing' | 'offline' | 'noWay' | 'ready'} status
 * @property {{name: string, lat: number, lon: number} | null} place
 * @property {import('../guidance/createGuide').GuidedRoute | null} route
 * @property {number[] | null} bbox Around the route and the place.
 */
const NO_ROUTE = { route: null, bbox: null };
const NONE = { status: 'none', place: null, ...NO_ROUTE };

/** The car may roll on meanwhile, or the first position may have been an old one. */
const PLAN_AGAIN_AFTER_M = 200;

async function findWay(api, from, { name, lat, lon }) {
  const request = { activity: 'car', waypoints: [from, { lat, lon }] };
  try {
    const answer = await api.post('/route', request);
    if (answer.legs.some((leg) => leg.unrouted)) return { status: 'noWay', ...NO_ROUTE };
    const bbox = bboxOfLine([...answer.geometry, [lon, lat]]);
    return { status: 'ready', route: { ...answer, ...request, name }, bbox };
  } catch (error) {
    return { status: error.code === 'offline' ? 'offline' : 'noWay', ...NO_ROUTE };
  }
}

/** Holds a Preview in its `store`, which always starts where the car is now. */
export function createPreview(services) {
  const { api, connection, position } = services;
  const store = createStore(() => NONE);
  const traffic = createRouteTraffic(services);
  let from = null;

  async function planFrom({ lat, lon }) {
    const own = (from = { lat, lon });
    if (!store.getState().route) store.setState({ status: 'routing' });
    const way = await findWay(api, own, store.getState().place);
    if (own === from) store.setState(way);
  }

  function wait(status) {
    from = null;
    store.setState({ status, ...NO_ROUTE });
  }

  function keepUp() {
    const { permission, fix } = position.store.getState();
    if (!store.getState().place) return;
    if (permission && permission !== 'precise') wait('forbidden');
    else if (!fix) wait('locating');
    else if (!from || placeGapM(from, fix) > PLAN_AGAIN_AFTER_M) planFrom(fix);
    else traffic.follow(store.getState().route);
  }

  function open({ name, lat, lon }) {
    from = null;
    store.setState({ status: 'locating', place: { name, lat, lon }, ...NO_ROUTE });
    keepUp();
    position.checkPermission();
  }

  const retry = () => store.getState().place && open(store.getState().place);

  position.store.subscribe(keepUp);
  store.subscribe(({ route }) => traffic.follow(route));
  connection.subscribe((now, before) => {
    if (isBackOnline(now, before) && store.getState().status === 'offline') retry();
  });

  return {
    store,
    traffic: traffic.store,
    open,
    retry,

    close() {
      from = null;
      store.setState(NONE);
    },
  };
}
