// What the user can do to their own account.
import * as accounts from '../services/api/accounts';
import { sessionFromProvider } from '../services/providerSignIn';
import { orLog } from '../utils/errors';
import { beginSession, endSession, updateUser, useSession } from './session';
import { forgetAccount } from './trips';

export const signUp = async (credentials) => beginSession(await accounts.signUp(credentials));
export const signIn = async (credentials) => beginSession(await accounts.signIn(credentials));

export async function signInWithProvider(provider) {
  const session = await sessionFromProvider(provider);
  if (session) await beginSession(session);
}

/** Saves the picture first: saving the handle closes the set-up screen, which shows any error. */
export async function saveProfile(profile, avatarJpeg) {
  if (avatarJpeg) await accounts.saveAvatar(avatarJpeg);
  const { user } = await accounts.saveProfile(profile);
  await updateUser(user);
}

/** Works offline too: the device forgets the token, whether or not the server hears of it. */
export function signOut() {
  accounts.signOut().catch(orLog('Signing out'));
  return endSession();
}

export async function signOutEverywhere() {
  await accounts.signOut({ everywhere: true });
  await endSession();
}

export async function deleteAccount() {
  const { user } = useSession.getState();
  await accounts.deleteAccount();
  await endSession();
  await forgetAccount(user.id);
}
