import { useQuery } from '@tanstack/react-query';
import { cellAt } from '@tarnway/core/areas/cells';
import { cellsAlong } from '@tarnway/core/areas/chooseCells';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { useStore } from 'zustand';
import { lineOf } from './savedLines';
import { useServices } from './ServicesContext';
import { outlineOf } from './storage/lineCollection';

/**
 * @typedef {object} HeldArea One that was downloaded to its end.
 * @property {string} id
 * @property {string} name
 * @property {Set<number>} cells
 * @property {number[]} bbox
 * @property {string[]} layers
 * @property {Record<string, {bytes: number, checksum: number}>} files
 * @property {string} version That of the server's map.
 * @property {string} savedAt
 * @property {boolean} isDamaged What is left of it still answers, but nothing counts as covered.
 */

/** @returns {HeldArea[]} The latest first. */
export const useHeldAreas = () => useStore(useServices().areas.store, (state) => state.held);

export const areasAt = (areas, place) => areas.filter(({ cells }) => cells.has(cellAt(place)));

/** Whether the areas hold every one of the cells between them. */
export function holdAll(areas, cells) {
  for (const cell of cells) if (!areas.some((area) => area.cells.has(cell))) return false;
  return true;
}

/** The areas in groups. A route can cross between those of one group, whose ways join up. */
export const byVersion = (areas) =>
  [...new Set(areas.map((area) => area.version))].map((version) =>
    areas.filter((area) => area.version === version),
  );

/** The sound areas that hold a line's cells: one alone if it can, or undefined if they lack one. */
export function areasCovering(areas, cells) {
  const touched = areas.filter(
    (area) => !area.isDamaged && [...cells].some((cell) => area.cells.has(cell)),
  );
  const groups = [...touched.map((area) => [area]), ...byVersion(touched)];
  return groups.find((group) => holdAll(group, cells));
}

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
