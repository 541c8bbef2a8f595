import { Piscina } from 'piscina';
import { dropStalePaths, listMissingPaths } from '#core/paths';
import { changeTrip } from '../tripChanges.js';
import { loadTrip } from '../tripStore.js';
import { inTripThread } from '../tripThreads.js';

// After this long a call stores what it has found, and leaves the rest to the next call.
const CALL_MS = 4000;
// The networks take about 100 MB, which an idle server gets back.
const IDLE_MS = 5 * 60_000;

const readMissing = async ({ db }, tripId) => listMissingPaths(await loadTrip(db, tripId));

const findMissing = inTripThread(import.meta.url, readMissing);

async function store(context, tripId, found) {
  const add = (trip) => dropStalePaths({ ...trip, paths: { ...trip.paths, ...found } });
  const { trip } = await changeTrip(context, tripId, add, { isQuiet: true });
  return listMissingPaths(trip).length;
}

const storePaths = inTripThread(import.meta.url, store);

/** Returns `lookUpPaths(tripId)`, which searches in a thread of its own and so holds up nobody. */
export function createPathLookups(context) {
  const pool = new Piscina({
    filename: new URL('findPath.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  context.onClose(() => pool.destroy());

  /** Stores the paths that a trip lacks, and resolves to how many it still lacks. */
  return async function lookUpPaths(tripId) {
    const missing = await findMissing(context, tripId);
    if (missing.length === 0) return 0;

    const found = {};
    const end = Date.now() + CALL_MS;
    // One at a time, so that trips take turns.
    for (const key of missing) {
      found[key] = await pool.run(key);
      if (Date.now() > end) break;
    }
    return storePaths(context, tripId, found);
  };
}
