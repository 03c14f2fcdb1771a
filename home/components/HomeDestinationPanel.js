import SearchPanel from '../../places/components/SearchPanel';
import useGoThere from '../hooks/useGoThere';

export default function HomeDestinationPanel({ home, onClose }) {
  return <SearchPanel label="Where to?" onPick={useGoThere(home)} onClose={onClose} />;
}
