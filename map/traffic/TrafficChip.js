import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import Icon from '../../ui/components/Icon';
import IconButton from '../../ui/components/IconButton';
import Label from '../../ui/components/Label';
import { Row } from '../../ui/components/layout';
import { floating, radius, space } from '../../ui/theme';
import { trafficNote } from './trafficWords';
import useViewedTraffic from './useViewedTraffic';

/** Says what the overlay knows, and turns it off, which the picker can't where it is disabled. */
export default function TrafficChip() {
  const { settings } = useServices();
  const others = useSetting('overlays').filter((name) => name !== 'traffic');
  const { text, isWarning } = trafficNote(useViewedTraffic());
  return (
    <Frame $gap={0} $isWarning={isWarning} style={floating}>
      <Icon name="material:traffic" size={18} tone={isWarning ? 'warning' : 'accent'} />
      <Note variant="label">{text}</Note>
      <IconButton
        icon="close"
        tone="muted"
        label="Turn traffic off"
        onPress={() => settings.setState({ overlays: others })}
      />
    </Frame>
  );
}

const Frame = styled(Row)`
  align-self: flex-start;
  max-width: 100%;
  padding-left: ${space.edge}px;
  border-radius: ${radius.chip}px;
  background-color: ${({ $isWarning, theme }) => ($isWarning ? theme.warningFill : theme.card)};
`;

const Note = styled(Label)`
  flex-shrink: 1;
  padding: ${space.hair}px 0 ${space.hair}px 6px;
`;
