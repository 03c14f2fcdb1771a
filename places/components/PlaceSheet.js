import { useMutation } from '@tanstack/react-query';
import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import { Column } from '../../ui/components/layout';
import Sheet from '../../ui/components/Sheet';
import useQuantities from '../../ui/hooks/useQuantities';
import useBookmarkActions from '../hooks/useBookmarkActions';
import useHeight from '../hooks/useHeight';
import usePoiOf from '../hooks/usePoiOf';
import { isArea, NAMELESS, placeDetails } from '../place';
import ActionGrid from './ActionGrid';
import CoordinatesRow from './CoordinatesRow';
import PoiNotes from './PoiNotes';
import ShapeChips from './ShapeChips';

const FOCUS = { label: 'Focus', icon: 'material:center-focus-strong' };

/**
 * The sheet of any Place: a point of interest, a search hit, a bookmark or a pressed point.
 * `actions` are other features' PlaceActions. `onFocused` gets the box of a shape put in focus,
 * and `onSaved` a bookmark that was made or edited here.
 */
export default function PlaceSheet(props) {
  const { actions, onNavigate, onDrawArea, onFocused, onSaved, onClose } = props;
  const { shapeFocus, notices } = useServices();
  const quantities = useQuantities();
  const place = { ...props.place, ele: useHeight(props.place) };
  const poi = usePoiOf(place);
  const bookmarking = useBookmarkActions(place, { onSaved, onDeleted: onClose });
  const focusing = useMutation({
    mutationFn: (shapeId) => shapeFocus.focusLayerShape(shapeId),
    onError: (error) => notices.warn(`The shape could not be loaded. ${error.message}`),
  });
  const focusShape = (shapeId) => focusing.mutate(shapeId, { onSuccess: (box) => onFocused(box) });
  const isBarePoint = !place.osmId && !place.bookmark;

  function focusArea() {
    shapeFocus.focusBookmark(place.bookmark.id);
    onFocused(bboxOfLine(place.bookmark.coords));
  }

  function areaAction() {
    if (isArea(place)) return { ...FOCUS, onPress: focusArea };
    if (place.shapeId) return { ...FOCUS, onPress: () => focusShape(place.shapeId) };
    return { label: 'Draw an area', icon: 'material:polyline', onPress: onDrawArea };
  }

  return (
    <>
      <Sheet
        title={isBarePoint ? NAMELESS : place.name}
        subtitle={
          isBarePoint ? `Height ${quantities.height(place.ele)}` : placeDetails(place, quantities)
        }
        action={<Button label="Navigate" onPress={() => onNavigate()} />}
        onClose={onClose}
      >
        <Column>
          {poi && <PoiNotes poi={poi} />}
          <CoordinatesRow place={place} />
          <ActionGrid actions={[...actions, areaAction(), ...bookmarking.actions]} />
          {isBarePoint && <ShapeChips place={place} onPick={focusShape} />}
        </Column>
      </Sheet>
      {bookmarking.dialog}
    </>
  );
}
