import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Grow } from '../../ui/components/layout';
import Spinner from '../../ui/components/Spinner';
import Touchable from '../../ui/components/Touchable';
import { size, space } from '../../ui/theme';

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
