import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { radius, size, space } from '../theme';
import Icon from './Icon';
import Label from './Label';
import Touchable from './Touchable';

const KINDS = {
  primary: { fill: 'primary', tone: 'onPrimary' },
  secondary: { fill: 'accentFill', tone: 'accent' },
  danger: { fill: 'dangerFill', tone: 'danger' },
  plain: { tone: 'accent' },
};

export default function Button({ label, icon, kind = 'primary', isBusy, disabled, ...props }) {
  const theme = useTheme();
  const { fill, tone } = KINDS[kind];
  return (
    <Frame
      $fill={theme[fill] ?? 'transparent'}
      aria-label={label}
      disabled={disabled || isBusy}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={theme[tone]} aria-label="Working" />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Label variant="label" tone={tone} isCentered>
        {label}
      </Label>
    </Frame>
  );
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.gap}px;
  min-height: ${size.target}px;
  padding: ${space.hair}px ${space.gutter}px;
  border-radius: ${radius.button}px;
  background-color: ${({ $fill }) => $fill};
`;
