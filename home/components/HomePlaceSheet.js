import PlaceSheet from '../../places/components/PlaceSheet';
import { placeOfBookmark } from '../../places/place';
import { CLEAR_OF_CHROME } from '../clearance';
import usePlaceActions from '../hooks/usePlaceActions';

export default function HomePlaceSheet({ home, place, onClose }) {
  const { dialog, ...actionProps } = usePlaceActions(home, place);

  function handleFocused(bbox) {
    onClose();
    home.mapRef.current.fit(bbox, CLEAR_OF_CHROME);
  }

  return (
    <>
      <PlaceSheet
        place={place}
        {...actionProps}
        onDrawArea={() => home.open('drawing', { corners: [[place.lon, place.lat]] })}
        onFocused={handleFocused}
        onSaved={(bookmark) => home.open('place', { place: placeOfBookmark(bookmark) })}
        onClose={onClose}
      />
      {dialog}
    </>
  );
}
