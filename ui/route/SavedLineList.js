import { FlatList } from 'react-native';
import { readable, space } from '../theme';
import SavedLineCard from './SavedLineCard';

const CONTENT_STYLE = { ...readable, padding: space.gutter, gap: space.gap };
const CARDS_ON_A_SCREEN = 7;
const SCREENS_KEPT_DRAWN = 7;

/** Any number of routes or tracks. Keep `onPress` steady, so that cards need no redrawing. */
export default function SavedLineList({ kind, summaries, header, empty, onPress }) {
  return (
    <FlatList
      data={summaries}
      renderItem={({ item }) => <SavedLineCard kind={kind} summary={item} onPress={onPress} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={CONTENT_STYLE}
      initialNumToRender={CARDS_ON_A_SCREEN}
      maxToRenderPerBatch={CARDS_ON_A_SCREEN}
      windowSize={SCREENS_KEPT_DRAWN}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    />
  );
}
