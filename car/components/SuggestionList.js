import { useMemo } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import PlaceRow from '../../places/components/PlaceRow';
import useBookmarkEntries from '../../places/hooks/useBookmarkEntries';
import { placeKey } from '../../places/place';
import { useServices } from '../../services/ServicesContext';
import EmptyState from '../../ui/components/EmptyState';
import { Column } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import { space } from '../../ui/theme';
import { originOf, suggestPlaces } from '../suggestions';

const TITLES = { recents: 'Recent', bookmarks: 'Bookmarks' };

export default function SuggestionList({ onPick }) {
  const services = useServices();
  const { places: recents } = useStore(services.recentSearches.store);
  const entries = useBookmarkEntries();
  const groups = useMemo(
    () => Object.entries(suggestPlaces(recents, entries, originOf(services))),
    [recents, entries, services],
  ).filter(([, places]) => places.length > 0);

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="material:directions-car"
        title="Drive to the trailhead"
        text="Type a village, car park, street or hut. Recent places and bookmarks will appear here."
      />
    );
  }
  return (
    <Groups>
      {groups.map(([name, places]) => (
        <Section key={name} title={TITLES[name]}>
          {places.map((place) => (
            <PlaceRow key={placeKey(place)} place={place} onPress={onPick} />
          ))}
        </Section>
      ))}
    </Groups>
  );
}

const Groups = styled(Column)`
  padding: ${space.gap}px 0 ${space.section}px;
`;
