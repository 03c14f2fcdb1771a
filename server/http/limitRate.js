import { rateLimit } from 'express-rate-limit';
import { HttpError } from './HttpError.js';

/**
 * Answers 429, with Retry-After, to a client address that asks too often. 0 turns it off.
 * `options` are those of express-rate-limit.
 */
export function limitRate(perMinute, options) {
  return rateLimit({
    windowMs: 60_000,
    limit: perMinute,
    skip: () => perMinute === 0,
    standardHeaders: true,
    legacyHeaders: false,
    // Its checks print what they find, such as a client's address, past the logger.
    validate: false,
    handler: (_request, _response, next) =>
      next(new HttpError(429, 'rateLimited', 'Too many requests. Try again in a minute.')),
    ...options,
  });
}
