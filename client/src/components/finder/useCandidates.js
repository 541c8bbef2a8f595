import { useEffect, useMemo, useState } from 'react';
import { searchLibrary } from '#core/finder';
import { runInTurns } from '../../utils/runInTurns';

/** The results of a search in what a scan has `found`. The last ones stay while it `isSearching`. */
export function useCandidates(found, { place, range, gazetteer }) {
  const search = useMemo(
    () => found && gazetteer && { ...found, place, range, gazetteer },
    [found, place, range, gazetteer],
  );
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    if (!search) return undefined;
    const controller = new AbortController();
    runInTurns(searchLibrary(search.entries, search), controller.signal).then(
      (candidates) => controller.signal.aborted || setAnswer({ search, candidates }),
    );
    return () => controller.abort();
  }, [search]);

  const isShown = search && answer?.search.range === range;
  return {
    candidates: isShown ? answer.candidates : [],
    assets: answer?.search.assets,
    isSearching: Boolean(search) && answer?.search !== search,
  };
}
