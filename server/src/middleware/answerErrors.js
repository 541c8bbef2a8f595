import { ZodError } from 'zod';
import { isDiskFull } from '../database.js';
import { HttpError, storageFull } from '../errors.js';
import { logFailure } from '../log.js';

function invalid({ issues: [{ path, message }] }) {
  const field = path.length > 0 ? `${path.join('.')}: ` : '';
  return new HttpError(400, 'invalid_request', field + message);
}

function toRefusal(error) {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return invalid(error);
  if (isDiskFull(error)) return storageFull();
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'too_large', `The request is larger than ${error.limit} bytes.`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, 'invalid_request', 'The request could not be read.');
  }
  return null;
}

const FAULT = new HttpError(500, 'server_error', 'Something went wrong on the server. Try again.');

export const answerErrors = (log) => (error, _request, response, _next) => {
  const refusal = toRefusal(error);
  if (!refusal) logFailure(log, 'request failed', error);
  if (response.headersSent) return response.destroy();
  const { status, code, message } = refusal ?? FAULT;
  return response.status(status).type('json').json({ error: { code, message } });
};
