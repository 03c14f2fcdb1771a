import { Switch } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { size, space } from '../theme';
import Icon from './Icon';
import Label from './Label';
import { Grow } from './layout';

/** A setting that is on or off. The whole row toggles it. */
export default function SwitchRow({ label, hint, icon, value, onChange, disabled }) {
  const theme = useTheme();
  return (
    <Frame>
      <Caption
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <Grow>
          <Label tone={disabled ? 'muted' : 'text'}>{label}</Label>
          {hint && (
            <Label variant="secondary" tone="muted">
              {hint}
            </Label>
          )}
        </Grow>
      </Caption>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: theme.outline, true: theme.primary }}
        thumbColor={theme.onPrimary}
        activeThumbColor={theme.onPrimary}
      />
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
`;

const Caption = styled.Pressable`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
  min-height: ${size.target}px;
  padding: ${space.hair}px ${space.edge}px ${space.hair}px 0;
`;
