import SavedLineLayer from '../../map/layers/SavedLineLayer';
import useActiveLine from '../hooks/useActiveLine';

export default function ActiveLineLayer() {
  const { kind, item } = useActiveLine();
  return <SavedLineLayer kind={kind} item={item} />;
}
