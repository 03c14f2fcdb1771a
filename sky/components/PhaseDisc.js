import Svg, { Circle, Path } from 'react-native-svg';
import { ink, size } from '../../ui/theme';

const R = size.target / 2;

/** The moon's lit part is bounded by half its rim and by half an ellipse. */
export default function PhaseDisc({ litShare, isLitOnRight }) {
  const rim = `M${R} 0A${R} ${R} 0 0 ${Number(isLitOnRight)} ${R} ${2 * R}`;
  const bulge = (R * Math.abs(2 * litShare - 1)).toFixed(2);
  const terminator = `A${bulge} ${R} 0 0 ${Number(litShare > 0.5 === isLitOnRight)} ${R} 0`;
  return (
    <Svg width={2 * R} height={2 * R}>
      <Circle cx={R} cy={R} r={R} fill={ink.sky.unlitMoon} />
      <Path d={rim + terminator} fill={ink.sky.moon} />
    </Svg>
  );
}
