import { bboxOfLine, bboxRing } from '@tarnway/core/geo/bbox';
import { longitudeScale, METRES_PER_DEGREE, pointGapM } from '@tarnway/core/geo/distance';
import { polygonsAreaM2, polygonsContain, ringAreaM2 } from '@tarnway/core/geo/polygon';
import { staysInside } from '@tarnway/core/geo/crossings';

const MIN_SPACING_M = 25;
const MAX_KNOTS = 400;
/** One misplaced node makes a pond a sliver whose box spans a continent. */
const MAX_CELLS = 200_000;

/** Half of the eight neighbours, as `[column, row]` steps, so that each pair comes up once. */
const NEIGHBOURS = [
  [1, 0],
  [1, 1],
  [0, 1],
  [-1, 1],
];

function placeKnots(draft, polygon, spacingM) {
  const [west, south, east, north] = bboxOfLine(polygon[0]);
  const latStep = spacingM / METRES_PER_DEGREE;
  const lonStep = latStep / longitudeScale(south);
  const knots = new Map();
  for (let row = 0; south + row * latStep < north; row++) {
    for (let column = 0; west + column * lonStep < east; column++) {
      const [lon, lat] = [west + (column + 0.5) * lonStep, south + (row + 0.5) * latStep];
      if (!polygonsContain([polygon], { lat, lon })) continue;
      const point = [lon, lat];
      knots.set(`${column},${row}`, { column, row, point, node: draft.addNode(point) });
    }
  }
  return knots;
}

/**
 * A net across an area that can be crossed anywhere, such as a lake or a wide piste.
 *
 * @returns {{strands: object[][], knotsNear: Function}} A knot has a `node` and a
 *   `point`, and a strand is two knots. `knotsNear(point, marginM)` lists the nearest first.
 */
export function weaveMesh(draft, polygon) {
  const boxM2 = ringAreaM2(bboxRing(bboxOfLine(polygon[0])));
  const cellM2 = Math.max(polygonsAreaM2([polygon]) / MAX_KNOTS, boxM2 / MAX_CELLS);
  const spacingM = Math.max(Math.sqrt(cellM2), MIN_SPACING_M);
  const knotsByCell = placeKnots(draft, polygon, spacingM);
  const knots = [...knotsByCell.values()];
  const strands = knots.flatMap((knot) =>
    NEIGHBOURS.map(([right, up]) => knotsByCell.get(`${knot.column + right},${knot.row + up}`))
      .filter((other) => other && staysInside(polygon, knot.point, other.point))
      .map((other) => [knot, other]),
  );

  const knotsNear = (point, marginM) =>
    knots
      .filter((knot) => pointGapM(knot.point, point) <= spacingM + marginM)
      .sort((a, b) => pointGapM(a.point, point) - pointGapM(b.point, point));

  return { strands, knotsNear };
}
