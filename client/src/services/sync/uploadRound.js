import difference from 'lodash/difference';
import throttle from 'lodash/throttle';
import { ExpectedError } from '../../utils/errors';
import { markUploaded, openSlots } from '../api/trips';
import { NotUploadable } from './uploadGate';

const MARK_EVERY_MS = 500;

/**
 * Opens slots for some due photos, sends those that the server wants and marks them uploaded. It
 * stops at a failure of the network or the server, and throws that if no photo got any further.
 * It does not wait for a late picture: `onLate(itemId, finishing)` gets the rest of that one's work.
 */
export async function runUploadRound(tripId, itemIds, means) {
  const { ledger, send, inTurn, signal, onStep, onLate } = means;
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

  async function sendOne(itemId, leaveBehind) {
    if (setback || signal.aborted || !ledger.isDue(itemId)) return;
    ledger.noteSending(itemId);
    try {
      await send(tripId, itemId, leaveBehind);
      sent.push(itemId);
    } catch (error) {
      if (!(error instanceof NotUploadable)) return delay([itemId], error);
      ledger.noteFailure(itemId, error.message);
      hasMoved = true;
    }
    markSoon();
  }

  async function markRest() {
    markSoon();
    markSoon.flush();
    markSoon.cancel();
    await Promise.all(marking);
  }

  const sendUnlessLate = (itemId) =>
    new Promise((resolve, reject) => {
      const sending = inTurn(sendOne, itemId, (waiting) => {
        // A picture takes no memory until it comes, so another has its place meanwhile.
        inTurn.concurrency += 1;
        waiting.then(() => (inTurn.concurrency -= 1));
        onLate(itemId, sending.then(markRest));
        resolve();
      });
      sending.then(resolve, reject);
    });

  await Promise.all(wantedIds.map(sendUnlessLate));
  await markRest();
  ledger.noteRest();
  if (setback && !hasMoved) throw setback;
}
