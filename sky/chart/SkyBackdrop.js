import { StyleSheet } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ink } from '../../ui/theme';

/** The sun's altitudes at which the sky has its colours of night, dusk, sunset and day. */
const ALTITUDES_DEG = [-14, -6, 0, 9];

export default function SkyBackdrop({ frame: { width, height }, sunAltitudeDeg }) {
  const blend = (colors) => interpolateColor(sunAltitudeDeg, ALTITUDES_DEG, colors);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={blend(ink.sky.overhead)} />
          <Stop offset="0.8" stopColor={blend(ink.sky.low)} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#sky)" />
    </Svg>
  );
}
