import { fromByteArray } from 'base64-js';
import partition from 'lodash/partition';
import { isMediaFile, isSidecar, openSidecars, readMedia, withoutLiveClips } from '#core/media';
import { ExpectedError } from '../../../utils/errors';
import { readEach } from '../readEach';
import { findShownTime } from '../shownTime';
import { addChosen, chosenAsset } from './chosenAssets';
import { openFile, UNREACHABLE } from './openFile';

const READS_AT_ONCE = 8;
const TAIL_BYTES = 16 * 1024;
const ID_BYTES = 15;
const FIRST_BATCH = 200;

/** The files chosen in the browser's dialog, or null. `attributes` are those of a file input. */
export function openDialog(attributes) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...attributes,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

/** An id that a renamed copy shares. For speed it hashes only the file's size, start and end. */
async function contentId({ head, size, read }) {
  const tail = await read(Math.max(0, size - TAIL_BYTES), TAIL_BYTES);
  const sample = new Uint8Array(head.length + tail.length);
  sample.set(head);
  sample.set(tail, head.length);
  const hash = await crypto.subtle.digest('SHA-256', sample);
  return `${fromByteArray(new Uint8Array(hash, 0, ID_BYTES))}-${size}`;
}

// Unlike `file.text()`, a FileReader also decodes the UTF-16 that Windows programs save.
const readText = ({ file }, maxBytes) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(new ExpectedError(UNREACHABLE, { cause: reader.error }));
    reader.readAsText(file.slice(0, maxBytes));
  });

async function toAsset({ name, file }, sidecars) {
  const { head, size, read } = await openFile(file);
  const reading = await sidecars.complete(name, await readMedia({ name, size, read }));
  const localAssetId = await contentId({ head, size, read });
  return {
    localAssetId,
    kind: reading.kind,
    name,
    createdAt: findShownTime({ ...reading, name }),
    isScreenshot: reading.isScreenshot,
    reading: { ...reading, localAssetId, name },
    file,
  };
}

/**
 * Adds files to the library, and resolves to `{ assets, skipped }`. `checkCount` may throw, to refuse
 * them before any is read. `signal` drops the rest and rejects, but what was added stays.
 */
export async function addFiles(files, { folder = false, checkCount, onProgress, signal } = {}) {
  const [beside, others] = partition(
    files.map((file) => ({ name: file.webkitRelativePath || file.name, file })),
    ({ name }) => isSidecar(name),
  );
  const named = others.filter(({ name }) => !folder || isMediaFile(name));
  const sidecars = openSidecars(beside, readText);
  const read = (source) => toAsset(source, sidecars);
  checkCount?.(withoutLiveClips(named).length);

  const results = [];
  const skipped = [];
  // Batches double, so that the first assets show soon and sorting them in stays cheap.
  for (let start = 0; start < named.length; start = 2 * start + FIRST_BATCH) {
    const batch = await readEach(named.slice(start, 2 * start + FIRST_BATCH), read, {
      concurrency: READS_AT_ONCE,
      onProgress: (done) => onProgress?.(start + done, named.length),
      signal,
    });
    addChosen(batch.results);
    batch.results.forEach((asset) => results.push(asset));
    batch.skipped.forEach((file) => skipped.push(file));
  }
  const ids = new Set(results.map((asset) => asset.localAssetId));
  return {
    assets: [...ids].map(chosenAsset).filter(Boolean),
    skipped: [...skipped, ...sidecars.skipped],
  };
}

/** As `addFiles`, for what the user chooses in the browser's dialog, or null. Call it from a press. */
export async function chooseFiles(options = {}) {
  // No `accept`: asked for images, Android's browsers hand them over without their position.
  const files = await openDialog({ multiple: true, webkitdirectory: options.folder ?? false });
  return files && addFiles(files, options);
}
