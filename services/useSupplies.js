import { useQueries } from '@tanstack/react-query';
import { cellAt } from '@tarnway/core/areas/cells';
import { bboxOfLine, growBbox } from '@tarnway/core/geo/bbox';
import { distancesAlong } from '@tarnway/core/geo/distance';
import { indexLine } from '@tarnway/core/geo/lineIndex';
import { useCallback, useMemo } from 'react';
import { useServices } from './ServicesContext';
import { areasCovering } from './heldAreas';
import { useHeldAreas } from './useAreas';

/**
 * @typedef {{name: string, kind: string, category: 'spring' | 'shelter', lat: number, lon: number,
 *   atM: number}} Supply
 */

const REACH_M = 100;
/** The server limits how many places one box gives, so a long route is asked for in pieces. */
const PIECE_M = 10_000;
const MAX_PIECES = 30;

function boxesAlong(geometry) {
  const distances = distancesAlong(geometry);
  const pieceM = Math.max(PIECE_M, distances[geometry.length - 1] / MAX_PIECES);
  const boxes = [];
  let start = 0;
  for (let i = 1; i < geometry.length; i++) {
    if (distances[i] - distances[start] < pieceM && i < geometry.length - 1) continue;
    boxes.push(growBbox(bboxOfLine(geometry.slice(start, i + 1)), REACH_M).join(','));
    start = i;
  }
  return boxes;
}

function suppliesAlong(geometry, pois) {
  const line = indexLine(geometry);
  return [...new Map(pois.map((poi) => [poi.osmId, poi])).values()]
    .filter(({ category, tags }) => category !== 'spring' || tags.drinking_water !== 'no')
    .flatMap(({ name, kind, category, lat, lon }) =>
      line
        .passesNear({ lat, lon }, REACH_M)
        .map(({ atM }) => ({ name, kind, category, lat, lon, atM })),
    )
    .sort((a, b) => a.atM - b.atM);
}

/** A box may reach beyond the offline areas, which does no harm if the line itself stays in them. */
function isComplete(lists, geometry, areas) {
  if (lists.length === 0 || !lists.every(Boolean)) return false;
  if (!lists.some((list) => list.isPartial)) return true;
  return Boolean(areasCovering(areas, new Set(geometry.map(([lon, lat]) => cellAt({ lat, lon })))));
}

/**
 * Water and shelter along a line, in order. `supplies` is undefined until all are known, since a
 * part of the list would read as a long dry stretch.
 *
 * @returns {{supplies: Supply[] | undefined, isLoading: boolean}}
 */
export default function useSupplies(geometry) {
  const { api } = useServices();
  const areas = useHeldAreas();
  const boxes = useMemo(() => (geometry ? boxesAlong(geometry) : []), [geometry]);
  const combine = useCallback(
    (results) => {
      const isWhole = isComplete(
        results.map((result) => result.data),
        geometry,
        areas,
      );
      return {
        supplies: isWhole
          ? suppliesAlong(
              geometry,
              results.flatMap((result) => result.data),
            )
          : undefined,
        isLoading: results.some((result) => result.isLoading),
      };
    },
    [geometry, areas],
  );
  return useQueries({
    queries: [...new Set(boxes)].map((bbox) => ({
      queryKey: ['supplies', bbox],
      queryFn: ({ signal }) =>
        api.get('/pois', { params: { bbox, category: 'spring,shelter' }, signal }),
    })),
    combine,
  });
}
