import { cellAt } from '@tarnway/core/areas/cells';
import { isOffline } from '../services/connection';
import { runsInSlices } from './runJob';

/**
 * A long route in a large area is far quicker once its router is prepared. While the app is offline,
 * this does so ahead of need: for the route that is being followed, or else for the planner's draft.
 */
export function keepRouterReady({ areas, connection, guide, planner, lastView, headUnit }) {
  let ready = {};

  function likeliest() {
    const { route, outlook } = guide.store.getState();
    const { activity, options } = route ?? planner.draft.getState();
    return { activity, options, place: outlook?.place ?? lastView.getState().camera.center };
  }

  function prepare() {
    if (!isOffline(connection.getState()) || !runsInSlices(headUnit.getState())) return;
    const { held } = areas.store.getState();
    const { place, ...choice } = likeliest();
    const wish = JSON.stringify([cellAt(place), choice]);
    if (wish === ready.wish && held === ready.held) return;
    ready = { wish, held };
    Promise.allSettled([areas.prepareRouter(place, choice)]);
  }

  for (const store of [connection, areas.store, guide.store, planner.draft, lastView]) {
    store.subscribe(prepare);
  }
}
