/* global require */
import { useQuery } from '@tanstack/react-query';
import NoteRow from '../../ui/components/NoteRow';

const REFRESH_MS = 30_000;

function headline(state) {
  if (!state) return { title: 'Opening hours' };
  const [now, next, tone] = state.isOpen
    ? ['Open now', 'closes', 'success']
    : ['Closed now', 'opens', 'danger'];
  return { title: state.until ? `${now} · ${next} ${state.until}` : now, tone };
}

export default function HoursRow({ poi }) {
  const rules = poi.tags.opening_hours;
  const { data } = useQuery({
    queryKey: ['openingHours', poi.osmId, rules],
    // Required here, so that 2 MB of holidays and borders do not slow the app's start.
    queryFn: () => require('../openingHours').openingState(rules, poi, new Date()),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  const text = data?.ignoresHolidays ? `${rules}\nIt may differ on a public holiday (PH).` : rules;
  return <NoteRow icon="time-outline" {...headline(data)} text={text} />;
}
