import { TREE_HEIGHT_M } from '@tarnway/core/sky/horizon';
import Badge from '../../ui/components/Badge';
import FactRow from '../../ui/components/FactRow';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Card, Grow, Row } from '../../ui/components/layout';
import useQuantities from '../../ui/hooks/useQuantities';
import { ink } from '../../ui/theme';
import { compassText, minutesText } from '../skyWords';

const VERDICTS = {
  true: { label: 'Yes', tone: 'success' },
  false: { label: 'No' },
  null: { label: 'Unknown', tone: 'warning' },
};

function costText({ ridge, costS }, shift) {
  if (ridge.forest === null) return 'Land cover unknown';
  return ridge.forest || costS >= 30 ? `${minutesText(costS)} ${shift}` : 'No forest';
}

export default function ForestCard({ trees: { forestHill, costS, rise, set } }) {
  const { distance, height } = useQuantities();
  const renderRidge = (name, cost, shift) =>
    cost && (
      <FactRow
        label={`${name} ridge, ${distance(cost.ridge.distanceM)} ${compassText(cost.ridge.azimuth)}`}
        value={costText(cost, shift)}
      />
    );

  return (
    <Card>
      <Row accessible role="group" aria-label={`Forest on hill: ${VERDICTS[forestHill].label}`}>
        <Icon name="material:forest" size={20} color={ink.sky.crests.forest} />
        <Grow>
          <Label variant="title">Forest on hill</Label>
        </Grow>
        <Badge {...VERDICTS[forestHill]} />
      </Row>
      {renderRidge('Sunrise', rise, 'later')}
      {renderRidge('Sunset', set, 'earlier')}
      <Label variant="secondary" tone="muted">
        Mapped forest costs {minutesText(costS)} of sun on this day. The terrain times count{' '}
        {height(TREE_HEIGHT_M)} of trees on each wooded ridge, but no trees or buildings beside you.
      </Label>
    </Card>
  );
}
