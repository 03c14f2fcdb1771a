import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useTraffic from '../../services/useTraffic';
import { drawnBbox, NO_PADDING } from '../camera';

/** The Traffic of a screenful around the remembered view. All who ask share one call. */
export default function useViewedTraffic() {
  const camera = useStore(useServices().lastView, (view) => view.camera);
  const { width, height } = useWindowDimensions();
  return useTraffic({ bbox: drawnBbox(camera, { width, height, padding: NO_PADDING }) });
}
