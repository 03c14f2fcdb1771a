import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from '../../ui/components/ConfirmDialog';

/** While it `isOn`, any way of leaving the screen asks first. */
export default function DiscardGuard({ isOn }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isOn, ({ data }) => setLeaving(data.action));

  function handleDiscard() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  return (
    leaving && (
      <ConfirmDialog
        title="Discard this upload?"
        text="What you entered is lost, and so is a photo that you just took."
        action="Discard"
        onConfirm={handleDiscard}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
