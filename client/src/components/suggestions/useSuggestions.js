import { useEffect, useMemo, useState } from 'react';
import { suggestInSlices } from '#core/suggestions';
import { loadTerrain } from '../../services/places';
import { useNetwork } from '../../stores/network';
import { orLog } from '../../utils/errors';
import { useInTurns } from '../common/useInTurns';

const findSuggestions = ({ trip, terrain, userId }) => suggestInSlices(trip, terrain, userId);

/** A trip's suggestions, or null until they are known. After an edit the last ones stay meanwhile. */
export function useSuggestions(trip, userId) {
  const [terrain, setTerrain] = useState(null);
  const isOnline = useNetwork((network) => network.isOnline);
  // A browser that has never had the file tries again when the connection returns.
  useEffect(() => void loadTerrain().then(setTerrain, orLog('Loading the coasts')), [isOnline]);
  const input = useMemo(() => terrain && { trip, terrain, userId }, [trip, terrain, userId]);
  return useInTurns(findSuggestions, input)?.result ?? null;
}
