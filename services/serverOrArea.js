import { MINUTE_MS } from '@tarnway/core/units';
import { offlineError } from './api';
import { isOffline } from './connection';
import { createProbe } from './probe';

/** After a timeout, this is all that a call waits for a sign of life from the server. */
export const PATIENCE_MS = 1500;
/** A weak signal lets the odd call through, so one answer does not end the doubt. Time does. */
const DOUBT_MS = 10 * MINUTE_MS;

const areaAnswers = new WeakSet();

const patience = () => new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, 'over'));

/** Whether an area's answer is worth more than a longer wait for the server's. */
const isTelling = (answer) =>
  answer && answer.length !== 0 && !answer.legs?.some((leg) => leg.unrouted === 'notInArea');

/** Such an answer may be older or less complete than the server's, so it must not be kept. */
export const isFromArea = (answer) => areaAnswers.has(answer);

/**
 * The API client that the app uses, and the one place where a call goes either to the server or to
 * a downloaded area. The server is asked while it answers.
 *
 * @param {object} parts
 * @param {ReturnType<import('./api').createApi>} parts.server
 * @param {(url: string, input: object) => Promise<object | null>} parts.askAreas
 */
export function createServerOrArea({ server, askAreas, connection, queries }) {
  const probe = createProbe(server, connection);
  let areasUsedSinceMs = null;
  let timedOutAtMs = -Infinity;
  const isInDoubt = () => Math.abs(Date.now() - timedOutAtMs) < DOUBT_MS;

  connection.subscribe((now, before) => {
    if (now.hasTimedOut) timedOutAtMs = Date.now();
    const isBack = !isOffline(now) && (isOffline(before) || !isInDoubt());
    if (!isBack || areasUsedSinceMs === null) return;
    const sinceMs = areasUsedSinceMs;
    areasUsedSinceMs = null;
    queries.invalidateQueries({ predicate: (query) => query.state.dataUpdatedAt >= sinceMs });
  });

  function adopt(answer) {
    areasUsedSinceMs ??= Date.now();
    areaAnswers.add(answer);
    return answer;
  }

  /** Null means that the server is worth asking after all. */
  async function answerOffline(url, input) {
    const probing = probe();
    const answer = await askAreas(url, input);
    if (answer && isOffline(connection.getState())) return adopt(answer);
    if (!connection.getState().hasTimedOut) return null;
    await Promise.race([probing, patience()]);
    if (connection.getState().hasTimedOut) throw offlineError();
    return null;
  }

  async function answerIfSlow(url, input, asking) {
    if ((await Promise.race([Promise.allSettled([asking]), patience()])) !== 'over') return null;
    const answer = await askAreas(url, input);
    return isTelling(answer) ? adopt(answer) : null;
  }

  async function ask(url, input, askServer) {
    const early = isOffline(connection.getState()) && (await answerOffline(url, input));
    if (early) return early;
    const asking = askServer();
    try {
      return (isInDoubt() && (await answerIfSlow(url, input, asking))) || (await asking);
    } catch (error) {
      const answer = error.code === 'offline' && (await askAreas(url, input));
      if (!answer) throw error;
      return adopt(answer);
    }
  }

  return {
    ...server,
    get: (url, options) => ask(url, options?.params, () => server.get(url, options)),
    post: (url, body, options) => ask(url, body, () => server.post(url, body, options)),
  };
}
