import { useCallback, useState } from 'react';

/**
 * What the user has set by hand, as `choices`: a Map from an asset's id to true or false. It lies
 * over what the Finder suggests, and so holds in every result that has the asset.
 */
export function useChoices() {
  const [choices, setChoices] = useState(() => new Map());
  const choose = useCallback((ids, isOn) => {
    setChoices((old) => ids.reduce((next, id) => next.set(id, isOn), new Map(old)));
  }, []);
  return { choices, choose };
}
