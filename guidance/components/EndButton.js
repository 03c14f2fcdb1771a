import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import ConfirmDialog from '../../ui/components/ConfirmDialog';

/** It asks first, since a screen that stays awake gets touched in a pocket. */
export default function EndButton({ hasArrived }) {
  const { guide } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  if (hasArrived) return <Button label="Done" onPress={guide.stop} />;
  return (
    <>
      <Button kind="danger" label="End" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title="End guidance?"
          text="There will be no more directions or off-route alerts."
          action="End guidance"
          onConfirm={guide.stop}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
