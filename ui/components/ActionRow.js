import styled from 'styled-components/native';
import Icon from './Icon';
import Label from './Label';
import { Grow } from './layout';
import Spinner from './Spinner';
import Touchable from './Touchable';
import { size, space } from '../theme';

export default function ActionRow({ icon, label, hint, tone, isBusy, onPress }) {
  return (
    <Frame disabled={isBusy} onPress={() => onPress()}>
      <Icon name={icon} tone={tone ?? 'accent'} />
      <Grow>
        <Label variant="label" tone={tone} numberOfLines={2}>
          {label}
        </Label>
        {hint && (
          <Label variant="secondary" tone="muted">
            {hint}
          </Label>
        )}
      </Grow>
      {isBusy && <Spinner $isInline />}
    </Frame>
  );
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
  min-height: ${size.target}px;
`;
