import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import useActiveLine from '../../map/hooks/useActiveLine';
import { useServices } from '../../services/ServicesContext';
import { ACTIVITY_LOOKS } from '../../ui/activityLooks';
import Icon from '../../ui/components/Icon';
import IconButton from '../../ui/components/IconButton';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import useQuantities from '../../ui/hooks/useQuantities';
import { color, floating, radius, space } from '../../ui/theme';

/** Names the line on the map. A tap opens it, and a button calls `onShow` with its box. */
export default function ActiveLineCard({ onShow }) {
  const navigation = useNavigation();
  const { activeLine } = useServices();
  const { kind, summary } = useActiveLine();
  const { distance } = useQuantities();
  if (!summary) return null;
  const { icon, label } = ACTIVITY_LOOKS[summary.activity];
  const detail = { screen: 'Detail', params: { kind, id: summary.id }, initial: false, pop: true };
  return (
    <Frame $gap={0} style={floating}>
      <Caption onPress={() => navigation.navigate('LibraryTab', detail)}>
        <Icon name={icon} tone="accent" />
        <Grow>
          <Label variant="label" numberOfLines={1}>
            {summary.name}
          </Label>
          <Label variant="secondary" tone="muted">
            {label} · {distance(summary.distanceM)}
          </Label>
        </Grow>
      </Caption>
      <IconButton
        icon="scan"
        tone="muted"
        label="Show the whole line"
        onPress={() => onShow(summary.bbox)}
      />
      <IconButton
        icon="close"
        tone="muted"
        label="Hide from the map"
        onPress={() => activeLine.setState({ id: null })}
      />
    </Frame>
  );
}

const Frame = styled(Row)`
  align-self: stretch;
  padding-right: ${space.hair}px;
  border-radius: ${radius.card}px;
  background-color: ${color('card')};
`;

const Caption = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
  padding: 10px 0 10px ${space.gutter}px;
`;
