import { StyleSheet } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { ink } from '../../ui/theme';
import { spotIn } from './skyFrame';

const RADII = { sun: 9, moon: 7 };

/** The sun and the moon where they stand: glowing while they shine, and hollow while hidden. */
export default function BodyDiscs({ frame, sightings }) {
  function renderDisc({ body, isShining, ...point }) {
    const { x, y } = spotIn(frame, point);
    const disc = { cx: x, cy: y, fill: ink.sky[body] };
    return (
      <G key={body}>
        {isShining && <Circle {...disc} r={RADII[body] * 2.4} opacity={0.12} />}
        {isShining && <Circle {...disc} r={RADII[body] * 1.7} opacity={0.22} />}
        <Circle
          {...disc}
          testID={`${body}-disc`}
          r={RADII[body]}
          fillOpacity={isShining ? 1 : 0.2}
          stroke={ink.sky[body]}
          strokeWidth={1.5}
        />
      </G>
    );
  }

  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      {sightings.map(renderDisc).reverse()}
    </Svg>
  );
}
