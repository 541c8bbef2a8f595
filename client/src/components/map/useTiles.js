import { startTransition, useEffect, useRef, useState } from 'react';
import { tilesCovering } from '#core/map';
import { atlas } from '../../services/mapPacks';
import { useNetwork } from '../../stores/network';
import { runInTurns } from '../../utils/runInTurns';

function* cutTiles(view) {
  for (const address of tilesCovering(view)) yield atlas.tileFor(address);
  return atlas.tilesIn(view);
}

const prepareTiles = (view) => atlas.load(view).then(() => runInTurns(cutTiles(view)));

/**
 * `{ view, tiles }` for the latest view whose tiles are ready, or null before the first. `view`
 * must keep its identity until it changes.
 */
export function useTiles(view) {
  const [ready, setReady] = useState(null);
  const turns = useRef({ asked: 0, shown: 0 }).current;
  // Detail that could not be fetched may be there once the connection is back.
  const isOnline = useNetwork((network) => network.isOnline);

  useEffect(() => {
    const turn = ++turns.asked;
    prepareTiles(view).then((tiles) => {
      if (turn < turns.shown) return;
      turns.shown = turn;
      // Drawn in slices too.
      startTransition(() => setReady({ view, tiles }));
    });
  }, [view, isOnline, turns]);

  return ready;
}
