import { useCallback, useMemo, useState } from 'react';
import { notify } from '../../stores/notices';
import { getAssetDay } from './dayRows';
import { overLimit } from './pickWords';

const idOf = (asset) => asset.localAssetId;

/** What is selected in a library, also where a day or the library is not yet all paged in. */
export function useSelection({ assets, total, loadUntil }) {
  const [ids, setIds] = useState(() => new Set());
  const [isLoading, setLoading] = useState(false);
  const selected = useMemo(() => assets.filter((asset) => ids.has(idOf(asset))), [assets, ids]);

  const mark = useCallback((changed, isOn) => {
    setIds((old) => {
      const next = new Set(old);
      changed.forEach((asset) => (isOn(old) ? next.add(idOf(asset)) : next.delete(idOf(asset))));
      return next;
    });
  }, []);
  const add = useCallback((added) => mark(added, () => true), [mark]);
  const toggle = useCallback((asset) => mark([asset], (old) => !old.has(idOf(asset))), [mark]);

  /** Selects all matching assets, after loading their pages, so that a day is never half picked. */
  async function addWhere(matches) {
    setLoading(true);
    const list = await loadUntil((sofar) => !matches(sofar.assets[sofar.assets.length - 1]));
    if (!list.hasFailed) add(list.assets.filter(matches));
    setLoading(false);
  }

  function toggleDay(ofDay) {
    if (ofDay.every((asset) => ids.has(idOf(asset)))) mark(ofDay, () => false);
    else addWhere((asset) => getAssetDay(asset) === getAssetDay(ofDay[0]));
  }

  const isAll = total > 0 && selected.length >= total;

  function toggleAll() {
    if (isAll) setIds(new Set());
    else if (overLimit(total)) notify(overLimit(total));
    else addWhere(() => true);
  }

  return { ids, selected, isAll, isLoading, add, toggle, toggleDay, toggleAll };
}
