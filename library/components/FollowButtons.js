import { useNavigation } from '@react-navigation/native';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { trackAsRoute } from '@tarnway/core/tracks/trackLines';
import useStartGuidance from '../../map/hooks/useStartGuidance';
import { routeInReverse } from '../../services/routeInReverse';
import { useServices } from '../../services/ServicesContext';
import { Wrap } from '../../ui/components/layout';
import WideButton from './WideButton';

async function routeOf(kind, item) {
  if (kind === 'routes') return item;
  return { name: item.name, ...(await runInSlices(trackAsRoute(item.activity, item.segments))) };
}

/** Starts guidance along a saved route or track, either way round. */
export default function FollowButtons({ kind, item }) {
  const services = useServices();
  const navigation = useNavigation();
  const guidance = useStartGuidance(() =>
    navigation.navigate('MapTab', { screen: 'Guidance', pop: true }),
  );
  const forwards = () => routeOf(kind, item);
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
