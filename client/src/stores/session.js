import isEqual from 'lodash/isEqual';
import { create } from 'zustand';
import { fetchAccount } from '../services/api/accounts';
import { listenToApi, setApiToken } from '../services/api/request';
import { forgetSession, loadSavedSession, saveSession } from '../services/savedSession';
import { logError, orLog } from '../utils/errors';
import { notify } from './notices';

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
  const { token } = useSession.getState();
  show({ token: null, user: null });
  useSession.setState(({ endedCount }) => ({ endedCount: endedCount + 1 }));
  await forgetSession(token);
}

/** Stores the server's newer copy of the user, unless they have signed out meanwhile. */
export async function updateUser(user) {
  const { token, user: current } = useSession.getState();
  if (current?.id !== user.id || isEqual(current, user)) return;
  useSession.setState({ user });
  // The older copy still signs in, and is refreshed at the next start.
  await saveSession({ token, user }).catch(orLog('Saving the session'));
}

listenToApi({
  onSignedOut() {
    notify('You were signed out. Sign in again: your unsent changes are kept.');
    endSession();
  },
});

/** Opens the app as the last user at once, and then asks the server whether that still holds. */
export async function restoreSession() {
  const saved = await loadSavedSession().catch(orLog('Reading the session', null));
  show(saved ?? { token: null, user: null });
  const answer = saved && (await fetchAccount().catch(orLog('Refreshing the account', null)));
  if (answer) await updateUser(answer.user);
}
