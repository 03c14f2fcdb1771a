import { placeToward, RADIANS_PER_DEGREE } from '@tarnway/core/geo/distance';
import { metresPerPoint } from '@tarnway/core/geo/mercator';
import { clamp } from '@tarnway/core/numbers';
import { createStore } from 'zustand';
import { cameraAhead } from '../guidance/camera';
import { cameraFitting, drawnBbox, MAX_ZOOM } from '../map/camera';

/** `drive` is about the time between two fixes, so that the map glides on without a halt. */
const GLIDE_MS = { drive: 900, button: 300, finger: 0 };
/** How far below the middle a moving car is, as a share of the map's clear height. */
const AHEAD_SHARE = 0.2;
const WIDEST_ZOOM = 6;

const withinZooms = (zoom) => clamp(zoom, WIDEST_ZOOM, MAX_ZOOM);

/**
 * One display's camera. It follows the dashboard until the driver moves the map, and again from
 * `recentre` or the next stage on. Its `store` holds `camera`, `isFree`, and `glideMs`, which is
 * null for a camera that the map already has.
 */
export function createViewpoint({ dashboard, lastView }) {
  const store = createStore(() => ({ camera: null, glideMs: null, isFree: false }));
  let isOpen = false;
  let frame = null;
  let zoomShift = 0;

  function move(camera, glideMs, isFree) {
    store.setState({ camera, glideMs, isFree });
    if (isOpen) dashboard.lookAt(store, drawnBbox(camera, frame));
  }

  function ledCamera() {
    const { overview, vehicle, drive } = dashboard.store.getState();
    if (overview) return cameraFitting(overview, frame, frame.clearance);
    if (!vehicle) return lastView.getState().camera;
    const clearHeight = frame.height - frame.padding.top - frame.padding.bottom;
    const aheadPoints = drive || vehicle.speedMs > 0 ? AHEAD_SHARE * clearHeight : 0;
    return cameraAhead({ ...vehicle, place: vehicle }, aheadPoints / 2 ** zoomShift);
  }

  function lead(glideMs) {
    if (!frame) return;
    const { center, zoom, headingDeg = 0 } = ledCamera();
    move({ center, zoom: withinZooms(zoom + zoomShift), headingDeg }, glideMs, false);
  }

  function recentre() {
    zoomShift = 0;
    lead(GLIDE_MS.button);
  }

  function follow(now, before) {
    const { camera, isFree } = store.getState();
    if (now.stage !== before.stage || now.overview !== before.overview) recentre();
    else if (now.vehicle === before.vehicle) return;
    else if (isFree) move(camera, null, true);
    else lead(before.vehicle ? GLIDE_MS.drive : 0);
  }

  return {
    store,
    recentre,

    /** Follows the dashboard until the returned function is called. */
    open() {
      const stop = dashboard.store.subscribe(follow);
      isOpen = true;
      lead(0);
      return () => {
        isOpen = false;
        stop();
        dashboard.lookAt(store, null);
      };
    },

    /** Takes a MapFrame, which may hold the `clearance` that a route's overview leaves. */
    resize(changed) {
      frame = changed;
      if (!store.getState().isFree) lead(0);
    },

    zoomBy(levels, { isPinch } = {}) {
      const { camera, isFree } = store.getState();
      if (!camera) return;
      const zoom = withinZooms(camera.zoom + levels);
      const glideMs = isPinch ? GLIDE_MS.finger : GLIDE_MS.button;
      zoomShift += zoom - camera.zoom;
      if (isFree) move({ ...camera, zoom }, glideMs, true);
      else lead(glideMs);
    },

    /** Moves the camera so many screen points to the right and down. */
    panBy({ dx, dy }) {
      const { camera } = store.getState();
      if (!camera) return;
      const towardDeg = camera.headingDeg + Math.atan2(dx, -dy) / RADIANS_PER_DEGREE;
      const distanceM = Math.hypot(dx, dy) * metresPerPoint(camera.center.lat, camera.zoom);
      const center = placeToward(camera.center, towardDeg, distanceM);
      move({ ...camera, center }, GLIDE_MS.finger, true);
    },

    /** For a map that moves by itself under a finger: call `release` then, and `settle` after. */
    release: () => store.setState({ isFree: true }),
    settle: (camera) => store.getState().isFree && move(camera, null, true),
  };
}
