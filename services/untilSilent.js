import { offlineError } from './api';

/**
 * Runs a transfer that may take minutes on a weak signal, so that only a standstill times out.
 * `transfer(signal, expectMore)` calls `expectMore()` at each sign of life, which may also say how
 * long to wait for the next.
 */
export async function untilSilent(signal, silenceMs, transfer) {
  const over = new AbortController();
  const either = AbortSignal.any([signal, over.signal]);
  let timer;

  function expectMore(withinMs = silenceMs) {
    clearTimeout(timer);
    timer = setTimeout(() => over.abort(), withinMs);
  }

  expectMore();
  try {
    return await new Promise((resolve, reject) => {
      // On a phone, a body that breaks off before its first read never ends, even when aborted.
      either.addEventListener('abort', () => reject(offlineError()));
      transfer(either, expectMore).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    over.abort();
  }
}
