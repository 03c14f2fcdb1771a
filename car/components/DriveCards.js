import styled from 'styled-components/native';
import HazardBanner from '../../guidance/components/HazardBanner';
import ThenChip from '../../guidance/components/ThenChip';
import TurnCard from '../../guidance/components/TurnCard';
import GpsBanner from '../../map/components/GpsBanner';
import { useServices } from '../../services/ServicesContext';
import { Column } from '../../ui/components/layout';

/** The next turn, and under it one thing more: what to beware of, or else the turn after. */
export default function DriveCards({ drive: { status, outlook }, direction }) {
  const { guide } = useServices();
  return (
    <Stack>
      <TurnCard direction={direction} onRepeat={guide.repeat} />
      <GpsBanner />
      {status === 'following' && outlook.hazard ? (
        <HazardBanner outlook={outlook} />
      ) : (
        direction.after && <ThenChip {...direction.after} />
      )}
    </Stack>
  );
}

// On a short screen it gives way, so that End stays within reach.
const Stack = styled(Column)`
  flex-shrink: 1;
`;
