import { randomUUID } from 'expo-crypto';
import filter from 'lodash/filter';
import intersectionBy from 'lodash/intersectionBy';
import mapValues from 'lodash/mapValues';
import { buildRoute, buildRouteInSlices, editSchema, identifyAsset } from '#core/route';
import { summarize } from '#core/sharing';
import { logError, orLog } from '../../utils/errors';
import { runInTurns } from '../../utils/runInTurns';
import { forgetPictures, keepPicturesFor } from '../remotePictures';
import { findLostItems } from './cleanup';
import { createConfirmedPicks } from './confirmedPicks';
import { noteDeletion } from './deletions';
import { createNamer } from './deviceNames';
import { createFollower } from './following';
import { syncList } from './listSync';
import { createNotices } from './notices';
import { editsAdding, tripsInOutbox } from './outbox';
import { createPathLookups } from './pathLookups';
import { listenToRecords, recordKey, removeRecords } from './records';
import { createReplica } from './replica';
import { findReshapedId } from './reshaping';
import { createSyncTimer } from './syncTimer';
import { createTripList } from './tripList';
import { createUploader } from './uploader';

const validate = (edit) => editSchema.parse({ ...edit, id: randomUUID() });

/**
 * The trips and uploads of one account, from sign-in until `close`, after which nothing more is sent
 * or shown. Its `outputs` are `showTrip`, `showList`, `showUploads` and `notify`.
 */
