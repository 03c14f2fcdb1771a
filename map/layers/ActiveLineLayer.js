import useActiveLine from '../hooks/useActiveLine';
import SavedLineLayer from './SavedLineLayer';

export default function ActiveLineLayer() {
  const { kind, item } = useActiveLine();
  return <SavedLineLayer kind={kind} item={item} />;
}
