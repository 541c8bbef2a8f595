import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import { applyEdit, NewerFormat, Refusal } from '#core/route';
import { ExpectedError, logError, orLog } from '../../utils/errors';
import { deleteTrip, fetchJoinedTrip, sendEdits } from '../api/trips';
import { createOutbox } from './outbox';
import { findReshapedId, repeatReshaping } from './reshaping';
import { applyIfFitting, planRestore } from './restoring';
import { createServerCopy } from './serverCopy';

const DELETION = 'deleteTrip';
const SLICE_MS = 25;
const MOST_PATIENCE = 16;

/**
 * One trip on this device: the server's copy with the outbox's edits applied on top. It tells `on`
 * of each `change`, `answer`, `loadFailure` and `saveFailure`, and when the trip is `gone`, is
 * `joined` to another, is `restoring`, or is `awaited` from its owner.
 */
export function createReplica({ userId, tripId, signal, on, sendDeletions, syncOrThrow }) {
  const outbox = createOutbox(userId, tripId);
  const copy = createServerCopy(userId, tripId);
  const inTurn = pLimit(1);
  let trip = null;
  let hasAsked = false;
  let failure = null;
  let failures = 0;
  let nextSync = null;
  let needsRebase = false;

  const hasUnsent = () => outbox.lastEditedAt() !== null;
  const isRemoved = () => [...outbox.edits()].some(({ type }) => type === DELETION);

  /** Works in slices. An edit that no longer fits is passed over: the server will say why. */
  async function rebase() {
    let next = copy.current?.trip ?? null;
    let sliceStart = Date.now();
    for (const edit of outbox.edits()) {
      next = applyIfFitting(next, edit, userId);
      if (Date.now() - sliceStart > SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve));
        sliceStart = Date.now();
      }
    }
    if (isRemoved()) trip = null;
    else if (!isEqual(next, trip)) trip = next;
  }

  /** What cannot be read now is fetched or adopted at the next sync, unless it is of a later app. */
  async function load() {
    try {
      await outbox.adopt(await copy.load());
      await rebase();
    } catch (error) {
      if (error instanceof NewerFormat) failure = error;
      else on.loadFailure(error);
    }
  }

  async function drop({ isExpected = trip === null, isDeleted = false } = {}) {
    const hadUnsent = hasUnsent();
    trip = null;
    copy.clear();
    await outbox.clear();
    await on.gone({ isExpected, isDeleted, hadUnsent });
  }

  async function ask(edits) {
    const { version: known, updatedAt, lastEditId } = copy.current ?? {};
    const seen = { known, updatedAt, lastEditId };
    const options = { signal, patience: Math.min(MOST_PATIENCE, 2 ** failures) };
    if (isRemoved()) return deleteTrip(tripId, signal);
    if (edits.length === 0) return fetchJoinedTrip(tripId, seen, options);
    // A new live trip would be made a draft by an old one that the user has already deleted.
    if (edits[0].type === 'createTrip' && edits[0].status === 'live') await sendDeletions();
    if (copy.current && findReshapedId(edits[0])) await repeatReshaping(tripId, edits[0]);
    return sendEdits(tripId, edits, seen, options);
  }

  async function take(answer, sent) {
    // Of a large trip's edits the server takes a few at a time, and the rest go with the next call.
    const edits = sent.filter((edit) => !answer.postponedIds?.includes(edit.id));
    const { refusals = [] } = answer;
    const before = copy.current;
    copy.take(answer, edits.at(-1)?.id);
    needsRebase ||= edits.length > 0 || copy.current.trip !== before?.trip;
    const refusedIds = refusals.filter(({ wasKept }) => !wasKept).map(({ editId }) => editId);
    const answeredIds = outbox.settle(edits, refusedIds);
    await on.answer({ before, after: copy.current, edits, refusals });
    // On a full disk the edits' files stay, and the server will know them again.
    const saved = copy.save(answeredIds).then(() => outbox.archive(answer.updatedAt));
    await saved.catch(orLog('Saving a trip'));
  }

  /** The trip is dropped only on the server's word. A server that has lost it is sent it again. */
  async function restore() {
    const [kept, answered] = [copy.current?.trip, await outbox.listAnswered()];
    const plan = await planRestore({ tripId, userId, kept, answered, signal, syncOrThrow });
    if (plan.joinedTo) {
      await on.joined(plan.joinedTo, [...outbox.edits()]);
      return drop({ isExpected: true });
    }
    if (plan.standing === 'gone') return drop({ isDeleted: kept?.ownerId === userId });
    if (plan.standing === 'awaited') {
      if (!kept && !hasUnsent() && answered.length === 0) return drop();
      on.awaited();
      throw new ExpectedError('The server does not have this trip.');
    }
    // The copy goes last, so that a restore that is cut off begins again.
    outbox.putFirst(plan.edits);
    await outbox.save();
    await on.restoring();
    await copy.erase();
    needsRebase = true;
    return plan.answer && take(plan.answer, []);
  }

  async function sendAll() {
    let hasRestored = false;
    do {
      const [sent, isDeletion] = [outbox.nextBatch(failures), isRemoved()];
      const answer = await ask(sent).catch((error) => {
        if (!['not_available', 'server_behind'].includes(error.code)) throw error;
      });
      if (isDeletion) await drop({ isDeleted: true });
      else if (answer?.access === 'member') await take(answer, sent);
      else if (hasRestored) throw new ExpectedError('The server does not take this trip.');
      else {
        hasRestored = true;
        await restore();
      }
    } while (hasUnsent());
  }

  async function exchange() {
    nextSync = null;
    if (signal.aborted || failure instanceof NewerFormat) return;
    needsRebase = await outbox.adopt().catch(orLog('Reading the outbox', false));
    try {
      await sendAll();
      [failure, failures] = [null, 0];
    } catch (error) {
      logError('Syncing a trip', error);
      [failure, failures] = [error, failures + 1];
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
    loaded: inTurn(load),

    /** How things stand. `failure` is why the last exchange with the server failed, if it did. */
    status: () => ({
      ...{ trip, failure, hasUnsent: hasUnsent(), isRemoved: isRemoved() },
      hasAsked: hasAsked || failure !== null,
      version: copy.current?.version,
      uploadedCount: copy.current?.uploadedCount ?? 0,
      updatedAt: outbox.lastEditedAt() ?? copy.current?.updatedAt,
    }),
    /** The trip's `items` here, and the `knownItems` that the server has. */
    findItems: () => ({ items: trip?.items, knownItems: copy.current?.trip.items }),

    /** The trip as these edits would leave it. */
    preview,
    /** Applies all the edits or throws. The promise is for their saving, and never rejects. */
    edit: (edits) => queue(edits, preview(edits)),
    /** Queues an edit that changes nothing here, so that the journal will have it. */
    note: (edit) => queue([edit], trip),
    remove: (id) => queue([{ id, type: DELETION }], null),

    /** Sends the outbox and takes the server's trip. Calls that come meanwhile share the next turn. */
    sync: () => (nextSync ??= inTurn(exchange)),
    forget() {
      hasAsked = true;
      return inTurn(drop, { isExpected: true }).then(on.change);
    },
  };
}
