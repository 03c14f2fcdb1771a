import { bboxContains } from '@tarnway/core/geo/bbox';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { cameraFitting, clearBbox, PLACE_ZOOM } from '../camera';

const GLIDE_MS = 400;

/**
 * @typedef {object} MapHandle The ref of an OutdoorMap.
 * @property {(camera: object, durationMs?: number) => void} move
 * @property {(place: object) => void} show Centres a place, and zooms in if it is far off.
 * @property {(bbox: number[], clearance?: object) => void} fit See `cameraFitting`.
 * @property {(bbox: number[], clearance?: object) => void} reveal Fits a box, unless it is in view.
 * @property {() => object} camera Where the map last came to rest.
 */

/** Fills `ref` with a MapHandle. A move asked for before the map is ready is made once it is. */
export default function useMapHandle(ref, frame, camera, hasSurface) {
  const surface = useRef(null);
  const waiting = useRef(null);
  const [isReady, setIsReady] = useState(false);
  if (isReady && !hasSurface) setIsReady(false);

  useEffect(() => {
    if (!isReady || !waiting.current) return;
    surface.current.moveCamera(waiting.current(frame), 0);
    waiting.current = null;
  }, [isReady, frame]);

  useImperativeHandle(ref, () => {
    function aim(cameraIn, durationMs = GLIDE_MS) {
      if (isReady) surface.current.moveCamera(cameraIn(frame), durationMs);
      else waiting.current = cameraIn;
    }
    const fit = (bbox, clearance) => aim((ready) => cameraFitting(bbox, ready, clearance));
    const isInView = (lon, lat) => isReady && bboxContains(clearBbox(camera, frame), { lat, lon });
    return {
      move: (target, durationMs) => aim(() => target, durationMs),
      show: ({ lat, lon }) =>
        aim(() => ({ center: { lat, lon }, zoom: Math.max(camera?.zoom ?? 0, PLACE_ZOOM) })),
      fit,
      reveal(bbox, clearance) {
        if (!isInView(bbox[0], bbox[1]) || !isInView(bbox[2], bbox[3])) fit(bbox, clearance);
      },
      camera: () => camera,
    };
  }, [isReady, frame, camera]);

  return { ref: surface, onReady: () => setIsReady(true) };
}
