import { MAX_QUERY_LENGTH, openGazetteer } from '#core/places';
import { openTerrain } from '#core/suggestions';
import { orLog } from '../utils/errors';
import { findPlaces } from './api/catalogs';
import { readAsset } from './device/assets';

// The user is typing, so a slow backend is treated as unreachable.
const SEARCH_PATIENCE_MS = 1500;

/** Loads once. After a failed load, the next call tries again. */
function loadOnce(load) {
  let loading = null;
  return () =>
    (loading ??= load().catch((error) => {
      loading = null;
      throw error;
    }));
}

/** The gazetteer that ships in the app. */
export const loadDevicePlaces = loadOnce(async () => {
  const [towns, sights, countries] = await Promise.all([
    readAsset(require('../../../core/data/towns.bin')),
    readAsset(require('../../../core/data/sights.bin')),
    readAsset(require('../../../core/data/countries.bin')),
  ]);
  return openGazetteer({ towns, sights, countries });
});

/** The coasts, railways and airports that suggestions go by. */
export const loadTerrain = loadOnce(async () =>
  openTerrain(await readAsset(require('../../../core/data/terrain.bin'))),
);

/**
 * Loads both at launch, so that the Finder makes no request and a browser has them offline. A failure
 * shows where they are needed.
 */
export const preloadDevicePlaces = () =>
  Promise.all([loadDevicePlaces(), loadTerrain()]).catch(orLog('Loading places'));

async function searchBackend(text, signal) {
  const patience = new AbortController();
  const giveUp = () => patience.abort();
  const timer = setTimeout(giveUp, SEARCH_PATIENCE_MS);
  signal?.addEventListener('abort', giveUp);
  try {
    return (await findPlaces(text.slice(0, MAX_QUERY_LENGTH), patience.signal)).places;
  } finally {
    clearTimeout(timer);
  }
}

/** Places from the backend's full table, or from the device's when that brings no answer. */
export async function searchPlaces(text, { signal, isOnline = true } = {}) {
  const found = isOnline
    ? await searchBackend(text, signal).catch(orLog('Searching places', null))
    : null;
  return found ?? (await loadDevicePlaces()).search(text);
}
