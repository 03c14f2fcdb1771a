import { Fragment, memo, useMemo } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { ink } from '../theme';
import { gradientRuns } from './profile';

const MARGIN = 7;
/** Flat ground should look flat, so the plot spans at least this. */
const MIN_SPAN_M = 60;

/** The height at the top of the plot. */
export const ceilingOf = ({ lowM, highM }) => Math.max(highM, lowM + MIN_SPAN_M);

function scalesOf(profile, width, height) {
  const spanM = ceilingOf(profile) - profile.lowM;
  return {
    x: (sample) => (sample.atM / profile.lengthM) * width,
    y: (sample) => height - MARGIN - ((sample.ele - profile.lowM) / spanM) * (height - 2 * MARGIN),
  };
}

function paintRuns(profile, width, height) {
  const { x, y } = scalesOf(profile, width, height);
  return gradientRuns(profile.samples).map(({ level, samples }) => {
    const crest = `M${samples.map((sample) => `${x(sample).toFixed(1)} ${y(sample).toFixed(1)}`).join('L')}`;
    const color = ink.gradients[level];
    return (
      <Fragment key={samples[0].atM}>
        <Path
          d={`${crest}V${height}H${x(samples[0]).toFixed(1)}Z`}
          fill={color}
          fillOpacity={0.28}
        />
        <Path
          d={crest}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Fragment>
    );
  });
}

function ProfilePlot({ profile, marked, width, height }) {
  const theme = useTheme();
  const { x, y } = scalesOf(profile, width, height);
  const runs = useMemo(() => paintRuns(profile, width, height), [profile, width, height]);
  return (
    <Svg width={width} height={height}>
      {[MARGIN, height / 2, height - MARGIN].map((level) => (
        <Line key={level} x2={width} y1={level} y2={level} stroke={theme.border} />
      ))}
      {runs}
      {marked && (
        <>
          <Line x1={x(marked)} x2={x(marked)} y2={height} stroke={theme.text} />
          <Circle
            cx={x(marked)}
            cy={y(marked)}
            r={5}
            fill={theme.text}
            stroke={theme.card}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}

export default memo(ProfilePlot);
