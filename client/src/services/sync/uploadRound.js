import difference from 'lodash/difference';
import throttle from 'lodash/throttle';
import { ExpectedError } from '../../utils/errors';
import { markUploaded, openSlots } from '../api/trips';
import { NotUploadable } from './uploadGate';

const MARK_EVERY_MS = 500;

/**
 * Opens slots for some due photos, sends those that the server wants and marks them uploaded. It
 * stops at a failure of the network or the server, and throws that if no photo got any further.
 */
export async function runUploadRound(tripId, itemIds, { ledger, send, inTurn, signal, onStep }) {
  const { wantedIds } = await openSlots(tripId, itemIds, signal);
  const sent = difference(itemIds, wantedIds);
  const marking = [];
  let hasMoved = false;
  let setback = null;

  function delay(ids, error) {
    setback = error;
    ledger.noteDelay(ids, error.message);
  }

  async function mark(ids) {
    const { uploadedIds } = await markUploaded(tripId, ids, signal);
    uploadedIds.forEach(ledger.noteUploaded);
    hasMoved ||= uploadedIds.length > 0;
    if (uploadedIds.length < ids.length) throw new ExpectedError('The server lacks a photo.');
  }

  const markSoon = throttle(() => {
    const ids = sent.splice(0);
    if (ids.length === 0) return onStep();
    const marked = mark(ids).catch((error) => delay(ids, error));
    return marking.push(marked.then(onStep));
  }, MARK_EVERY_MS);

  async function sendOne(itemId) {
    if (setback || signal.aborted || !ledger.isDue(itemId)) return;
    ledger.noteSending(itemId);
    try {
      await send(tripId, itemId);
      sent.push(itemId);
    } catch (error) {
      if (!(error instanceof NotUploadable)) return delay([itemId], error);
      ledger.noteFailure(itemId, error.message);
      hasMoved = true;
    }
    markSoon();
  }

  await Promise.all(wantedIds.map((itemId) => inTurn(sendOne, itemId)));
  markSoon();
  markSoon.flush();
  markSoon.cancel();
  await Promise.all(marking);
  ledger.noteRest();
  if (setback && !hasMoved) throw setback;
}
