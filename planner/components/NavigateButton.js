import { useNavigation } from '@react-navigation/native';
import useStartGuidance from '../../map/hooks/useStartGuidance';
import PillButton from '../../ui/components/PillButton';
import { suggestName } from '../draft';
import { routeOfPlan } from '../hooks/useSavePlan';

export default function NavigateButton({ draft, plan }) {
  const navigation = useNavigation();
  const guidance = useStartGuidance(() =>
    navigation.navigate('Guidance', undefined, { pop: true }),
  );
  const makeRoute = () => ({ name: suggestName(draft), ...routeOfPlan(draft, plan.route) });
  return (
    <>
      <PillButton
        icon="material:navigation"
        label="Navigate"
        isBusy={guidance.isStarting || !plan.isSettled}
        onPress={() => guidance.start(makeRoute)}
      />
      {guidance.dialog}
    </>
  );
}
