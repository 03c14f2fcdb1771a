import { rateLimit } from 'express-rate-limit';
import { HttpError } from './HttpError.js';

/** Answers 429, with Retry-After, to a client address that asks too often. 0 turns it off. */
export function limitRate(perMinute) {
  return rateLimit({
    windowMs: 60_000,
    limit: perMinute,
    skip: () => perMinute === 0,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new HttpError(429, 'rateLimited', 'Too many requests. Try again in a minute.')),
  });
}
