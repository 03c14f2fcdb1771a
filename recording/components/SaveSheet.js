import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import AboveKeyboard from '../../ui/components/AboveKeyboard';
import ActivityBar from '../../ui/components/ActivityBar';
import Button from '../../ui/components/Button';
import FigureRow from '../../ui/components/FigureRow';
import NotSavedBanner from '../../ui/components/NotSavedBanner';
import Sheet from '../../ui/components/Sheet';
import TextField from '../../ui/components/TextField';
import useQuantities from '../../ui/hooks/useQuantities';
import { durationText } from '../../ui/quantities';
import useTrackForm from '../hooks/useTrackForm';
import DiscardButton from './DiscardButton';

/** It stays mounted while closed, so that a typed name is still there at the next Stop. */
export default function SaveSheet({ isOpen, figures, onSaved, onClose }) {
  const { recorder } = useServices();
  const { distance, height } = useQuantities();
  const { field, withName, activity, chooseActivity } = useTrackForm(figures.startedAt);
  const saving = useMutation({ mutationFn: recorder.save, onSuccess: onSaved });
  const handleSave = withName((name) => !saving.isPending && saving.mutate({ name, activity }));
  if (!isOpen) return null;

  return (
    <AboveKeyboard>
      <Sheet
        title="Save this track"
        action={<Button label="Save" isBusy={saving.isPending} onPress={handleSave} />}
        onClose={onClose}
      >
        {saving.isError && <NotSavedBanner kept="track" />}
        <TextField {...field} />
        <ActivityBar value={activity} onChange={chooseActivity} />
        <FigureRow
          figures={[
            { label: 'Distance', value: distance(figures.distanceM) },
            { label: 'Elapsed', value: durationText(figures.durationS) },
            { label: 'Moving', value: durationText(figures.movingS) },
            { label: 'Ascent', value: height(figures.ascentM) },
          ]}
        />
        <DiscardButton disabled={saving.isPending} />
      </Sheet>
    </AboveKeyboard>
  );
}
