import { Asset } from 'expo-asset';
import { videoStill } from './videoStill';
import { createWorkerPool } from './workerPool';

const start = () => new Worker(new URL('./picture.worker', window.location.href));
const inBrowserDecoder = createWorkerPool({ start, size: 2 });
const inHeifDecoder = createWorkerPool({ start, size: 1, idleMs: 5000 });

const wasmUri = Asset.fromModule(require('libheif-js/libheif-wasm/libheif.wasm')).uri;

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
  try {
    return await inBrowserDecoder((send) => send({ ...request, source: file }), signal);
  } catch (error) {
    if (!(await hasHeifHeader(file))) throw error;
    // Only Safari decodes HEIC by itself.
    return inHeifDecoder((send) => send({ ...request, source: file, wasmUri }), signal);
  }
}
