import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import ActionRow from '../../ui/components/ActionRow';
import ConfirmDialog from '../../ui/components/ConfirmDialog';

const REPLACES_DRAFT = 'The planner holds a plan that you have not saved. This route replaces it.';
const NOT_PLANNED_HERE =
  'This route was not planned here. At your first change, the planner finds its own way between the waypoints. The saved route stays until you replace it.';

/** Opens a route in the planner, after a word of warning where something could be lost. */
export default function EditRouteRow({ route }) {
  const navigation = useNavigation();
  const { planner } = useServices();
  const [warning, setWarning] = useState(null);

  function openPlanner() {
    setWarning(null);
    planner.openRoute(route);
    navigation.navigate('MapTab', { screen: 'Planner', params: { bbox: route.bbox }, pop: true });
  }

  function handlePress() {
    const warnings = [
      planner.holdsOtherPlan(route) && REPLACES_DRAFT,
      !route.legs && NOT_PLANNED_HERE,
    ].filter(Boolean);
    if (warnings.length > 0) setWarning(warnings.join('\n\n'));
    else openPlanner();
  }

  return (
    <>
      <ActionRow icon="material:route" label="Edit in the planner" onPress={handlePress} />
      {warning && (
        <ConfirmDialog
          title="Edit this route?"
          text={warning}
          kind="primary"
          action="Edit route"
          onConfirm={openPlanner}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
