import { groupPins } from '@tarnway/core/places/pinGroups';
import { useMemo } from 'react';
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

/** `onPress` gets the Place of a lone bookmark, and `onPressCluster` a list of bookmarks. */
export default function BookmarkLayer({ onPress, onPressCluster }) {
  const viewport = useViewport();
  const entries = useBookmarkEntries();
  const groups = useMemo(() => groupPins(entries, viewport, SQUARE), [entries, viewport]);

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
        onPress={() =>
          isLone ? onPress(place) : onPressCluster(group.map((entry) => entry.bookmark))
        }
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
