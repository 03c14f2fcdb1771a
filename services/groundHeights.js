import { MAX_ELEVATION_POINTS } from '@tarnway/core/terrain/terrain';

/**
 * Lines with the terrain's heights in place of their own. On very long lines only every few points
 * get one. `isWhole` is false if they leave the terrain data.
 */
export async function onTheGround(api, lines, options) {
  const copies = lines.map((line) => line.map(([lon, lat]) => [lon, lat, null]));
  const all = copies.flat();
  const stride = Math.ceil(all.length / MAX_ELEVATION_POINTS);
  const points = all.filter((_, index) => index % stride === 0);
  const { heights } = await api.post('/elevation', { points }, options);
  points.forEach((point, index) => (point[2] = heights[index]));
  return { lines: copies, isWhole: !heights.includes(null) };
}
