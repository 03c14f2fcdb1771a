import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import NoteRow from '../../ui/components/NoteRow';
import { heldText } from '../areaWords';

const LOOKS = {
  checking: { icon: 'hourglass-outline', title: 'Checking its files…' },
  sound: { icon: 'checkmark-circle', tone: 'success', title: 'Checked and ready for offline use' },
  damaged: { icon: 'alert-circle', tone: 'danger', title: 'Damaged' },
};

/** Reads all of a held area each time it is looked at, so that "ready" is known and not assumed. */
export default function ReadinessRow({ area: { id, held, isDamaged } }) {
  const { areas } = useServices();
  const { data: isSound, isPending } = useQuery({
    queryKey: ['areaCheck', id, held.savedAt],
    queryFn: ({ signal }) => areas.check(id, signal),
    gcTime: 0,
  });
  const verdict = isSound && !isDamaged ? 'sound' : 'damaged';
  return <NoteRow {...LOOKS[isPending ? 'checking' : verdict]} text={heldText(held)} />;
}
