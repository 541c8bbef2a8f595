import { Asset } from 'expo-asset';
import { findRawPreview, readMedia, readOrientation } from '#core/media';
import { orLog } from '../../../utils/errors';
import { openBytes } from './chooseFiles';
import { videoStill } from './videoStill';
import { createWorkerPool } from './workerPool';

const start = () => new Worker(new URL('./picture.worker', window.location.href));
const inBrowserDecoder = createWorkerPool({ start, size: 2 });
const inHeifDecoder = createWorkerPool({ start, size: 1, idleMs: 5000 });

const wasmUri = Asset.fromModule(require('libheif-js/libheif-wasm/libheif.wasm')).uri;

const TIFF_START = /^(II\*|MM.\*)/;
const WEBP_FLAGS_AT = 20;
const WEBP_HAS_EXIF = 0x08;

const saysAt = async (file, at, text) => (await file.slice(at, at + text.length).text()) === text;

const toSource = (file) => ({
  size: file.size,
  read: (at, length) => openBytes(file.slice(at, at + length)),
});

/** Browsers cannot develop a DNG, so they get the JPEG inside it. One with its own EXIF turns itself. */
async function toRawPreview(file) {
  const preview = await findRawPreview(toSource(file));
  if (!preview) return { source: file };
  const source = file.slice(preview.start, preview.start + preview.length);
  const turnsItself = (await readOrientation(await openBytes(source))) !== 1;
  return { source, orientation: turnsItself ? 1 : preview.orientation };
}

async function readSize(file, reading) {
  const { width, height } =
    reading ?? (await readMedia(toSource(file)).catch(orLog('Reading a size', {})));
  return width ? [width, height] : null;
}

/** Chromium ignores a WebP's orientation, so it is removed and the worker rotates the picture. */
async function toDecodable(file, reading) {
  if (TIFF_START.test(await file.slice(0, 4).text())) return toRawPreview(file);
  if (!(await saysAt(file, 8, 'WEBPVP8X')))
    return { source: file, size: await readSize(file, reading) };
  const bytes = new Uint8Array(await file.arrayBuffer());
  const orientation = await readOrientation(bytes);
  bytes[WEBP_FLAGS_AT] &= ~WEBP_HAS_EXIF;
  return { source: new Blob([bytes]), orientation };
}

/**
 * Decodes a photo, or one frame of a video, off the main thread and upright. The answer is a JPEG
 * blob that fits `maxSide`, or with `asGrey` its pixels' brightness.
 */
export async function decode({ kind, file, reading }, request, signal) {
  if (kind === 'video') {
    return inBrowserDecoder(async (send) => {
      const source = await videoStill(file);
      return send({ ...request, source }, [source]);
    }, signal);
  }
  try {
    return await inBrowserDecoder(
      async (send) => send({ ...request, ...(await toDecodable(file, reading)) }),
      signal,
    );
  } catch (error) {
    if (!(await saysAt(file, 4, 'ftyp'))) throw error;
    // Only Safari decodes HEIC by itself.
    return inHeifDecoder((send) => send({ ...request, source: file, wasmUri }), signal);
  }
}
