import { ScrollView } from 'react-native';
import EmptyState from '../../ui/components/EmptyState';
import KeyboardRoom from '../../ui/components/KeyboardRoom';
import Spinner from '../../ui/components/Spinner';
import { placeKey } from '../place';
import PlaceRow from './PlaceRow';

const WITHOUT_HITS = {
  pending: <Spinner />,
  success: (
    <EmptyState
      icon="search"
      title="Nothing found"
      text="Check the spelling, or try a part of the name."
    />
  ),
  error: (
    <EmptyState
      icon="cloud-offline-outline"
      title="Nothing on this phone"
      text="The map is searched as soon as the server answers again."
    />
  ),
};

export default function SearchResults({ status, hits, Suggestions, onPick }) {
  return (
    <KeyboardRoom>
      <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        {status === 'tooShort' && <Suggestions onPick={onPick} />}
        {hits.length === 0 && WITHOUT_HITS[status]}
        {hits.map((hit) => (
          <PlaceRow key={placeKey(hit)} place={hit} onPress={onPick} />
        ))}
      </ScrollView>
    </KeyboardRoom>
  );
}
