import HomeScreen from '../home/HomeScreen';
import LibraryScreen from '../library/LibraryScreen';
import PlannerScreen from '../planner/PlannerScreen';

/** The tabs, and the stack of screens in each. A screen with no title has no header bar. */
export const TABS = {
  MapTab: {
    title: 'Map',
    icon: 'map',
    screens: {
      Home: { component: HomeScreen },
      Planner: { component: PlannerScreen },
    },
  },
  LibraryTab: {
    title: 'Library',
    icon: 'albums',
    screens: {
      Library: { component: LibraryScreen, title: 'Library' },
    },
  },
};
