import throttle from 'lodash/throttle.js';
import { MINUTE_MS } from '#core/time';
import { lookUpNext, makeAllDue, RETRY_MS } from './lookups.js';
import { createRecognizer, RecognitionUnavailable } from './recognizer.js';

// Each round reads the whole trip, so wait a little and handle several uploads together.
const GATHER_MS = 1000;

const queues = new WeakMap();

/** Works through due lookups: at the start, after uploads, and every minute for retries. */
export function startLookups(context) {
  const queue = { state: { status: 'not_loaded' } };
  const recognizer = createRecognizer(context.config.landmarkModel, (progress) => {
    queue.state = { status: 'downloading', progress };
  });
  let retryAt = 0;
  let isClosed = false;

  async function recognize(picture) {
    if (isClosed || Date.now() < retryAt) throw new RecognitionUnavailable();
    try {
      const answer = await recognizer.recognize(picture);
      queue.state = { status: 'ready' };
      return answer;
    } catch (error) {
      if (error instanceof RecognitionUnavailable && !isClosed) {
        context.log.warn({ reason: error.message }, 'landmark recognition is unavailable');
        queue.state = { status: 'unavailable' };
        retryAt = Date.now() + RETRY_MS;
      }
      throw error;
    }
  }

  const logFailure = ({ stack }) => context.log.error({ stack }, 'landmark lookups failed');
  function skipIfUnavailable(error) {
    if (!(error instanceof RecognitionUnavailable)) throw error;
    return true;
  }
  async function drain() {
    while (!isClosed && (await lookUpNext(context, recognize).catch(skipIfUnavailable)));
  }

  // A model may have been installed before the restart, so waiting lookups are retried now.
  let work = makeAllDue(context.db).then(drain).catch(logFailure);
  queue.wake = throttle(() => (work = work.then(drain).catch(logFailure)), GATHER_MS, {
    leading: false,
  });
  const timer = setInterval(queue.wake, MINUTE_MS).unref();

  context.onClose(() => {
    isClosed = true;
    clearInterval(timer);
    queue.wake.cancel();
    recognizer.close();
    return work;
  });
  queues.set(context, queue);
  return queue;
}

export const wakeLookups = (context) => void queues.get(context).wake();
