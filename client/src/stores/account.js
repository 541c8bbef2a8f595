// What the user can do to their own account.
import * as accounts from '../services/api/accounts';
import { sessionFromProvider } from '../services/providerSignIn';
import { useRemote } from './remote';
import {
  beginSession,
  endSession,
  forgetAccount,
  settleDepartures,
  updateUser,
  useSession,
} from './session';

export { changePassword } from '../services/api/accounts';

export const useCanSignUp = () =>
  useRemote(['provider'], accounts.fetchProvider).data?.canSignUp ?? true;
export const useStorage = () => useRemote(['storage'], accounts.fetchStorage).data;

export const signUp = async (credentials) => beginSession(await accounts.signUp(credentials));
export const signIn = async (credentials) => beginSession(await accounts.signIn(credentials));

export async function signInWithProvider(provider) {
  const session = await sessionFromProvider(provider);
  if (session) await beginSession(session);
}

/** Signs in as the link's account, in place of whoever is signed in here. */
export async function resetPassword(token, password) {
  const session = await accounts.resetPassword({ token, password });
  await endSession();
  await beginSession(session);
  settleDepartures();
}

/** Takes only what has changed, so that it undoes nothing that another device has saved. */
export const saveProfile = async (changes) =>
  updateUser((await accounts.saveProfile(changes)).user);

/** Works offline too: the device forgets the token now, and tells the server when it can. */
export async function signOut() {
  await endSession();
  await settleDepartures();
}

export async function signOutEverywhere() {
  await accounts.signOutEverywhere();
  await endSession();
}

export async function deleteAccount() {
  const { user } = useSession.getState();
  await accounts.deleteAccount();
  await endSession();
  await forgetAccount(user.id);
}
