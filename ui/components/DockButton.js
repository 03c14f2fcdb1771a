import styled from 'styled-components/native';
import { radius, size, space } from '../theme';
import Icon from './Icon';
import Label from './Label';
import Touchable from './Touchable';

/** One of the main actions that share the bar at the foot of the home map. */
export default function DockButton({ icon, label, iconTone = 'accent', isPrimary, ...props }) {
  return (
    <Frame aria-label={label} $isPrimary={isPrimary} {...props}>
      <Icon name={icon} tone={isPrimary ? 'onPrimary' : iconTone} />
      <Name
        variant="secondary"
        tone={isPrimary ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.4}
        isCentered
      >
        {label}
      </Name>
    </Frame>
  );
}

const Frame = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: ${size.mapButton}px;
  padding: ${space.hair}px;
  border-radius: ${radius.card}px;
  background-color: ${({ $isPrimary, theme }) => ($isPrimary ? theme.primary : theme.card)};
`;

const Name = styled(Label)`
  font-weight: 600;
`;
