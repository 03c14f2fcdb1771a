import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import EmptyState from '../../ui/components/EmptyState';
import Label from '../../ui/components/Label';
import { Row } from '../../ui/components/layout';
import { space } from '../../ui/theme';
import { placeKey } from '../place';
import PlaceRow from './PlaceRow';

export default function RecentSection({ onPick }) {
  const { recentSearches } = useServices();
  const { places } = useStore(recentSearches.store);
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Find a place"
        text="Type at least two letters of a peak, hut, street or bookmark, or paste coordinates."
      />
    );
  }
  return (
    <>
      <Heading>
        <Label variant="title" role="heading">
          Recent
        </Label>
        <Button
          kind="plain"
          label="Clear"
          aria-label="Clear recent searches"
          onPress={recentSearches.clear}
        />
      </Heading>
      {places.map((place) => (
        <PlaceRow key={placeKey(place)} place={place} onPress={onPick} />
      ))}
    </>
  );
}

const Heading = styled(Row)`
  justify-content: space-between;
  padding-left: ${space.hair}px;
`;
