import { createMapSketch } from '../osm/mapSketch.mjs';
import { pointOf, toLonLat } from './frame.mjs';
import { Grid } from './Grid.mjs';
import { advance, gap, subdivide } from './plane.mjs';

/** Claims are filed in squares this wide. */
const SQUARE_M = 40;
/** How far beyond a clearing's edge its distance is known. */
const CLEARING_MARGIN_M = 120;
const CLEARING_LOBES = 5;

/**
 * What every part of the map is drawn with: the land, a sketch that takes points of the plane, and
 * a record of the ground that is already built on or cleared of trees.
 * @typedef {ReturnType<typeof createSite>} Site
 */
export function createSite(land, chance) {
  const sketch = createMapSketch();
  const claims = new Map();
  const clearingGaps = new Grid(land.heights, () => CLEARING_MARGIN_M);

  function* claimsAround([x, y], radiusM) {
    const square = (metres) => Math.floor(metres / SQUARE_M);
    for (let column = square(x - radiusM); column <= square(x + radiusM); column++) {
      for (let row = square(y - radiusM); row <= square(y + radiusM); row++) {
        const key = `${column},${row}`;
        if (!claims.has(key)) claims.set(key, []);
        yield claims.get(key);
      }
    }
  }

  /** Keeps trees away from a line. */
  function clear(line, radiusM) {
    clearingGaps.changeNear(line, radiusM + CLEARING_MARGIN_M, (least, gapM) =>
      Math.min(least, gapM - radiusM),
    );
  }

  return {
    land,
    chance,
    /** Metres to the nearest clearing, negative inside one. */
    clearingGaps,
    node: (point, tags) => sketch.node(toLonLat(point), tags),
    way: (line, tags) => sketch.way(line.map(toLonLat), tags),
    area: (rings, tags) =>
      sketch.area(
        rings.map((ring) => ring.map(toLonLat)),
        tags,
      ),
    relation: sketch.relation,
    elements: sketch.elements,

    /** Draws a named place, with its height. */
    mark(place, tags) {
      const ele = place.ele ?? Math.round(land.heights.at(...pointOf(place)));
      sketch.node([place.lon, place.lat], { name: place.name, ele, ...tags });
    },

    /** Takes the ground along a line, which may be a single point. */
    claim(line, radiusM) {
      for (const point of subdivide(line, 2 * radiusM)) {
        for (const square of claimsAround(point, radiusM)) square.push({ point, radiusM });
      }
    },

    isFree: (point, radiusM) =>
      [...claimsAround(point, radiusM)]
        .flat()
        .every((claim) => gap(claim.point, point) >= claim.radiusM + radiusM),

    clear,

    /** Keeps trees out of a lobed patch around a point. */
    clearAround(middle, radiusM) {
      for (let lobe = 0; lobe < CLEARING_LOBES; lobe++) {
        const tip = advance(
          middle,
          chance.range(-Math.PI, Math.PI),
          radiusM * chance.range(0.4, 1.1),
        );
        clear([middle, tip], radiusM * chance.range(0.25, 0.5));
      }
    },
  };
}
