import { useCallback, useState } from 'react';

/** A set of assets' ids. Toggling several turns them all on, unless they all are. */
export function useChoice(initialAssets) {
  const [ids, setIds] = useState(() => new Set(initialAssets.map((asset) => asset.localAssetId)));
  const toggleAll = useCallback((assets) => {
    setIds((old) => {
      const toggled = assets.map((asset) => asset.localAssetId);
      const next = new Set(old);
      const isOn = toggled.every((id) => old.has(id));
      toggled.forEach((id) => (isOn ? next.delete(id) : next.add(id)));
      return next;
    });
  }, []);
  const toggle = useCallback((asset) => toggleAll([asset]), [toggleAll]);
  return { ids, toggle, toggleAll };
}
