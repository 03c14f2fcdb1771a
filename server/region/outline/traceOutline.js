// A file states only its box, but most extracts are cut along a border. The land between the two
// must not pass for a wilderness without roads, so the cut is worked out from the contents.
import { bboxRing } from '@tarnway/core/geo/bbox';
import { ringAreaM2 } from '@tarnway/core/geo/polygon';
import { clamp } from '@tarnway/core/numbers';
import { clipRing, projectLine } from '../../tiles/features/shapes.js';
import { createSheet } from './createSheet.js';
import {
  countMarks,
  findBorder,
  findLakesAndGlaciers,
  findSea,
  markContents,
  markRuns,
} from './evidence.js';

/** With fewer proven cells than this, emptiness says nothing about the cut. */
const LEAST_EVIDENCE = 200;
/** Land is empty this far from anything mapped: a share of the box's side, within two limits. */
const EMPTY = { share: 1 / 20, leastM: 1500, mostM: 10_000 };
/** The outline follows a border into bends of this radius. */
const BORDER_DISC_M = 400;
/** Farther out there may be another country's coast. */
const OFFSHORE_M = 3000;
/** The outline stands this far off, so that a trail along a border ridge stays on the map. */
const MARGIN_CELLS = 3;
/** A patch no wider than this is one stray node with its margin. */
const SPECK_CELLS = 3 * MARGIN_CELLS;
const DECIMALS = 5;

function emptyGapM(bbox) {
  const sideM = Math.sqrt(ringAreaM2(bboxRing(bbox)));
  return clamp(EMPTY.share * sideM, EMPTY.leastM, EMPTY.mostM);
}

function fillsBox(sheet, marks, bbox) {
  const [gaps, mostM] = [sheet.gapsTo(marks), emptyGapM(bbox)];
  return sheet
    .runsWithin([projectLine(bboxRing(bbox))])
    .every((run) => gaps.subarray(...run).every((gapM) => gapM <= mostM));
}

function withCoastalWaters(sheet, marks, sea) {
  const gaps = sheet.gapsTo(marks);
  const isSea = markRuns(sheet.noMarks(), sea.runs);
  return marks.map((mark, at) => mark || (isSea[at] && gaps[at] <= OFFSHORE_M));
}

/** Rolls a disc around the marks, and outlines all that it cannot reach. */
function wrap(sheet, marks, radiusM) {
  const marginM = MARGIN_CELLS * sheet.cellM;
  const discMiddles = sheet.gapsTo(marks).map((gapM) => gapM > radiusM + marginM);
  return sheet.trace(sheet.gapsTo(discMiddles), radiusM);
}

function ringWithin([west, south, east, north], degrees) {
  let xy = degrees.map((value) => Number(value.toFixed(DECIMALS)));
  xy = clipRing(clipRing(xy, 0, west, 1), 0, east, -1);
  xy = clipRing(clipRing(xy, 1, south, 1), 1, north, -1);
  return Array.from({ length: xy.length / 2 }, (_, i) => [xy[2 * i], xy[2 * i + 1]]);
}

/** @returns The polygons around the contents, or none if the extract seems to be cut at its box. */
function wrapContents(extract) {
  const { bbox } = extract;
  const sheet = createSheet(bbox, 2 * emptyGapM(bbox));
  const { anything, proven } = markContents(sheet, extract);
  if (countMarks(proven) < LEAST_EVIDENCE) return [];

  const lakes = findLakesAndGlaciers(sheet, extract);
  const sea = findSea(sheet, extract);
  markRuns(anything, sea.isAroundIslands ? lakes : lakes.concat(sea.runs));
  if (fillsBox(sheet, anything, bbox)) return [];

  const border = findBorder(sheet, extract, proven, emptyGapM(bbox));
  const inside = markRuns(withCoastalWaters(sheet, proven, sea), lakes);
  // Without a border to go by, a gap in the contents is more likely wilderness than abroad.
  const polygons = border
    ? wrap(sheet, markRuns(inside, border), BORDER_DISC_M)
    : wrap(sheet, inside, emptyGapM(bbox)).map(([outer]) => [outer]);
  const isLarge = (ring) => ring.length > 0 && ringAreaM2(ring) > (SPECK_CELLS * sheet.cellM) ** 2;
  return polygons
    .map((rings) => rings.map((ring) => ringWithin(bbox, ring)).filter(isLarge))
    .filter((rings) => rings.length > 0);
}

/**
 * @param {import('../extract/readExtract.js').Extract} extract
 * @returns {import('@tarnway/core/geo/polygon').Polygon[]} The part of its box that it maps.
 */
export function traceOutline(extract) {
  const polygons = wrapContents(extract);
  return polygons.length > 0 ? polygons : [[bboxRing(extract.bbox)]];
}
