import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import BookmarkDialog from '../components/BookmarkDialog';
import DeleteBookmarksDialog from '../components/DeleteBookmarksDialog';

function bookmarkAt({ name = 'My place', lat, lon, ele }) {
  return { name, shape: 'point', coords: [ele == null ? [lon, lat] : [lon, lat, ele]] };
}

/** A sheet's `actions` to bookmark a Place, or to edit and delete its bookmark. Render `dialog`. */
export default function useBookmarkActions(place, { onSaved, onDeleted }) {
  const [asking, setAsking] = useState(null);
  const ask = (question) => () => setAsking(question);
  const { bookmark } = place;
  const { records } = useStore(useServices().bookmarks.store);
  const isDeleted = bookmark && !records.has(bookmark.id);

  // The bookmark may also be deleted on another screen.
  useEffect(() => {
    if (isDeleted) onDeleted();
  }, [isDeleted, onDeleted]);

  const dialogs = {
    save: (
      <BookmarkDialog
        bookmark={bookmark ?? bookmarkAt(place)}
        onSaved={onSaved}
        onClose={ask(null)}
      />
    ),
    delete: <DeleteBookmarksDialog unwanted={[bookmark]} onClose={ask(null)} />,
  };
  const actions = bookmark
    ? [
        { label: 'Edit', icon: 'create-outline', onPress: ask('save') },
        { label: 'Delete', icon: 'trash-outline', tone: 'danger', onPress: ask('delete') },
      ]
    : [{ label: 'Bookmark', icon: 'bookmark-outline', onPress: ask('save') }];
  return { actions, dialog: dialogs[asking] };
}
