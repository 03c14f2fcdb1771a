import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Grow } from '../../ui/components/layout';
import ReturnBar from '../../ui/components/ReturnBar';
import useQuantities from '../../ui/hooks/useQuantities';
import { space } from '../../ui/theme';
import { directionOf } from '../directions';
import useGuide from '../hooks/useGuide';

/** Shows on the home map while guidance runs, and leads back to it. */
export default function GuidanceBar({ onPress }) {
  const state = useGuide();
  const quantities = useQuantities();
  if (state.status === 'idle') return null;
  const { icon, tone, headline, text } = directionOf(state, quantities);
  return (
    <ReturnBar
      aria-label={`Back to guidance. ${headline}. ${text}`}
      onPress={() => onPress(state.route)}
    >
      <Icon name={icon} size={30} tone={tone} />
      <Words>
        <Label variant="title">{headline}</Label>
        <Label variant="secondary" tone="muted" numberOfLines={1}>
          {text}
        </Label>
      </Words>
    </ReturnBar>
  );
}

const Words = styled(Grow)`
  margin-left: ${space.gap}px;
`;
