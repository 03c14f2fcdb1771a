import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { keepRouterReady } from './keepRouterReady';

const center = { lat: 47.1, lon: 9.6 };
const storeOf = (state) => createStore(() => state);

test('offline, a router is prepared once for the draft, and then for the guided route', () => {
  AppState.currentState = 'active';
  const prepareRouter = jest.fn();
  const services = {
    areas: { prepareRouter, store: storeOf({ held: [] }) },
    connection: storeOf({ hasNetwork: true, serverAnswers: true }),
    guide: { store: storeOf({ route: null, outlook: null }) },
    planner: { draft: storeOf({ activity: 'hike' }) },
    lastView: storeOf({ camera: { center } }),
    headUnit: storeOf({ isCarConnected: false }),
  };
  keepRouterReady(services);
  services.planner.draft.setState({ activity: 'mtb' });
  services.connection.setState({ hasNetwork: false });
  services.lastView.setState({ camera: { center } });
  services.guide.store.setState({ route: { activity: 'ski' } });
  // With a car connected, the work would hold up its screen.
  services.headUnit.setState({ isCarConnected: true });
  services.guide.store.setState({ route: { activity: 'car' } });
  expect(prepareRouter.mock.calls.map(([, { activity }]) => activity)).toEqual(['mtb', 'ski']);
});
