import { haversineM } from '../geo/distance.js';
import { bboxOfCells, cellsAreaM2 } from './cells.js';

export const MAX_AREA_M2 = 2500e6;
/** Terrain is cut as one box, which a long, thin corridor would make too large to open. */
export const MAX_SPAN_M = 120_000;

export function isTooWide([west, south, east, north]) {
  const middle = (south + north) / 2;
  const spansM = [haversineM(west, middle, east, middle), haversineM(west, south, west, north)];
  return east - west > 180 || Math.max(...spansM) > MAX_SPAN_M;
}

export const isTooLarge = (cells) =>
  isTooWide(bboxOfCells(cells)) || cellsAreaM2(cells) > MAX_AREA_M2;
