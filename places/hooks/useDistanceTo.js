import { placeGapM } from '@tarnway/core/geo/distance';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** How far a place is from the user or, with no position, from the middle of the map. */
export default function useDistanceTo(place) {
  const { position, lastView } = useServices();
  const [origin] = useState(
    () => position.store.getState().fix ?? lastView.getState().camera.center,
  );
  return placeGapM(origin, place);
}
