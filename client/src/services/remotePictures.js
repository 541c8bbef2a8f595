// The uploaded copies of a trip's pictures. They are asked for with the bearer header, so no address
// that an image is given ever holds a token.
import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';
import { orLog } from '../utils/errors';
import { fetchPicture } from './api/trips';
import { readBytes, removeFolder, writeBytes } from './device/files';
import { recordKey } from './sync/records';

const limit = pLimit(6);
const thumbUris = new QuickLRU({ maxSize: 300 });
let shelf = null;

/**
 * Pictures of the trips for which `isMine(tripId)` holds are kept on the device, for use offline.
 * `isPicked(tripId, itemId)` resolves to whether the device has a record of picking an item.
 */
export function keepPicturesFor(userId, isMine, isPicked) {
  shelf = userId && { userId, isMine, isPicked };
  thumbUris.clear();
}

export const viewerId = () => shelf?.userId;
export const isPickedHere = (tripId, itemId) => shelf?.isPicked(tripId, itemId);

export async function forgetPictures(userId, tripId, itemIds) {
  for (const itemId of itemIds) await removeFolder(recordKey('pictures', userId, tripId, itemId));
}

async function download(tripId, itemId, size) {
  try {
    return await fetchPicture(tripId, itemId, size);
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

/** The JPEG of size 'thumb' or 'full', or null where there is none to see. */
export async function remotePictureJpeg(tripId, itemId, size) {
  const asker = shelf;
  const key =
    asker?.isMine(tripId) && recordKey('pictures', asker.userId, tripId, itemId, `${size}.jpg`);
  const kept = key && (await readBytes(key));
  if (kept) return kept;

  const bytes = await limit(download, tripId, itemId, size);
  if (shelf !== asker) return null;
  // With the disk full the picture still shows, and is fetched again next time.
  if (bytes && key && asker.isMine(tripId))
    await writeBytes(key, bytes).catch(orLog('Keeping a picture'));
  return bytes;
}

/** As `remotePictureJpeg`, for an image's source. */
export async function remotePictureUri(tripId, itemId, size) {
  const key = recordKey(tripId, itemId, size);
  if (thumbUris.has(key)) return thumbUris.get(key);
  const bytes = await remotePictureJpeg(tripId, itemId, size);
  const uri = bytes && `data:image/jpeg;base64,${fromByteArray(bytes)}`;
  if (uri && size === 'thumb') thumbUris.set(key, uri);
  return uri;
}
