import throttle from 'lodash/throttle';
import { useCallback, useEffect, useRef, useState } from 'react';
import * as library from '../../services/device/library';
import { notify } from '../../stores/notices';

const PROGRESS_EVERY_MS = 100;

/** The browser's file dialog for one screen. Leaving the screen lets go of all that was chosen. */
export function useFileChooser({ checkCount, onChosen }) {
  const [progress, setProgress] = useState(null);
  const [skipped, setSkipped] = useState([]);
  const reading = useRef(null);
  const cancel = useCallback(() => reading.current?.abort(), []);

  useEffect(
    () => () => {
      cancel();
      library.releaseFiles();
    },
    [cancel],
  );

  async function choose({ folder }) {
    cancel();
    reading.current = new AbortController();
    const { signal } = reading.current;
    const onProgress = throttle((done, total) => setProgress({ done, total }), PROGRESS_EVERY_MS);
    try {
      const chosen = await library.chooseFiles({ folder, checkCount, onProgress, signal });
      if (!chosen) return;
      if (chosen.assets.length + chosen.skipped.length === 0) notify('No new photos were found.');
      setSkipped((earlier) => [...chosen.skipped, ...earlier]);
      onChosen(chosen.assets);
    } catch (error) {
      if (!signal.aborted) notify(error.message);
    } finally {
      onProgress.cancel();
      setProgress(null);
    }
  }

  return { choose, cancel, progress, skipped };
}
