import { useQuery } from '@tanstack/react-query';
import { MIN_QUERY_LENGTH } from '@tarnway/core/places/nameMatch';
import { useDebounce } from 'use-debounce';
import { useServices } from '../../services/ServicesContext';

const PAUSE_MS = 300;

/**
 * Places for what the user has typed. Answers are filed under their question, so a late one never
 * shows for a newer text.
 *
 * @returns {{status: 'tooShort' | 'pending' | 'success' | 'error', hits: object[], error: Error}}
 */
export default function usePlaceSearch(text) {
  const { api, lastView } = useServices();
  const typed = text.trim();
  const [settled] = useDebounce(typed, PAUSE_MS);
  const isLongEnough = typed.length >= MIN_QUERY_LENGTH;
  const { center } = lastView.getState().camera;
  const near = `${center.lon.toFixed(3)},${center.lat.toFixed(3)}`;
  const { status, data, error } = useQuery({
    queryKey: ['search', typed, near],
    queryFn: ({ signal }) => api.get('/search', { params: { q: typed, near }, signal }),
    enabled: isLongEnough && settled === typed,
  });
  return { status: isLongEnough ? status : 'tooShort', hits: data ?? [], error };
}
