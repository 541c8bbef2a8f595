import { useCallback, useEffect, useState } from 'react';
import { loadDevicePlaces } from '../../services/places';

/** The gazetteer on the device, which is null until it has loaded. */
export function useDevicePlaces() {
  const [state, setState] = useState({ gazetteer: null, hasFailed: false });
  const load = useCallback(() => {
    loadDevicePlaces().then(
      (gazetteer) => setState({ gazetteer, hasFailed: false }),
      () => setState({ gazetteer: null, hasFailed: true }),
    );
  }, []);
  useEffect(load, [load]);
  return { ...state, retry: load };
}
