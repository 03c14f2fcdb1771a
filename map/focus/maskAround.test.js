import { bboxOfLine, bboxRing } from '@tarnway/core/geo/bbox';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { maskAround } from './maskAround';

/** A lake with an island, a pond on that island, and a second lake apart. */
function lakesAt(lon) {
  const square = (from, to) => bboxRing([lon + from, from, lon + to, to]);
  return [[square(0, 5), square(1, 4)], [square(2, 3)], [square(6, 7)]];
}

describe.each([-179, -100, 9, 172])('a shape at longitude %d', (lon) => {
  const polygons = lakesAt(lon);
  const areas = maskAround({ polygons, bbox: bboxOfLine(polygons.flat(2)) });

  test('is left clear, and all else on earth is covered exactly once', () => {
    const across = Array.from({ length: 8 }, (_, step) => ({
      lat: step + 0.5,
      lon: lon + step + 0.5,
    }));
    const around = Array.from({ length: 360 }, (_, step) => ({ lat: -60, lon: step - 179.7 }));
    const covers = (place) =>
      areas.filter(({ outline, holes }) => polygonsContain([[outline, ...holes]], place)).length;
    expect(across.map(covers)).toEqual([0, 1, 0, 1, 0, 1, 0, 1]);
    expect(new Set(around.map(covers))).toEqual(new Set([1]));
  });

  test('gives areas under 180° wide, with their holes wholly inside', () => {
    for (const { outline, holes } of areas) {
      const [west, south, east, north] = bboxOfLine(outline);
      const isInside = ([x, y]) => x > west && x < east && y > south && y < north;
      expect(east - west).toBeLessThan(180);
      expect(holes.flat().every(isInside)).toBe(true);
    }
  });
});
