// A label shows unless it clashes with one that comes before it and shows. That rule never mentions
// tiles, so every tile reaches the same verdict on a label, in any thread and any order, and a name
// that crosses an edge is whole. Only the rivals that a verdict hangs on are ever looked at.
import { LRUCache } from 'lru-cache';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { clamp } from '@tarnway/core/numbers';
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
 * @param {(views: import('../tileView.js').TileView[]) => import('./candidates.js').Candidate[][]}
 *   candidatesIn For each of some neighbouring tiles, those whose anchor lies in it.
 * @returns {(view: import('../tileView.js').TileView) => import('./layouts.js').Layout[]}
 */
export function createPlacer({ zoom, regionBox }, candidatesIn) {
  const placerNumber = placerCount++;
  const tilesAcross = 2 ** zoom;
  const tileOf = (pixel) => clamp(Math.floor(pixel / TILE_PIXELS), 0, tilesAcross - 1);
  /** The tiles in use, which must stay the same objects even if `kept` lets go of them. */
  const inUse = new Map();

  const keyOf = (tile) => `${placerNumber}/${tile}`;
  const viewOf = (tile) =>
    viewOfTile({ z: zoom, x: tile % tilesAcross, y: Math.floor(tile / tilesAcross) });

  function takeIntoUse(tiles) {
    for (const tile of tiles) inUse.set(tile, kept.get(keyOf(tile)));
    const unknown = tiles.filter((tile) => !inUse.get(tile));
    if (unknown.length === 0) return;
    candidatesIn(unknown.map(viewOf)).forEach((candidates, index) => {
      inUse.set(unknown[index], candidates.sort(byPrecedence));
      kept.set(keyOf(unknown[index]), candidates);
    });
  }

  function candidatesAround([left, top, right, bottom], margin) {
    const tiles = [];
    for (let y = tileOf(top - margin); y <= tileOf(bottom + margin); y++) {
      for (let x = tileOf(left - margin); x <= tileOf(right + margin); x++) {
        tiles.push(y * tilesAcross + x);
      }
    }
    takeIntoUse(tiles.filter((tile) => !inUse.get(tile)));
    return tiles.map((tile) => inUse.get(tile));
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
    // Most lose in their own tile, which spares reading those around it.
    const [nearest] = candidatesAround([x, y, x, y], 0);
    if (losesToOneOf(nearest, candidate)) return false;
    const lists = new Set([
      ...candidatesAround(bounds, MOST_REACH_PX),
      ...candidatesAround([x, y, x, y], look.apart),
    ]);
    return ![...lists].some((rivals) => rivals !== nearest && losesToOneOf(rivals, candidate));
  }

  function isShown(candidate) {
    candidate.isShown ??= judge(candidate);
    return candidate.isShown;
  }

  return (view) => {
    // Accents and halos may stand a little outside a label's boxes.
    const box = boxOfView(view, TILE_PIXELS / 32);
    const isNear = ({ x, y, reach }) => bboxesOverlap(squareAround(x, y, reach), box);
    const touchesTile = ({ layout }) => layout && bboxesOverlap(layout.bounds, box);
    const near = candidatesAround(box, MOST_REACH_PX).flatMap((list) => list.filter(isNear));
    const shown = [];
    for (const candidate of near.sort(byPrecedence)) {
      // Most are other places for a name that shows already, and so need no layout.
      if (shown.some((earlier) => repeats(candidate, earlier))) continue;
      if (touchesTile(candidate) && isShown(candidate)) shown.push(candidate);
    }
    inUse.clear();
    return shown.map((candidate) => candidate.layout);
  };
}
