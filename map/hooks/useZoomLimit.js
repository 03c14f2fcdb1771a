import { DEEPEST_AREA_ZOOM } from '@tarnway/core/areas/areaTiles';
import { useEffect } from 'react';
import { areasAt } from '../../services/heldAreas';
import { useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';
import { MAX_ZOOM } from '../camera';
import useMapDriver from './useMapDriver';

/** A map that can't enlarge tiles stops at an area's deepest ones, rather than go blank. */
export default function useZoomLimit(surface, camera) {
  const { enlargesTiles } = useMapDriver();
  const areas = useHeldAreas();
  const isInArea = Boolean(camera) && areasAt(areas, camera.center).length > 0;
  const isLimited = useOffline() && isInArea && !enlargesTiles;
  useEffect(() => {
    if (isLimited && camera.zoom > DEEPEST_AREA_ZOOM) {
      surface.current?.moveCamera({ ...camera, zoom: DEEPEST_AREA_ZOOM }, 0);
    }
  }, [isLimited, camera, surface]);
  return isLimited ? DEEPEST_AREA_ZOOM : MAX_ZOOM;
}
