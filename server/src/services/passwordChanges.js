import { HOUR_MS } from '#core/time';
import { HttpError } from '../errors.js';
import { hashText, makeToken } from './digest.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { toAccount } from './people.js';
import { endAllSessions } from './sessions.js';

export const RESET_HOURS = 24;

const wrongPassword = () =>
  new HttpError(403, 'wrong_password', 'That is not your current password.');

/** For the user that `match` finds. Whoever knew the old password, or held a link, is shut out. */
async function storePassword(trx, match, hash, keptToken) {
  const [row] = await trx('users').where(match).update({ password_hash: hash }, '*');
  if (!row) throw wrongPassword();
  await trx('password_resets').where({ user_id: row.id }).delete();
  await endAllSessions(trx, row.id, keptToken);
  return toAccount(row);
}

/** Ends every session but that of `token`. */
export async function changePassword(db, userId, token, { currentPassword, password }) {
  const row = await db('users').where({ id: userId }).first('id', 'password_hash');
  if (!(await matchesPassword(currentPassword, row?.password_hash))) throw wrongPassword();
  const hash = await hashPassword(password);
  // Matched by the old hash too, so that it cannot undo a reset that came meanwhile.
  await db.transaction((trx) => storePassword(trx, row, hash, token));
}

/** A token that sets the password once, in place of any earlier one. Null for an unknown address. */
export async function startReset(db, email) {
  const user = await db('users').where({ email }).first('id');
  if (!user) return null;
  const token = makeToken();
  const reset = { token_digest: hashText(token), expires_at: Date.now() + RESET_HOURS * HOUR_MS };
  await db('password_resets')
    .insert({ user_id: user.id, ...reset })
    .onConflict('user_id')
    .merge();
  return token;
}

/** Ends all sessions, and resolves to the user. */
export async function finishReset(db, { token, password }) {
  const hash = await hashPassword(password);
  return db.transaction(async (trx) => {
    const [reset] = await trx('password_resets')
      .where({ token_digest: hashText(token) })
      .where('expires_at', '>', Date.now())
      .update({ expires_at: 0 }, ['user_id']);
    if (reset) return storePassword(trx, { id: reset.user_id }, hash);
    const message = 'This link was used already, or is too old. Ask for a new one.';
    throw new HttpError(410, 'link_expired', message);
  });
}
