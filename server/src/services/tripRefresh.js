// After an update of the server or its place data, each trip gets new names and summaries: when it
// is next asked for, or else in the hourly round.
import { HttpError } from '../errors.js';
import { changeTrip } from './tripChanges.js';
import { findEdition } from './tripColumns.js';
import { inTripThread } from './tripThreads.js';

async function refresh(context, tripId) {
  await changeTrip(context, tripId, (trip) => trip, { isQuiet: true });
}

export const refreshTrip = inTripThread(import.meta.url, refresh);

/** Runs `work(tripId)` for each trip that a query of `trips` finds, until `signal` aborts. */
export async function forEachTrip(query, work, signal) {
  for (const tripId of await query.pluck('trips.id')) {
    if (signal?.aborted) return;
    await work(tripId).catch((error) => {
      // Such a trip was deleted meanwhile, or a newer server has stored it.
      if (!(error instanceof HttpError)) throw error;
    });
  }
}

/** Refreshes the trips that a query of `trips` finds, if they are of another edition. */
export async function refreshTrips(context, query, signal) {
  const stale = query.whereNot({ edition: await findEdition() });
  await forEachTrip(stale, (tripId) => refreshTrip(context, tripId), signal);
}
