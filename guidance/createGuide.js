import { outlookOf } from '@tarnway/core/following/outlook';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { createStore } from 'zustand';
import { createAnnouncer } from './createAnnouncer';
import { createMemory } from './createMemory';
import { hazardsOf, inOrder } from './hazards';
import { advance, beginOuting, findDetour, openOuting } from './outing';

/**
 * @typedef {object} GuidedRoute A saved Route, or a route's answer with the first three of these.
 *   Its `options`, `legs`, `steps`, `warnings`, `supplies` and times are used where it has them.
 * @property {string} name
 * @property {import('@tarnway/core/routing/routeRequest').RoutingActivity} activity
 * @property {{lat: number, lon: number}[]} waypoints
 * @property {number[][]} geometry Two or more points.
 *
 * @typedef {object} GuideState
 * @property {'idle' | import('@tarnway/core/following/follow').Progress['status']} status
 * @property {GuidedRoute | null} route A reroute gives it a new `geometry`.
 * @property {import('@tarnway/core/following/course').Step[]} steps
 * @property {import('@tarnway/core/following/outlook').Outlook | null} outlook
 * @property {'working' | 'offline' | 'noWay' | null} rerouting The last two say why it failed.
 */
const IDLE = { status: 'idle', route: null, steps: [], outlook: null, rerouting: null };

const NOT_KEPT = 'Guidance works, but won’t outlast a restart. Is the phone full?';
const NOT_RESUMED = 'Guidance could not be resumed. Start it again.';

/** The event that tells how things stand, for saying it again. */
function eventOf({ status, outlook: { next, after, wayBack, isWrongWay } }) {
  if (status === 'arrived') return { type: 'arrived' };
  if (wayBack) return { type: 'away', wayBack };
  return isWrongWay ? { type: 'wrongWay' } : { type: 'turn', step: next, inM: next.inM, after };
}

/**
 * Guides along one route at a time. It is driven by the fix stream alone, needs no screen, and goes
 * on with the guidance that an earlier launch left.
 */
export function createGuide({ drivers, storage, settings, api, fixStream, notices }) {
  const store = createStore(() => IDLE);
  const announcer = createAnnouncer({ drivers, settings });
  const memory = createMemory({ drivers, storage });
  const loaded = resume().catch(() => notices.warn(NOT_RESUMED));
  const gps = fixStream.join({ purpose: 'Guiding you', loaded, onFixes: takeRealFixes });
  let outing = null;

  store.subscribe(({ status }) =>
    status === 'idle' || status === 'arrived' ? gps.release() : gps.hold(),
  );

  const keep = () => memory.keep(outing.route, outing.progress).catch(() => notices.warn(NOT_KEPT));

  function publish(changes) {
    const { route, course, progress } = outing;
    const outlook = outlookOf(course, progress);
    store.setState({ status: progress.status, route, steps: course.steps, outlook, ...changes });
  }

  async function resume() {
    const recalled = await memory.recall();
    if (!recalled) return;
    outing = { ...finishJob(openOuting(recalled.route)), progress: recalled.progress };
    publish();
  }

  function takeFixes(fixes) {
    if (!outing) return;
    const events = advance(outing, fixes);
    const { status } = outing.progress;
    announcer.announce(events);
    if (status === 'arrived') memory.forget();
    else memory.note(outing.progress, events.length > 0);
    publish(status === 'following' && { rerouting: null });
  }

  function takeRealFixes(fixes) {
    if (!outing?.isSimulated) takeFixes(fixes);
  }

  async function reroute() {
    const old = outing;
    const { outlook, rerouting } = store.getState();
    if (!outlook?.wayBack || rerouting === 'working') return;
    store.setState({ rerouting: 'working' });
    const { found, failure } = await findDetour(api, old);
    // Meanwhile the user may have ended guidance, or found the line again.
    if (outing !== old || store.getState().rerouting !== 'working') return;
    if (failure) {
      store.setState({ rerouting: failure });
      return;
    }
    outing = found;
    const events = advance(outing, [old.progress.fix]);
    announcer.announce(events.map((e) => (e.type === 'started' ? { ...e, type: 'rerouted' } : e)));
    publish({ rerouting: null });
    await keep();
  }

  return {
    /** Holds a GuideState. */
    store,

    /**
     * Replaces any running guidance. Make sure of the precise location permission first.
     *
     * @param {GuidedRoute} route
     * @param {{isFromHere?: boolean}} [options] Whether its first waypoint is the user's position.
     */
    async start(route, { isFromHere } = {}) {
      await loaded;
      const opened = await beginOuting(route, isFromHere && route.waypoints[0]);
      outing = { ...opened, sinceMs: drivers.now() };
      announcer.hush();
      publish({ rerouting: null });
      await keep();
    },

    async stop() {
      await loaded;
      outing = null;
      announcer.hush();
      store.setState(IDLE);
      await memory.forget();
    },

    /** While the user is not on the line, finds a way to its start or to rejoin it ahead. */
    reroute,

    /** Takes a fix of a car's test drive. From then on, this guidance ignores the GPS. */
    simulate(fix) {
      if (outing) outing.isSimulated = true;
      takeFixes([fix]);
    },

    repeat() {
      if (outing) announcer.announce([{ ...eventOf(store.getState()), timeMs: drivers.now() }]);
    },

    /**
     * Replaces the hazards that come and go, such as traffic. A reroute or a restart clears them.
     *
     * @param {import('@tarnway/core/following/course').Hazard[]} incidents
     */
    setIncidents(incidents) {
      if (!outing) return;
      outing.course.hazards = inOrder([...hazardsOf(outing.route), ...incidents]);
      publish();
    },

    /** Keeps the water and shelter that were looked up for a route that came without them. */
    async keepSupplies(geometry, supplies) {
      if (outing?.route.geometry !== geometry || outing.progress.status === 'arrived') return;
      outing.route = { ...outing.route, supplies };
      publish();
      await keep();
    },
  };
}
