import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { suggest } from '#core/suggestions';
import { loadTerrain } from '../../services/places';
import { useNetwork } from '../../stores/network';
import { orLog } from '../../utils/errors';

/** A trip's suggestions, or null until they are known. They follow an edit after it has shown. */
export function useSuggestions(trip, userId) {
  const [terrain, setTerrain] = useState(null);
  const isOnline = useNetwork((network) => network.isOnline);
  // A browser that has never had the file tries again when the connection returns.
  useEffect(() => void loadTerrain().then(setTerrain, orLog('Loading the coasts')), [isOnline]);
  const shown = useDeferredValue(trip);
  return useMemo(() => terrain && suggest(shown, terrain, userId), [shown, terrain, userId]);
}
