import { ScrollView } from 'react-native';
import EmptyState from '../../ui/components/EmptyState';
import Spinner from '../../ui/components/Spinner';
import usePlaceSearch from '../hooks/usePlaceSearch';
import PlaceRow from './PlaceRow';

const EMPTY_STATES = {
  tooShort: {
    icon: 'search',
    title: 'Find a place',
    text: 'Type at least two letters of a peak, hut, village or street.',
  },
  success: {
    icon: 'search',
    title: 'Nothing found',
    text: 'Check the spelling, or try a part of the name.',
  },
  error: { icon: 'cloud-offline-outline', title: 'No answer' },
};

export default function SearchResults({ text, onPick }) {
  const { status, hits, error } = usePlaceSearch(text);
  if (status === 'pending') return <Spinner />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
      {hits.length === 0 && <EmptyState text={error?.message} {...EMPTY_STATES[status]} />}
      {hits.map((hit) => (
        <PlaceRow key={hit.osmId} place={hit} onPress={onPick} />
      ))}
    </ScrollView>
  );
}
