import { logFailure } from '../log.js';
import { wakeLookups } from './landmarks/queue.js';
import { wakeMeasuring } from './looks/queue.js';
import { awardAfterUpload } from './publishing.js';

/** Each is called as `(context, { tripId })` after a call has marked pictures as uploaded. */
const AFTER_UPLOAD = [wakeLookups, wakeMeasuring, awardAfterUpload];

/** Returns a function that runs the hooks for an upload. Shutdown waits for them to finish. */
export function getUploadHooks(context) {
  const running = new Set();
  context.onClose(() => Promise.all(running));

  async function run(hook, upload) {
    try {
      await hook(context, upload);
    } catch (error) {
      logFailure(context.log, 'work after an upload failed', error);
    }
  }

  return (upload) => {
    for (const hook of AFTER_UPLOAD) {
      const work = run(hook, upload).then(() => running.delete(work));
      running.add(work);
    }
  };
}
