import { setTimeout as sleep } from 'node:timers/promises';

export const NO_FAULTS = { delayMs: 0, isFailing: false, isOffline: false };

/** Middleware that delays, fails or cuts off every call, as `switches` say at that moment. */
export function injectFaults(switches) {
  return async (request, response, next) => {
    if (switches.isOffline) return request.socket.destroy();
    if (switches.delayMs > 0) await sleep(switches.delayMs, null, { ref: false });
    if (request.socket.destroyed) return undefined;
    if (!switches.isFailing) return next();
    const error = { code: 'switchedToFail', message: 'The dev server is switched to fail.' };
    return response.status(503).json({ error });
  };
}
