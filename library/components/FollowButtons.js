import { useNavigation } from '@react-navigation/native';
import { reverseRoute } from '@tarnway/core/following/reverseRoute';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { trackAsRoute } from '@tarnway/core/tracks/trackLines';
import useStartGuidance from '../../map/hooks/useStartGuidance';
import { Wrap } from '../../ui/components/layout';
import WideButton from './WideButton';

function* routeToFollow(kind, item, isReversed) {
  const route =
    kind === 'routes'
      ? item
      : { name: item.name, ...(yield* trackAsRoute(item.activity, item.segments)) };
  return isReversed ? yield* reverseRoute(route) : route;
}

/** Starts guidance along a saved route or track, either way round. */
export default function FollowButtons({ kind, item }) {
  const navigation = useNavigation();
  const guidance = useStartGuidance(() =>
    navigation.navigate('MapTab', { screen: 'Guidance', pop: true }),
  );
  const follow = (isReversed) => () =>
    guidance.start(() => runInSlices(routeToFollow(kind, item, isReversed)));
  return (
    <Wrap>
      <WideButton
        label="Navigate"
        icon="material:navigation"
        isBusy={guidance.isStarting}
        onPress={follow(false)}
      />
      <WideButton
        kind="secondary"
        label="In reverse"
        aria-label="Navigate in reverse"
        icon="material:u-turn-left"
        disabled={guidance.isStarting}
        onPress={follow(true)}
      />
      {guidance.dialog}
    </Wrap>
  );
}
