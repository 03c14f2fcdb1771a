import { useQueries } from '@tanstack/react-query';
import { growBbox } from '@tarnway/core/geo/bbox';
import { metresPerPoint } from '@tarnway/core/geo/mercator';
import { MARGIN_SQUARES, pinZoom } from '@tarnway/core/places/pinGroups';
import { cellsNeeded, MAX_POIS, MIN_POI_ZOOM } from '@tarnway/core/places/poiCells';
import { useMemo } from 'react';
import useViewport from '../../map/hooks/useViewport';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import { choosePois, POI_SQUARE } from '../poiPins';

function combine(results) {
  return {
    lists: results.map((result) => result.data).filter(Boolean),
    isLoading: results.some((result) => result.isPending),
    hasFailed: results.some((result) => result.isError),
  };
}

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
  const { poiCache, queries } = useServices();
  const viewport = useViewport();
  const version = useRegion()?.version;
  const zoom = pinZoom(viewport.camera);
  const marginM = MARGIN_SQUARES * POI_SQUARE * metresPerPoint(viewport.camera.center.lat, zoom);
  const keyOf = (cell) => ['pois', version, cell.key];

  function lacksPlaces(cell) {
    const { status, data } = queries.getQueryState(keyOf(cell)) ?? {};
    return status === 'error' || data?.length >= MAX_POIS;
  }

  const view = { bbox: growBbox(viewport.bbox, marginM), zoom, category };
  const { lists, ...progress } = useQueries({
    queries: (version ? cellsNeeded(view, lacksPlaces) : []).map((cell) => ({
      queryKey: keyOf(cell),
      queryFn: () => poiCache.load(cell, version),
    })),
    combine,
  });
  const pois = useMemo(
    () => choosePois(lists.flat(), viewport, category),
    [lists, viewport, category],
  );
  return { pois, whyNone: pois.length > 0 ? null : reasonForNone(zoom, progress) };
}
