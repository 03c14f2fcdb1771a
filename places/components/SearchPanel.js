import { MAX_QUERY_LENGTH } from '@tarnway/core/places/nameMatch';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import { Column } from '../../ui/components/layout';
import OfflineBanner from '../../ui/components/OfflineBanner';
import SearchField from '../../ui/components/SearchField';
import useBackPress from '../../ui/hooks/useBackPress';
import { color, space } from '../../ui/theme';
import usePlaceSearch from '../hooks/usePlaceSearch';
import RecentSection from './RecentSection';
import SearchResults from './SearchResults';

/**
 * Covers a MapStage while the user looks for a place. It closes itself after a pick. `Suggestions`
 * is the component that offers places before anything is typed.
 */
export default function SearchPanel({ label, Suggestions = RecentSection, onPick, onClose }) {
  const insets = useSafeAreaInsets();
  const { recentSearches } = useServices();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { status, hits, isFirstKnown } = usePlaceSearch(text);
  useBackPress(onClose);

  function handlePick(place) {
    recentSearches.add(place);
    onClose();
    onPick(place);
  }

  function handleChange(changed) {
    setText(changed);
    setIsSubmitted(false);
  }

  const pickFirst = useEffectEvent(() => {
    setIsSubmitted(false);
    if (hits.length > 0) handlePick(hits[0]);
  });

  // Enter often comes before the answer does, and must not pick a hit of an earlier text.
  useEffect(() => {
    if (isSubmitted && isFirstKnown) pickFirst();
  }, [isSubmitted, isFirstKnown]);

  return (
    <Cover $insets={insets} role="dialog" aria-label={label} aria-modal>
      {useIsFocused() && <StatusBar style="dark" />}
      <SearchField
        label={label}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        backLabel="Close search"
        autoFocus
        onChange={handleChange}
        onSubmitEditing={() => setIsSubmitted(true)}
        onBack={onClose}
      />
      <OfflineBanner
        text="Search finds only bookmarks, recent places and coordinates."
        textInArea="Places outside it are not found."
      />
      <SearchResults status={status} hits={hits} Suggestions={Suggestions} onPick={handlePick} />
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
