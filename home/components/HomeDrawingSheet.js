import DrawAreaSheet from '../../places/components/DrawAreaSheet';
import { placeOfBookmark } from '../../places/place';

export default function HomeDrawingSheet({ home: { open }, corners, onClose }) {
  return (
    <DrawAreaSheet
      corners={corners}
      onChange={(changed) => open('drawing', { corners: changed })}
      onSaved={(bookmark) => open('place', { place: placeOfBookmark(bookmark) })}
      onClose={onClose}
    />
  );
}
