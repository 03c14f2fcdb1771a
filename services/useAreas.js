import { useQuery } from '@tanstack/react-query';
import { cellAt } from '@tarnway/core/areas/cells';
import { cellsAlong } from '@tarnway/core/areas/chooseCells';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { useStore } from 'zustand';
import { areasCovering } from './heldAreas';
import { lineOf } from './savedLines';
import { useServices } from './ServicesContext';
import { outlineOf } from './storage/lineCollection';

<<<<<<< Updated upstream
/** @returns {import('./heldAreas').HeldArea[]} The latest first. */
=======
/**
 * @typedef {object} HeldArea One that was downloaded to its end.
 * @property {string} id
 * @property {string} name
 * @property {Set<number>} cells
 * @property {number[]} bbox
 * @property {string[]} layers
 * @property {Record<string, {bytes: number, checksum: string}>} files
 * @property {string} version That of the server's map.
 * @property {string} savedAt
 * @property {boolean} isDamaged What is left of it still answers, but nothing counts as covered.
 */

/** @returns {HeldArea[]} The latest first. */
>>>>>>> Stashed changes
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
