import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@tarnway/core/units';
import { isBackOnline } from './connection';

/** The cache of server answers. What failed while offline is asked again on reconnection. */
export function createQueries(connection) {
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 5 * MINUTE_MS },
      mutations: { networkMode: 'always' },
    },
  });
  connection.subscribe((now, before) => {
    if (isBackOnline(now, before)) {
      queries.refetchQueries({
        type: 'active',
        fetchStatus: 'idle',
        predicate: (query) => query.state.status === 'error',
      });
    }
  });
  return queries;
}
