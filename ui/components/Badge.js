import styled from 'styled-components/native';
import { radius, space } from '../theme';
import Label from './Label';

/** `tone` is `accent`, `success`, `warning` or `danger`. */
export default function Badge({ label, tone = 'accent' }) {
  return (
    <Frame $tone={tone}>
      <Label variant="badge" tone={tone}>
        {label}
      </Label>
    </Frame>
  );
}

const Frame = styled.View`
  padding: 2px ${space.gap}px;
  border-radius: ${radius.field}px;
  background-color: ${({ $tone, theme }) => theme[`${$tone}Fill`]};
`;
