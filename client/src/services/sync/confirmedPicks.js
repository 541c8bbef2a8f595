// The record of what the user confirmed on this device. Uploads go by it and never by what a trip
// says, so neither a buddy nor the server can make this phone send a photo.
import { randomUUID } from 'expo-crypto';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import pLimit from 'p-limit';
import { orLog } from '../../utils/errors';
import { listFiles, removeFile } from '../device/files';
import { forgetAssets } from '../device/library';
import { readRecord, recordKey, tripIdInKey, writeRecord } from './records';

/** Lets the library drop its copies of the assets that no trip of any account here still holds. */
async function freeAssets(localAssetIds, picksInMemory) {
  if (localAssetIds.length === 0) return;
  const stored = await Promise.all((await listFiles('picks')).map(readRecord));
  const inUse = [...stored, ...picksInMemory].flatMap((pick) => Object.values(pick?.assets ?? {}));
  await forgetAssets(difference(localAssetIds, inUse));
}

const isFinished = ({ assets, outcomes }) =>
  Object.keys(assets).every((id) => outcomes[id] === 'uploaded');

/**
 * A pick is `{ assets, isOpened, outcomes, lastFailure }`: local asset ids by item id, whether the
 * editor has opened on it, 'uploaded' or 'failed' by item id, and the cause of its latest failure.
 */
export function createConfirmedPicks(userId) {
  const trips = new Map();
  const unsaved = new Map();
  const inTurn = pLimit(1);

  const picksOf = (tripId) => trips.get(tripId) ?? [];
  const pickWith = (tripId, itemId) => picksOf(tripId).find((pick) => itemId in pick.assets);
  const include = (pick) => trips.set(pick.tripId, [...picksOf(pick.tripId), pick]);

  function update(pick, fields) {
    unsaved.set(pick.key, Object.assign(pick, fields));
  }

  async function load(folder) {
    for (const key of await listFiles(folder)) {
      const tripId = tripIdInKey(key);
      const record = !picksOf(tripId).some((pick) => pick.key === key) && (await readRecord(key));
      if (record) include({ ...record, key, tripId });
    }
  }

  async function save() {
    for (const pick of [...unsaved.values()]) {
      const { key, assets, isOpened, outcomes, lastFailure } = pick;
      unsaved.delete(key);
      try {
        if (Object.keys(assets).length === 0) await removeFile(key);
        else await writeRecord(key, { assets, isOpened, outcomes, lastFailure });
      } catch (error) {
        update(pick);
        throw error;
      }
    }
  }

  const free = (localAssetIds) => freeAssets(localAssetIds, [...trips.values()].flat());

  return {
    picksOf,
    free,
    tripIds: () => [...trips.keys()],
    unfinishedTripIds: () => [...trips.keys()].filter((id) => !picksOf(id).every(isFinished)),
    /** Takes in the picks of earlier runs and other tabs, for one trip or for all. */
    load: (...tripId) => inTurn(load, recordKey('picks', userId, ...tripId)),
    save: () => inTurn(save),

    confirm(tripId, items) {
      const fresh = items.filter((item) => !pickWith(tripId, item.id));
      if (fresh.length === 0) return;
      const pick = { key: recordKey('picks', userId, tripId, `${randomUUID()}.json`), tripId };
      const assets = Object.fromEntries(fresh.map((item) => [item.id, item.localAssetId]));
      update(pick, { assets, isOpened: false, outcomes: {} });
      include(pick);
    },

    open(tripId) {
      for (const pick of picksOf(tripId)) if (!pick.isOpened) update(pick, { isOpened: true });
    },

    /** The asset behind an item, if it was confirmed here and the editor has opened on it. */
    releasedAsset(tripId, itemId) {
      const pick = pickWith(tripId, itemId);
      return pick?.isOpened ? pick.assets[itemId] : null;
    },

    setOutcome(tripId, itemId, outcome, cause) {
      const pick = pickWith(tripId, itemId);
      if (!pick) return;
      pick.outcomes[itemId] = outcome;
      update(pick, cause && { lastFailure: cause });
    },

    findLastFailure: (tripId, itemId) => pickWith(tripId, itemId)?.lastFailure,

    /** Forgets items that have left a trip for good: those named, or else all of them. */
    async release(tripId, itemIds) {
      const assetIds = picksOf(tripId).flatMap((pick) => {
        const { assets, outcomes } = pick;
        const gone = (itemIds ?? Object.keys(assets)).filter((id) => id in assets);
        if (gone.length > 0)
          update(pick, { assets: omit(assets, gone), outcomes: omit(outcomes, gone) });
        return gone.map((id) => assets[id]);
      });
      // This is how a full disk gets room again, so it goes on whatever could not be saved.
      await inTurn(save).catch(orLog('Saving a pick'));
      await free(assetIds);
    },
  };
}
