import { startTransition, useEffect, useRef, useState } from 'react';
import { tilesCovering } from '#core/map';
import { atlas } from '../../services/mapPacks';
import { useNetwork } from '../../stores/network';

const TURN_MS = 4;
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** Loads and cuts a view's tiles in short turns, so that touches are served in between. */
async function prepareTiles(view) {
  await atlas.load(view);
  // The first turn is a new one too, or it would add to the frame or the touch that asked for it.
  let turnStart = -Infinity;
  for (const address of tilesCovering(view)) {
    if (Date.now() - turnStart > TURN_MS) {
      await nextTurn();
      turnStart = Date.now();
    }
    atlas.tileFor(address);
  }
  return atlas.tilesIn(view);
}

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
