import { listMissingPaths } from '#core/paths';
import { logError } from '../../utils/errors';
import { lookUpPaths } from '../api/paths';

const ASK_AGAIN_MS = 60_000;

/**
 * Returns `askForPaths(trip)`, to be called whenever a trip is the same here as on the server. It
 * has the server look up the paths that the trip lacks, and calls `onFound` to fetch them.
 */
export function createPathLookups({ signal, onFound }) {
  const complete = new WeakSet();
  const asked = new Map();

  async function ask(tripId, question) {
    asked.set(tripId, { question, at: Date.now() });
    try {
      await lookUpPaths(tripId, signal);
      await onFound(tripId);
    } catch (error) {
      logError('Looking up paths', error);
    }
  }

  return function askForPaths(trip) {
    if (complete.has(trip)) return;
    const question = listMissingPaths(trip).join();
    const last = asked.get(trip.id);
    if (question === '') {
      complete.add(trip);
      asked.delete(trip.id);
    } else if (question !== last?.question || Date.now() - last.at > ASK_AGAIN_MS) {
      ask(trip.id, question);
    }
  };
}
