import { useCallback, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { notify } from '../../stores/notices';
import { getAssetDay } from './dayRows';
import { overLimit } from './pickWords';

const getId = (asset) => asset.localAssetId;

/** Whether a group counts as ticked. What the trip has or had is ticked only by hand. */
export const isGroupSelected = (assets, ids, findStanding) =>
  assets.some((asset) => ids.has(getId(asset))) &&
  assets.every((asset) => ids.has(getId(asset)) || findStanding(getId(asset)));

/** What is selected in a library, also where a day or the library is not yet all paged in. */
export function useSelection({ assets, total, loadUntil }, findStanding) {
  const [ids, setIds] = useState(() => new Set());
  const [isLoading, setLoading] = useState(false);
  const selected = useMemo(() => assets.filter((asset) => ids.has(getId(asset))), [assets, ids]);

  const mark = useCallback((changed, isOn) => {
    setIds((old) => {
      const next = new Set(old);
      changed.map(getId).forEach((id) => (isOn(old) ? next.add(id) : next.delete(id)));
      return next;
    });
  }, []);
  const add = (added) => mark(added, () => true);
  const addNew = useLatestCallback((some) => add(some.filter((a) => !findStanding(getId(a)))));
  const toggle = useCallback((asset) => mark([asset], (old) => !old.has(getId(asset))), [mark]);

  /** Selects all that match, once the pages that may hold any are in. Part of a day would mislead. */
  async function addWhere(matches) {
    setLoading(true);
    const list = await loadUntil((sofar) => !matches(sofar.assets[sofar.assets.length - 1]));
    if (!list.hasFailed) addNew(list.assets.filter(matches));
    setLoading(false);
  }

  function toggleDay(ofDay) {
    if (isGroupSelected(ofDay, ids, findStanding)) mark(ofDay, () => false);
    else addWhere((asset) => getAssetDay(asset) === getAssetDay(ofDay[0]));
  }

  const isAll = assets.length >= total && isGroupSelected(assets, ids, findStanding);

  function toggleAll() {
    if (isAll) setIds(new Set());
    else if (overLimit(total)) notify(overLimit(total));
    else addWhere(() => true);
  }

  return { ids, selected, isAll, isLoading, add, addNew, toggle, toggleDay, toggleAll };
}
