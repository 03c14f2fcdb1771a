import Banner from '../../ui/components/Banner';
import PillButton from '../../ui/components/PillButton';

const ADVICE = 'The dashed line is a direction, not a trail.';
const FAILURES = {
  offline: { icon: 'cloud-offline-outline', title: 'You’re offline, so there is no routing' },
  noWay: { icon: 'warning-outline', title: 'No mapped way leads there' },
};

export default function RerouteOffer({ isBeforeStart, rerouting, onReroute }) {
  const failure = FAILURES[rerouting];
  return (
    <>
      {failure && <Banner {...failure} text={ADVICE} />}
      <PillButton
        kind="primary"
        icon="material:alt-route"
        label={isBeforeStart ? 'Route to the start' : 'Reroute'}
        isBusy={rerouting === 'working'}
        onPress={onReroute}
      />
    </>
  );
}
