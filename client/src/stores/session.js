import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { fetchAccount } from '../services/api/accounts';
import { listenToApi, setApiToken } from '../services/api/request';
import { forgetDepartures, noteDeparture, sendDepartures } from '../services/departures';
import { forgetSession, loadSavedSession, saveSession } from '../services/savedSession';
import { eraseWorkspace } from '../services/sync/cleanup';
import { logError, orLog } from '../utils/errors';
import { useReconnections } from './network';
import { notify } from './notices';

const SIGNED_OUT = 'You were signed out. Sign in again: your unsent changes are kept.';
const DELETED = 'Your account was deleted, so its trips were removed from this device.';

const CATCH_UP_MS = 2000;

const deletedUserIds = new Set();

/** `user` is null when signed out, and has no `handle` until the profile is set up. */
export const useSession = create(() => ({
  user: null,
  token: null,
  isRestored: false,
  endedCount: 0,
}));

function show({ token, user }) {
  setApiToken(token);
  useSession.setState({ token, user, isRestored: true });
}

export async function beginSession(session) {
  await saveSession(session).catch((error) => {
    logError('Saving the session', error);
    notify('This device could not save your sign-in, so it will ask again next time.');
  });
  show(session);
}

export async function endSession() {
  const { token, user } = useSession.getState();
  show({ token: null, user: null });
  useSession.setState(({ endedCount }) => ({ endedCount: endedCount + 1 }));
  await Promise.all([user && noteDeparture({ token, user }), forgetSession(token)]);
}

/** Stores the server's newer copy of the user, unless they have signed out meanwhile. */
export async function updateUser(user) {
  const { token, user: current } = useSession.getState();
  if (current?.id !== user.id || isEqual(current, user)) return;
  useSession.setState({ user });
  // The older copy still signs in, and is refreshed at the next start.
  await saveSession({ token, user }).catch(orLog('Saving the session'));
}

/** Takes a deleted account's trips off this device, once its session has ended. */
export async function forgetAccount(userId) {
  deletedUserIds.add(userId);
  // Another user of the device would take this to be about their own account.
  if (!useSession.getState().user) notify(DELETED);
  await eraseWorkspace(userId);
  await forgetDepartures(userId);
}

/** Tells the server of the sessions that ended here, and drops the accounts that it has deleted. */
export async function settleDepartures() {
  const findUserId = () => useSession.getState().user?.id;
  for (const id of await sendDepartures(findUserId()).catch(orLog('Reporting sign-outs', []))) {
    if (id !== findUserId()) await forgetAccount(id).catch(orLog('Removing an account'));
  }
}

listenToApi({
  async onSignedOut() {
    const { user } = useSession.getState();
    await endSession();
    await settleDepartures();
    if (!deletedUserIds.has(user.id) && !useSession.getState().user) notify(SIGNED_OUT);
  },
});

/** Takes over what another device has changed in the account. */
export async function refreshAccount() {
  const before = useSession.getState().user;
  const answer = before && (await fetchAccount().catch(orLog('Refreshing the account', null)));
  // A save that was answered meanwhile is newer.
  if (answer && useSession.getState().user === before) await updateUser(answer.user);
}

const catchUp = () => Promise.all([refreshAccount(), settleDepartures()]);

/** Opens the app as the last user at once, and then asks the server whether that still holds. */
export async function restoreSession() {
  const saved = await loadSavedSession().catch(orLog('Reading the session', null));
  show(saved ?? { token: null, user: null });
  await catchUp();
}

/** Asks again whenever the app or the connection comes back. Returns a function that stops it. */
export function watchSession() {
  const subscription = AppState.addEventListener('change', (to) => to === 'active' && catchUp());
  // One route that is out of reach beside one that answers would reconnect without end.
  const catchUpSoon = throttle(catchUp, CATCH_UP_MS);
  const unsubscribe = useReconnections.subscribe(catchUpSoon);
  return () => {
    subscription.remove();
    unsubscribe();
    catchUpSoon.cancel();
  };
}
