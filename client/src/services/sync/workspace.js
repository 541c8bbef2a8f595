import difference from 'lodash/difference';
import filter from 'lodash/filter';
import intersectionBy from 'lodash/intersectionBy';
import mapValues from 'lodash/mapValues';
import { assetOf, routeOf } from '#core/route';
import { summaryOf } from '#core/sharing';
import { heldItemIds } from '#core/sync';
import { api } from '../api';
import { keptAssetIds } from '../device/library';
import { forgetPictures, keepPicturesOf } from '../remotePictures';
import { createConfirmedPicks } from './confirmedPicks';
import { createNamer } from './deviceNames';
import { goneMessage, refusalMessage, saveFailureMessage, stuckMessage } from './messages';
import { tripsInOutbox } from './outbox';
import { removeRecords } from './records';
import { createReplica } from './replica';
import { createSyncTimer } from './syncTimer';
import { createTripList, removeSummaries } from './tripList';
import { createUploader } from './uploader';

/** The items that an answer took out of a trip for good, or never let in. */
function itemsLost({ before, after, edits }) {
  const sent = edits.flatMap((edit) => edit.items ?? []).map((item) => item.id);
  if (after === before) return sent.filter((id) => !after.items[id]);
  return difference([...(before ? heldItemIds(before) : []), ...sent], [...heldItemIds(after)]);
}

/**
 * The trips and uploads of one account, from sign-in until `close`, after which nothing more is sent
 * or shown. Its `outputs` are `showTrip`, `showList`, `showUploads` and `notify`.
 */
export function openWorkspace(userId, { isOnline, ...outputs }) {
  const closing = new AbortController();
  const { signal } = closing;
  const whileOpen = (tell, ...news) => signal.aborted || tell(...news);
  const host = mapValues(outputs, (tell) => whileOpen.bind(null, tell));
  const trips = new Map();
  const list = createTripList(userId, host.showList);
  const picks = createConfirmedPicks(userId);
  const namer = createNamer(() => [...trips.keys()].forEach(show));
  const uploader = createUploader({
    ...{ picks, signal, isOnline },
    replicaOf: (tripId) => trips.get(tripId)?.replica,
    onChange: (tripId) => host.showUploads(tripId, uploader.statesOf(tripId)),
  });
  const warnOfFailedSave = (error) => host.notify(saveFailureMessage(error));

  function show(tripId) {
    const { replica } = trips.get(tripId);
    const trip = replica.trip && namer.withNames(replica.trip);
    const route = trip && routeOf(trip);
    const { version, uploadedCount = 0 } = replica.serverCopy() ?? {};
    const isSettled = replica.hasAsked || replica.isRemoved();
    host.showTrip(tripId, {
      ...{ trip, route, uploadedCount },
      state: (trip && 'ready') ?? (isSettled ? 'unavailable' : 'loading'),
      isOwner: trip?.ownerId === userId,
      isAway: !trip && !replica.isRemoved() && replica.failure !== null,
      hasUnsent: replica.hasUnsent(),
    });
    if (route) list.put({ ...summaryOf(route), version, updatedAt: replica.updatedAt() });
    else if (replica.isRemoved()) list.remove(tripId);
    uploader.resume(tripId);
  }

  async function takeAnswer(tripId, answer) {
    if (answer.refusals.length > 0) host.notify(refusalMessage(answer.refusals));
    const lost = itemsLost(answer);
    if (lost.length === 0) return;
    const freeing = [picks.release(tripId, lost), forgetPictures(userId, tripId, lost)];
    await Promise.all(freeing).catch(() => {});
  }

  async function dropTrip(tripId, { isExpected, hadUnsent }) {
    const title = list.get(tripId)?.title;
    if (!isExpected && title) host.notify(goneMessage(title, hadUnsent));
    await list.remove(tripId);
    await picksLoaded;
    await picks.release(tripId);
    await removeRecords(userId, tripId);
  }

  /** Throws unless the server has heard of every trip that was deleted here. */
  async function sendDeletions() {
    await started;
    for (const { replica, syncNow } of trips.values()) {
      if (replica.isRemoved()) await syncNow();
      if (replica.isRemoved()) throw replica.failure;
    }
  }

  function open(tripId) {
    if (trips.has(tripId)) return trips.get(tripId);
    const on = {
      change: () => show(tripId),
      answer: (answer) => takeAnswer(tripId, answer),
      gone: (how) => dropTrip(tripId, how),
      saveFailure: warnOfFailedSave,
    };
    const replica = createReplica({ userId, tripId, signal, on, sendDeletions });
    const loaded = replica.loaded.then(async () => {
      if (replica.trip) namer.withNames(replica.trip);
      await namer.settled();
      show(tripId);
    });
    const onStuck = (error) => host.notify(stuckMessage(error));
    const timer = createSyncTimer(replica, { isOnline, signal, onStuck });
    trips.set(tripId, { replica, loaded, ...timer });
    return trips.get(tripId);
  }

  function edit(tripId, edits) {
    const { replica, wake } = open(tripId);
    const saved = replica.edit(edits);
    wake();
    return saved;
  }

  /** Goes on with what an earlier run, or a tab that has closed, left unsent. */
  async function resume() {
    await picksLoaded;
    const queued = await tripsInOutbox(userId).catch(() => []);
    const tripIds = new Set([...queued, ...picks.unfinishedTripIds()]);
    await Promise.all([...tripIds].map((tripId) => open(tripId).loaded));
    if (isOnline()) for (const tripId of tripIds) open(tripId).syncNow();
  }

  async function refresh() {
    await started;
    const answer = await api('/trips', { signal }).catch(() => null);
    const stale = answer ? list.takeListed(answer.trips, (id) => trips.has(id)) : [];
    await Promise.all(stale.map((tripId) => open(tripId).syncNow()));
    list.markKnown();
  }

  const picksLoaded = picks.load().catch(() => {});
  const started = list.load().then(resume);
  keepPicturesOf(userId, list.get);

  return {
    userId,
    open,
    edit,
    refresh,
    retryUploads: uploader.retry,
    uploadFailureOf: picks.lastFailureOf,
    freeAssets: picks.free,

    /** The record of the pick is saved first, so that no queued item is ever without it. */
    async addConfirmed(tripId, items, edits) {
      const { replica, loaded, syncNow } = open(tripId);
      await Promise.all([picksLoaded, loaded]);
      if (!replica.trip) await syncNow();
      // A photo that is picked again keeps the item that it has, whichever device added it.
      const own = filter(replica.tripAfter(edits).items, { addedBy: userId });
      picks.confirm(tripId, intersectionBy(own, items, assetOf));
      await picks.save().catch(warnOfFailedSave);
      await edit(tripId, edits);
      return intersectionBy(own, items, 'id').length;
    },

    async startUploads(tripId) {
      await picks.load(tripId).catch(() => {});
      picks.open(tripId);
      uploader.resume(tripId);
      await picks.save().catch(() => {});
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
      keepPicturesOf(null);
    },
  };
}

/** Removes all that this device keeps of a closed account's trips. */
export async function eraseWorkspace(userId) {
  const picks = createConfirmedPicks(userId);
  await picks.load();
  for (const tripId of picks.tripIds()) await picks.release(tripId);
  await Promise.all([removeRecords(userId), removeSummaries(userId)]);
  // A build that was cut off leaves copies that no pick names.
  await picks.free(await keptAssetIds());
}
