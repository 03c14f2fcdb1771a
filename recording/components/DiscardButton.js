import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import ConfirmDialog from '../../ui/components/ConfirmDialog';

export default function DiscardButton({ disabled }) {
  const { recorder, notices } = useServices();
  const [isAsking, setIsAsking] = useState(false);

  function handleConfirm() {
    setIsAsking(false);
    recorder.discard().catch(() => notices.warn('It could not be discarded. Try again.'));
  }

  return (
    <>
      <Button
        kind="danger"
        icon="trash-outline"
        label="Discard"
        disabled={disabled}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Discard this recording?"
          text="It will be deleted, and can’t be brought back."
          action="Discard recording"
          onConfirm={handleConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
