import { orLog } from '../utils/errors';
import { readSecret, removeSecret, writeSecret } from './device/secrets';

const KEY = 'session';
const FORMAT = 1;

/** The `{ token, user }` that the app last had, so that it also opens offline. */
export async function loadSavedSession() {
  const saved = JSON.parse(await readSecret(KEY));
  return saved?.format === FORMAT ? saved : null;
}

export const saveSession = ({ token, user }) =>
  writeSecret(KEY, JSON.stringify({ format: FORMAT, token, user }));

/** Does not remove a newer session that another browser tab has saved. */
export async function forgetSession(token) {
  const saved = await loadSavedSession().catch(orLog('Reading the session', null));
  if (!saved || saved.token === token) await removeSecret(KEY);
}
