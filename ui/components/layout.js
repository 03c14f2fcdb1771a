import styled from 'styled-components/native';
import { color, radius, readable, space } from '../theme';

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = space.gap }) => $gap}px;
`;

export const Column = styled.View`
  gap: ${({ $gap = space.gap }) => $gap}px;
`;

export const Grow = styled.View`
  flex: 1;
`;

export const Wrap = styled(Row)`
  flex-wrap: wrap;
`;

export const Card = styled(Column)`
  padding: ${space.gutter}px;
  border-radius: ${radius.card}px;
  border: 1px solid ${color('border')};
  background-color: ${color('card')};
`;

export const ScrollPage = styled.ScrollView.attrs({
  contentContainerStyle: { ...readable, padding: space.gutter, gap: space.edge },
  keyboardShouldPersistTaps: 'handled',
  automaticallyAdjustKeyboardInsets: true,
})`
  background-color: ${color('page')};
`;
