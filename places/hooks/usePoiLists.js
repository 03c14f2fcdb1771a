import { useQueries } from '@tanstack/react-query';
import { cellsNeeded, MAX_POIS } from '@tarnway/core/places/poiCells';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';

function combine(results) {
  return {
    lists: results.map((result) => result.data).filter(Boolean),
    isLoading: results.some((result) => result.isPending),
    hasFailed: results.some((result) => result.isError || result.data?.isPartial),
  };
}

/** The points of interest of each cell that a view needs (see `cellsNeeded`), or none without one. */
export default function usePoiLists(view) {
  const { poiCache, queries } = useServices();
  const version = useRegion()?.version;
  const keyOf = (cell) => ['pois', version, cell.key];

  function lacksPlaces(cell) {
    const { status, data } = queries.getQueryState(keyOf(cell)) ?? {};
    return status === 'error' || data?.length >= MAX_POIS;
  }

  return useQueries({
    queries: (version && view ? cellsNeeded(view, lacksPlaces) : []).map((cell) => ({
      queryKey: keyOf(cell),
      queryFn: () => poiCache.load(cell, version),
    })),
    combine,
  });
}
