import { incidentsOnRoute } from '@tarnway/core/traffic/onRoute';
import { createStore } from 'zustand';
import { createTrafficWatch } from '../services/traffic';

/**
 * The traffic along one route at a time. Its `store` holds the `geometry`, the `traffic` near it,
 * and `onRoute`, which is what `incidentsOnRoute` makes of the two.
 */
export function createRouteTraffic(services) {
  const watch = createTrafficWatch(services);
  const store = createStore(() => ({
    geometry: null,
    traffic: watch.store.getState(),
    onRoute: [],
  }));
  let geometry = null;
  let steps;

  function match() {
    const last = store.getState();
    const traffic = watch.store.getState();
    const isMatched = geometry === last.geometry && traffic.incidents === last.traffic.incidents;
    if (!isMatched) {
      const onRoute = geometry ? incidentsOnRoute(geometry, traffic.incidents, steps) : [];
      store.setState({ geometry, traffic, onRoute });
    } else if (traffic !== last.traffic) {
      store.setState({ traffic });
    }
  }

  watch.store.subscribe(match);

  return {
    store,

    /** Takes a route, or null for none. Call it at every fix, which keeps it fresh without timers. */
    follow(route) {
      if (!route && !geometry) return;
      geometry = route?.geometry ?? null;
      steps = route?.steps;
      if (geometry) watch.look({ geometry });
      else watch.stop();
      match();
    },
  };
}
