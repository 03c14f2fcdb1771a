import SearchPanel from '../../places/components/SearchPanel';
import useOpenPlace from '../hooks/useOpenPlace';

export const SEARCH_LABEL = 'Search peaks, huts, places';

export default function HomeSearchPanel({ home, onClose }) {
  const { goTo } = useOpenPlace(home);
  return <SearchPanel label={SEARCH_LABEL} onPick={goTo} onClose={onClose} />;
}
