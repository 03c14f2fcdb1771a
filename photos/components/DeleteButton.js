import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import useOffline from '../../services/useOffline';
import Button from '../../ui/components/Button';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import FaultLabel from './FaultLabel';

function consequence({ remoteId }, isOffline) {
  if (!remoteId) return 'It won’t be uploaded.';
  return isOffline
    ? 'It leaves everyone’s map once you’re back online.'
    : 'It leaves everyone’s map.';
}

export default function DeleteButton({ photo, onDeleted }) {
  const { ownPhotos } = useServices();
  const isOffline = useOffline();
  const [isAsking, setIsAsking] = useState(false);
  const deleting = useMutation({
    mutationFn: () => ownPhotos.remove(photo.id),
    onSuccess: onDeleted,
  });
  return (
    <>
      <Button kind="danger" icon="trash-outline" label="Delete" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title="Delete this photo?"
          text={`${consequence(photo, isOffline)} This can’t be undone.`}
          action="Delete photo"
          isBusy={deleting.isPending}
          onConfirm={() => deleting.mutate()}
          onClose={() => setIsAsking(false)}
        >
          <FaultLabel text={deleting.isError && 'It was not deleted. Is the phone full?'} />
        </ConfirmDialog>
      )}
    </>
  );
}
