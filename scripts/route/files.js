import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import uniqBy from 'lodash/uniqBy.js';
import { withoutLiveClips } from '#core/media';

// A thread takes about as long to start as to read this many files.
const FILES_PER_THREAD = 1000;

async function readInThread(workerData) {
  const reader = new Worker(new URL('reader.js', import.meta.url), { workerData });
  const [result] = await once(reader, 'message');
  return result;
}

/** The files that were `read`, each with its `reading`, and the `unread` with their reasons. */
export async function readFiles(files, sidecars) {
  const wanted = Math.floor(files.length / FILES_PER_THREAD);
  const threads = clamp(wanted, 1, availableParallelism() - 1);
  const shares = chunk(files, Math.ceil(files.length / threads));
  const results = await Promise.all(shares.map((some) => readInThread({ files: some, sidecars })));
  const gather = (key) => results.flatMap((result) => result[key]);
  return {
    read: withoutLiveClips(gather('read')),
    unread: [...gather('unread'), ...uniqBy(gather('unreadSidecars'), 'file')],
  };
}
