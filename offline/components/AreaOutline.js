import { ringsAround } from '@tarnway/core/areas/cells';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { fitInSquare } from '../../ui/route/fitInSquare';
import { color, radius } from '../../ui/theme';

const SIZE = 64;

export default function AreaOutline({ cells }) {
  const { accent, accentFill } = useTheme();
  const rings = fitInSquare(ringsAround(cells), SIZE);
  return (
    <Thumbnail>
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <Path
          d={rings.map((ring) => `M${ring.join(' ')}Z`).join('')}
          fill={accentFill}
          stroke={accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Thumbnail>
  );
}

const Thumbnail = styled.View`
  border-radius: ${radius.row}px;
  background-color: ${color('page')};
`;
