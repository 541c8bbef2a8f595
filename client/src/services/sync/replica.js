import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';
import isError from 'lodash/isError';
import pLimit from 'p-limit';
import { applyEdit, Refusal } from '#core/route';
import { logError, orLog } from '../../utils/errors';
import { deleteTrip, fetchTrip, sendEdits } from '../api/trips';
import { createOutbox } from './outbox';
import { createServerCopy } from './serverCopy';

const DELETION = 'deleteTrip';
const SLICE_MS = 25;

/**
 * One trip on this device: the server's copy with the outbox's edits applied on top. It tells `on`
 * of each `change`, `answer` and `saveFailure`, and when the trip is `gone`.
 */
export function createReplica({ userId, tripId, signal, on, sendDeletions }) {
  const outbox = createOutbox(userId, tripId);
  const copy = createServerCopy(userId, tripId);
  const inTurn = pLimit(1);
  let trip = null;
  let hasAsked = false;
  let failure = null;
  let nextSync = null;
  let needsRebase = false;

  const hasUnsent = () => outbox.lastEditedAt() !== null;
  const isRemoved = () => [...outbox.edits()].some(({ type }) => type === DELETION);

  /** Works in slices. An edit that no longer fits is passed over: the server will say why. */
  async function rebase() {
    let next = copy.current?.trip ?? null;
    let sliceStart = Date.now();
    for (const edit of outbox.edits()) {
      const edited = attempt(applyEdit, next, edit, userId);
      if (!isError(edited)) next = edited;
      if (Date.now() - sliceStart > SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve));
        sliceStart = Date.now();
      }
    }
    if (isRemoved()) trip = null;
    else if (!isEqual(next, trip)) trip = next;
  }

  async function load() {
    await outbox.adopt(await copy.load());
    await rebase();
  }

  async function drop({ isExpected = trip === null } = {}) {
    const hadUnsent = hasUnsent();
    trip = null;
    copy.clear();
    await outbox.clear();
    await on.gone({ isExpected, hadUnsent });
  }

  async function ask(edits) {
    const known = copy.current?.version;
    if (isRemoved()) return deleteTrip(tripId, signal);
    if (edits.length === 0) return fetchTrip(tripId, { known, signal });
    // A new live trip would be made a draft by an old one that the user has already deleted.
    if (edits[0].type === 'createTrip' && edits[0].status === 'live') await sendDeletions();
    return sendEdits(tripId, { known, edits }, signal);
  }

  async function callServer() {
    const sent = outbox.nextBatch();
    const answer = await ask(sent).catch((error) => {
      if (error.code !== 'not_available') throw error;
    });
    if (answer?.access !== 'member') return drop();

    // Of a large trip's edits the server takes a few at a time, and the rest go with the next call.
    const edits = sent.filter((edit) => !answer.postponedIds?.includes(edit.id));
    const before = copy.current?.trip;
    copy.take(answer);
    needsRebase ||= edits.length > 0 || copy.current.trip !== before;
    await outbox.settle(edits, async (answeredIds) => {
      await on.answer({ before, after: copy.current.trip, edits, refusals: answer.refusals ?? [] });
      // On a full disk the edits' files stay, and the server will know them again.
      return copy.save(answeredIds).then(() => true, orLog('Saving a trip', false));
    });
  }

  async function exchange() {
    nextSync = null;
    if (signal.aborted) return;
    needsRebase = await outbox.adopt().catch(orLog('Reading the outbox', false));
    try {
      do await callServer();
      while (hasUnsent());
      failure = null;
    } catch (error) {
      logError('Syncing a trip', error);
      failure = error;
      // A disk that was full may have room by now.
      await outbox.save().catch(orLog('Saving the outbox'));
    }
    if (needsRebase) await rebase();
    hasAsked = true;
    on.change();
  }

  function preview(edits) {
    if (!trip && edits[0].type !== 'createTrip') {
      throw new Refusal('TRIP_GONE', 'This trip is not available.');
    }
    return edits.reduce((next, edit) => applyEdit(next, edit, userId), trip);
  }

  function queue(edits, edited) {
    edits.forEach(outbox.add);
    trip = edited;
    on.change();
    return outbox.save().catch(on.saveFailure);
  }

  return {
    /** What cannot be read now is fetched or adopted at the next sync. */
    loaded: inTurn(() => load().catch(orLog('Loading a trip'))),

    /** How things stand. `failure` is why the last exchange with the server failed, if it did. */
    status: () => ({
      ...{ trip, hasAsked, failure, hasUnsent: hasUnsent(), isRemoved: isRemoved() },
      version: copy.current?.version,
      uploadedCount: copy.current?.uploadedCount ?? 0,
      updatedAt: outbox.lastEditedAt() ?? copy.current?.updatedAt,
    }),
    /** Whether both this device and the server have the item in the trip. */
    sharesItem: (itemId) => Boolean(trip?.items[itemId] && copy.current?.trip.items[itemId]),

    /** The trip as these edits would leave it. */
    preview,
    /** Applies all the edits or throws. The promise is for their saving, and never rejects. */
    edit: (edits) => queue(edits, preview(edits)),
    remove: (id) => queue([{ id, type: DELETION }], null),

    /** Sends the outbox and takes the server's trip. Calls that come meanwhile share the next turn. */
    sync: () => (nextSync ??= inTurn(exchange)),
    forget() {
      hasAsked = true;
      return inTurn(drop, { isExpected: true }).then(on.change);
    },
  };
}
