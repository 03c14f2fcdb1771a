import { growBbox } from '@tarnway/core/geo/bbox';
import { metresPerPoint } from '@tarnway/core/geo/mercator';
import { MARGIN_SQUARES, pinZoom } from '@tarnway/core/places/pinGroups';
import { MIN_POI_ZOOM } from '@tarnway/core/places/poiCells';
import { useMemo } from 'react';
import useViewport from '../../map/hooks/useViewport';
import { choosePois, POI_SQUARE } from '../poiPins';
import usePoiLists from './usePoiLists';

function reasonForNone(zoom, { isLoading, hasFailed }) {
  if (zoom < MIN_POI_ZOOM) return 'tooFar';
  if (isLoading) return null;
  return hasFailed ? 'offline' : 'none';
}

/**
 * The points of interest to draw on the map around this layer.
 *
 * @returns {{pois: object[], whyNone: 'tooFar' | 'offline' | 'none' | null}}
 */
export default function usePoisInView(category) {
  const viewport = useViewport();
  const zoom = pinZoom(viewport.camera);
  const marginM = MARGIN_SQUARES * POI_SQUARE * metresPerPoint(viewport.camera.center.lat, zoom);
  const bbox = growBbox(viewport.bbox, marginM);
  const { lists, ...progress } = usePoiLists({ bbox, zoom, category });
  const pois = useMemo(
    () => choosePois(lists.flat(), viewport, category),
    [lists, viewport, category],
  );
  return { pois, whyNone: pois.length > 0 ? null : reasonForNone(zoom, progress) };
}
