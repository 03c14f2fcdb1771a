import { groupPins, pinZoom } from '@tarnway/core/places/pinGroups';
import { useMemo } from 'react';
import { MAX_ZOOM } from '../../map/camera';
import useViewport from '../../map/hooks/useViewport';
import PlacePinLayer from '../../map/layers/PlacePinLayer';
import { STACKING } from '../../map/stacking';
import { placeIcon } from '../../ui/placeLooks';
import { countText } from '../../ui/quantities';
import PinDisc from '../components/PinDisc';
import useBookmarkEntries from '../hooks/useBookmarkEntries';
import { placeOfBookmark } from '../place';
import BookmarkAreasLayer from './BookmarkAreasLayer';

/** About thirty pins on a phone's screen, however many bookmarks there are. */
const SQUARE = 96;
const ZOOM_STEP = 2;

/**
 * `onPress` gets the Place of a lone bookmark. A shared pin calls `onZoom` with a closer camera or,
 * when there is none, `onPressPile` with all its Places.
 */
export default function BookmarkLayer({ onPress, onZoom, onPressPile }) {
  const viewport = useViewport();
  const entries = useBookmarkEntries();
  const groups = useMemo(() => groupPins(entries, viewport, SQUARE), [entries, viewport]);

  function handlePress(group) {
    const places = group.map((entry) => placeOfBookmark(entry.bookmark));
    const [{ lat, lon }] = places;
    const zoom = pinZoom(viewport.camera);
    if (places.length === 1) onPress(places[0]);
    else if (zoom >= MAX_ZOOM) onPressPile(places);
    else onZoom({ center: { lat, lon }, zoom: Math.min(zoom + ZOOM_STEP, MAX_ZOOM) });
  }

  function renderGroup(group) {
    const place = placeOfBookmark(group[0].bookmark);
    const { id, color } = place.bookmark;
    const isLone = group.length === 1;
    return (
      <PlacePinLayer
        key={id}
        place={place}
        label={isLone ? `Bookmark ${place.name}` : countText(group.length, 'bookmark')}
        look={`${color} ${group.length}`}
        zIndex={STACKING.bookmarkPin}
        onPress={() => handlePress(group)}
      >
        <PinDisc icon={isLone && placeIcon(place)} text={group.length} color={color} />
      </PlacePinLayer>
    );
  }

  return (
    <>
      <BookmarkAreasLayer />
      {groups.map(renderGroup)}
    </>
  );
}
