import attempt from 'lodash/attempt';
import pickBy from 'lodash/pickBy';
import pRetry from 'p-retry';
import { API_URL } from '../../config';
import { ExpectedError, orLog } from '../../utils/errors';

const TIMEOUT_MS = 20_000;
// A body is given the time that it takes at 16 kbit/s, a slow line's share for one of several calls.
const SLOWEST_BYTES_PER_MS = 2;
const READ_RETRIES = { retries: 2, minTimeout: 300 };
// No answer at all, or a proxy's report that the backend did not answer.
const AWAY = [0, 502, 504];

export class ApiError extends ExpectedError {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

const unreachable = () =>
  new ApiError(0, 'unreachable', 'The server cannot be reached. Check your connection.');

let token = null;
const listeners = { onReach() {}, onSignedOut() {} };

export function setApiToken(next) {
  token = next;
}

/** `onReach(didAnswer)` follows every request, and `onSignedOut()` a refusal of the token. */
export const listenToApi = (added) => Object.assign(listeners, added);

const bearer = (value) => (value ? { Authorization: `Bearer ${value}` } : {});

async function readError(response) {
  // A proxy's error page is no JSON.
  const { error } = attempt(JSON.parse, await response.text()) ?? {};
  const message = error?.message ?? `The server answered with status ${response.status}.`;
  return new ApiError(response.status, error?.code ?? 'server_error', message);
}

/** `patience` multiplies the time that an answer may take. */
async function sendOnce(url, { signal, timeoutMs = TIMEOUT_MS, patience = 1, ...init }, read) {
  const sendingMs = (init.body?.length ?? 0) / SLOWEST_BYTES_PER_MS;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, sendingMs + patience * timeoutMs);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    if (!response.ok) throw await readError(response);
    const result = await read(response);
    listeners.onReach(true);
    return result;
  } catch (error) {
    if (signal?.aborted) throw new ApiError(0, 'cancelled', 'The request was cancelled.');
    const failure = error instanceof ApiError ? error : unreachable();
    listeners.onReach(!AWAY.includes(failure.status));
    throw failure;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

const mayPass = ({ status, code }) => code !== 'cancelled' && (status === 0 || status >= 500);

async function send(path, { method = 'GET', headers, asVisitor, ...rest }, read) {
  // Retries reuse this token, so that a request is never sent as a user who signed in later.
  const sentToken = asVisitor ? null : token;
  const options = { ...rest, method, headers: { ...bearer(sentToken), ...headers } };
  const tryOnce = () => sendOnce(`${API_URL}/api${path}`, options, read);
  try {
    if (method !== 'GET') return await tryOnce();
    return await pRetry(tryOnce, { ...READ_RETRIES, shouldRetry: mayPass });
  } catch (error) {
    if (error.status === 401 && sentToken && sentToken === token) listeners.onSignedOut();
    throw error;
  }
}

/** Calls a route under /api with JSON both ways. Reads are retried. Throws an `ApiError`. */
export function api(path, { body, ...rest } = {}) {
  const json = body && {
    body: JSON.stringify(body),
    headers: { ...rest.headers, 'Content-Type': 'application/json' },
  };
  const read = (response) => (response.status === 204 ? null : response.json());
  return send(path, { ...rest, ...json }, read);
}

/** As `api`, but sends `body` and `headers` as they are, and returns the answer's bytes. */
export const apiBytes = (path, options = {}) =>
  send(path, options, async (response) => new Uint8Array(await response.arrayBuffer()));

/** A path with those of the parameters that have a value. */
export function withQuery(path, parameters) {
  const query = String(new URLSearchParams(pickBy(parameters)));
  return query ? `${path}?${query}` : path;
}

/** Asks whether the backend is there. The answer goes to `onReach`. */
export const probeBackend = () =>
  sendOnce(`${API_URL}/health`, { timeoutMs: 5000 }, (response) => response.json()).catch(
    orLog('Probing the server'),
  );
