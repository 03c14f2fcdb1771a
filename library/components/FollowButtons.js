import { useNavigation } from '@react-navigation/native';
import useStartGuidance from '../../map/hooks/useStartGuidance';
import { routeAlong } from '../../services/routeAlong';
import { routeInReverse } from '../../services/routeInReverse';
import { useServices } from '../../services/ServicesContext';
import { Wrap } from '../../ui/components/layout';
import WideButton from './WideButton';

/** Starts guidance along a saved route or track, either way round. */
export default function FollowButtons({ kind, item }) {
  const services = useServices();
  const navigation = useNavigation();
  const guidance = useStartGuidance(() =>
    navigation.navigate('MapTab', { screen: 'Guidance', pop: true }),
  );
  const forwards = () => routeAlong(services, kind, item);
  const backwards = async () => routeInReverse(services, await forwards());
  return (
    <Wrap>
      <WideButton
        label="Navigate"
        icon="material:navigation"
        isBusy={guidance.isStarting}
        onPress={() => guidance.start(forwards)}
      />
      <WideButton
        kind="secondary"
        label="In reverse"
        aria-label="Navigate in reverse"
        icon="material:u-turn-left"
        disabled={guidance.isStarting}
        onPress={() => guidance.start(backwards)}
      />
      {guidance.dialog}
    </Wrap>
  );
}
