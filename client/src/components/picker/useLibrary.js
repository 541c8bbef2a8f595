import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';
import { useEffect, useMemo, useState } from 'react';
import { listAssets, watchLibrary } from '../../services/device/library';
import { listSamples } from '../../services/samples';
import { orLog } from '../../utils/errors';

const UNREAD = { assets: [], total: 0, next: null, isLoaded: false, hasFailed: false };
const BULK_PAGE_SIZE = 2000;

/** Loads run one after another, each from where the last one ended. */
function createPager(listPage, onChange) {
  const inTurn = pLimit(1);
  let current = UNREAD;

  async function withPage(list, limit) {
    const page = await listPage({ after: list.next, limit });
    // On Android a photo taken meanwhile shifts the rows, and one would come twice.
    const assets = uniqBy([...list.assets, ...page.assets], 'localAssetId');
    return { ...page, assets, isLoaded: true, hasFailed: false };
  }

  async function withPagesUntil(start, isEnough) {
    let list = start;
    while (list.next && !isEnough(list)) list = await withPage(list, BULK_PAGE_SIZE);
    return list;
  }

  const load = (work) =>
    inTurn(async () => {
      current = await work().catch(orLog('Listing photos', { ...current, hasFailed: true }));
      onChange(current);
      return current;
    });

  return {
    loadMore: () => inTurn.activeCount === 0 && current.next && load(() => withPage(current)),
    loadUntil: (isEnough) => load(() => withPagesUntil(current, isEnough)),
    /** Reads again as far back as before, so that the selection and the scroll position hold. */
    reload: () =>
      inTurn.pendingCount === 0 &&
      load(async () => {
        const first = await withPage(UNREAD);
        const added = current.assets.length && Math.max(0, first.total - current.total);
        const wanted = current.assets.length + added;
        return withPagesUntil(first, ({ assets }) => assets.length >= wanted);
      }),
  };
}

/** The library's assets, or else the samples, newest first, as far as they have been paged in. */
export function useLibrary(isSamples = false) {
  const [list, setList] = useState(UNREAD);
  const pager = useMemo(
    () => createPager(isSamples ? listSamples : listAssets, setList),
    [isSamples],
  );

  useEffect(() => {
    pager.reload();
    return isSamples ? undefined : watchLibrary(pager.reload);
  }, [pager, isSamples]);

  return { ...list, ...pager };
}
