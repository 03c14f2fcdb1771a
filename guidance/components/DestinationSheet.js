import useStartGuidance from '../../map/hooks/useStartGuidance';
import { useServices } from '../../services/ServicesContext';
import useRouteLight from '../../services/useRouteLight';
import ActivityBar from '../../ui/components/ActivityBar';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import Spinner from '../../ui/components/Spinner';
import PlanSummary from '../../ui/route/PlanSummary';
import RouteFacts from '../../ui/route/RouteFacts';
import { cautionTexts } from '../../ui/route/routeWords';

/** `location` is that of `useLocate`, for as long as the user's position is unknown. */
export default function DestinationSheet(props) {
  const { place, way, activity, location, peekHeight, onActivityChange, onStarted } = props;
  const { route } = way;
  const light = useRouteLight(route, activity, useServices().drivers.now());
  const guidance = useStartGuidance(onStarted);
  const cautions = route ? cautionTexts(route, light) : [];
  const isLost = location && !location.isWaiting;
  const handleStart = () => guidance.start(() => route, { isFromHere: true });

  return (
    <Sheet
      peekHeight={peekHeight}
      title={place.name}
      subtitle={['From you', ...cautions].join(' · ')}
      action={route && <Button label="Start" isBusy={guidance.isStarting} onPress={handleStart} />}
    >
      <ActivityBar value={activity} onChange={onActivityChange} />
      {isLost && (
        <Banner icon="material:location-searching" text="Tarnway doesn’t know where you are yet.">
          <Button kind="plain" label="Find me" onPress={location.locate} />
        </Banner>
      )}
      {route ? (
        <>
          <PlanSummary plan={way} light={light} />
          <RouteFacts route={route} />
        </>
      ) : (
        !isLost && <Spinner />
      )}
      {guidance.dialog}
    </Sheet>
  );
}
