import { matchNames } from '@tarnway/core/places/bookmarkIndex';
import { MAX_QUERY_LENGTH } from '@tarnway/core/places/nameMatch';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import Button from '../../ui/components/Button';
import EmptyState from '../../ui/components/EmptyState';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import SearchField from '../../ui/components/SearchField';
import { countText, wholeText } from '../../ui/quantities';
import { readable, space } from '../../ui/theme';
import BookmarkDialog from './BookmarkDialog';
import BookmarkRow from './BookmarkRow';
import DeleteBookmarksDialog from './DeleteBookmarksDialog';

const LIST_STYLE = { paddingHorizontal: space.gutter };
const SCREENS_KEPT_DRAWN = 5;

/** BookmarkEntries under a search field. `onOpen` gets a Place. */
export default function BookmarkList({ entries, onOpen }) {
  const [text, setText] = useState('');
  const [edited, setEdited] = useState(null);
  const [unwanted, setUnwanted] = useState(null);
  const query = useDeferredValue(text.trim());
  const listed = useMemo(
    () => (query ? matchNames(entries, query) : entries).map((entry) => entry.bookmark),
    [entries, query],
  );

  const summary = (
    <Summary>
      <Label variant="secondary" tone="muted">
        {countText(listed.length, 'bookmark')}
      </Label>
      <Button
        kind="plain"
        label={listed.length === 1 ? 'Delete it' : `Delete all ${wholeText(listed.length)}`}
        onPress={() => setUnwanted(listed)}
      />
    </Summary>
  );

  return (
    <Grow style={readable}>
      <Field
        label="Search bookmarks"
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChange={setText}
      />
      <FlatList
        // A new search starts at the top.
        key={query}
        data={listed}
        renderItem={({ item }) => (
          <BookmarkRow bookmark={item} onOpen={onOpen} onEdit={setEdited} />
        )}
        windowSize={SCREENS_KEPT_DRAWN}
        contentContainerStyle={LIST_STYLE}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={listed.length > 0 ? summary : null}
        ListEmptyComponent={
          <EmptyState icon="search" title="No bookmark found" text="Try a part of its name." />
        }
      />
      {edited && <BookmarkDialog bookmark={edited} onClose={() => setEdited(null)} />}
      {unwanted && (
        <DeleteBookmarksDialog
          unwanted={unwanted}
          onDeleted={() => setText('')}
          onClose={() => setUnwanted(null)}
        />
      )}
    </Grow>
  );
}

const Field = styled(SearchField)`
  margin: ${space.gap}px ${space.gutter}px ${space.hair}px;
`;

const Summary = styled(Row)`
  justify-content: space-between;
  margin-right: -${space.edge}px;
  padding-left: ${space.hair}px;
`;
