import memoize from 'lodash/memoize';
import throttle from 'lodash/throttle';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { MAX_SLOTS_PER_CALL } from '#core/sync';
import { logError, orLog } from '../../utils/errors';
import { fetchWanted } from '../api/trips';
import { whileAwake } from '../device/awake';
import { createUploadGate } from './uploadGate';
import { createUploadLedger } from './uploadLedger';
import { runUploadRound } from './uploadRound';

// More than are sent at once, so that the next pictures are being shrunk meanwhile.
const IN_HAND = 8;
const BACKOFF = { forever: true, minTimeout: 1000, maxTimeout: 30_000 };
const SAVE_EVERY_MS = 2000;

/**
 * Sends the confirmed photos, and goes on trying for as long as the network or the server is at
 * fault. Of an open trip, `findItems(tripId)` gives `{ items, knownItems }`. `onChange(tripId,
 * progress)` follows each step, and `onSetback(tripId)` each round that got nowhere.
 */
export function createUploader({ picks, findItems, signal, isOnline, onChange, onSetback }) {
  const send = createUploadGate(picks, signal);
  const inTurn = pLimit(IN_HAND);
  const findLedger = memoize((tripId) => createUploadLedger(picks, tripId));
  const working = new Set();
  // Progress that is lost is found again: a slot says whether its picture is there already.
  const save = () => picks.save().catch(orLog('Saving upload progress'));
  const saveSoon = throttle(save, SAVE_EVERY_MS);
  signal.addEventListener('abort', () => {
    saveSoon.cancel();
    save();
  });

  const canSend = () => isOnline() && !signal.aborted;
  const show = (tripId) => onChange(tripId, findLedger(tripId).summarize());

  async function runRound(tripId) {
    const ledger = findLedger(tripId);
    const itemIds = ledger.listDue(MAX_SLOTS_PER_CALL);
    if (itemIds.length === 0 || !canSend()) return;
    function onStep() {
      if (!signal.aborted) saveSoon();
      show(tripId);
    }
    async function onLate(itemId, finishing) {
      ledger.noteLate(itemId);
      await whileAwake(() => finishing).catch(orLog('Uploading a late photo'));
      ledger.noteLateOver(itemId);
      if (!working.has(tripId)) work(tripId);
      show(tripId);
    }
    try {
      const means = { ledger, send, inTurn, signal, onStep, onLate };
      await whileAwake(() => runUploadRound(tripId, itemIds, means));
    } catch (error) {
      ledger.noteDelay([], error.message);
      show(tripId);
      if (canSend()) onSetback(tripId);
      throw error;
    }
  }

  // Offline the work ends, and the returning connection resumes it at once.
  async function work(tripId) {
    working.add(tripId);
    try {
      while (canSend() && findLedger(tripId).listDue(1).length > 0) {
        await pRetry(() => runRound(tripId), { ...BACKOFF, signal, shouldRetry: canSend });
      }
    } catch (error) {
      if (!signal.aborted) logError('Uploading photos', error);
    } finally {
      working.delete(tripId);
    }
  }

  function resume(tripId) {
    findLedger(tripId).recount(findItems(tripId));
    if (!working.has(tripId)) work(tripId);
    show(tripId);
  }

  return {
    resume,
    findState: (tripId, itemId) => findLedger(tripId).findState(itemId),

    retry(tripId) {
      findLedger(tripId).forgetFailures();
      resume(tripId);
    },

    /**
     * Makes due again the pictures that were uploaded from here and that the server has lost, and
     * resolves to their trips. For `checkedTripId` the server looks at its disk.
     */
    async findLost(checkedTripId) {
      const tripIds = checkedTripId ? [checkedTripId] : picks.tripIds();
      if (!canSend() || !tripIds.some(picks.hasUploaded)) return [];
      const { wanted } = await fetchWanted(checkedTripId, signal);
      return Object.keys(wanted).filter((tripId) => picks.reopen(tripId, wanted[tripId]));
    },
  };
}
