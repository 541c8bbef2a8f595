import { useEffect, useRef, useState } from 'react';
import { buildTrip } from '../../stores/building';
import { takeConfirmedPicks } from '../../stores/picks';
import { startUploads } from '../../stores/uploads';

const listTripIds = (results) => results.map(({ tripId }) => tripId).filter(Boolean);

/**
 * Builds the confirmed picks one after another, for as long as the screen shows. The `outcome` is
 * `{ tripIds, skipped, error }`, and `retry` goes on with the pick that failed.
 */
export function useBuild() {
  const [picks] = useState(() => takeConfirmedPicks() ?? []);
  const [results] = useState([]);
  const [attempt, setAttempt] = useState(0);
  const [doneCount, setDoneCount] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const running = useRef(null);

  useEffect(() => {
    const building = new AbortController();
    const { signal } = building;
    async function buildRemaining() {
      for (const pick of picks.slice(results.length)) {
        if (signal.aborted) return;
        setDoneCount(results.length);
        results.push(await buildTrip(pick, signal));
      }
    }
    function settle(error) {
      const skipped = results.flatMap((result) => result.skipped);
      if (!signal.aborted) setOutcome({ tripIds: listTripIds(results), skipped, error });
    }
    running.current = buildRemaining().then(settle, settle);
    return () => building.abort();
  }, [picks, results, attempt]);

  // Uploads start when Building is over, whichever screen follows.
  useEffect(() => {
    const release = () => listTripIds(results).forEach((tripId) => startUploads(tripId));
    return () => void running.current.then(release);
  }, [results]);

  function retry() {
    setOutcome(null);
    setAttempt(attempt + 1);
  }

  return { outcome, retry, tripNumber: doneCount + 1, tripCount: picks.length };
}
