import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import useActiveLine from '../../map/hooks/useActiveLine';
import useStartGuidance from '../../map/hooks/useStartGuidance';
import { routeAlong } from '../../services/routeAlong';
import { useServices } from '../../services/ServicesContext';
import useIsGuiding from '../../services/useIsGuiding';
import { ACTIVITY_LOOKS } from '../../ui/activityLooks';
import IconButton from '../../ui/components/IconButton';
import Label from '../../ui/components/Label';
import { Row } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import useQuantities from '../../ui/hooks/useQuantities';
import { color, floating, radius, space } from '../../ui/theme';

/**
 * Names the line on the map, until the GuidanceBar needs its room. A tap opens the line, one button
 * follows it, and one calls `onShow` with its box.
 */
export default function ActiveLineCard({ onShow }) {
  const navigation = useNavigation();
  const services = useServices();
  const { kind, summary, item } = useActiveLine();
  const { distance } = useQuantities();
  const guidance = useStartGuidance(() => navigation.navigate('Guidance'));
  if (useIsGuiding() || !summary) return null;
  const { label } = ACTIVITY_LOOKS[summary.activity];
  const detail = { screen: 'Detail', params: { kind, id: summary.id }, initial: false, pop: true };
  return (
    <Frame $gap={0} style={floating}>
      <Caption onPress={() => navigation.navigate('LibraryTab', detail)}>
        <Label variant="label" numberOfLines={1}>
          {summary.name}
        </Label>
        <Label variant="secondary" tone="muted">
          {label} · {distance(summary.distanceM)}
        </Label>
      </Caption>
      {item?.distanceM > 0 && (
        <IconButton
          icon="material:navigation"
          tone="accent"
          label="Navigate along it"
          disabled={guidance.isStarting}
          onPress={() => guidance.start(() => routeAlong(services, kind, item))}
        />
      )}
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
        onPress={() => services.activeLine.setState({ id: null })}
      />
      {guidance.dialog}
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
  padding: 10px 0 10px ${space.gutter}px;
`;
