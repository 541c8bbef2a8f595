import { useMemo } from 'react';
import { searchLibrary } from '#core/finder';
import { useInTurns } from '../common/useInTurns';

const runSearch = (search) => searchLibrary(search.entries, search);

/** The results of a search in what a scan has `found`. The last ones stay while it `isSearching`. */
export function useCandidates(found, { place, range, gazetteer }) {
  const search = useMemo(
    () => found && gazetteer && { ...found, place, range, gazetteer },
    [found, place, range, gazetteer],
  );
  const answer = useInTurns(runSearch, search);

  const isShown = search && answer?.input.range === range;
  return {
    candidates: isShown ? answer.result : [],
    assets: answer?.input.assets,
    isSearching: Boolean(search) && answer?.input !== search,
  };
}
