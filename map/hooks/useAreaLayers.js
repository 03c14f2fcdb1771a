import { areasAt, useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';

/** The layers that downloaded areas hold at a place, while the app is offline. */
export default function useAreaLayers(place) {
  const areas = useHeldAreas();
  return useOffline() && place ? areasAt(areas, place).flatMap(({ layers }) => layers) : [];
}
