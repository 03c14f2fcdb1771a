import { STATUS_CODES } from 'node:http';
import { HttpError } from './HttpError.js';
import { logFault } from './logging.js';

export const MAX_BODY_MB = 1;

const UNREADABLE = 'The request could not be read.';

/** The faults of Express's body parser that deserve their own words, by their `type`. */
const BODY_FAULTS = {
  'entity.parse.failed': [400, 'invalidJson', 'The body is not valid JSON.'],
  'entity.too.large': [413, 'tooLarge', `The body is larger than ${MAX_BODY_MB} MB.`],
};

/** The same for those of Node's HTTP parser, by their `code`. */
const PROTOCOL_FAULTS = {
  HPE_HEADER_OVERFLOW: [431, 'tooLarge', 'The address or the headers are too long.'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'tooSlow', 'The request took too long to arrive.'],
};

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (BODY_FAULTS[error.type]) return new HttpError(...BODY_FAULTS[error.type]);
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, 'invalidRequest', UNREADABLE);
  }
  return null;
}

export function refuseUnknownPath() {
  throw new HttpError(404, 'notFound', 'There is no such endpoint.');
}

/** Answers every fault as JSON. The cause of an unexpected one goes to the log alone. */
export function answerErrors(logger) {
  return (error, request, response, _next) => {
    const known = toHttpError(error);
    if (!known) logFault(logger, error, request);
    // Express's own handler would do the same, but print the error's message too.
    if (response.headersSent) return response.destroy();
    const answer = known ?? new HttpError(500, 'internal', 'Something went wrong on the server.');
    if (answer.retryAfterS) response.set('Retry-After', answer.retryAfterS);
    return response
      .status(answer.status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json(answer);
  };
}

/** For a server's `clientError`: a request so broken that it never reaches the app. */
export function answerProtocolError(error, socket) {
  if (!socket.writable) return socket.destroy();
  const answer = new HttpError(
    ...(PROTOCOL_FAULTS[error.code] ?? [400, 'invalidRequest', UNREADABLE]),
  );
  const body = JSON.stringify(answer);
  const head = [
    `HTTP/1.1 ${answer.status} ${STATUS_CODES[answer.status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  return socket.end([...head, '', body].join('\r\n'), () => socket.destroy());
}
