import PlaceSheet from '../../places/components/PlaceSheet';
import { placeOfBookmark } from '../../places/place';
import usePlaceActions from '../hooks/usePlaceActions';

/** What the search field, the chips and the dock cover. */
const CHROME = { top: 130, bottom: 80 };

export default function HomePlaceSheet({ home, place, onClose }) {
  function handleFocused(bbox) {
    onClose();
    home.mapRef.current.fit(bbox, CHROME);
  }

  return (
    <PlaceSheet
      place={place}
      {...usePlaceActions(home, place)}
      onDrawArea={() => home.open('drawing', { corners: [[place.lon, place.lat]] })}
      onFocused={handleFocused}
      onSaved={(bookmark) => home.open('place', { place: placeOfBookmark(bookmark) })}
      onClose={onClose}
    />
  );
}
