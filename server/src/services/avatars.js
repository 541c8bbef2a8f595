import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { HttpError } from '../errors.js';
import { toAccount } from './people.js';

const SIDE = 256;
const MAX_PIXELS = 25_000_000;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Upright and square. sharp writes no metadata unless it is asked to. */
async function cropSquare(bytes) {
  const refuse = (cause) => {
    throw new HttpError(400, 'not_an_image', 'Send a JPEG of at most 25 megapixels.', { cause });
  };
  if (!bytes.subarray(0, 3).equals(JPEG_START)) refuse();
  const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
  return image.resize(SIDE, SIDE).jpeg().toBuffer().catch(refuse);
}

/** Each picture gets a new id, so that no cache can show the one before it. */
export async function saveAvatar(db, userId, bytes) {
  const jpeg = await cropSquare(bytes);
  return db.transaction(async (trx) => {
    await trx('avatars').insert({ user_id: userId, jpeg }).onConflict('user_id').merge();
    const change = { avatar_id: randomUUID() };
    const [row] = await trx('users').where({ id: userId }).update(change).returning('*');
    return toAccount(row);
  });
}

export async function findAvatar(db, avatarId) {
  const row = await db('users')
    .join('avatars', 'avatars.user_id', 'users.id')
    .where({ avatar_id: avatarId })
    .first('jpeg');
  return row?.jpeg;
}
