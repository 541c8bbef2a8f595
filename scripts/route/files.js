import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** The files that were `read`, each with its `reading`, and the `unread` with their reasons. */
export async function readFiles(files, sidecars) {
  if (files.length === 0) return { read: [], unread: [] };
  const reader = new Worker(new URL('reader.js', import.meta.url), {
    workerData: { files, sidecars },
  });
  const [result] = await once(reader, 'message');
  return result;
}
