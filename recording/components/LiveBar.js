import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Wrap } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import { color, floating, radius, size, space } from '../../ui/theme';
import useLiveFigures from '../hooks/useLiveFigures';
import useRecorder from '../hooks/useRecorder';
import StatusLine from './StatusLine';

/** Shows on the home map while there is a recording, and leads back to it. */
export default function LiveBar({ onPress }) {
  const status = useRecorder('status');
  if (status === 'idle') return null;
  return (
    <Frame style={floating} onPress={onPress}>
      <Summary status={status} />
      <Icon name="chevron-forward" size={20} tone="muted" />
    </Frame>
  );
}

function Summary({ status }) {
  const { time, distance, hasGpsTrouble } = useLiveFigures();
  const trouble = useRecorder('hasUnstored') ? 'unstored' : hasGpsTrouble && 'noGps';
  return (
    <Spread>
      <StatusLine status={trouble || status} />
      <Label variant="title">
        {time} · {distance}
      </Label>
    </Spread>
  );
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  gap: ${space.hair}px;
  min-height: ${size.mapButton}px;
  padding: ${space.gap}px ${space.gap}px ${space.gap}px ${space.edge}px;
  border-radius: ${radius.card}px;
  background-color: ${color('card')};
`;

const Spread = styled(Wrap)`
  flex: 1;
  justify-content: space-between;
`;
