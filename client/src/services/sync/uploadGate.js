// The only module that sends a picture of a trip.
import { PICTURE_SIDES } from '#core/sync';
import { ExpectedError } from '../../utils/errors';
import { markUploaded, openSlot, putPicture } from '../api/trips';
import { pictureJpeg } from '../device/pictures';

/** A failure that trying again by itself cannot mend. */
export class NotUploadable extends ExpectedError {}

/** Asks for a slot, sends a resized copy without metadata, and marks the item uploaded. */
export async function uploadPicture(confirmedPicks, tripId, itemId, signal) {
  const localAssetId = confirmedPicks.releasedAsset(tripId, itemId);
  if (!localAssetId) throw new NotUploadable('This photo was not confirmed on this device.');

  const { isUploaded } = await openSlot(tripId, itemId, signal);
  if (isUploaded) return;

  const body = await pictureJpeg(localAssetId, PICTURE_SIDES.full);
  if (!body) throw new NotUploadable('This photo is no longer on this device.');
  await putPicture(tripId, itemId, body, signal);
  await markUploaded(tripId, itemId, signal);
}
