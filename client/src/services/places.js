import { MAX_QUERY_LENGTH, openGazetteer } from '#core/places';
import { orLog } from '../utils/errors';
import { findPlaces } from './api/catalogs';
import { readAsset } from './device/assets';

// The user is typing, so a slow backend is treated as unreachable.
const SEARCH_PATIENCE_MS = 1500;

let loading = null;

async function openBundledTables() {
  const [towns, sights, countries] = await Promise.all([
    readAsset(require('../../../core/data/towns.bin')),
    readAsset(require('../../../core/data/sights.bin')),
    readAsset(require('../../../core/data/countries.bin')),
  ]);
  return openGazetteer({ towns, sights, countries });
}

/** The gazetteer that ships in the app. After a failed load, the next call tries again. */
export function loadDevicePlaces() {
  loading ??= openBundledTables().catch((error) => {
    loading = null;
    throw error;
  });
  return loading;
}

/** Loads it at launch, so that the Finder makes no request. A failure shows where it is needed. */
export const preloadDevicePlaces = () => loadDevicePlaces().catch(orLog('Loading places'));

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
