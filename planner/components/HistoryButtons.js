import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import RoundButton from '../../ui/components/RoundButton';

export default function HistoryButtons() {
  const { planner } = useServices();
  const { past, future } = useStore(planner.history);
  // Undo lies lower, so that it stays under the thumb when Redo appears.
  return (
    <>
      {future.length > 0 && (
        <RoundButton icon="material:redo" label="Redo" onPress={planner.redo} />
      )}
      {past.length + future.length > 0 && (
        <RoundButton
          icon="material:undo"
          label="Undo"
          disabled={past.length === 0}
          onPress={planner.undo}
        />
      )}
    </>
  );
}
