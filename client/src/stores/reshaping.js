// Splitting and joining change two trips at once, which only the server can do.
import { findLeavingPart } from '#core/reshaping';
import { joinTrips as askToJoin, splitTrip as askToSplit } from '../services/api/trips';
import { ExpectedError } from '../utils/errors';
import { refreshRemote } from './remote';
import { syncTrip } from './trips';
import { currentWorkspace, useWorkspace } from './workspace';

/** The server must first have all that this device has done to the trips. */
async function sendFirst(...tripIds) {
  for (const tripId of tripIds) await syncTrip(tripId);
  if (tripIds.some((tripId) => useWorkspace.getState().trips[tripId]?.hasUnsent)) {
    throw new ExpectedError('Your last changes are not sent yet. Try again in a moment.');
  }
}

async function catchUp(...tripIds) {
  for (const tripId of tripIds) await syncTrip(tripId);
  refreshRemote();
}

/** Cuts a trip in two before a stop. Trying again with the same `newTripId` is safe. */
export async function splitTrip(tripId, stop, newTripId) {
  await sendFirst(tripId);
  const { trip } = useWorkspace.getState().trips[tripId];
  if (!trip) throw new ExpectedError('This trip is not available.');
  const split = { stop: stop.ref, newTripId, part: findLeavingPart(trip) };
  await askToSplit(tripId, split);
  await currentWorkspace()?.note(tripId, { split });
  await currentWorkspace()?.note(newTripId, { splitFrom: tripId });
  await catchUp(tripId, newTripId);
}

export async function joinTrips(tripId, otherTripId) {
  await sendFirst(tripId, otherTripId);
  await askToJoin(tripId, { otherTripId });
  await currentWorkspace()?.note(tripId, { join: { otherTripId } });
  await catchUp(tripId, otherTripId);
}
