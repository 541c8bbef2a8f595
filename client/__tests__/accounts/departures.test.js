import { createHash, randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { api } from '../../src/services/api/request';
import { listFiles, writeText } from '../../src/services/device/files';
import { signOut } from '../../src/stores/account';
import { useNotices } from '../../src/stores/notices';
import { beginSession, restoreSession, useSession } from '../../src/stores/session';
import { backend, callsTo, refusal, unreachable, withStandInBackend } from '../support/backend';

const DEPARTURES = 'POST /auth/departures';
let user;

withStandInBackend();
beforeEach(async () => {
  user = { id: randomUUID(), handle: 'ana' };
  await beginSession({ token: 'secret', user });
  await writeText(`copies/${user.id}/trip/snapshot.json`, '{}');
});

const listCopies = () => listFiles(`copies/${user.id}`);
const readNotice = () => useNotices.getState().notice?.message;

test.each([
  ['a deleted account drops its trips', true, /^Your account was deleted/],
  ['an account that the server does not know keeps its trips', false, /^You were signed out/],
])('after a 401, %s', async (_, isDeleted, notice) => {
  backend.routes['GET /me'] = refusal(401, 'signed_out');
  backend.routes[DEPARTURES] = { deletedUserIds: isDeleted ? [user.id] : [] };
  await expect(api('/me')).rejects.toMatchObject({ status: 401 });
  await waitFor(() => expect(readNotice()).toMatch(notice));
  await waitFor(async () => expect(await listCopies()).toHaveLength(isDeleted ? 0 : 1));
});

test('a sign-out that the server missed is told at the next start, without the token', async () => {
  backend.routes[DEPARTURES] = unreachable;
  await signOut();
  expect(useSession.getState().token).toBeNull();
  const tokenDigest = createHash('sha256').update('secret').digest('hex');
  expect(await listFiles(`departures/${user.id}`)).toEqual([
    `departures/${user.id}/${tokenDigest}`,
  ]);

  backend.routes[DEPARTURES] = { deletedUserIds: [] };
  await restoreSession();
  expect(callsTo(DEPARTURES)[1].body.departures).toContainEqual({ userId: user.id, tokenDigest });
  expect(await listCopies()).toHaveLength(1);
});

test('an account that was deleted after it signed out leaves, unseen by the next user', async () => {
  backend.routes[DEPARTURES] = { deletedUserIds: [] };
  await signOut();
  const ben = { id: randomUUID(), handle: 'ben' };
  await beginSession({ token: 'bens', user: ben });

  backend.routes['GET /me'] = { user: ben };
  backend.routes[DEPARTURES] = { deletedUserIds: [user.id] };
  await restoreSession();
  expect(callsTo(DEPARTURES)[1].headers.Authorization).toBeUndefined();
  expect([await listCopies(), await listFiles(`departures/${user.id}`)]).toEqual([[], []]);
  expect([useSession.getState().user, readNotice()]).toEqual([ben, undefined]);
});