export function openWorkspace(userId, { isOnline, ...outputs }) {
  const closing = new AbortController();
  const { signal } = closing;
  const whileOpen = (output, ...news) => signal.aborted || output(...news);
  const host = mapValues(outputs, (output) => whileOpen.bind(null, output));
  const trips = new Map();
  const sync = (tripId) => open(tripId).syncNow();
  const list = createTripList(userId, host.showList);
  const picks = createConfirmedPicks(userId);
  const namer = createNamer(() => [...trips.keys()].forEach(show));
  const tell = createNotices(userId, host.notify, (tripId) => list.get(tripId)?.title);
  const askForPaths = createPathLookups({ signal, onFound: sync });
  const follower = createFollower(picks, open);
  const uploader = createUploader({
    ...{ picks, signal, isOnline, onChange: host.showUploads },
    findItems: (tripId) => open(tripId).replica.findItems(),
    // The trip may be gone, or older than it was.
    onSetback: sync,
  });

  function show(tripId) {
    const { replica } = trips.get(tripId);
    const { hasAsked, isRemoved, failure, hasUnsent, uploadedCount, ...rest } = replica.status();
    const trip = rest.trip && namer.withNames(rest.trip);
    const route = trip && buildRoute(trip);
    host.showTrip(tripId, {
      ...{ trip, route, uploadedCount, hasUnsent },
      state: (trip && 'ready') ?? (hasAsked || isRemoved ? 'unavailable' : 'loading'),
      isOwner: trip?.ownerId === userId,
      isAway: !trip && !isRemoved && failure !== null,
    });
    if (route) list.put({ ...summarize(route), version: rest.version, updatedAt: rest.updatedAt });
    else if (isRemoved) list.remove(tripId);
    if (trip && hasAsked && !failure && !hasUnsent) askForPaths(trip);
    tell.ifOutdated(failure);
    uploader.resume(tripId);
  }

  async function takeAnswer(tripId, { before, after, edits, refusals }) {
    if (refusals.length > 0) tell.refused(refusals);
    if (after.uploadedCount < before?.uploadedCount) resendLostPictures();
    await picksLoaded;
    await follower.followSplit(after.trip);
    for (const otherId of edits.map(findReshapedId)) if (otherId) sync(otherId);
    // Nobody is waiting for a change from elsewhere, so its route is worked out between frames.
    if (edits.length === 0 && before && after.trip !== before.trip) {
      await runInTurns(buildRouteInSlices(after.trip), signal);
    }
    const lost = findLostItems(before?.trip, after.trip, edits);
    if (lost.length === 0) return;
    const freeing = [picks.release(tripId, lost), forgetPictures(userId, tripId, lost)];
    await Promise.all(freeing).catch(orLog('Freeing pictures'));
  }

  async function dropTrip(tripId, { isExpected, isDeleted, hadUnsent }) {
    if (!isExpected) tell.gone(tripId, hadUnsent);
    if (isDeleted) await noteDeletion(userId, tripId).catch(orLog('Noting a deletion'));
    await list.remove(tripId);
    await picksLoaded;
    await picks.release(tripId);
    await removeRecords(userId, tripId);
  }

  /** The slots will say which pictures the server still has. */
  async function beginRestore(tripId) {
    tell.restoring(tripId);
    await picksLoaded;
    picks.reopen(tripId);
    await picks.save();
  }

  async function resendLostPictures(checkedTripId) {
    await picksLoaded;
    const tripIds = await uploader.findLost(checkedTripId).catch(orLog('Checking uploads', []));
    for (const tripId of tripIds) sync(tripId);
  }

  /** Throws unless the server has all that this device has of a trip. */
  async function syncOrThrow(tripId) {
    const { replica, syncNow } = open(tripId);
    await syncNow();
    if (replica.status().failure) throw replica.status().failure;
  }

  /** Throws unless the server has heard of every trip that was deleted here. */
  async function sendDeletions() {
    await started;
    for (const [tripId, { replica }] of trips) {
      if (replica.status().isRemoved) await syncOrThrow(tripId);
    }
  }

  function open(tripId) {
    if (trips.has(tripId)) return trips.get(tripId);
    const on = {
      change: () => show(tripId),
      answer: (answer) => takeAnswer(tripId, answer),
      gone: (how) => dropTrip(tripId, how),
      async joined(joinedTo, edits) {
        await picksLoaded;
        await follower.followJoin(tripId, joinedTo, edits);
        tell.joined(tripId, joinedTo);
      },
      restoring: () => beginRestore(tripId),
      awaited: () => tell.awaited(tripId, replica.forget),
      saveFailure: tell.notSaved,
      loadFailure(error) {
        logError('Loading a trip', error);
        tell.unreadable({ key: recordKey('copies', userId, tripId) });
      },
    };
    const replica = createReplica({ userId, tripId, signal, on, sendDeletions, syncOrThrow });
    const loaded = replica.loaded.then(async () => {
      const { trip } = replica.status();
      if (trip) namer.withNames(trip);
      await namer.settled();
      show(tripId);
    });
    const timer = createSyncTimer(replica, { isOnline, signal, onStuck: tell.stuck });
    trips.set(tripId, { replica, loaded, ...timer });
    return trips.get(tripId);
  }

  function queue(tripId, edits) {
    const { replica, wake } = open(tripId);
    const saved = replica.edit(edits);
    wake();
    return saved;
  }

  /** The record of the pick is saved first, so that no queued item is ever without it. */
  async function addConfirmed(tripId, items) {
    const edits = editsAdding(items).map(validate);
    const { replica, loaded, syncNow } = open(tripId);
    await Promise.all([picksLoaded, loaded]);
    if (!replica.status().trip) await syncNow();
    // A photo that is picked again keeps the item that it has, whichever device added it.
    const own = filter(replica.preview(edits).items, { addedBy: userId });
    picks.confirm(tripId, intersectionBy(own, items, identifyAsset));
    await picks.save().catch(tell.notSaved);
    await queue(tripId, edits);
    return intersectionBy(own, items, 'id').length;
  }

  /** Goes on with what an earlier run, or a tab that has closed, left unsent. */
  async function resume() {
    await picksLoaded;
    const queued = await tripsInOutbox(userId).catch(orLog('Reading the outbox', []));
    const tripIds = new Set([...queued, ...picks.unfinishedTripIds()]);
    await Promise.all([...tripIds].map((tripId) => open(tripId).loaded));
    if (isOnline()) for (const tripId of tripIds) sync(tripId);
  }

  async function remove(tripId) {
    const { replica, loaded, wake } = open(tripId);
    await loaded;
    await replica.remove(randomUUID());
    wake();
  }

  /** A trip with photos from here is followed while it is closed too, should the server lose them. */
  const listFollowed = () => picksLoaded.then(() => [...trips.keys(), ...picks.tripIds()]);

  async function refresh() {
    await started;
    try {
      await syncList(list, { userId, signal, listFollowed, remove, sync });
      await resendLostPictures();
    } catch (error) {
      logError('Listing trips', error);
      tell.ifOutdated(error);
    }
    list.markKnown();
  }

  listenToRecords(tell.unreadable);
  const listLoaded = list.load();
  const picksLoaded = listLoaded.then(() => picks.load()).catch(orLog('Reading picks'));
  const started = listLoaded.then(resume);
  keepPicturesFor(userId, list.get, (...ids) => picksLoaded.then(() => picks.has(...ids)));

  return {
    userId,
    edit: (tripId, edit) => queue(tripId, [validate(edit)]),
    refresh,
    retryUploads: uploader.retry,
    findUploadState: uploader.findState,
    watch: (tripId) => open(tripId).watch(),
    sync,
    forget: (tripId) => open(tripId).replica.forget(),
    remove,

    /** Records a split or a join that the server has made. See `reshaping.js`. */
    async note(tripId, reshaping) {
      const { replica, loaded } = open(tripId);
      await loaded;
      await replica.note({ ...validate({ type: 'closeUndo' }), ...reshaping });
    },

    /** Resolves to how many were new. Where that fails, the device keeps no copy of their assets. */
    addConfirmed: (tripId, items) =>
      addConfirmed(tripId, items).catch(async (error) => {
        await picks.free(items.map((item) => item.localAssetId));
        throw error;
      }),

    async startUploads(tripId) {
      await picks.load(tripId).catch(orLog('Reading picks'));
      picks.endHold(tripId);
      resendLostPictures(tripId);
      uploader.resume(tripId);
    },

    wake() {
      resume();
      for (const [tripId, { wake }] of trips) {
        wake();
        uploader.resume(tripId);
      }
    },

    close() {
      closing.abort();
      keepPicturesFor(null);
    },
  };
}
