// Nothing that a client sent may reach the log: a tile's path, a search's query and a route's body
// all tell where someone is.

const STACK_FRAME = /^ {4}at .*/gm;

function levelOf(status) {
  if (status >= 500) return 'warn';
  return status >= 400 ? 'info' : 'debug';
}

/** Logs each answer under its route's pattern. */
export function logRequests(logger) {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const { method, route } = request;
      const status = response.statusCode;
      const ms = Math.round(performance.now() - start);
      logger[levelOf(status)]({ method, route: route?.path, status, ms }, 'request');
    });
    next();
  };
}

/** Logs an error's kind and where it arose. Its message is left out, as it may quote the request. */
export function logFault(logger, { name, code, message, stack = '' }, request) {
  const frames = stack.replace(message, '').match(STACK_FRAME) ?? [];
  const fault = { error: name, code, stack: frames.map((frame) => frame.trim()) };
  logger.error({ route: request.route?.path, ...fault }, 'unexpected fault');
}
