import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { ink } from '../../ui/theme';
import { outlineSkyline } from './crests';

/** The land under a skyline. Without one, only what lies below the level is dark. */
export default function Ground({ frame, skyline }) {
  const [high, low] = ink.sky.ground;
  if (!skyline) return <Rect y={frame.y(0)} width={frame.width} height={frame.height} fill={low} />;
  const { ground, canopy, crests } = outlineSkyline(frame, skyline);
  return (
    <>
      <Defs>
        <LinearGradient id="ground" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={high} />
          <Stop offset="1" stopColor={low} />
        </LinearGradient>
      </Defs>
      <Path d={canopy} fill={ink.sky.canopy} />
      <Path d={ground} fill="url(#ground)" />
      {Object.entries(crests).map(([kind, line]) => (
        <Path key={kind} d={line} stroke={ink.sky.crests[kind]} strokeWidth={1.5} />
      ))}
    </>
  );
}
