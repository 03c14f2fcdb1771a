import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import Banner from '../../ui/components/Banner';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import SwitchRow from '../../ui/components/SwitchRow';
import { countText } from '../../ui/quantities';

export default function DeleteAllDialog({ onClose }) {
  const { dataOwners, eraser, recorder } = useServices();
  const isRecording = useStore(recorder.store, (state) => state.status !== 'idle');
  const published = dataOwners.find((owner) => owner.published)?.published;
  const publishedCount = published?.count() ?? 0;
  const [removesPublished, setRemovesPublished] = useState(true);
  const removing = useMutation({
    mutationFn: async () => removesPublished && publishedCount > 0 && published.remove(),
  });

  // A callback given to `mutate` is dropped once the dialog has closed, so Cancel still cancels.
  const handleConfirm = () => removing.mutate(null, { onSuccess: eraser.eraseAll });

  return (
    <ConfirmDialog
      title="Delete all data?"
      text="Your routes, tracks, bookmarks, photos, maps and settings go from this phone for good. Back up first if you may want them again."
      action="Delete all"
      isBusy={removing.isPending}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {isRecording && (
        <Banner icon="radio-button-on" text="Your unsaved recording ends, and goes too." />
      )}
      {publishedCount > 0 && (
        <SwitchRow
          label={`Remove my ${countText(publishedCount, 'published photo')}`}
          hint="What stays on the public map can’t be removed later without a backup."
          value={removesPublished}
          disabled={removing.isPending}
          onChange={setRemovesPublished}
        />
      )}
      {removing.isError && (
        <Banner
          tone="danger"
          icon="cloud-offline-outline"
          text="Not every published photo could be removed, so your data was kept. Try again when you are online."
        />
      )}
    </ConfirmDialog>
  );
}
