import { forbidden, signedOut } from '../errors.js';
import { userOfSession } from '../services/sessions.js';

export const readToken = (request) => request.get('authorization')?.replace(/^Bearer /i, '');

/** Sets `request.user`, to null for a visitor. A token that is no longer good is refused. */
export const identify = (db) => async (request, _response, next) => {
  const token = readToken(request);
  request.user = token ? await userOfSession(db, token) : null;
  if (token && !request.user) throw signedOut();
  next();
};

export function requireUser(request, _response, next) {
  if (!request.user) throw signedOut();
  next();
}

/** Guards actions that other travellers see, which need a profile with a name. */
export function requireProfile(request, _response, next) {
  if (!request.user) throw signedOut();
  if (!request.user.handle) throw forbidden('Set up your profile first.');
  next();
}
