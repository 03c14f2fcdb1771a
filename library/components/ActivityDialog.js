import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import ActivityBar from '../../ui/components/ActivityBar';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import { changeActivity } from '../edits';
import NotSavedBanner from '../../ui/components/NotSavedBanner';

const ROUTE_NOTE =
  'The estimated time follows. The line stays, so it may use ways that don’t suit the new activity.';

export default function ActivityDialog({ kind, summary, onClose }) {
  const services = useServices();
  const [activity, setActivity] = useState(summary.activity);
  const saving = useMutation({
    mutationFn: () => changeActivity(services, kind, summary.id, activity),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title="Change activity"
      text={kind === 'routes' && ROUTE_NOTE}
      kind="primary"
      action="Save"
      isBusy={saving.isPending}
      onConfirm={activity === summary.activity ? onClose : () => saving.mutate()}
      onClose={onClose}
    >
      <ActivityBar value={activity} onChange={setActivity} />
      {saving.isError && <NotSavedBanner />}
    </ConfirmDialog>
  );
}
