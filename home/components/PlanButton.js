import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import DockButton from '../../ui/components/DockButton';

export default function PlanButton({ onPress }) {
  const { planner } = useServices();
  const hasDraft = useStore(planner.draft, (draft) => draft.waypoints.length > 0);
  return (
    <DockButton
      isPrimary
      icon="material:route"
      label={hasDraft ? 'Resume plan' : 'Plan'}
      onPress={onPress}
    />
  );
}
