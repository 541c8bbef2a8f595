import { videoStill } from './videoStill';
import { createWorkerPool } from './workerPool';

const inBrowserDecoder = createWorkerPool({
  start: () => new Worker(new URL('./browser.worker', window.location.href)),
  size: 2,
});

const inHeifDecoder = createWorkerPool({
  start: () => new Worker(new URL('./heif.worker', window.location.href)),
  size: 1,
  idleMs: 5000,
});

const hasHeifHeader = async (file) => (await file.slice(4, 8).text()) === 'ftyp';

/**
 * Decodes a photo, or one frame of a video, off the main thread and upright. The answer is a JPEG
 * blob that fits `maxSide`, or with `asGrey` its pixels' brightness.
 */
export async function decode({ kind, file }, request, signal) {
  if (kind === 'video') {
    return inBrowserDecoder(async (send) => {
      const source = await videoStill(file);
      return send({ ...request, source }, [source]);
    }, signal);
  }
  const job = (send) => send({ ...request, source: file });
  try {
    return await inBrowserDecoder(job, signal);
  } catch (error) {
    // Only Safari decodes HEIC by itself.
    if (await hasHeifHeader(file)) return inHeifDecoder(job, signal);
    throw error;
  }
}
