import { Asset } from 'expo-asset';
import { findRawPreview, readMedia, readOrientation } from '#core/media';
import { orLog } from '../../../utils/errors';
import { openBytes, openFile } from './openFile';
import { videoStill } from './videoStill';
import { createWorkerPool } from './workerPool';

const start = () => new Worker(new URL('./picture.worker', window.location.href));
const inBrowserDecoder = createWorkerPool({ start, size: 2 });
const inHeifDecoder = createWorkerPool({ start, size: 1, idleMs: 5000 });

export const prepareDecoder = inBrowserDecoder.prepare;

const wasmUri = Asset.fromModule(require('libheif-js/libheif-wasm/libheif.wasm')).uri;

const TIFF_START = /^(II\*|MM.\*)/;
const WEBP_FLAGS_AT = 20;
const WEBP_HAS_EXIF = 0x08;

const readAscii = ({ head }, at, length) => String.fromCharCode(...head.subarray(at, at + length));

/** Browsers cannot develop a DNG, so they get the JPEG inside it. One with its own EXIF turns itself. */
async function toRawPreview(file, opened) {
  const preview = await findRawPreview(opened);
  if (!preview) return { source: file };
  const source = file.slice(preview.start, preview.start + preview.length);
  const turnsItself = (await readOrientation(await openBytes(source))) !== 1;
  return { source, orientation: turnsItself ? 1 : preview.orientation };
}

async function readSize(opened, reading) {
  const { width, height } = reading ?? (await readMedia(opened).catch(orLog('Reading a size', {})));
  return width ? [width, height] : null;
}

/** Chromium ignores a WebP's orientation, so it is removed and the worker rotates the picture. */
async function toDecodable(file, reading) {
  if (file instanceof Uint8Array) return { source: file };
  const opened = await openFile(file);
  if (TIFF_START.test(readAscii(opened, 0, 4))) return toRawPreview(file, opened);
  if (readAscii(opened, 8, 8) !== 'WEBPVP8X')
    return { source: file, size: await readSize(opened, reading) };
  const bytes = new Uint8Array(await file.arrayBuffer());
  const orientation = await readOrientation(bytes);
  bytes[WEBP_FLAGS_AT] &= ~WEBP_HAS_EXIF;
  return { source: new Blob([bytes]), orientation };
}

/**
 * Decodes a photo, or one frame of a video, off the main thread and upright. The answer is a JPEG
 * blob that fits `maxSide`: with `asBytes` its bytes, or with `asGrey` its pixels' brightness.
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
    if (file instanceof Uint8Array || readAscii(await openFile(file), 4, 4) !== 'ftyp') throw error;
    // Only Safari decodes HEIC by itself.
    return inHeifDecoder((send) => send({ ...request, source: file, wasmUri }), signal);
  }
}
