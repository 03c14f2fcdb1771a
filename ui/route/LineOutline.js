import Svg, { Circle, Polyline } from 'react-native-svg';
import { ink } from '../theme';
import { fitInSquare } from './fitInSquare';

/** The shape of a `[lon, lat]` line in a small square, with a dot at its start. */
export default function LineOutline({ line, color, size }) {
  const [points] = fitInSquare([line], size);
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
