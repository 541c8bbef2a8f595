import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { lastUndoable } from '#core/route';
import { currentWorkspace, useWorkspace } from './workspace';

const NOTHING = { trip: null, route: null, isOwner: false, isAway: false, hasUnsent: false };
const LOADING = { ...NOTHING, state: 'loading', uploadedCount: 0 };
const UNAVAILABLE = { ...LOADING, state: 'unavailable' };

/** The user's own and shared trips, as `summarize` gives them. */
export const useTripSummaries = () => useWorkspace((state) => state.summaries);

/** False while an empty list may only mean that it has not arrived. */
export const useHasListedTrips = () => useWorkspace((state) => state.isListed);

/**
 * A trip of which the user is a member, kept up to date while it is shown. `isAway` says that it is
 * unavailable only because this device has no copy and the server gives no answer.
 */
export function useTrip(tripId) {
  const workspace = useWorkspace((state) => state.workspace);
  useEffect(() => workspace?.watch(tripId), [workspace, tripId]);
  return useWorkspace((state) => state.trips[tripId]) ?? (workspace ? LOADING : UNAVAILABLE);
}

/** The route of a trip that another screen has open. */
export const useOpenRoute = (tripId) => useWorkspace((state) => state.trips[tripId]?.route);

/** How many of an open trip's pictures the server has, whoever sent them. */
export const useUploadedCount = (tripId) =>
  useWorkspace((state) => state.trips[tripId]?.uploadedCount ?? 0);

/**
 * Applies an edit to an open trip at once, or throws a `Refusal` or a `ZodError`. The promise is for
 * its saving; where that fails the user is told, and the edit is still sent.
 */
export const editTrip = (tripId, edit) => currentWorkspace().edit(tripId, edit);

export function startTrip({ status = 'draft' } = {}) {
  const tripId = randomUUID();
  editTrip(tripId, { type: 'createTrip', tripId, status });
  return tripId;
}

/** Adds the items of a confirmed pick. No other is ever uploaded. Resolves how many were new. */
export const addConfirmedItems = async (tripId, items) =>
  items.length > 0 ? currentWorkspace().addConfirmed(tripId, items) : 0;

/** Resolves once the server has answered or has proved unreachable. */
export const syncTrip = async (tripId) => currentWorkspace()?.sync(tripId);

export const refreshTrips = async () => currentWorkspace()?.refresh();

/** Deletes the user's own trip for everyone, as soon as the server can be told. */
export const deleteTrip = (tripId) => currentWorkspace().remove(tripId);

/** Takes a trip that the user has left off this device. */
export const forgetTrip = (tripId) => currentWorkspace().forget(tripId);

const isAnyUnsent = ({ trips, uploads }) =>
  Object.values(trips).some((trip) => trip.hasUnsent) ||
  Object.values(uploads).some(({ done, total }) => done < total);

/** Whether any edit or confirmed photo has yet to reach the server. */
export const hasUnsentWork = () => isAnyUnsent(useWorkspace.getState());

/** Makes the user's edits of a trip final, which lets the files of removed photos go. */
export function closeUndo(tripId) {
  const trip = useWorkspace.getState().trips[tripId]?.trip;
  const userId = currentWorkspace()?.userId;
  if (trip && lastUndoable(trip, userId)) editTrip(tripId, { type: 'closeUndo' });
}
