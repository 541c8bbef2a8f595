import { awardAfterUpload } from './magnets.js';
import { wakeLookups } from './landmarks/queue.js';

/** Each is called as `(context, { tripId, itemId })`, once, after an upload has been answered. */
const AFTER_UPLOAD = [wakeLookups, awardAfterUpload];

/** A function that sets off the hooks for an item. The context waits for them before it closes. */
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
