import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';
import { orLog } from '../../utils/errors';
import { SIDES } from './pixels';
import { chosenAsset } from './web/chosenAssets';
import { decode } from './web/decoding';
import { keepPart, readParts } from './web/keptPictures';

export { prepareDecoder } from './web/decoding';

const urlCache = (maxSize) =>
  new QuickLRU({ maxSize, onEviction: (_, url) => URL.revokeObjectURL(url) });
const urls = { thumb: urlCache(400), full: urlCache(12) };

// A photo decoded whole takes some 100 MB, and a worker stays free for thumbnails.
const oneAtATime = pLimit(1);

/** What is quickest to decode: the kept copy, else the kept original, else the chosen file. */
function chooseSource(id, [full, original]) {
  const kept = full ?? original;
  return kept ? { kind: 'photo', file: kept } : chosenAsset(id);
}

async function pictureBlob(id, size, signal) {
  const [kept, ...others] = await readParts(id, [size, 'full', 'original']);
  if (kept) return kept;
  const source = chooseSource(id, others);
  if (!source) return null;
  const shrink = () => decode(source, { maxSide: SIDES[size] }, signal);
  // A copy would save no space over a small original.
  if (size === 'full' && source.file instanceof Uint8Array) return shrink();
  const blob = await (size === 'full' ? oneAtATime(shrink) : shrink());
  // With the disk full the picture still serves for now, and is decoded again next time.
  await keepPart(id, size, blob).catch(orLog('Keeping a picture'));
  return blob;
}

/** Null where the picture is gone. `signal` withdraws a request that is still waiting its turn. */
export async function pictureUri(localAssetId, size, { signal } = {}) {
  const cache = urls[size];
  if (!cache.has(localAssetId)) {
    const blob = await pictureBlob(localAssetId, size, signal);
    if (!blob) return null;
    if (!cache.has(localAssetId)) cache.set(localAssetId, URL.createObjectURL(blob));
  }
  return cache.get(localAssetId);
}

/** An upright JPEG without metadata, or null where the picture is gone. */
export async function pictureJpeg(localAssetId, maxSide) {
  const [original] = await readParts(localAssetId, ['original']);
  if (original instanceof Uint8Array) {
    return decode({ kind: 'photo', file: original }, { maxSide, asBytes: true });
  }
  const size = maxSide <= SIDES.thumb ? 'thumb' : 'full';
  const file = await pictureBlob(localAssetId, size);
  if (!file) return null;
  const jpeg = maxSide < SIDES[size] ? await decode({ kind: 'photo', file }, { maxSide }) : file;
  return new Uint8Array(await jpeg.arrayBuffer());
}

export async function pictureGrey(localAssetId, side) {
  const source = chooseSource(localAssetId, await readParts(localAssetId, ['full', 'original']));
  return source && decode(source, { maxSide: side, asGrey: true });
}
