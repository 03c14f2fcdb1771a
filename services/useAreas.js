import { useQuery } from '@tanstack/react-query';
import { cellAt } from '@tarnway/core/areas/cells';
import { cellsAlong } from '@tarnway/core/areas/chooseCells';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { useStore } from 'zustand';
import { areasCovering } from './heldAreas';
import { lineOf } from './savedLines';
import { useServices } from './ServicesContext';
import { outlineOf } from './storage/lineCollection';

/** @returns {import('./heldAreas').HeldArea[]} The latest first. */
export const useHeldAreas = () => useStore(useServices().areas.store, (state) => state.held);

/** The areas that hold every point of a saved route or track, if there are such. */
export function useAreasOfLine(kind, summary) {
  const collection = useServices()[kind];
  const areas = useHeldAreas();
  const corners = outlineOf(summary).map(([lon, lat]) => cellAt({ lat, lon }));
  // The outline cuts corners, so it can rule an area out, but only the whole line can rule it in.
  const { data: cells } = useQuery({
    queryKey: ['cells', kind, summary.file],
    queryFn: async () => runInSlices(cellsAlong(lineOf(await collection.open(summary.id)))),
    enabled: Boolean(areasCovering(areas, corners)),
    staleTime: Infinity,
  });
  return cells && areasCovering(areas, cells);
}
