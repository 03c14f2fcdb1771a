import PlaceSheet from '../../places/components/PlaceSheet';
import usePlaceActions from '../hooks/usePlaceActions';

export default function HomePlaceSheet({ home, place, onClose }) {
  return <PlaceSheet place={place} {...usePlaceActions(home, place)} onClose={onClose} />;
}
