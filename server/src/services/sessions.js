import { DAY_MS } from '#core/time';
import { isDiskFull } from '../database.js';
import { hashText, makeToken } from './digest.js';
import { toAccount } from './people.js';

const IDLE_LIMIT = 180 * DAY_MS;

/** Returns the new session's token. Only its digest is stored. */
export async function startSession(db, userId) {
  const token = makeToken();
  const now = Date.now();
  await db('sessions')
    .where({ user_id: userId })
    .where('used_at', '<', now - IDLE_LIMIT)
    .delete();
  await db('sessions').insert({ token_digest: hashText(token), user_id: userId, used_at: now });
  return token;
}

export async function userOfSession(db, token) {
  const session = { token_digest: hashText(token) };
  const now = Date.now();
  const row = await db('sessions')
    .join('users', 'users.id', 'sessions.user_id')
    .where(session)
    .where('used_at', '>=', now - IDLE_LIMIT)
    .first('users.*', 'used_at');
  if (!row) return null;
  if (row.used_at < now - DAY_MS) {
    await db('sessions')
      .where(session)
      .update({ used_at: now })
      .catch((error) => isDiskFull(error) || Promise.reject(error));
  }
  return toAccount(row);
}

export const endSession = (db, token) =>
  db('sessions')
    .where({ token_digest: hashText(token) })
    .delete();

/** Takes the SHA-256 of tokens in hex, which is all that a device keeps once it has signed out. */
export function endSessionsByDigest(db, digests) {
  const stored = digests.map((hex) => Buffer.from(hex, 'hex').toString('base64url'));
  return db('sessions').whereIn('token_digest', stored).delete();
}

export const endAllSessions = (db, userId, keptToken = '') =>
  db('sessions')
    .where({ user_id: userId })
    .whereNot({ token_digest: hashText(keptToken) })
    .delete();
