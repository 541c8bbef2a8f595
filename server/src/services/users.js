import { randomUUID } from 'node:crypto';
import { foldName } from '#core/sharing';
import { emptyLog, isUniqueViolation } from '../database.js';
import { HttpError } from '../errors.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { toAccount } from './people.js';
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

export async function userWithPassword(db, { email, password }) {
  const row = await db('users').where({ email }).first();
  if (await matchesPassword(password, row?.password_hash)) return toAccount(row);
  throw new HttpError(401, 'wrong_credentials', 'The email address or the password is wrong.');
}

/**
 * The user behind a provider's identity, made on first sight. It is never matched by email: nobody
 * has proved that they own the address of a password account.
 */
export async function userWithIdentity(db, identity) {
  await db('users').insert(newUser({ identity })).onConflict('identity').ignore();
  return toAccount(await db('users').where({ identity }).first());
}

export async function saveProfile(db, userId, { handle, displayName }) {
  const [row] = await db('users')
    .where({ id: userId })
    .update({ handle, display_name: displayName, folded_name: foldName(displayName) })
    .returning('*')
    .catch(refuseRepeat('handle_taken', `@${handle} is taken. Try another handle.`));
  return toAccount(row);
}

/** The user goes last, so that a deletion that was cut off can be asked for again. */
export async function deleteUser(context, userId) {
  await removeTravellerFromTrips(context, userId);
  await context.db('users').where({ id: userId }).delete();
  await emptyLog(context.db);
}
