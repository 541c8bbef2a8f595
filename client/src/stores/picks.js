// The one way from picked assets to a trip: nothing is kept or sent that has not passed here.
import { useEffect, useMemo, useState } from 'react';
import { createAssetLookup } from '#core/route';
import { loadDeviceId } from '../services/device/deviceId';
import { orLog } from '../utils/errors';
import { useWorkspace } from './workspace';

let confirmed = null;

/** `parts` are lists of assets. Each becomes a trip, or is added to the one with `tripId`. */
export function confirmPick({ parts, tripId, favoriteIds }) {
  confirmed = parts.map((assets) => ({ assets, tripId, favoriteIds }));
}

/** Hands over the confirmed picks, one for each trip, once. */
export function takeConfirmedPicks() {
  const picks = confirmed;
  confirmed = null;
  return picks;
}

/** The trip that a pick would be added to, once it has loaded. There is none without an id. */
export function useTargetTrip(tripId) {
  const workspace = useWorkspace((state) => state.workspace);
  useEffect(() => (tripId ? workspace?.watch(tripId) : undefined), [workspace, tripId]);
  return useWorkspace((state) => state.trips[tripId]?.trip) ?? undefined;
}

/** A function that gives an asset id's standing in that trip: 'present', 'removed' or null. */
export function useStandings(tripId) {
  const trip = useTargetTrip(tripId);
  const [deviceId, setDeviceId] = useState(null);
  useEffect(() => {
    if (tripId) loadDeviceId().then(setDeviceId, orLog('Reading the device id'));
  }, [tripId]);
  return useMemo(() => (trip ? createAssetLookup(trip, deviceId) : () => null), [trip, deviceId]);
}
