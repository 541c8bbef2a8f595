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

/** Refreshes the trips that a query of `trips` finds, if they are of another edition. */
export async function refreshTrips(context, query, signal) {
  const tripIds = await query.whereNot({ edition: await findEdition() }).pluck('trips.id');
  for (const tripId of tripIds) {
    if (signal?.aborted) return;
    await refreshTrip(context, tripId).catch((error) => {
      // Such a trip was deleted meanwhile, or a newer server has stored it.
      if (!(error instanceof HttpError)) throw error;
    });
  }
}
