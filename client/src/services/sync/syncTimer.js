import { AppState } from 'react-native';

const POLL_MS = 4000;
const LONGEST_WAIT_MS = 60_000;
const FAILURES_TO_TELL = 3;

/**
 * Decides when a replica next talks to the server: at once after an edit, every few seconds while a
 * screen shows it, and ever more rarely while the server fails. Offline it waits to be woken.
 * `onStuck(error)` is called once when a server that answers keeps failing to take the outbox.
 */
export function createSyncTimer(replica, { isOnline, signal, onStuck }) {
  let timer;
  let watchers = 0;
  let failures = 0;
  let last = {};
  signal.addEventListener('abort', () => clearTimeout(timer));

  const isShown = () => watchers > 0 && AppState.currentState !== 'background';
  function isWanted() {
    const { trip, failure, hasUnsent } = replica.status();
    return hasUnsent || (isShown() && (trip || failure));
  }

  function planNext() {
    const { failure, hasUnsent } = replica.status();
    failures = failure && isOnline() ? failures + 1 : 0;
    if (failures === FAILURES_TO_TELL && hasUnsent) onStuck(failure);
    clearTimeout(timer);
    if (signal.aborted || !isWanted()) return;
    const wait = failures ? Math.min(LONGEST_WAIT_MS, 500 * 2 ** failures) : POLL_MS;
    timer = setTimeout(wake, wait);
  }

  // Callers that share a turn count as one try.
  function syncNow() {
    const turn = replica.sync();
    if (turn !== last.turn) last = { turn, done: turn.then(planNext) };
    return last.done;
  }

  function wake() {
    if (isOnline() && isWanted()) syncNow();
  }

  function watch() {
    watchers += 1;
    syncNow();
    return () => {
      watchers -= 1;
      if (!isWanted()) clearTimeout(timer);
    };
  }

  return { syncNow, wake, watch };
}
