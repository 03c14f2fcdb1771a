import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import Banner from '../ui/components/Banner';
import Button from '../ui/components/Button';
import EmptyState from '../ui/components/EmptyState';
import Spinner from '../ui/components/Spinner';
import { countText } from '../ui/quantities';
import { space } from '../ui/theme';
import BookmarkList from './components/BookmarkList';

/** Those with the `ids`, for as long as any of them is left. */
function narrowed(entries, ids) {
  if (!entries || !ids) return entries;
  const wanted = new Set(ids);
  const left = entries.filter(({ bookmark }) => wanted.has(bookmark.id));
  return left.length > 0 ? left : entries;
}

/** All bookmarks or, with the param `ids`, those that share one pin on the map. */
export default function BookmarksScreen({ navigation, route }) {
  const { bookmarks } = useServices();
  const { status, unreadableCount } = useStore(bookmarks.store);
  const { entries } = useStore(bookmarks.index);
  const ids = route.params?.ids;
  const listed = useMemo(() => narrowed(entries, ids), [entries, ids]);
  const handleOpen = useCallback((place) => navigation.popTo('Home', { place }), [navigation]);

  if (status === 'failed') {
    return (
      <EmptyState icon="alert-circle" title="Bookmarks can’t be read" text="Nothing was deleted.">
        <Button label="Try again" onPress={bookmarks.load} />
      </EmptyState>
    );
  }
  if (!listed) return <Spinner />;
  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          icon="alert-circle"
          text={`${countText(unreadableCount, 'bookmark')} can’t be read. Nothing was deleted.`}
          style={{ margin: space.gutter }}
        />
      )}
      {listed.length > 0 ? (
        <BookmarkList entries={listed} onOpen={handleOpen} />
      ) : (
        <EmptyState
          icon="bookmark-outline"
          title="No bookmarks yet"
          text="Press and hold the map to bookmark a point, or to draw an area."
        >
          <Button label="Back to the map" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </>
  );
}
