import { randomBytes } from 'node:crypto';
import { hashText } from './digest.js';
import { toAccount } from './people.js';

const DAY = 86_400_000;
const IDLE_LIMIT = 180 * DAY;

/** Returns the new session's token. Only its digest is stored. */
export async function startSession(db, userId) {
  const token = randomBytes(32).toString('base64url');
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
  if (row.used_at < now - DAY) await db('sessions').where(session).update({ used_at: now });
  return toAccount(row);
}

export const endSession = (db, token) =>
  db('sessions')
    .where({ token_digest: hashText(token) })
    .delete();

export const endAllSessions = (db, userId) => db('sessions').where({ user_id: userId }).delete();
