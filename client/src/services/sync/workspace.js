import { randomUUID } from 'expo-crypto';
import difference from 'lodash/difference';
import filter from 'lodash/filter';
import intersectionBy from 'lodash/intersectionBy';
import mapValues from 'lodash/mapValues';
import { buildRoute, editSchema, identifyAsset } from '#core/route';
import { summarize } from '#core/sharing';
import { retainedItemIds } from '#core/sync';
import { orLog } from '../../utils/errors';
import { fetchTrips } from '../api/trips';
import { keptAssetIds } from '../device/library';
import { forgetPictures, keepPicturesFor } from '../remotePictures';
import { createConfirmedPicks } from './confirmedPicks';
import { createNamer } from './deviceNames';
import { goneMessage, refusalMessage, saveFailureMessage, stuckMessage } from './messages';
import { editsAdding, tripsInOutbox } from './outbox';
import { removeRecords } from './records';
import { createReplica } from './replica';
import { createSyncTimer } from './syncTimer';
import { createTripList, removeSummaries } from './tripList';
import { createUploader } from './uploader';

const validate = (edit) => editSchema.parse({ ...edit, id: randomUUID() });

/** The items that an answer took out of a trip for good, or never let in. */
function itemsLost({ before, after, edits }) {
  const sent = edits.flatMap((edit) => edit.items ?? []).map((item) => item.id);
  if (after === before) return sent.filter((id) => !after.items[id]);
  return difference(
    [...(before ? retainedItemIds(before) : []), ...sent],
    [...retainedItemIds(after)],
  );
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
    findReplica: (tripId) => trips.get(tripId)?.replica,
    onChange: (tripId) => host.showUploads(tripId, uploader.listStates(tripId)),
  });
  const warnOfFailedSave = (error) => host.notify(saveFailureMessage(error));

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
    uploader.resume(tripId);
  }

  async function takeAnswer(tripId, answer) {
    if (answer.refusals.length > 0) host.notify(refusalMessage(answer.refusals));
    const lost = itemsLost(answer);
    if (lost.length === 0) return;
    const freeing = [picks.release(tripId, lost), forgetPictures(userId, tripId, lost)];
    await Promise.all(freeing).catch(orLog('Freeing pictures'));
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
      if (replica.status().isRemoved) await syncNow();
      if (replica.status().isRemoved) throw replica.status().failure;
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
      const { trip } = replica.status();
      if (trip) namer.withNames(trip);
      await namer.settled();
      show(tripId);
    });
    const onStuck = (error) => host.notify(stuckMessage(error));
    const timer = createSyncTimer(replica, { isOnline, signal, onStuck });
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
    await picks.save().catch(warnOfFailedSave);
    await queue(tripId, edits);
    return intersectionBy(own, items, 'id').length;
  }

  /** Goes on with what an earlier run, or a tab that has closed, left unsent. */
  async function resume() {
    await picksLoaded;
    const queued = await tripsInOutbox(userId).catch(orLog('Reading the outbox', []));
    const tripIds = new Set([...queued, ...picks.unfinishedTripIds()]);
    await Promise.all([...tripIds].map((tripId) => open(tripId).loaded));
    if (isOnline()) for (const tripId of tripIds) open(tripId).syncNow();
  }

  async function refresh() {
    await started;
    const answer = await fetchTrips({ signal }).catch(orLog('Listing trips', null));
    const stale = answer ? list.takeListed(answer.trips, (id) => trips.has(id)) : [];
    await Promise.all(stale.map((tripId) => open(tripId).syncNow()));
    list.markKnown();
  }

  const picksLoaded = picks.load().catch(orLog('Reading picks'));
  const started = list.load().then(resume);
  keepPicturesFor(userId, list.get);

  return {
    userId,
    edit: (tripId, edit) => queue(tripId, [validate(edit)]),
    refresh,
    retryUploads: uploader.retry,
    findUploadFailure: picks.findLastFailure,
    watch: (tripId) => open(tripId).watch(),
    sync: (tripId) => open(tripId).syncNow(),
    forget: (tripId) => open(tripId).replica.forget(),

    async remove(tripId) {
      const { replica, loaded, wake } = open(tripId);
      await loaded;
      await replica.remove(randomUUID());
      wake();
    },

    /** Resolves to how many were new. Where that fails, the device keeps no copy of their assets. */
    addConfirmed: (tripId, items) =>
      addConfirmed(tripId, items).catch(async (error) => {
        await picks.free(items.map((item) => item.localAssetId));
        throw error;
      }),

    async startUploads(tripId) {
      await picks.load(tripId).catch(orLog('Reading picks'));
      picks.open(tripId);
      uploader.resume(tripId);
      await picks.save().catch(orLog('Saving picks'));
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

/** Removes all that this device keeps of a closed account's trips. */
export async function eraseWorkspace(userId) {
  const picks = createConfirmedPicks(userId);
  await picks.load();
  for (const tripId of picks.tripIds()) await picks.release(tripId);
  await Promise.all([removeRecords(userId), removeSummaries(userId)]);
  // A build that was cut off leaves copies that no pick names.
  await picks.free(await keptAssetIds());
}
