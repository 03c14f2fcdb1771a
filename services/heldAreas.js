import { cellAt } from '@tarnway/core/areas/cells';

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
