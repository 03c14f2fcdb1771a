// A label shows unless it clashes with one that comes before it and shows. That rule never mentions
// tiles, so every tile reaches the same verdict on a label, in any thread and any order, and a name
// that crosses an edge is whole. Only the rivals that a verdict hangs on are ever looked at.
import { clamp } from '@tarnway/core/numbers';
import { LRUCache } from 'lru-cache';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { boxOfView, viewOfTile } from '../tileView.js';
import { byPrecedence } from './candidates.js';
import { MOST_REACH_PX, squareAround } from './layouts.js';

const MOST_KEPT_CANDIDATES = 30_000;

/** Tiles' candidates with their verdicts, which the tiles around them will ask for again. */
const kept = new LRUCache({
  maxSize: MOST_KEPT_CANDIDATES,
  sizeCalculation: (candidates) => candidates.length + 1,
});
let placerCount = 0;

const encloses = (outer, inner) =>
  inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3];

function repeats(a, b) {
  if (a.look !== b.look || a.text !== b.text) return false;
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2 <= a.look.apart ** 2;
}

function overlaps(a, b) {
  const reach = a.reach + b.reach;
  if (Math.abs(a.x - b.x) > reach || Math.abs(a.y - b.y) > reach) return false;
  if (!bboxesOverlap(a.layout.bounds, squareAround(b.x, b.y, b.reach))) return false;
  if (!b.layout || !bboxesOverlap(a.layout.bounds, b.layout.bounds)) return false;
  return a.layout.boxes.some(
    (box) =>
      bboxesOverlap(box, b.layout.bounds) &&
      b.layout.boxes.some((other) => bboxesOverlap(box, other)),
  );
}

/**
 * @param {{zoom: number, regionBox: import('../tileView.js').Box}} scene
 * @param {(view: import('../tileView.js').TileView) => import('./candidates.js').Candidate[]}
 *   candidatesIn Those whose anchor lies in a tile.
 * @returns {(view: import('../tileView.js').TileView) => import('./layouts.js').Layout[]}
 */
export function createPlacer({ zoom, regionBox }, candidatesIn) {
  const placerNumber = placerCount++;
  const tilesAcross = 2 ** zoom;
  const tileOf = (pixel) => clamp(Math.floor(pixel / TILE_PIXELS), 0, tilesAcross - 1);
  /** The tiles in use, which must stay the same objects even if `kept` lets go of them. */
  const inUse = new Map();

  function candidatesOfTile(x, y) {
    const tileNumber = y * tilesAcross + x;
    if (!inUse.has(tileNumber)) {
      const key = `${placerNumber}/${tileNumber}`;
      let candidates = kept.get(key);
      if (!candidates) {
        candidates = candidatesIn(viewOfTile({ z: zoom, x, y })).sort(byPrecedence);
        kept.set(key, candidates);
      }
      inUse.set(tileNumber, candidates);
    }
    return inUse.get(tileNumber);
  }

  function candidatesAround([left, top, right, bottom], margin) {
    const lists = [];
    for (let y = tileOf(top - margin); y <= tileOf(bottom + margin); y++) {
      for (let x = tileOf(left - margin); x <= tileOf(right + margin); x++) {
        lists.push(candidatesOfTile(x, y));
      }
    }
    return lists;
  }

  function losesToOneOf(rivals, candidate) {
    for (const rival of rivals) {
      if (rival.isShown === false) continue;
      if (byPrecedence(rival, candidate) >= 0) return false;
      if ((repeats(candidate, rival) || overlaps(candidate, rival)) && isShown(rival)) return true;
    }
    return false;
  }

  function judge(candidate) {
    const { layout, look, x, y } = candidate;
    if (!layout) return false;
    const { bounds } = layout;
    if (!encloses(regionBox, bounds)) return false;
    if (!encloses(squareAround(x, y, MOST_REACH_PX), bounds)) return false;
    const lists = new Set([
      ...candidatesAround(bounds, MOST_REACH_PX),
      ...candidatesAround([x, y, x, y], look.apart),
    ]);
    return ![...lists].some((rivals) => losesToOneOf(rivals, candidate));
  }

  function isShown(candidate) {
    candidate.isShown ??= judge(candidate);
    return candidate.isShown;
  }

  return (view) => {
    // Accents and halos may stand a little outside a label's boxes.
    const box = boxOfView(view, TILE_PIXELS / 32);
    const touchesTile = (candidate) =>
      bboxesOverlap(squareAround(candidate.x, candidate.y, candidate.reach), box) &&
      candidate.layout &&
      bboxesOverlap(candidate.layout.bounds, box);
    const near = candidatesAround(box, MOST_REACH_PX).flatMap((list) => list.filter(touchesTile));
    const shown = near.sort(byPrecedence).filter(isShown);
    inUse.clear();
    return shown.map((candidate) => candidate.layout);
  };
}
