import SavedRouteLayer from '../../map/layers/SavedRouteLayer';
import useActiveLine from '../hooks/useActiveLine';

export default function ActiveLineLayer() {
  const { item } = useActiveLine();
  return item && <SavedRouteLayer route={item} />;
}
