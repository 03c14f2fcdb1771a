import { MAX_QUERY_LENGTH } from '@tarnway/core/places/nameMatch';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Column } from '../../ui/components/layout';
import OfflineBanner from '../../ui/components/OfflineBanner';
import SearchField from '../../ui/components/SearchField';
import useBackPress from '../../ui/hooks/useBackPress';
import { color, space } from '../../ui/theme';
import SearchResults from './SearchResults';

/** Covers a MapStage while the user looks for a place. It closes itself after a pick. */
export default function SearchPanel({ label, onPick, onClose }) {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  useBackPress(onClose);

  function handlePick(place) {
    onClose();
    onPick(place);
  }

  return (
    <Cover $insets={insets} role="dialog" aria-label={label} aria-modal>
      <SearchField
        label={label}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        backLabel="Close search"
        autoFocus
        onChange={setText}
        onBack={onClose}
      />
      <OfflineBanner text="Search needs a connection." />
      <SearchResults text={text} onPick={handlePick} />
    </Cover>
  );
}

const Cover = styled(Column)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  padding-top: ${({ $insets }) => $insets.top + space.edge}px;
  padding-left: ${({ $insets }) => $insets.left + space.edge}px;
  padding-right: ${({ $insets }) => $insets.right + space.edge}px;
  background-color: ${color('page')};
`;
