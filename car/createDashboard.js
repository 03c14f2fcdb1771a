import { bboxOfBoxes } from '@tarnway/core/geo/bbox';
import { z } from 'zod';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { trafficNote } from '../map/traffic/trafficWords';
import { createTrafficWatch } from '../services/traffic';
import { quantitiesIn } from '../ui/quantities';
import { createCoDriver, isDrive } from './createCoDriver';
import { createPreview } from './createPreview';
import { arrivalNotice, driveDirection, previewNotice, routeNote } from './words';

/**
 * @typedef {{lat: number, lon: number, headingDeg: number, speedMs: number}} Vehicle
 *
 * @typedef {object} DashboardState All that a display shows.
 * @property {'cruising' | 'preview' | 'driving' | 'arrived'} stage
 * @property {boolean} showsRoads Whether roads and labels lie over the aerial map.
 * @property {Vehicle | null} vehicle
 * @property {number[] | null} overview A box for the camera to show, in place of the vehicle.
 * @property {import('../guidance/createGuide').GuidedRoute | null} route
 * @property {import('../guidance/createGuide').GuideState | null} drive While one is under way.
 * @property {ReturnType<typeof driveDirection> | null} direction The drive's next turn.
 * @property {import('./words').Notice | null} notice
 * @property {import('../services/traffic').Traffic} traffic In what the displays show.
 * @property {{text: string, isWarning: boolean}} trafficNote On the route, if there is one.
 */

const schema = z.object({ showsRoads: z.boolean().default(true) });

const AT_REST = { headingDeg: 0, speedMs: 0 };

/** A fix may lack a heading or speed, and then the last ones hold. */
function vehicleOf(drive, fix, last) {
  const { place, headingDeg, speedMs } = drive?.outlook ?? {};
  const seen = drive?.status === 'following' ? { ...place, headingDeg, speedMs } : (fix ?? place);
  return seen ? movedTo(seen, last) : null;
}

function movedTo({ lat, lon, headingDeg, speedMs }, last) {
  const before = last ?? AT_REST;
  const motion = {
    headingDeg: headingDeg ?? before.headingDeg,
    speedMs: speedMs ?? before.speedMs,
  };
  const vehicle = { lat, lon, ...motion };
  return shallow(vehicle, last) ? last : vehicle;
}

/**
 * The car dashboard, apart from its two displays: the phone's screen and the head unit. It needs
 * neither of them and no timer, since a locked phone runs none. Fixes and answers drive it.
 */
export function createDashboard(services) {
  const { guide, notices, position, settings, storage } = services;
  const saved = storage.state('dashboard', schema);
  const coDriver = createCoDriver(services);
  const preview = createPreview(services);
  const viewedTraffic = createTrafficWatch(services);
  const viewedBoxes = new Map();
  const store = createStore(() => describe(null));

  function describeStage(guided, quantities) {
    const planned = preview.store.getState();
    const hasArrived = guided.status === 'arrived';
    if (planned.place) {
      const { route, bbox } = planned;
      const news = preview.traffic.getState();
      const facts = { onRoute: news.onRoute, replaced: hasArrived ? null : guided.route };
      const notice = previewNotice(planned, facts, quantities);
      const shown = route && { route, overview: bbox, trafficNote: routeNote(news, 0) };
      return { stage: 'preview', notice, ...shown };
    }
    if (!isDrive(guided)) return { stage: 'cruising' };
    const { route } = guided;
    if (hasArrived) return { stage: 'arrived', route, notice: arrivalNotice(guided, quantities) };
    const note = routeNote(coDriver.traffic.getState(), guided.outlook.atM);
    return { stage: 'driving', route, trafficNote: note };
  }

  function describe(lastVehicle) {
    const guided = guide.store.getState();
    const drive = isDrive(guided) && guided.status !== 'arrived' ? guided : null;
    const quantities = quantitiesIn(settings.getState().units);
    const traffic = viewedTraffic.store.getState();
    return {
      showsRoads: saved.getState().showsRoads,
      vehicle: vehicleOf(drive, position.store.getState().fix, lastVehicle),
      overview: null,
      route: null,
      drive,
      direction: drive && driveDirection(drive, quantities),
      notice: null,
      traffic,
      trafficNote: trafficNote(traffic),
      ...describeStage(guided, quantities),
    };
  }

  const sources = [saved, settings, position.store, guide.store, preview.store];
  for (const source of [...sources, preview.traffic, coDriver.traffic, viewedTraffic.store]) {
    source.subscribe(() => store.setState(({ vehicle }) => describe(vehicle)));
  }

  async function start() {
    const { route } = preview.store.getState();
    if (!route) return;
    // The preview gives way as soon as the guide has the route, and does not wait for the disk.
    const stopWaiting = guide.store.subscribe((state) => {
      if (state.route !== route) return;
      stopWaiting();
      preview.close();
    });
    await guide.start(route, { isFromHere: true }).catch(() => {
      stopWaiting();
      notices.warn('Guidance could not start on this route.');
    });
  }

  return {
    /** Holds a DashboardState. */
    store,

    /** Previews the drive to a `{name, lat, lon}`. Running guidance goes on until it is started. */
    choose: preview.open,

    /** What the displays' buttons do, by their id. */
    actions: {
      start,
      retry: preview.retry,
      cancel: preview.close,
      end: () => isDrive(guide.store.getState()) && guide.stop(),
      overlays: () => saved.setState({ showsRoads: !saved.getState().showsRoads }),
    },

    /** Tells what one display shows, or with null that it is closed, so that traffic covers it. */
    lookAt(display, bbox) {
      if (bbox) viewedBoxes.set(display, bbox);
      else viewedBoxes.delete(display);
      if (viewedBoxes.size > 0)
        viewedTraffic.look({ bbox: bboxOfBoxes([...viewedBoxes.values()]) });
      else viewedTraffic.stop();
    },
  };
}
