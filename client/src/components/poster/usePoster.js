import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { preparePoster } from '../../services/posters';

// Thumbnails take turns, so that the preview and touches never wait for more than one of them.
const inTurn = pLimit(1);
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** `{ poster, error }` for a design, both null while it is prepared. A new `attempt` tries again. */
export function usePoster(design, route, quality, attempt) {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let isWanted = true;
    async function prepare() {
      const result = await preparePoster(design, route, quality).then(
        (poster) => ({ poster }),
        (error) => ({ error }),
      );
      if (isWanted) setOutcome({ design, ...result });
    }
    if (quality.canWait) inTurn(() => isWanted && prepare().then(nextTurn));
    else prepare();
    return () => {
      isWanted = false;
    };
  }, [design, route, quality, attempt]);

  return { poster: null, error: null, ...(outcome?.design === design && outcome) };
}
