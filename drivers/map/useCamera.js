import { RADIANS_PER_DEGREE } from '@tarnway/core/geo/distance';
import { worldPoint, worldSize, worldXToLon, worldYToLat } from '@tarnway/core/geo/mercator';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { fromCamera, placeAt } from './coordinates';

/** The camera that is centred this many screen points further up. */
function raised(camera, points, shownZoom) {
  if (points === 0) return camera;
  const { x, y } = worldPoint(camera.center);
  const reach = points / worldSize(camera.zoom ?? shownZoom);
  const heading = (camera.headingDeg ?? 0) * RADIANS_PER_DEGREE;
  const lat = worldYToLat(y - reach * Math.cos(heading));
  return { ...camera, center: { lat, lon: worldXToLon(x + reach * Math.sin(heading)) } };
}

/**
 * Moves and reads the camera of a MapView whose logo is raised by `lift` points.
 *
 * Only bottom padding raises the logo, and both platforms then shift the picture by half as much,
 * to keep their centre in the middle of what is left. So that centre is kept as far above ours.
 */
export default function useCamera(view, wantedLift) {
  const [{ lift, kept }, setLifted] = useState({ lift: 0, kept: null });
  const lastMove = useRef({ endsAtMs: 0 });
  const shownZoom = useRef(null);

  async function read() {
    // It rejects when the map has just left the screen.
    const found = await view.current?.getCamera().catch(() => null);
    if (!found) return null;
    shownZoom.current = found.zoom;
    const camera = { center: placeAt(found.center), zoom: found.zoom, headingDeg: found.heading };
    return raised(camera, -lift / 2);
  }

  function move(camera, duration) {
    lastMove.current = { camera, endsAtMs: Date.now() + duration };
    const target = fromCamera(raised(camera, lift / 2, shownZoom.current));
    // animateCamera takes a duration of 0 for its default of 500.
    if (duration > 0) view.current.animateCamera(target, { duration });
    else view.current.setCamera(target);
  }

  const changeLift = useEffectEvent(async () => {
    const moveBefore = lastMove.current;
    const found = await read();
    const camera = lastMove.current === moveBefore ? found : lastMove.current.camera;
    if (camera) setLifted({ lift: wantedLift, kept: camera });
  });
  useEffect(() => {
    if (wantedLift === lift) return undefined;
    // A change of padding would cut a glide short.
    const timer = setTimeout(changeLift, Math.max(lastMove.current.endsAtMs - Date.now(), 0));
    return () => clearTimeout(timer);
  }, [wantedLift, lift]);

  useLayoutEffect(() => {
    if (kept) view.current.setCamera(fromCamera(raised(kept, lift / 2, shownZoom.current)));
  }, [view, kept, lift]);

  return { lift, read, move };
}
