// The only module that sends a picture of a trip.
import { PICTURE_SIDES } from '#core/sync';
import { api, apiFetch } from '../api';
import { pictureJpeg } from '../device/pictures';

const PUT_TIMEOUT_MS = 120_000;

/** A failure that trying again by itself cannot mend. */
export class NotUploadable extends Error {}

/** Asks for a slot, sends a resized copy without metadata, and marks the item uploaded. */
export async function uploadPicture(confirmedPicks, tripId, itemId, signal) {
  const localAssetId = confirmedPicks.releasedAsset(tripId, itemId);
  if (!localAssetId) throw new NotUploadable('This photo was not confirmed on this device.');

  const path = `/trips/${tripId}/media/${itemId}`;
  const { isUploaded } = await api(`${path}/slot`, { method: 'POST', signal });
  if (isUploaded) return;

  const body = await pictureJpeg(localAssetId, PICTURE_SIDES.full);
  if (!body) throw new NotUploadable('This photo is no longer on this device.');
  const headers = { 'Content-Type': 'image/jpeg' };
  await apiFetch(path, { method: 'PUT', headers, body, signal, timeoutMs: PUT_TIMEOUT_MS });
  await api(`${path}/uploaded`, { method: 'POST', signal });
}
