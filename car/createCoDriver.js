import { createRouteTraffic } from './createRouteTraffic';

const REROUTE_AGAIN_AFTER_MS = 15_000;

/** Whether the guide is on a car's route, as opposed to a hike's or none. */
export const isDrive = ({ route }) => route?.activity === 'car';

/**
 * Does for a drive what nobody at the wheel can: it tells the guide of the traffic ahead, and asks
 * for a new way after a wrong turn. It works whether or not a display is open.
 */
export function createCoDriver(services) {
  const { guide, drivers } = services;
  const traffic = createRouteTraffic(services);
  let reroutedAtMs = 0;

  function isRerouteDue({ status, rerouting }) {
    if (status !== 'offRoute' || rerouting === 'working') return false;
    return !rerouting || drivers.now() - reroutedAtMs >= REROUTE_AGAIN_AFTER_MS;
  }

  traffic.store.subscribe(({ geometry, onRoute }, before) => {
    if (geometry && onRoute !== before.onRoute) guide.setIncidents(onRoute);
  });

  guide.store.subscribe((state) => {
    const isUnderWay = isDrive(state) && state.status !== 'arrived';
    traffic.follow(isUnderWay ? state.route : null);
    if (isUnderWay && isRerouteDue(guide.store.getState())) {
      reroutedAtMs = drivers.now();
      guide.reroute();
    }
  });

  return { traffic: traffic.store };
}
