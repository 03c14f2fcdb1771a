import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { ink } from '../theme';

const MARGIN = 8;

/** The shape of a `[lon, lat]` line in a small square, with a dot at its start. */
export default function LineOutline({ line, color, size }) {
  const flat = line.map(([lon, lat]) => [lonToWorldX(lon), latToWorldY(lat)]);
  const [left, top, right, bottom] = bboxOfLine(flat);
  const scale = (size - 2 * MARGIN) / (Math.max(right - left, bottom - top) || 1);
  const points = flat.map(([x, y]) => [
    size / 2 + (x - (left + right) / 2) * scale,
    size / 2 + (y - (top + bottom) / 2) * scale,
  ]);
  return (
    <Svg width={size} height={size} aria-hidden>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={points[0][0]} cy={points[0][1]} r={3} fill={ink.casing} />
    </Svg>
  );
}
