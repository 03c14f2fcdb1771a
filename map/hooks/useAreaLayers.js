import { cellsMeeting } from '@tarnway/core/areas/cells';
import { useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';
import useViewport from './useViewport';

/** The list of layers of each downloaded area that is in view, while the app is offline. */
export default function useAreaLayers() {
  const areas = useHeldAreas();
  const { bbox } = useViewport();
  const isInView = ({ cells }) => cellsMeeting(cells, bbox).length > 0;
  return useOffline() ? areas.filter(isInView).map(({ layers }) => layers) : [];
}
