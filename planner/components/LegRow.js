import styled from 'styled-components/native';
import Badge from '../../ui/components/Badge';
import IconButton from '../../ui/components/IconButton';
import Label from '../../ui/components/Label';
import { Row, Wrap } from '../../ui/components/layout';
import useQuantities from '../../ui/hooks/useQuantities';
import { durationText } from '../../ui/quantities';
import { color, space } from '../../ui/theme';

/** The way between two waypoints. `leg` is missing while it is being found. */
export default function LegRow({ number, leg, isStraight, onStraighten, onInsert }) {
  const { distance, height } = useQuantities();
  const figures = leg && [
    distance(leg.distanceM),
    leg.ascentM > 0 && `↑ ${height(leg.ascentM)}`,
    durationText(leg.estTimeS),
  ];
  return (
    <Frame $gap={0} testID={`leg-${number}`}>
      <Facts $gap={space.hair}>
        <Label variant="secondary" tone="muted">
          {figures?.filter(Boolean).join(' · ')}
        </Label>
        {leg?.unrouted && <Badge tone="warning" label="Unrouted" />}
        {isStraight && <Badge label="Straight" />}
      </Facts>
      <IconButton
        icon={isStraight ? 'material:route' : 'material:straighten'}
        tone="accent"
        label={isStraight ? `Make leg ${number} follow ways` : `Make leg ${number} straight`}
        onPress={() => onStraighten(!isStraight)}
      />
      <IconButton
        icon="add-circle-outline"
        tone="accent"
        label={`Insert a waypoint into leg ${number}`}
        onPress={onInsert}
      />
    </Frame>
  );
}

const Frame = styled(Row)`
  margin-left: 22px;
  padding-left: ${space.edge}px;
  border-left-width: 2px;
  border-left-color: ${color('border')};
`;

const Facts = styled(Wrap)`
  flex: 1;
`;
