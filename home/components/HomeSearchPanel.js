import SearchPanel from '../../places/components/SearchPanel';

export const SEARCH_LABEL = 'Search peaks, huts, places';

export default function HomeSearchPanel({ home, onClose }) {
  function handlePick(place) {
    home.open('place', { place });
    home.mapRef.current.show(place);
  }

  return <SearchPanel label={SEARCH_LABEL} onPick={handlePick} onClose={onClose} />;
}
