import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import PillButton from '../../ui/components/PillButton';

export default function PlanButton({ onPress }) {
  const { planner } = useServices();
  const hasDraft = useStore(planner.draft, (draft) => draft.waypoints.length > 0);
  return (
    <PillButton
      kind="primary"
      icon="material:route"
      label={hasDraft ? 'Resume plan' : 'Plan'}
      onPress={onPress}
    />
  );
}
