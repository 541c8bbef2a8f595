import { Piscina } from 'piscina';
import { dropStalePaths, listMissingPaths } from '#core/paths';
import { notAvailable } from '../../errors.js';
import { changeTripAhead } from '../tripChanges.js';
import { loadTrip } from '../tripStore.js';

// After this long a call stores what it has found, and leaves the rest to the next call.
const CALL_MS = 4000;
// The networks take about 100 MB, which an idle server gets back.
const IDLE_MS = 5 * 60_000;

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
    const stored = await loadTrip(context.db, tripId);
    if (!stored) throw notAvailable();
    const missing = listMissingPaths(stored);
    if (missing.length === 0) return 0;

    const found = {};
    const end = Date.now() + CALL_MS;
    // One at a time, so that trips take turns.
    for (const key of missing) {
      found[key] = await pool.run(key);
      if (Date.now() > end) break;
    }
    const store = (trip) => dropStalePaths({ ...trip, paths: { ...trip.paths, ...found } });
    return listMissingPaths(await changeTripAhead(context, tripId, store, { isQuiet: true }))
      .length;
  };
}
