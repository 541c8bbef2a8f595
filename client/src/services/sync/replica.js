import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import { applyEdit, Refusal } from '#core/route';
import { api } from '../api';
import { createOutbox } from './outbox';
import { replay } from './replay';
import { createServerCopy } from './serverCopy';

const DELETION = 'deleteTrip';

/**
 * One trip on this device: the server's copy, the outbox, and `trip`, which is the one laid over the
 * other. It tells `on` of each `change`, `answer` and failure, and when the trip is `gone`.
 */
export function createReplica({ userId, tripId, signal, on, sendDeletions }) {
  const outbox = createOutbox(userId, tripId);
  const copy = createServerCopy(userId, tripId);
  const inTurn = pLimit(1);
  const path = `/trips/${tripId}`;
  let nextSync = null;
  let needsRebase = false;

  function show(trip) {
    if (replica.isRemoved()) replica.trip = null;
    else if (!isEqual(trip, replica.trip)) replica.trip = trip;
  }
  const rebase = () => replay(copy.current?.trip ?? null, outbox, userId, show);

  async function load() {
    await outbox.adopt(await copy.load());
    await rebase();
  }

  async function drop({ isExpected = replica.trip === null } = {}) {
    const hadUnsent = !outbox.isEmpty();
    replica.trip = null;
    copy.clear();
    await outbox.clear();
    await on.gone({ isExpected, hadUnsent });
  }

  async function ask(edits) {
    const known = copy.current?.version;
    if (replica.isRemoved()) return api(path, { method: 'DELETE', signal });
    if (edits.length === 0) return api(known ? `${path}?known=${known}` : path, { signal });
    // A new live trip would be made a draft by an old one that the user has already deleted.
    if (edits[0].type === 'createTrip' && edits[0].status === 'live') await sendDeletions();
    return api(`${path}/edits`, { method: 'POST', body: { known, edits }, signal });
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
    outbox.markAnswered(edits);
    needsRebase ||= edits.length > 0 || copy.current.trip !== before;
    await on.answer({ before, after: copy.current.trip, edits, refusals: answer.refusals ?? [] });
    // On a full disk the edits stay queued, and the server will know them again.
    await copy.save(outbox.answeredIds()).then(outbox.removeAnswered, () => {});
  }

  async function exchange() {
    nextSync = null;
    if (signal.aborted) return;
    needsRebase = await outbox.adopt().catch(() => false);
    try {
      do await callServer();
      while (!outbox.isEmpty());
      replica.failure = null;
    } catch (error) {
      replica.failure = error;
      // A disk that was full may have room by now.
      await outbox.save().catch(() => {});
    }
    if (needsRebase) await rebase();
    replica.hasAsked = true;
    on.change();
  }

  function tripAfter(edits) {
    if (!replica.trip && edits[0].type !== 'createTrip') {
      throw new Refusal('TRIP_GONE', 'This trip is not available.');
    }
    return edits.reduce((trip, edit) => applyEdit(trip, edit, userId), replica.trip);
  }

  function queue(edits, trip) {
    edits.forEach(outbox.add);
    replica.trip = trip;
    on.change();
    return outbox.save().catch(on.saveFailure);
  }

  const replica = {
    trip: null,
    hasAsked: false,
    /** Why the last exchange with the server failed, if it did. */
    failure: null,
    /** What cannot be read now is fetched or adopted at the next sync. */
    loaded: inTurn(() => load().catch(() => {})),
    serverCopy: () => copy.current,
    isRemoved: () => outbox.has(DELETION),
    hasUnsent: () => !outbox.isEmpty(),
    updatedAt: () => (outbox.isEmpty() ? copy.current?.updatedAt : outbox.lastEditedAt()),

    tripAfter,
    /** Applies all the edits or throws. The promise is for their saving, and never rejects. */
    edit: (edits) => queue(edits, tripAfter(edits)),
    remove: (id) => queue([{ id, type: DELETION }], null),

    /** Sends the outbox and takes the server's trip. Calls that come meanwhile share the next turn. */
    sync: () => (nextSync ??= inTurn(exchange)),
    forget() {
      replica.hasAsked = true;
      return inTurn(drop, { isExpected: true }).then(on.change);
    },
  };
  return replica;
}
