import { HttpError } from './HttpError.js';

export const MAX_BODY_MB = 1;

/** The faults of Express's body parser that deserve their own words, by their `type`. */
const BODY_FAULTS = {
  'entity.parse.failed': [400, 'invalidJson', 'The body is not valid JSON.'],
  'entity.too.large': [413, 'tooLarge', `The body is larger than ${MAX_BODY_MB} MB.`],
};

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (BODY_FAULTS[error.type]) return new HttpError(...BODY_FAULTS[error.type]);
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, 'invalidRequest', 'The request could not be read.');
  }
  return null;
}

export function refuseUnknownPath() {
  throw new HttpError(404, 'notFound', 'There is no such endpoint.');
}

/** Answers every fault as JSON. The cause of an unexpected one goes to the log alone. */
export function answerErrors(logger) {
  return (error, _request, response, next) => {
    const known = toHttpError(error);
    if (!known) logger.error({ stack: error.stack }, 'unexpected fault');
    if (response.headersSent) return next(error);
    const { status, code, message } =
      known ?? new HttpError(500, 'internal', 'Something went wrong on the server.');
    response.status(status).type('json').set('Cache-Control', 'no-store');
    return response.json({ error: { code, message } });
  };
}
