import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';

const MARGIN = 8;

/** `[lon, lat]` lines as `[x, y]` lines, which together fill a square of `size` points. */
export function fitInSquare(lines, size) {
  const flat = lines.map((line) => line.map(([lon, lat]) => [lonToWorldX(lon), latToWorldY(lat)]));
  const [left, top, right, bottom] = bboxOfLine(flat.flat());
  const scale = (size - 2 * MARGIN) / (Math.max(right - left, bottom - top) || 1);
  const place = ([x, y]) => [
    size / 2 + (x - (left + right) / 2) * scale,
    size / 2 + (y - (top + bottom) / 2) * scale,
  ];
  return flat.map((line) => line.map(place));
}
