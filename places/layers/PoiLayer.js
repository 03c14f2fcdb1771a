import { useSetting } from '../../services/settings';
import PoiPinsLayer from './PoiPinsLayer';

/**
 * Points of interest, while their overlay is on or a `filter` (from usePoiFilter) asks for some.
 * `onPress` gets a Place.
 */
export default function PoiLayer({ filter, onPress }) {
  const isOn = useSetting('overlays').includes('pois');
  if (!isOn && !filter?.category) return null;
  return <PoiPinsLayer category={filter?.category} onPress={onPress} onNone={filter?.setWhyNone} />;
}
