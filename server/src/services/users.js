import { randomUUID } from 'node:crypto';
import { foldName } from '#core/sharing';
import { emptyLog, isUniqueViolation } from '../database.js';
import { HttpError, signUpClosed } from '../errors.js';
import { replaceAvatar } from './avatars.js';
import { hashText } from './digest.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { toAccount } from './people.js';
import { encodeAvatar } from './pictures.js';
import { startSession } from './sessions.js';
import { removeTravellerFromTrips } from './tripRemoval.js';

const newUser = (columns) => ({ id: randomUUID(), created_at: Date.now(), ...columns });

const refuseRepeat = (code, message) => (error) => {
  throw isUniqueViolation(error) ? new HttpError(409, code, message) : error;
};

export async function registerUser(db, { email, password }) {
  const [row] = await db('users')
    .insert(newUser({ email, password_hash: await hashPassword(password) }))
    .returning('*')
    .catch(refuseRepeat('email_taken', 'That address already has an account. Sign in instead.'));
  return toAccount(row);
}

/** Resolves to a new session's `{ token, user }`. */
export async function signInWithPassword(db, { email, password }) {
  const row = await db('users').where({ email }).first();
  // The check is slow, and a change of password meanwhile would not have ended this session.
  async function startIfUnchanged(trx) {
    const same = trx('users').where({ id: row.id, password_hash: row.password_hash });
    return (await same.forShare().first('id')) && startSession(trx, row.id);
  }
  const isRight = await matchesPassword(password, row?.password_hash);
  const token = isRight && (await db.transaction(startIfUnchanged));
  if (token) return { token, user: toAccount(row) };
  throw new HttpError(401, 'wrong_credentials', 'The email address or the password is wrong.');
}

/**
 * The user behind a provider's identity, made on first sight. It is never matched by email: nobody
 * has proved that they own the address of a password account.
 */
export async function userWithIdentity(db, identity, canSignUp = true) {
  if (canSignUp) await db('users').insert(newUser({ identity })).onConflict('identity').ignore();
  const row = await db('users').where({ identity }).first();
  if (!row) throw signUpClosed();
  return toAccount(row);
}

/** Saves the parts that are given, all or none. An `avatar` of null removes the picture. */
export async function saveProfile(db, userId, { handle, displayName, avatar }) {
  const jpeg = avatar && (await encodeAvatar(avatar));
  async function save(trx) {
    const changes = {
      ...(handle && { handle }),
      ...(displayName && { display_name: displayName, folded_name: foldName(displayName) }),
      ...(jpeg !== undefined && { avatar_id: await replaceAvatar(trx, userId, jpeg) }),
    };
    if (Object.keys(changes).length > 0) await trx('users').where({ id: userId }).update(changes);
    return toAccount(await trx('users').where({ id: userId }).first());
  }
  return db
    .transaction(save)
    .catch(refuseRepeat('handle_taken', `@${handle} is taken. Try another handle.`));
}

/** The user goes last, so that a deletion that was cut off can be asked for again. */
export async function deleteUser(context, userId) {
  await removeTravellerFromTrips(context, userId);
  await context.db.transaction(async (trx) => {
    await trx('users').where({ id: userId }).delete();
    await trx('deleted_users')
      .insert({ id_digest: hashText(userId) })
      .onConflict()
      .ignore();
  });
  await emptyLog(context.db);
}

/** Those of the accounts that were deleted here. One that a backup never knew is not among them. */
export async function listDeletedUsers(db, userIds) {
  const rows = db('deleted_users').whereIn('id_digest', userIds.map(hashText));
  const digests = await rows.pluck('id_digest');
  return [...new Set(userIds)].filter((id) => digests.includes(hashText(id)));
}
