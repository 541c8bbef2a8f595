import { randomUUID } from 'node:crypto';

/**
 * Stores a user's picture, or with null removes it. Resolves to its id, which is new each time so
 * that no cache can show the one before.
 */
export async function replaceAvatar(trx, userId, jpeg) {
  if (jpeg) await trx('avatars').insert({ user_id: userId, jpeg }).onConflict('user_id').merge();
  else await trx('avatars').where({ user_id: userId }).delete();
  return jpeg && randomUUID();
}

export async function findAvatar(db, avatarId) {
  const row = await db('users')
    .join('avatars', 'avatars.user_id', 'users.id')
    .where({ avatar_id: avatarId })
    .first('jpeg');
  return row?.jpeg;
}
