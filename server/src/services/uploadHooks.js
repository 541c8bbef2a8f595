import { wakeLookups } from './landmarks/queue.js';
import { wakeMeasuring } from './looks/queue.js';
import { awardAfterUpload } from './publishing.js';

/** Each is called as `(context, { tripId, itemId })`, once, after an upload has been answered. */
const AFTER_UPLOAD = [wakeLookups, wakeMeasuring, awardAfterUpload];

/** Returns a function that runs the hooks for an item. Shutdown waits for them to finish. */
export function getUploadHooks(context) {
  const running = new Set();
  context.onClose(() => Promise.all(running));

  async function run(hook, item) {
    try {
      await hook(context, item);
    } catch ({ stack }) {
      context.log.error({ stack }, 'work after an upload failed');
    }
  }

  return (item) => {
    for (const hook of AFTER_UPLOAD) {
      const work = run(hook, item).then(() => running.delete(work));
      running.add(work);
    }
  };
}
