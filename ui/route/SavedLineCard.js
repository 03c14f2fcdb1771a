import { memo } from 'react';
import styled from 'styled-components/native';
import { dateOf } from '../../services/savedLines';
import { outlineOf } from '../../services/storage/lineCollection';
import { ACTIVITY_LOOKS } from '../activityLooks';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import Label from '../components/Label';
import { Column, Wrap } from '../components/layout';
import Touchable from '../components/Touchable';
import useQuantities from '../hooks/useQuantities';
import { dayText, durationText } from '../quantities';
import { color, ink, radius, space } from '../theme';
import LineOutline from './LineOutline';
import OfflineBadge from './OfflineBadge';
import { ascentText, climbTimeText } from './routeWords';

/** A route or track in a list, drawn from its summary alone. */
function SavedLineCard({ kind, summary, onPress }) {
  const { distance, height } = useQuantities();
  const { icon, label } = ACTIVITY_LOOKS[summary.activity];
  const isRoute = kind === 'routes';
  const figures = [
    distance(summary.distanceM),
    durationText(isRoute ? summary.estTimeS : summary.durationS),
    climbTimeText(summary),
    ascentText(summary, height),
  ];
  return (
    <Frame onPress={() => onPress(summary)}>
      <Thumbnail>
        <LineOutline line={outlineOf(summary)} color={isRoute ? ink.route : ink.track} size={64} />
      </Thumbnail>
      <Words $gap={3}>
        <Label variant="title" numberOfLines={2}>
          {summary.name}
        </Label>
        <Label variant="secondary">{figures.filter(Boolean).join(' · ')}</Label>
        <Wrap $gap={space.hair}>
          <Icon name={icon} size={15} tone="muted" />
          <Label variant="secondary" tone="muted">
            {label} · {dayText(dateOf(summary))}
          </Label>
          {summary.hasUnroutedLeg && <Badge tone="warning" label="Unrouted" />}
          {isRoute && <OfflineBadge summary={summary} />}
        </Wrap>
      </Words>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Frame>
  );
}

export default memo(SavedLineCard);

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
  padding: ${space.edge}px;
  border-radius: ${radius.card}px;
  border: 1px solid ${color('border')};
  background-color: ${color('card')};
`;

const Thumbnail = styled.View`
  border-radius: ${radius.row}px;
  background-color: ${color('page')};
`;

const Words = styled(Column)`
  flex: 1;
`;
