import { useState } from 'react';
import { dateOf } from '../../services/savedLines';
import { ACTIVITY_LOOKS } from '../../ui/activityLooks';
import Badge from '../../ui/components/Badge';
import Chip from '../../ui/components/Chip';
import Label from '../../ui/components/Label';
import { Column, Wrap } from '../../ui/components/layout';
import { dayText } from '../../ui/quantities';
import { cautionTexts } from '../../ui/route/routeWords';
import ActivityDialog from './ActivityDialog';

const SOURCES = { recorded: 'Recorded', imported: 'Imported' };

/** The activity is changed right here, since an import that names none comes in as a hike. */
export default function DetailHeading({ kind, summary, item }) {
  const [isChanging, setIsChanging] = useState(false);
  const { icon, label } = ACTIVITY_LOOKS[summary.activity];
  const cautions = item ? cautionTexts(item).join(' · ') : '';
  return (
    <Column>
      <Label variant="screen" role="heading" numberOfLines={3}>
        {summary.name}
      </Label>
      <Wrap>
        <Chip
          role="button"
          icon={icon}
          label={label}
          aria-label={`${label}: change activity`}
          opensChoices
          disabled={!item}
          onPress={() => setIsChanging(true)}
        />
        <Label tone="muted">{dayText(dateOf(summary))}</Label>
        {summary.source && <Badge label={SOURCES[summary.source]} />}
        {cautions !== '' && (
          <Badge tone={item.warnings?.length > 0 ? 'warning' : 'accent'} label={cautions} />
        )}
      </Wrap>
      {isChanging && (
        <ActivityDialog kind={kind} summary={summary} onClose={() => setIsChanging(false)} />
      )}
    </Column>
  );
}
