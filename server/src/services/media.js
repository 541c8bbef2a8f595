import { notAvailable } from '../errors.js';
import { readPicture } from './mediaFiles.js';
import { AUDIENCES } from './mediaRows.js';
import { requireAccess } from './tripAccess.js';
import { checkFiles } from './uploads.js';

/** A picture that turns out to be missing is noted, so that its device sends it again. */
export async function pictureFor(context, { tripId, itemId }, user, size) {
  const { access } = await requireAccess(context.db, tripId, user);
  const row = await context
    .db('media')
    .where({ trip_id: tripId, item_id: itemId })
    .whereIn('state', ['uploaded', 'missing'])
    .whereIn('audience', AUDIENCES[access])
    .first('item_id', 'state');
  if (!row) throw notAvailable();
  if (row.state === 'missing') await checkFiles(context, tripId, [row]);
  return readPicture(context, tripId, itemId, size).catch(async (error) => {
    if (error.code !== 'ENOENT') throw error;
    await checkFiles(context, tripId, [row]);
    throw notAvailable();
  });
}
