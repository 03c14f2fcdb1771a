import { MAX_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { sumBy } from '@tarnway/core/numbers';
import { unitsPerPixel } from '../tileView.js';
import { ZOOM_BANDS } from './feature.js';
import { boxOfParts, clipRing, signedArea, simplified } from './shapes.js';

const TOLERANCE_PX = 0.5;
const SMALLEST_AREA_PX = 4;
/** Larger shapes are cut up, so that no tile has to read the whole of a coast or a long road. */
const MOST_LINE_COORDINATES = 512;
const MOST_AREA_COORDINATES = 4096;
/** The halves of a cut area overlap, or a hairline would show between them. */
const OVERLAP_PX = 2;
const SMALLEST_CUT_PX = 64;

function cutLine([xy]) {
  const pieces = [];
  for (let at = 0; at === 0 || at + 2 < xy.length; at += MOST_LINE_COORDINATES) {
    pieces.push([xy.slice(at, at + MOST_LINE_COORDINATES + 2)]);
  }
  return pieces;
}

function cutArea(rings, pixel) {
  if (rings.length === 0) return [];
  if (sumBy(rings, (ring) => ring.length) <= MOST_AREA_COORDINATES) return [rings];
  const box = boxOfParts(rings);
  const axis = box[2] - box[0] > box[3] - box[1] ? 0 : 1;
  if (box[axis + 2] - box[axis] < SMALLEST_CUT_PX * pixel) return [rings];
  const middle = (box[axis] + box[axis + 2]) / 2;
  return [1, -1].flatMap((side) => {
    const limit = middle - side * OVERLAP_PX * pixel;
    const half = rings.map((ring) => clipRing(ring, axis, limit, side));
    return cutArea(
      half.filter((ring) => ring.length > 0),
      pixel,
    );
  });
}

/**
 * A feature's shape for each band of zooms that shows it, in pieces of a handy size.
 *
 * @param {import('./feature.js').Shelf} shelf
 * @param {import('./feature.js').Feature} feature
 * @param {(band: {first: number, last: number}, parts: number[][]) => void} onPiece
 */
export function generalise(shelf, { traits, parts }, onPiece) {
  const isArea = shelf === 'areas';
  let shape = parts;
  for (const band of ZOOM_BANDS) {
    if (band.last < traits.zoom) return;
    const pixel = unitsPerPixel(band.last);
    if (band.last < MAX_TILE_ZOOM) {
      const showsUp = (ring) => Math.abs(signedArea(ring)) >= SMALLEST_AREA_PX * pixel * pixel;
      if (isArea) shape = shape.filter(showsUp);
      shape = shape.map((xy) => simplified(xy, TOLERANCE_PX * pixel));
    }
    const pieces = isArea ? cutArea(shape, unitsPerPixel(band.first)) : cutLine(shape);
    for (const piece of pieces) onPiece(band, piece);
  }
}
