import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@tarnway/core/places/nameMatch';
import { createStore } from 'zustand';
import { coordinatesHit, ownMatches, searchQuery } from '../../places/search';
import { createTurns } from '../../services/turns';
import { originOf, suggestPlaces } from '../suggestions';

/**
 * @typedef {object} CarSearch
 * @property {'closed' | 'tooShort' | 'pending' | 'success' | 'error'} status
 * @property {string} text
 * @property {import('../../places/place').Place[]} places
 */
const CLOSED = { status: 'closed', text: '', places: [] };

/**
 * The head unit's search, as a CarSearch in `store`. A locked phone has no timer to wait for a pause
 * in typing. So one question is out at a time, and the next is whatever has been typed by then.
 */
export function createCarSearch(services) {
  const { api, queries, bookmarks, recentSearches } = services;
  const store = createStore(() => CLOSED);
  const inTurn = createTurns();
  const ownPlaces = () => [
    bookmarks.index.getState().entries ?? [],
    recentSearches.store.getState().places,
  ];

  async function askServer(text, typed) {
    const isWanted = () => store.getState().status === 'pending' && store.getState().text === text;
    if (!isWanted()) return;
    const query = searchQuery(api, typed, originOf(services));
    const answer = await queries.fetchQuery(query).catch(() => null);
    if (!isWanted()) return;
    const own = ownMatches(...ownPlaces(), typed);
    const places = [...own.bookmarks, ...(answer?.hits ?? own.recents)];
    store.setState({ status: answer ? 'success' : 'error', places });
  }

  function suggestions() {
    const [entries, recents] = ownPlaces();
    const suggested = suggestPlaces(recents, entries, originOf(services));
    return [...suggested.recents, ...suggested.bookmarks];
  }

  function open(text) {
    const typed = text.trim().slice(0, MAX_QUERY_LENGTH);
    const spot = coordinatesHit(typed);
    if (spot) {
      store.setState({ status: 'success', text, places: [spot] });
    } else if (typed.length < MIN_QUERY_LENGTH) {
      store.setState({ status: 'tooShort', text, places: suggestions() });
    } else {
      store.setState({ status: 'pending', text });
      inTurn(() => askServer(text, typed));
    }
  }

  return {
    store,
    open,
    /** A car may still report its field while the search closes, which must not open it again. */
    type: (text) => store.getState().status !== 'closed' && open(text),
    close: () => store.setState(CLOSED),
  };
}
