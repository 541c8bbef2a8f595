import { useEffect, useState } from 'react';
import { runInTurns } from '../../utils/runInTurns';

/**
 * Runs the generator `work(input)` for each new input, and lets the screen draw meanwhile. Gives the
 * `{ input, result }` of the last run that ended, or null before the first.
 */
export function useInTurns(work, input) {
  const [answer, setAnswer] = useState(null);
  useEffect(() => {
    if (!input) return undefined;
    const controller = new AbortController();
    const settle = (outcome) => controller.signal.aborted || setAnswer({ input, ...outcome });
    runInTurns(work(input), controller.signal).then(
      (result) => settle({ result }),
      (error) => settle({ error }),
    );
    return () => controller.abort();
  }, [work, input]);
  if (answer?.error) throw answer.error;
  return answer;
}
