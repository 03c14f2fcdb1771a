import styled from 'styled-components/native';
import Label from '../components/Label';
import { Column, Row } from '../components/layout';
import { space } from '../theme';

export function Tick(props) {
  return (
    <Label
      variant="caption"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      {...props}
    />
  );
}

export const SideAxis = styled(Column)`
  height: ${({ $height }) => $height}px;
  align-items: flex-end;
  justify-content: space-between;
`;

export const DistanceAxis = styled(Row)`
  justify-content: space-between;
  margin-top: ${space.hair}px;
`;
