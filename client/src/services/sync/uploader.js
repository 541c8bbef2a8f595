import throttle from 'lodash/throttle';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { logError, orLog } from '../../utils/errors';
import { NotUploadable, uploadPicture } from './uploadGate';

const AT_ONCE = 3;
const BACKOFF = { retries: 3, minTimeout: 1000, factor: 2 };
const REFUSED_FOR_GOOD = [400, 403, 413, 415];
const SAVE_EVERY_MS = 2000;

const mayPass = (error) =>
  !(error instanceof NotUploadable) && !REFUSED_FOR_GOOD.includes(error.status);

/**
 * Works through the confirmed picks, a few pictures at a time. `findReplica(tripId)` gives a trip that
 * is open, and `onChange(tripId)` follows each step.
 */
export function createUploader({ picks, findReplica, signal, isOnline, onChange }) {
  const limit = pLimit(AT_ONCE);
  const queued = new Set();
  const sending = new Set();
  // Progress that is lost is found again: a slot says whether its picture is there already.
  const save = () => picks.save().catch(orLog('Saving upload progress'));
  const saveSoon = throttle(save, SAVE_EVERY_MS);
  signal.addEventListener('abort', () => {
    limit.clearQueue();
    saveSoon.cancel();
    save();
  });

  /** The server must know the item, and the user must not have removed it since. */
  const canSend = (tripId, itemId) =>
    findReplica(tripId)?.sharesItem(itemId) && isOnline() && !signal.aborted;

  /** Resolves to no outcome where the item has to wait, which does not count as a try. */
  function send(tripId, itemId) {
    const attempt = async () => {
      if (!canSend(tripId, itemId)) return {};
      await uploadPicture(picks, tripId, itemId, signal);
      return { outcome: 'uploaded' };
    };
    const options = { ...BACKOFF, shouldRetry: (error) => !signal.aborted && mayPass(error) };
    return pRetry(attempt, options).catch((error) => {
      logError('Uploading a photo', error);
      return canSend(tripId, itemId) ? { outcome: 'failed', cause: error.message } : {};
    });
  }

  async function run(tripId, itemId) {
    if (!canSend(tripId, itemId)) return queued.delete(itemId);
    sending.add(itemId);
    onChange(tripId);
    const { outcome, cause } = await send(tripId, itemId);
    sending.delete(itemId);
    queued.delete(itemId);
    if (signal.aborted) return;
    picks.setOutcome(tripId, itemId, outcome, cause);
    saveSoon();
    onChange(tripId);
  }

  const waitingIn = (pick) => Object.keys(pick.assets).filter((id) => !pick.outcomes[id]);
  const waitingIds = (tripId) =>
    picks.picksOf(tripId).flatMap((pick) => (pick.isOpened ? waitingIn(pick) : []));

  function resume(tripId) {
    for (const itemId of waitingIds(tripId)) {
      if (queued.has(itemId) || !canSend(tripId, itemId)) continue;
      queued.add(itemId);
      limit(run, tripId, itemId);
    }
    onChange(tripId);
  }

  /** 'local', 'uploading', 'uploaded' or 'failed', for each confirmed item that is in the trip. */
  function listStates(tripId) {
    const items = findReplica(tripId)?.status().trip?.items ?? {};
    const states = {};
    for (const { assets, outcomes } of picks.picksOf(tripId)) {
      for (const id of Object.keys(assets)) {
        if (items[id]) states[id] = outcomes[id] ?? (sending.has(id) ? 'uploading' : 'local');
      }
    }
    return states;
  }

  return {
    resume,
    listStates,
    retry(tripId) {
      for (const [itemId, state] of Object.entries(listStates(tripId))) {
        if (state === 'failed') picks.setOutcome(tripId, itemId, undefined);
      }
      resume(tripId);
    },
  };
}
