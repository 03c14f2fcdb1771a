import { MAX_WAYPOINTS } from '@tarnway/core/routing/routeRequest';
import { createStore } from 'zustand';
import { draftSchema, isSameRequest, rearranged, requestOf } from './draft';

const MAX_UNDO_STEPS = 100;

/** The draft and every edit of it. Each edit can be undone, and the draft survives a restart. */
export function createPlanner({ storage, notices, newId }) {
  const draft = storage.state('draft', draftSchema);
  const history = createStore(() => ({ past: [], future: [] }));
  const waypointsNow = () => draft.getState().waypoints;
  const waypointAt = ({ lat, lon, name, label = name }) => ({ id: newId(), lat, lon, label });

  function edit(changes) {
    const past = [...history.getState().past, draft.getState()].slice(-MAX_UNDO_STEPS);
    history.setState({ past, future: [] });
    draft.setState(changes.waypoints ? { isBackwards: false, ...changes } : changes);
  }

  function step(from, to) {
    const stacks = history.getState();
    if (stacks[from].length === 0) return;
    history.setState({
      [from]: stacks[from].slice(0, -1),
      [to]: [...stacks[to], draft.getState()],
    });
    draft.setState(stacks[from].at(-1), true);
  }

  const arrange = (waypoints) => edit({ waypoints: rearranged(waypointsNow(), waypoints) });

  function amend(index, changes) {
    const waypoints = waypointsNow().map((old, i) => (i === index ? { ...old, ...changes } : old));
    edit({ waypoints, isBackwards: draft.getState().isBackwards });
  }

  /** Adds a place (`{lat, lon, name?}`) before the waypoint at `index`, or as the next one. */
  function add(place, index = draft.getState().isBackwards ? 0 : waypointsNow().length) {
    const waypoints = waypointsNow();
    if (waypoints.length >= MAX_WAYPOINTS) {
      notices.warn(`A route has at most ${MAX_WAYPOINTS} waypoints. Remove one first.`);
    } else {
      arrange([...waypoints.slice(0, index), waypointAt(place), ...waypoints.slice(index)]);
    }
  }

  return {
    draft,
    history,
    add,
    arrange,
    planFrom: (place) => add(place, 0),

    planTo(place) {
      if (waypointsNow().length > 0) add(place, waypointsNow().length);
      else edit({ waypoints: [waypointAt(place)], isBackwards: true });
    },

    shift(index, by) {
      const others = waypointsNow().filter((_, i) => i !== index);
      const to = Math.max(index + by, 0);
      arrange([...others.slice(0, to), waypointsNow()[index], ...others.slice(to)]);
    },

    move: (index, { lat, lon, name }) => amend(index, { lat, lon, label: name }),
    remove: (index) => arrange(waypointsNow().filter((_, i) => i !== index)),
    reverse: () => arrange([...waypointsNow()].reverse()),
    returnToStart: () => add(waypointsNow()[0]),
    setLegStraight: (legIndex, straight) => amend(legIndex + 1, { straight }),
    // A grade allowed for a hike must not carry over to a run unseen, nor to the next plan.
    setActivity: (activity) =>
      activity !== draft.getState().activity && edit({ activity, options: {} }),
    setOptions: (changes) => edit({ options: { ...draft.getState().options, ...changes } }),
    startOver: () => edit({ waypoints: [], options: {}, routeId: null }),

    /** Whether opening this saved route would replace a different plan. */
    holdsOtherPlan: (route) =>
      waypointsNow().length > 0 && !isSameRequest(requestOf(draft.getState()), requestOf(route)),

    openRoute({ id, activity, options = {}, waypoints }) {
      const withIds = waypoints.map((waypoint) => ({ ...waypoint, id: newId() }));
      edit({ activity, options, waypoints: withIds, routeId: id });
    },

    forgetHistory: () => history.setState({ past: [], future: [] }),
    undo: () => step('past', 'future'),
    redo: () => step('future', 'past'),
  };
}
