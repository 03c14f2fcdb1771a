function levelOf(status) {
  if (status >= 500) return 'warn';
  return status >= 400 ? 'info' : 'debug';
}

/**
 * Logs each answer under its route's pattern. The address itself is never logged: a tile's path
 * and a search's query both tell where someone is.
 */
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
