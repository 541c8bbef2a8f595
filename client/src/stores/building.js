import { randomUUID } from 'expo-crypto';
import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import throttle from 'lodash/throttle';
import pTimeout from 'p-timeout';
import { create } from 'zustand';
import { createItem } from '#core/route';
import { eachInSlices } from '#core/slices';
import { whileAwake } from '../services/device/awake';
import { loadDeviceId } from '../services/device/deviceId';
import { keepAssets, readAssets } from '../services/device/library';
import { loadDevicePlaces } from '../services/places';
import { orLog } from '../utils/errors';
import { formatCount } from '../utils/format';
import { runInTurns } from '../utils/runInTurns';
import { notify } from './notices';
import { addConfirmedItems, startTrip, syncTrip } from './trips';

// Neither a slow backend nor a large pick, which takes long to send, may hold up the route. Its
// stops then have names from the device's table, and the server's follow in the editor.
const NAMING_PATIENCE_MS = 4000;
const LARGE_PICK = 500;
const REDRAW_MS = 100;

/** The steps in order, each with its share of the progress bar. */
export const BUILD_STEPS = { reading: 0.6, placing: 0.1, saving: 0.2, naming: 0.1 };

export const useBuilding = create(() => ({ step: 'reading', done: 0, total: 0 }));

const showProgress = throttle(useBuilding.setState, REDRAW_MS);
const reportProgress = (step) => (done, total) => showProgress({ step, done, total });

async function createItems(readings, favoriteIds, signal) {
  const [deviceId, { zoneAt }] = await Promise.all([loadDeviceId(), loadDevicePlaces()]);
  const favorites = new Set(favoriteIds);
  const now = Date.now();
  const items = [];
  function add(reading) {
    const isFavorite = favoriteIds ? favorites.has(reading.localAssetId) : reading.isFavorite;
    items.push(createItem({ ...reading, isFavorite }, { id: randomUUID(), deviceId, now, zoneAt }));
    reportProgress('placing')(items.length, readings.length);
  }
  await runInTurns(eachInSlices(readings, add), signal);
  return items;
}

async function waitForNames(tripId) {
  reportProgress('naming')(0, 0);
  showProgress.flush();
  await pTimeout(syncTrip(tripId), { milliseconds: NAMING_PATIENCE_MS, message: false });
}

async function runSteps({ assets, tripId, favoriteIds }, signal) {
  reportProgress('reading')(0, assets.length);
  showProgress.flush();
  const { readings, skipped } = await readAssets(assets, {
    onProgress: reportProgress('reading'),
    signal,
  });
  const created = await createItems(readings, favoriteIds, signal);
  if (created.length === 0 || signal.aborted) return { tripId: null, skipped };

  const gone = [];
  await keepAssets(intersectionBy(assets, created, 'localAssetId'), {
    onProgress: reportProgress('saving'),
    onGone(asset, reason) {
      gone.push(asset);
      skipped.push({ file: asset.name, reason });
    },
    signal,
  });
  const items = differenceBy(created, gone, 'localAssetId');
  if (items.length === 0) return { tripId: null, skipped };

  const id = tripId ?? startTrip({ status: 'draft' });
  const repeats = items.length - (await addConfirmedItems(id, items));
  if (repeats > 0) notify(`Already in this trip: ${formatCount(repeats, 'photo')}.`);

  if (items.length <= LARGE_PICK) await waitForNames(id).catch(orLog('Naming stops'));
  return { tripId: id, skipped };
}

/**
 * Turns a confirmed pick into a trip, or adds it to one. Resolves `{ tripId, skipped }`; `tripId`
 * is null if nothing could be read or `signal` aborted first. Makes no upload call.
 */
export const buildTrip = (pick, signal) => whileAwake(() => runSteps(pick, signal));
