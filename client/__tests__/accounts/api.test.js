import { addNetworkStateListener } from 'expo-network';
import { api } from '../../src/services/api/request';
import { loadDeviceId } from '../../src/services/device/deviceId';
import { useNetwork, watchNetwork } from '../../src/stores/network';
import { beginSession, useSession } from '../../src/stores/session';
import { backend, callsTo, refusal, unreachable, withStandInBackend } from '../support/backend';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

withStandInBackend();
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const isOnline = () => useNetwork.getState().isOnline;
const sessionOf = (name) => ({ token: `token-of-${name}`, user: { id: name, handle: name } });
const hanging = (_body, signal) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

async function outcomeOf(request) {
  const settled = request.catch((error) => error);
  await jest.advanceTimersByTimeAsync(120_000);
  return settled;
}

test('a read is tried again after a failure', async () => {
  const answers = [unreachable, refusal(503), () => ({ ok: true })];
  backend.routes['GET /thing'] = () => answers.shift()();
  expect(await outcomeOf(api('/thing'))).toEqual({ ok: true });
  expect(isOnline()).toBe(true);
});

test('neither a write nor a refused read is sent twice', async () => {
  backend.routes = { 'POST /thing': unreachable, 'GET /thing': refusal(404, 'not_available') };
  expect(await outcomeOf(api('/thing', { method: 'POST' }))).toMatchObject({ status: 0 });
  expect(await outcomeOf(api('/thing'))).toMatchObject({ status: 404, code: 'not_available' });
  expect(backend.calls).toHaveLength(2);
});

test('a backend that never answers counts as away, and a cancelled request does not', async () => {
  backend.routes['GET /thing'] = hanging;
  const controller = new AbortController();
  const cancelled = api('/thing', { signal: controller.signal });
  setTimeout(() => controller.abort(), 10);
  expect([(await outcomeOf(cancelled)).code, isOnline()]).toEqual(['cancelled', true]);
  expect([(await outcomeOf(api('/thing'))).code, isOnline()]).toEqual(['unreachable', false]);
});

test("one account's request is never sent as another, and its 401 does not end theirs", async () => {
  await beginSession(sessionOf('ana'));
  const answers = [() => beginSession(sessionOf('ben')).then(unreachable), refusal(401)];
  backend.routes['GET /thing'] = () => answers.shift()();
  await outcomeOf(api('/thing'));

  const tokens = callsTo('GET /thing').map(({ headers }) => headers.Authorization);
  expect(tokens).toEqual(['Bearer token-of-ana', 'Bearer token-of-ana']);
  expect(useSession.getState().user.id).toBe('ben');
});

test('the app goes offline with the device, and online when the backend answers', async () => {
  backend.routes['GET /health'] = unreachable;
  const stop = watchNetwork();
  const [tell] = addNetworkStateListener.mock.lastCall;
  tell({ isConnected: false });
  expect(isOnline()).toBe(false);
  tell({ isConnected: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(isOnline()).toBe(false);

  backend.routes['GET /health'] = { status: 'ok' };
  await jest.advanceTimersByTimeAsync(3000);
  expect(isOnline()).toBe(true);
  stop();
});

test('a device keeps its id', async () => {
  const [first, second] = await Promise.all([loadDeviceId(), loadDeviceId()]);
  const storage = require('@react-native-async-storage/async-storage');
  expect([second, await storage.getItem('device-id.v1')]).toEqual([first, first]);
});
