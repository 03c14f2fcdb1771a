import { simplifyLine } from '@tarnway/core/geo/simplify';

const TOLERANCE_M = 1;
const MAX_TAIL_POINTS = 60;
const FULL_PIECE_POINTS = 300;

/**
 * A track's line for the map, in pieces of which only the last ever changes. So a new point costs
 * the same to draw after a day as after a minute.
 */
export function createGrowingLine() {
  const pieces = [];
  let simplified = [];
  let tail = [];

  function closePiece(piece) {
    if (piece.length > 1) pieces.push(piece);
    simplified = [];
  }

  function simplifyTail() {
    const kept = simplifyLine(tail, TOLERANCE_M);
    tail = [kept.pop()];
    simplified.push(...kept);
    if (simplified.length >= FULL_PIECE_POINTS) closePiece(simplified.concat(tail));
  }

  return {
    startSegment() {
      closePiece(simplified.concat(tail));
      tail = [];
    },
    add({ lon, lat }) {
      tail.push([lon, lat]);
      if (tail.length === MAX_TAIL_POINTS) simplifyTail();
    },
    /** @returns {number[][][]} Lines of `[lon, lat]`. The last may be too short to draw. */
    read: () => [...pieces, simplified.concat(tail)],
  };
}
