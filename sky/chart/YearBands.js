import { DAY_MINUTES } from '@tarnway/core/sky/clock';
import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { ink } from '../../ui/theme';

/** In drawing order: each band lies within the one before. */
const BAND_FILLS = { light: ink.lights.twilight, up: ink.lights.shade, direct: ink.lights.sun };

function YearBands({ days, width, height }) {
  const x = (index) => ((index / days.length) * width).toFixed(2);
  const y = (minutes) => ((minutes / DAY_MINUTES) * height).toFixed(1);
  const column = (index) => (span) =>
    `M${x(index)} ${y(span[0])}H${x(index + 1)}V${y(span[1])}H${x(index)}Z`;
  const outlineOf = (band) => days.flatMap((day, index) => day[band].map(column(index))).join('');
  const grid = [
    ...days.map(({ date }, index) => (date.endsWith('-01') ? `M${x(index)} 0V${height}` : '')),
    ...[3, 6, 9, 12, 15, 18, 21].map((hour) => `M0 ${y(hour * 60)}H${width}`),
  ];
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={ink.lights.dark} />
      {Object.entries(BAND_FILLS).map(([band, fill]) => (
        <Path key={band} d={outlineOf(band)} fill={fill} />
      ))}
      <Path d={grid.join('')} stroke={ink.lights.dark} strokeOpacity={0.16} />
    </Svg>
  );
}

export default memo(YearBands);
