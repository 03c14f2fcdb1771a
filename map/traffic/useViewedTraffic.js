import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useTraffic from '../../services/useTraffic';
import { drawnBbox } from '../camera';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** The Traffic of a screenful around the remembered view. All who ask share one call. */
export default function useViewedTraffic() {
  const camera = useStore(useServices().lastView, (view) => view.camera);
  const { width, height } = useWindowDimensions();
  return useTraffic({ bbox: drawnBbox(camera, { width, height, padding: NO_PADDING }) });
}
