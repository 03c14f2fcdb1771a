import styled from 'styled-components/native';
import Badge from '../../ui/components/Badge';
import Label from '../../ui/components/Label';
import { Row, Wrap } from '../../ui/components/layout';
import useQuantities from '../../ui/hooks/useQuantities';
import { durationText } from '../../ui/quantities';
import { ascentText } from '../../ui/route/routeWords';
import { color, space } from '../../ui/theme';
import LegButtons from './LegButtons';

/** The way between two waypoints. `leg` is missing while it is being found. */
export default function LegRow({ index, leg, isStraight, onStraighten, onInsert }) {
  const { distance, height } = useQuantities();
  const figures = leg && [
    distance(leg.distanceM),
    ascentText(leg, height),
    durationText(leg.estTimeS),
  ];
  return (
    <Frame $gap={0} testID={`leg-${index + 1}`}>
      <Facts $gap={space.hair}>
        <Label variant="secondary" tone="muted">
          {figures?.filter(Boolean).join(' · ')}
        </Label>
        {leg?.unrouted && <Badge tone="warning" label="Unrouted" />}
        {isStraight && <Badge label="Straight" />}
      </Facts>
      <LegButtons
        index={index}
        isStraight={isStraight}
        onStraighten={onStraighten}
        onInsert={onInsert}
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
