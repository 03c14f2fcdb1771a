import { useQuery } from '@tanstack/react-query';
import { MIN_QUERY_LENGTH } from '@tarnway/core/places/nameMatch';
import { useDebounce } from 'use-debounce';
import { useServices } from '../../services/ServicesContext';
import { coordinatesHit, searchQuery } from '../search';
import useOwnMatches from './useOwnMatches';

const PAUSE_MS = 300;

/** Hits stay up while their question is only being lengthened or shortened, so nothing flickers. */
function isSameSearch(asked, typed) {
  return asked.length >= MIN_QUERY_LENGTH && (typed.startsWith(asked) || asked.startsWith(typed));
}

/** Answers are filed under their question, so a late one never shows for a newer text. */
function useServerHits(typed, enabled) {
  const { api, lastView } = useServices();
  const { status, data, isPlaceholderData } = useQuery({
    ...searchQuery(api, typed, lastView.getState().camera.center),
    placeholderData: (last) => (last && isSameSearch(last.asked, typed) ? last : undefined),
    enabled,
  });
  return {
    status,
    hits: data?.hits ?? [],
    isAnswered: status !== 'pending' && !isPlaceholderData,
  };
}

/**
 * Places for what the user has typed: coordinates, or bookmarks and then the server's hits.
 * `isFirstKnown` says that no answer still to come can change the first hit.
 *
 * @returns {{status: 'tooShort' | 'pending' | 'success' | 'error', hits: object[],
 *   isFirstKnown: boolean}}
 */
export default function usePlaceSearch(text) {
  const typed = text.trim();
  const [settled] = useDebounce(typed, PAUSE_MS);
  const isSettled = settled === typed;
  const spot = coordinatesHit(typed);
  const isName = !spot && typed.length >= MIN_QUERY_LENGTH;
  const { bookmarks, recents } = useOwnMatches(isSameSearch(settled, typed) ? settled : '');
  const { status, hits, isAnswered } = useServerHits(typed, isName && isSettled);

  if (spot) return { status: 'success', hits: [spot], isFirstKnown: true };
  if (!isName) return { status: 'tooShort', hits: [], isFirstKnown: true };
  return {
    status,
    hits: [...bookmarks, ...(status === 'error' ? recents : hits)],
    isFirstKnown: isSettled && (isAnswered || bookmarks.length > 0),
  };
}
