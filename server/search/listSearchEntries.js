import { bboxCenter, bboxOfLine } from '@tarnway/core/geo/bbox';
import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { placeGapM } from '@tarnway/core/geo/distance';
import { groupPieces } from './groupPieces.js';

/**
 * One line of a search's answer.
 *
 * @typedef {object} SearchEntry
 * @property {import('../places/readPlaces.js').MappedPlace} place The piece that stands for all.
 * @property {import('../places/readPlaces.js').MappedPlace[]} pieces
 * @property {string[]} towns Every town that it reaches into, and a settlement's regions.
 * @property {string} [locality]
 * @property {string} [shapeId]
 */

const LARGER_THAN_TOWNS = new Set(['region', 'municipality']);

/** Of the most important pieces: the largest shape, or else the one nearest to the middle. */
function mainPiece(pieces) {
  const middle = bboxCenter(bboxOfLine(pieces.map(placeToPoint)));
  const areaM2 = ({ shape }) => shape?.areaM2 ?? 0;
  const lead = (a, b) =>
    a.rank - b.rank || areaM2(a) - areaM2(b) || placeGapM(b, middle) - placeGapM(a, middle);
  return pieces.reduce((best, piece) => (lead(piece, best) > 0 ? piece : best));
}

/** @returns {SearchEntry[]} The most important first. */
export function listSearchEntries(places, { townsOf, borderOf, regionsOf }) {
  const townBorders = new Set();

  const entries = groupPieces(places).map((pieces) => {
    const place = mainPiece(pieces);
    const border = borderOf(place);
    if (border) townBorders.add(border);
    const townsByPiece = pieces.map(LARGER_THAN_TOWNS.has(place.kind) ? () => [] : townsOf);
    return {
      place,
      pieces,
      towns: [...new Set([...townsByPiece.flat(), ...regionsOf(place)])],
      locality: townsByPiece[pieces.indexOf(place)].find((town) => town !== place.name),
      shapeId: (place.shape ?? border)?.id,
    };
  });

  // A town carries the shape of its municipality, which then needs no line of its own.
  return entries
    .filter(({ place }) => !townBorders.has(place.shape))
    .sort((a, b) => b.place.rank - a.place.rank);
}
