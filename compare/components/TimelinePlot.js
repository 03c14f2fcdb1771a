import { Fragment, useId } from 'react';
import Svg, { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const MARGIN = 7;

/** The same curve twice: red where it lies above the plan's line, and green below. */
export default function TimelinePlot({ timeline, span: { lengthM, highS, lowS }, width, height }) {
  const theme = useTheme();
  const plotId = useId();
  const x = (distanceM) => (distanceM / lengthM) * width;
  const y = (deltaS) => MARGIN + ((highS - deltaS) / (highS - lowS)) * (height - 2 * MARGIN);
  const planY = y(0);
  const curve = `M${timeline.map(({ distanceM, deltaS }) => `${x(distanceM)} ${y(deltaS)}`).join('L')}`;
  const area = `${curve}V${planY}H${x(timeline[0].distanceM)}Z`;
  const halves = [
    { id: `behind${plotId}`, color: theme.danger, top: 0, bottom: planY },
    { id: `ahead${plotId}`, color: theme.success, top: planY, bottom: height },
  ];
  return (
    <Svg width={width} height={height}>
      <Line x2={width} y1={planY} y2={planY} stroke={theme.outline} strokeDasharray="4 4" />
      {halves.map(({ id, color, top, bottom }) => (
        <Fragment key={id}>
          <Defs>
            <ClipPath id={id}>
              <Rect y={top} width={width} height={bottom - top} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${id})`}>
            <Path d={area} fill={color} fillOpacity={0.2} />
            <Path d={curve} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
          </G>
        </Fragment>
      ))}
    </Svg>
  );
}
