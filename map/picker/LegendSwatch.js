import { OUTDOOR } from '@tarnway/core/cartography/symbols';
import Svg, { Path, Rect } from 'react-native-svg';
import styled from 'styled-components/native';
import { color as themeColor, space } from '../../ui/theme';

const WIDTH = 40;
const HEIGHT = 22;
/** Symbols show a little larger than on the map, so that dashes can be told apart. */
const VIEW_BOX = '-15 -8.25 30 16.5';
const REACH = 15;
const CASING_WIDTH = 1.2;

function Stroke({ color, width, dash, opacity, offset = 0 }) {
  return (
    <Path
      d={`M${-REACH} ${offset}H${REACH}`}
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dash}
      opacity={opacity}
    />
  );
}

const SHAPES = {
  area: ({ color }) => <Rect x={-REACH} y={-REACH} width="100%" height="200%" fill={color} />,
  icon: ({ color, path }) => <Path d={path} fill={color} />,
  line: ({ casing, ticks, ...line }) => (
    <>
      {casing && <Stroke color={casing} width={line.width + CASING_WIDTH} />}
      <Stroke {...line} />
      {ticks && <Stroke color={line.color} {...ticks} />}
    </>
  ),
};

/** Draws a LegendSymbol on a patch of the map's ground. */
export default function LegendSwatch({ symbol }) {
  return (
    <Patch aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox={VIEW_BOX}>
        {SHAPES[symbol.type](symbol)}
      </Svg>
    </Patch>
  );
}

const Patch = styled.View`
  overflow: hidden;
  border-radius: ${space.hair}px;
  border: 1px solid ${themeColor('border')};
  background-color: ${OUTDOOR.land.ground};
`;
