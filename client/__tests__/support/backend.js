// A stand-in for the backend behind `fetch`, for tests of what the screens make of its answers.
import { setTimeout } from 'node:timers/promises';
import { act, cleanup, configure } from '@testing-library/react-native';
import { TRIP_FORMAT } from '#core/route';
import { useNetwork } from '../../src/stores/network';
import { dismissNotice } from '../../src/stores/notices';
import { endSession } from '../../src/stores/session';

/** `routes` maps "GET /me" to a JSON value, or to a function of the body. `calls` lists requests. */
export const backend = { routes: {}, calls: [] };

export const refusal =
  (status, code = 'refused', message = 'Refused.') =>
  () =>
    Response.json({ error: { code, message } }, { status });
export { unreachable } from './network';

export const listing = (trips) => ({ format: TRIP_FORMAT, trips });

export const callsTo = (route) => backend.calls.filter((call) => call.route === route);

async function answer(url, { method = 'GET', headers, body: text, signal }) {
  const route = `${method} ${url.replace(/^\w+:\/\/[^/]+(\/api)?/, '')}`;
  const body = text && JSON.parse(text);
  backend.calls.push({ route, body, headers });
  const handler = route in backend.routes ? backend.routes[route] : refusal(503);
  const value = typeof handler === 'function' ? await handler(body, signal) : handler;
  if (value instanceof Response) return value;
  return value ? Response.json(value) : new Response(null, { status: 204 });
}

/** Gives each test of a file a signed-out app, and a backend that answers 503 until told more. */
export function withStandInBackend() {
  // A failed read takes a second of retries.
  configure({ asyncUtilTimeout: 20_000 });
  beforeEach(() => {
    globalThis.fetch = answer;
    Object.assign(backend, { routes: { 'GET /trips': listing([]) }, calls: [] });
    useNetwork.setState({ isOnline: true });
    dismissNotice();
  });
  afterEach(async () => {
    cleanup();
    await act(endSession);
    // Remote answers are dropped a turn after their screen, and the next test must not see them.
    await act(() => setTimeout(5));
  });
}
