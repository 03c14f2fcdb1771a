import styled from 'styled-components/native';
import { radius, size, space } from '../theme';
import Icon from './Icon';
import Label from './Label';
import Touchable from './Touchable';

/** One choice of several. Pass `role="checkbox"` where a second tap clears it. */
export default function Chip({ label, icon, isChosen, opensChoices, role = 'radio', ...props }) {
  const tone = isChosen ? 'accent' : 'text';
  return (
    <Frame role={role} aria-label={label} aria-checked={isChosen} $isChosen={isChosen} {...props}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Label variant="label" tone={tone}>
        {label}
      </Label>
      {opensChoices && <Icon name="chevron-down" size={16} tone="muted" />}
    </Frame>
  );
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: ${size.target}px;
  min-height: ${size.target}px;
  padding: 0 ${space.edge}px;
  border-radius: ${radius.chip}px;
  border: 1px solid ${({ $isChosen, theme }) => ($isChosen ? theme.accent : theme.chipBorder)};
  background-color: ${({ $isChosen, theme }) => ($isChosen ? theme.accentFill : theme.card)};
`;
