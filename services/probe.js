const QUICKLY_MS = 5000;
const QUICK_TRIES = 24;
/** Hours with one bar of signal must not keep the radio awake. */
const SLOWLY_MS = 60_000;
const LEAST_GAP_MS = 1000;

const isWorthProbing = ({ hasNetwork, serverAnswers }) => hasNetwork && !serverAnswers;

/**
 * Tries a silent server again until it answers. The returned function tries at once, which also
 * works while the phone's timers sleep, and resolves when that try is over.
 */
export function createProbe(server, connection) {
  let last = { atMs: -Infinity };
  let tryCount = 0;
  let timer;

  function probe() {
    if (isWorthProbing(connection.getState()) && Math.abs(Date.now() - last.atMs) >= LEAST_GAP_MS) {
      // The client tells the connection how the call went.
      last = { atMs: Date.now(), over: Promise.allSettled([server.get('/health')]) };
    }
    return last.over;
  }

  function probeLater() {
    const waitMs = tryCount++ < QUICK_TRIES ? QUICKLY_MS : SLOWLY_MS;
    timer = setTimeout(() => {
      probeLater();
      probe();
    }, waitMs);
  }

  connection.subscribe((now, before) => {
    if (isWorthProbing(now) === isWorthProbing(before)) return;
    clearTimeout(timer);
    tryCount = 0;
    if (isWorthProbing(now)) probeLater();
  });
  return probe;
}
