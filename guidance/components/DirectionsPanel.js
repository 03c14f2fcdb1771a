import { useStore } from 'zustand';
import GpsBanner from '../../map/components/GpsBanner';
import MapChrome from '../../map/components/MapChrome';
import { useServices } from '../../services/ServicesContext';
import useQuantities from '../../ui/hooks/useQuantities';
import { directionOf } from '../directions';
import AreaOffer from './AreaOffer';
import HazardBanner from './HazardBanner';
import RerouteOffer from './RerouteOffer';
import ThenChip from './ThenChip';
import TurnCard from './TurnCard';

/** The turn card, and all that hangs under it. */
export default function DirectionsPanel({ state }) {
  const { guide, areaOffer } = useServices();
  const offersArea = useStore(areaOffer, (offer) => offer.isDue);
  const { status, outlook, rerouting } = state;
  const direction = directionOf(state, useQuantities());
  return (
    <MapChrome>
      <TurnCard direction={direction} onRepeat={guide.repeat} />
      {direction.after && <ThenChip {...direction.after} />}
      {status === 'following' && <HazardBanner outlook={outlook} />}
      {status !== 'arrived' && <GpsBanner />}
      {outlook.wayBack && (
        <RerouteOffer
          isBeforeStart={outlook.isBeforeStart}
          rerouting={rerouting}
          onReroute={guide.reroute}
        />
      )}
      {offersArea && status !== 'arrived' && <AreaOffer route={state.route} />}
    </MapChrome>
  );
}
