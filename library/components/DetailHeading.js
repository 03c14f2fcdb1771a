import { dateOf } from '../../services/savedLines';
import { ACTIVITY_LOOKS } from '../../ui/activityLooks';
import Badge from '../../ui/components/Badge';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Column, Wrap } from '../../ui/components/layout';
import { dayText } from '../../ui/quantities';
import { space } from '../../ui/theme';

const SOURCES = { recorded: 'Recorded', imported: 'Imported' };

export default function DetailHeading({ summary }) {
  const { icon, label } = ACTIVITY_LOOKS[summary.activity];
  return (
    <Column $gap={space.hair}>
      <Label variant="screen" role="heading" numberOfLines={3}>
        {summary.name}
      </Label>
      <Wrap $gap={6}>
        <Icon name={icon} size={18} tone="muted" />
        <Label tone="muted">
          {label} · {dayText(dateOf(summary))}
        </Label>
        {summary.source && <Badge label={SOURCES[summary.source]} />}
      </Wrap>
    </Column>
  );
}
