// The record of what the user confirmed on this device. Uploads go by it and never by what a trip
// says, so neither a buddy nor the server can make this phone send a photo.
import { randomUUID } from 'expo-crypto';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import pLimit from 'p-limit';
import { orLog } from '../../utils/errors';
import { listFiles, removeFile } from '../device/files';
import { forgetAssets } from '../device/library';
import { readRecord, recordKey, tripIdInKey, writeRecord } from './records';

// A large pick is kept in parts, so that saving an upload's progress is a small write.
const ITEMS_PER_RECORD = 200;

/** Lets the library drop its copies of the assets that no trip of any account here still holds. */
async function freeAssets(localAssetIds, picksInMemory) {
  if (localAssetIds.length === 0) return;
  const stored = await Promise.all((await listFiles('picks')).map(readRecord));
  const inUse = [...stored, ...picksInMemory].flatMap((pick) => Object.values(pick?.assets ?? {}));
  await forgetAssets(difference(localAssetIds, inUse));
}

const isUploaded = (pick, itemId) => pick?.outcomes[itemId] === 'uploaded';
const isFinished = (pick) => Object.keys(pick.assets).every((id) => isUploaded(pick, id));

/**
 * A pick is `{ assets, outcomes }`: by item id, the local asset's id, and 'uploaded' once it is. A
 * new pick `isHeld` until Building is over. That is not saved, since a restart ends Building too.
 */
export function createConfirmedPicks(userId) {
  const trips = new Map();
  const picksByItem = new Map();
  const unsaved = new Set();
  const inTurn = pLimit(1);
  let revision = 0;

  const picksOf = (tripId) => trips.get(tripId) ?? [];
  const findPick = (tripId, itemId) => picksByItem.get(tripId)?.get(itemId);
  const listItemIds = (tripId) => [...(picksByItem.get(tripId)?.keys() ?? [])];

  function include(tripId, pick) {
    const byItem = picksByItem.get(tripId) ?? new Map();
    for (const itemId of Object.keys(pick.assets)) byItem.set(itemId, pick);
    picksByItem.set(tripId, byItem);
    trips.set(tripId, [...picksOf(tripId), pick]);
    revision += 1;
  }

  function update(pick, fields) {
    unsaved.add(Object.assign(pick, fields));
    revision += 1;
  }

  async function load(folder) {
    for (const key of await listFiles(folder)) {
      const tripId = tripIdInKey(key);
      const record = !picksOf(tripId).some((pick) => pick.key === key) && (await readRecord(key));
      if (record) include(tripId, { key, assets: record.assets, outcomes: record.outcomes });
    }
  }

  async function save() {
    for (const pick of [...unsaved]) {
      const { key, assets, outcomes } = pick;
      unsaved.delete(pick);
      try {
        if (Object.keys(assets).length === 0) await removeFile(key);
        else await writeRecord(key, { assets, outcomes });
      } catch (error) {
        unsaved.add(pick);
        throw error;
      }
    }
  }

  const free = (localAssetIds) => freeAssets(localAssetIds, [...trips.values()].flat());

  function addPicks(tripId, assetsById, fields) {
    for (const some of chunk(assetsById, ITEMS_PER_RECORD)) {
      const key = recordKey('picks', userId, tripId, `${randomUUID()}.json`);
      const pick = { key, assets: Object.fromEntries(some), outcomes: {}, ...fields };
      include(tripId, pick);
      unsaved.add(pick);
    }
  }

  function setUploaded(tripId, itemId) {
    const pick = findPick(tripId, itemId);
    if (!pick) return;
    pick.outcomes[itemId] = 'uploaded';
    unsaved.add(pick);
  }

  /** Forgets items that have left a trip for good: those named, or else all of them. */
  async function release(tripId, itemIds = listItemIds(tripId)) {
    const leaving = new Set(itemIds);
    const assetIds = picksOf(tripId).flatMap((pick) => {
      const { assets, outcomes } = pick;
      const gone = Object.keys(assets).filter((id) => leaving.has(id));
      if (gone.length > 0)
        update(pick, { assets: omit(assets, gone), outcomes: omit(outcomes, gone) });
      return gone.map((id) => assets[id]);
    });
    for (const itemId of itemIds) picksByItem.get(tripId)?.delete(itemId);
    // This is how a full disk gets room again, so it goes on whatever could not be saved.
    await inTurn(save).catch(orLog('Saving a pick'));
    await free(assetIds);
  }

  return {
    free,
    release,
    setUploaded,
    listItemIds,
    has: (tripId, itemId) => Boolean(findPick(tripId, itemId)),
    /** Rises with every change but `setUploaded`. */
    revision: () => revision,
    tripIds: () => [...trips.keys()],
    unfinishedTripIds: () => [...trips.keys()].filter((id) => !picksOf(id).every(isFinished)),
    /** Takes in the picks of earlier runs and other tabs, for one trip or for all. */
    load: (...tripId) => inTurn(load, recordKey('picks', userId, ...tripId)),
    save: () => inTurn(save),

    confirm(tripId, items) {
      const fresh = items.filter((item) => !findPick(tripId, item.id));
      addPicks(
        tripId,
        fresh.map((item) => [item.id, item.localAssetId]),
        { isHeld: true },
      );
    },

    /** Files items under the trip that they have moved to. That record is saved first. */
    async move(tripId, toTripId, itemIds) {
      const fresh = itemIds.filter((id) => !findPick(toTripId, id));
      addPicks(
        toTripId,
        fresh.map((id) => [id, findPick(tripId, id).assets[id]]),
      );
      for (const id of fresh) if (isUploaded(findPick(tripId, id), id)) setUploaded(toTripId, id);
      await inTurn(save);
      await release(tripId, itemIds);
    },

    endHold(tripId) {
      for (const pick of picksOf(tripId)) pick.isHeld = false;
      revision += 1;
    },

    /** The asset behind an item, if it was confirmed here and Building is over. */
    releasedAsset(tripId, itemId) {
      const pick = findPick(tripId, itemId);
      return pick && !pick.isHeld ? pick.assets[itemId] : null;
    },

    isUploaded: (tripId, itemId) => isUploaded(findPick(tripId, itemId), itemId),
    hasUploaded: (tripId) =>
      picksOf(tripId).some(({ outcomes }) => Object.values(outcomes).includes('uploaded')),

    /** Counts items as not uploaded: those named, or else all. Returns whether any had been. */
    reopen(tripId, itemIds = listItemIds(tripId)) {
      const lost = itemIds.filter((id) => isUploaded(findPick(tripId, id), id));
      for (const itemId of lost) {
        const pick = findPick(tripId, itemId);
        delete pick.outcomes[itemId];
        update(pick);
      }
      return lost.length > 0;
    },
  };
}
