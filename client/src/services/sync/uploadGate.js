// The only module that sends a picture of a trip.
import noop from 'lodash/noop';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import pTimeout from 'p-timeout';
import { PICTURE_SIDES } from '#core/sync';
import { ExpectedError, logError } from '../../utils/errors';
import { putPicture } from '../api/trips';
import { pictureJpeg } from '../device/pictures';

const REFUSED_FOR_GOOD = [400, 403, 413, 415];
const READ_RETRIES = { retries: 3, minTimeout: 1000 };
// Large pictures must leave connections free for edits. A small one's time is mostly the round trip.
const SENT_AT_ONCE = { inAll: 5, large: 3 };
const SMALL_BYTES = 200_000;
const LATE_MS = 5000;

/** A failure that trying again by itself cannot mend. */
export class NotUploadable extends ExpectedError {}

function giveUp(error) {
  logError('Uploading a photo', error);
  throw new NotUploadable(error.message, { cause: error });
}

/**
 * Returns a function that sends a resized copy, without metadata, to an item's open slot. It calls
 * `onLate(waiting)` if the picture is slow to come from the library, and goes on waiting for it.
 */
export function createUploadGate(confirmedPicks, signal) {
  const inTurn = pLimit(SENT_AT_ONCE.inAll);
  const amongLarge = pLimit(SENT_AT_ONCE.large);
  // The library reads in order, so a picture's time runs only once those before it are here or late.
  const timeInTurn = pLimit(1);

  return async function sendPicture(tripId, itemId, onLate = noop) {
    const localAssetId = confirmedPicks.releasedAsset(tripId, itemId);
    if (!localAssetId) throw new NotUploadable('This photo was not confirmed on this device.');

    const read = () => pictureJpeg(localAssetId, PICTURE_SIDES.full);
    const reading = pRetry(read, READ_RETRIES);
    const waiting = reading.then(noop, noop);
    timeInTurn(pTimeout, waiting, { milliseconds: LATE_MS, fallback: () => void onLate(waiting) });
    const body = await reading.catch(giveUp);
    if (!body) throw new NotUploadable('This photo is no longer on this device.');
    const send = () => inTurn(putPicture, tripId, itemId, body, signal);
    await (body.length < SMALL_BYTES ? send() : amongLarge(send)).catch((error) => {
      if (REFUSED_FOR_GOOD.includes(error.status)) giveUp(error);
      throw error;
    });
  };
}
