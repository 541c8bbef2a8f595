import debounce from 'lodash/debounce';
import throttle from 'lodash/throttle';
import { useCallback, useEffect, useRef, useState } from 'react';
import { CHOOSES_FILES, watchLibrary } from '../../services/device/library';
import { scanLibrary } from '../../services/finder/scan';

const PROGRESS_EVERY_MS = 100;
const LIBRARY_SETTLES_MS = 300;
const STARTING = { done: 0, total: 0 };

/**
 * The scan of the library for a range of dates. Once started, it follows the range and the library.
 * `status` is 'idle', 'scanning', 'done', 'cancelled' or 'failed'.
 */
export function useScan(range) {
  const [round, setRound] = useState(0);
  const [state, setState] = useState({ status: 'idle', found: null });
  const [progress, setProgress] = useState(STARTING);
  const running = useRef(null);
  const start = useCallback(() => setRound((count) => count + 1), []);

  useEffect(() => {
    if (round === 0) return undefined;
    const controller = new AbortController();
    running.current = controller;
    const update = (change) =>
      running.current === controller && setState((old) => ({ ...old, ...change }));
    const onProgress = throttle(setProgress, PROGRESS_EVERY_MS);
    const onFound = (found) => update({ found: { ...found, range } });
    update({ status: 'scanning' });
    setProgress(STARTING);
    scanLibrary({ range, signal: controller.signal, onProgress, onFound })
      .then(
        () => update({ status: 'done' }),
        () => update({ status: controller.signal.aborted ? 'cancelled' : 'failed' }),
      )
      .finally(onProgress.cancel);
    return () => {
      running.current = null;
      controller.abort();
      onProgress.cancel();
    };
  }, [range, round]);

  // A browser's library holds only what the user has just chosen, so any change there starts a scan.
  const isFollowing = CHOOSES_FILES || state.status === 'done';
  useEffect(() => {
    if (!isFollowing) return undefined;
    const restart = debounce(start, LIBRARY_SETTLES_MS, { leading: true });
    const stopWatching = watchLibrary(restart);
    return () => {
      stopWatching();
      restart.cancel();
    };
  }, [isFollowing, start]);

  return {
    status: state.status,
    found: state.found?.range === range ? state.found : null,
    progress,
    start,
    cancel: () => running.current?.abort(),
  };
}
