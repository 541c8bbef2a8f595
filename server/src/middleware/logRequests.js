/** Logs the path alone: headers hold tokens, queries hold search text, bodies hold positions. */
export const logRequests = (log) => (request, response, next) => {
  const { method, path } = request;
  const started = Date.now();
  response.on('finish', () => {
    log.info({ method, path, status: response.statusCode, ms: Date.now() - started }, 'request');
  });
  next();
};
