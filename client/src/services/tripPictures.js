// A trip's item shows from this device's library where it came from there, and else from its upload.
// So only the device that added an asset finds it deleted.
import { PICTURE_SIDES } from '#core/sync';
import { logError } from '../utils/errors';
import { loadDeviceId } from './device/deviceId';
import { pictureJpeg, pictureUri } from './device/pictures';
import { isPickedHere, remotePictureJpeg, remotePictureUri, viewerId } from './remotePictures';

// A buddy's item could claim any device and asset id, so it is never read from this library.
const isFromHere = async ({ addedBy, deviceId }) =>
  Boolean(addedBy) && addedBy === viewerId() && deviceId === (await loadDeviceId());

/** A device lets go of its picks when the user leaves a trip. If they come back, nothing was deleted. */
async function findPicture(tripId, item, readOwn, readUploaded) {
  if (!(await isFromHere(item))) return readUploaded();
  return (await readOwn()) ?? ((await isPickedHere(tripId, item.id)) ? null : readUploaded());
}

export const tripPictureUri = (tripId, item, size, options) =>
  findPicture(
    tripId,
    item,
    () => pictureUri(item.localAssetId, size, options),
    () => remotePictureUri(tripId, item.id, size),
  );

/** A JPEG of about `maxSide` or more, or null for a picture to leave out. */
export function tripPictureJpeg(tripId, item, maxSide) {
  const uploaded = () =>
    remotePictureJpeg(tripId, item.id, maxSide > PICTURE_SIDES.thumb ? 'full' : 'thumb');
  // A failure does not mean it was deleted: access may be withdrawn, or iCloud unreachable.
  const own = () =>
    pictureJpeg(item.localAssetId, maxSide).catch((error) => {
      logError('Reading a photo', error);
      return uploaded();
    });
  return findPicture(tripId, item, own, uploaded);
}
