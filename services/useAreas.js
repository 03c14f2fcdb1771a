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
 * @property {string} savedAt
 * @property {boolean} isDamaged What is left of it still answers, but nothing counts as covered.
 */

/** @returns {HeldArea[]} The latest first. */
export const useHeldAreas = () => useStore(useServices().areas.store, (state) => state.held);

export const areasAt = (areas, place) => areas.filter(({ cells }) => cells.has(cellAt(place)));

/** A route is planned within one area, so two that each hold a half do not cover it. */
export const areaCovering = (areas, cells) =>
  areas.find((area) => !area.isDamaged && [...cells].every((cell) => area.cells.has(cell)));

/** The area that holds every point of a saved route or track, if there is one. */
export function useAreaOfLine(kind, summary) {
  const collection = useServices()[kind];
  const areas = useHeldAreas();
  const corners = outlineOf(summary).map(([lon, lat]) => cellAt({ lat, lon }));
  // The outline cuts corners, so it can rule an area out, but only the whole line can rule it in.
  const { data: cells } = useQuery({
    queryKey: ['cells', kind, summary.file],
    queryFn: async () => runInSlices(cellsAlong(lineOf(await collection.open(summary.id)))),
    enabled: Boolean(areaCovering(areas, corners)),
    staleTime: Infinity,
  });
  return cells && areaCovering(areas, cells);
}
