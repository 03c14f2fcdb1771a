import styled from 'styled-components/native';
import Label from '../../ui/components/Label';
import { Wrap } from '../../ui/components/layout';
import ReturnBar from '../../ui/components/ReturnBar';
import useLiveFigures from '../hooks/useLiveFigures';
import useRecorder from '../hooks/useRecorder';
import StatusLine from './StatusLine';

/** Shows on the home map while there is a recording, and leads back to it. */
export default function LiveBar({ onPress }) {
  const status = useRecorder('status');
  if (status === 'idle') return null;
  return (
    <ReturnBar onPress={onPress}>
      <Summary status={status} />
    </ReturnBar>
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

const Spread = styled(Wrap)`
  flex: 1;
  justify-content: space-between;
`;
