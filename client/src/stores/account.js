// What the user can do to their own account.
import { api } from '../services/api';
import { sessionFromProvider } from '../services/providerSignIn';
import { beginSession, endSession, updateUser, useSession } from './session';
import { forgetAccount } from './trips';

const DELETION_MS = 120_000;

const enterBy = (path) => async (body) => beginSession(await api(path, { method: 'POST', body }));

export const signUp = enterBy('/auth/sign-up');
export const signIn = enterBy('/auth/sign-in');

export async function signInWithProvider(provider) {
  const session = await sessionFromProvider(provider);
  if (session) await beginSession(session);
}

/** The picture goes first: a saved handle ends the set-up, and its errors could not be shown. */
export async function saveProfile(profile, avatarJpeg) {
  if (avatarJpeg) await api('/me/avatar', { method: 'PUT', body: { jpeg: avatarJpeg } });
  const { user } = await api('/me', { method: 'PUT', body: profile });
  await updateUser(user);
}

/** Works offline too: the device forgets the token, whether or not the server hears of it. */
export function signOut() {
  api('/auth/sign-out', { method: 'POST' }).catch(() => {});
  return endSession();
}

export async function signOutEverywhere() {
  await api('/auth/sign-out', { method: 'POST', body: { everywhere: true } });
  await endSession();
}

export async function deleteAccount() {
  const { user } = useSession.getState();
  await api('/me', { method: 'DELETE', timeoutMs: DELETION_MS });
  await endSession();
  await forgetAccount(user.id);
}
