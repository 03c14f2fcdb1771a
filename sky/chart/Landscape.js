import { pointsEvery } from '@tarnway/core/sky/paths';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { ink } from '../../ui/theme';
import Ground from './Ground';
import { lineThrough } from './skyFrame';
import { levelsIn } from './skyMarks';

const DRAWN_STEP_MINUTES = 5;
const LINE_WIDTHS = { moon: 1.5, sun: 2.5 };

/** The ground hides each path's solid line, and a dotted one shows where it runs behind. */
function Landscape({ frame, day, skyline, dots }) {
  const arcs = ['moon', 'sun'].map((body) => ({
    body,
    d: lineThrough(frame, pointsEvery(DRAWN_STEP_MINUTES, day[body].path)),
    stroke: ink.sky[body],
  }));
  const levelLine = (degrees) => `M0 ${frame.y(degrees)}H${frame.width}`;

  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {arcs.map(({ body, ...line }) => (
          <Path key={body} {...line} strokeWidth={LINE_WIDTHS[body]} />
        ))}
        <Ground frame={frame} skyline={skyline} />
        <Path d={levelsIn(frame).map(levelLine).join('')} stroke={ink.sky.grid} />
        <Path d={levelLine(0)} stroke={ink.sky.grid} />
        {arcs.map(({ body, ...line }) => (
          <Path key={body} {...line} strokeWidth={1.25} strokeDasharray="1 4" opacity={0.8} />
        ))}
        {dots.map(({ kind, body, dot }, index) => (
          <Circle
            key={index}
            cx={dot.x}
            cy={dot.y}
            r={kind === 'event' ? 4.5 : LINE_WIDTHS[body] + 1}
            fill={kind === 'event' ? ink.sky.ground[1] : ink.sky[body]}
            stroke={kind === 'event' ? ink.sky[body] : 'none'}
            strokeWidth={2}
          />
        ))}
      </G>
    </Svg>
  );
}

export default memo(Landscape);
