import styled from 'styled-components/native';
import { floating, size } from '../theme';
import Button from './Button';

/** A labelled button that floats over the map. */
export default function PillButton({ kind = 'plain', ...props }) {
  return <Pill kind={kind} style={floating} {...props} />;
}

const Pill = styled(Button)`
  min-height: ${size.mapButton}px;
  border-radius: ${size.mapButton / 2}px;
  background-color: ${({ kind, theme }) => (kind === 'primary' ? theme.primary : theme.card)};
`;
