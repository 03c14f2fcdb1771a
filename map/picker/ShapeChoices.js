import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import Chip from '../../ui/components/Chip';
import IconButton from '../../ui/components/IconButton';
import Label from '../../ui/components/Label';
import { Wrap } from '../../ui/components/layout';
import ShortList from '../../ui/components/ShortList';
import useFocusedShape from '../hooks/useFocusedShape';

function useBookmarkedAreas() {
  const records = useStore(useServices().bookmarks.store, (state) => state.records);
  return useMemo(
    () =>
      [...records.values()]
        .filter((bookmark) => bookmark.shape === 'polygon')
        .sort((a, b) => a.name.localeCompare(b.name)),
    [records],
  );
}

/** The shape in focus, and the bookmarked areas that could take its place. */
export default function ShapeChoices({ onShow }) {
  const { shapeFocus } = useServices();
  const shape = useFocusedShape();
  const others = useBookmarkedAreas().filter(({ id }) => id !== shape?.id);
  const renderArea = ({ id, name }) => (
    <Chip
      key={id}
      role="button"
      icon="bookmark-outline"
      label={name}
      aria-label={`Focus on ${name}`}
      style={WITHIN_ROW}
      onPress={() => shapeFocus.focusBookmark(id)}
    />
  );
  return (
    <>
      {shape ? (
        <Banner tone="accent" icon="scan-outline" title={shape.name}>
          <Button kind="plain" label="Show" onPress={() => onShow(shape.bbox)} />
          <IconButton icon="close" label="Clear the focus" onPress={shapeFocus.clear} />
        </Banner>
      ) : (
        <Label variant="secondary" tone="muted">
          {others.length > 0 ? 'Choose one of your areas, or hold' : 'No shape yet. Hold'} a finger
          on the map to pick a lake, forest or municipality, or to draw an area.
        </Label>
      )}
      {others.length > 0 && (
        <Wrap $gap={6}>
          <ShortList items={others} renderItem={renderArea} />
        </Wrap>
      )}
    </>
  );
}

const WITHIN_ROW = { maxWidth: '100%' };
