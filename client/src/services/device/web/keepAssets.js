import chunk from 'lodash/chunk';
import once from 'lodash/once';
import partition from 'lodash/partition';
import pLimit from 'p-limit';
import { orLog } from '../../../utils/errors';
import { SIDES } from '../pixels';
import { decode } from './decoding';
import { forgetAssets, keepFirstParts, keptAssetIds } from './keptPictures';
import { openBytes } from './openFile';

const BATCH = 100;
// The browser reads the files of one batch while it stores those of another.
const BATCHES_AT_ONCE = 4;
const SMALL_BYTES = 200_000;
const JPEG_START = 0xff;

// Without it, a browser that is short of space may clear photos that are yet to be sent. Nothing
// waits for the answer, for which Firefox asks the user. A page on plain http has no `storage`.
const askToPersist = once(() => navigator.storage?.persist().catch(orLog('Asking for storage')));

// Copying a photo is far quicker than shrinking it, which waits for its first use at full size.
async function makeFirstPart(asset) {
  const id = asset.localAssetId;
  if (asset.kind === 'photo') return { id, part: 'original', content: asset.file };
  return { id, part: 'full', content: await decode(asset, { maxSide: SIDES.full }) };
}

/**
 * The browser gives each blob a file of its own, and a round trip for every use. For a small JPEG,
 * such as a chat app saves, that is most of the cost. So those are read in one go and kept as bytes.
 */
async function makeSmallParts(assets) {
  const all = await openBytes(new Blob(assets.map((asset) => asset.file)));
  let end = 0;
  return assets.map(({ localAssetId: id, file }) => {
    const bytes = all.slice(end, (end += file.size));
    return { id, part: 'original', content: bytes[0] === JPEG_START ? bytes : file };
  });
}

const isSmallPhoto = ({ kind, file }) => kind === 'photo' && file.size < SMALL_BYTES;

/** Opening a file takes longer than storing it, so files are opened only to explain a failure. */
async function keepBatch(assets, onGone) {
  try {
    const [small, large] = partition(assets, isSmallPhoto);
    const parts = await Promise.all([makeSmallParts(small), ...large.map(makeFirstPart)]);
    await keepFirstParts(parts.flat());
  } catch (error) {
    const present = [];
    for (const asset of assets) {
      await openBytes(asset.file.slice(0, 1)).then(
        () => present.push(asset),
        ({ message }) => onGone(asset, message),
      );
    }
    if (present.length === assets.length) throw error;
    await keepBatch(present, onGone);
  }
}

/**
 * Stores confirmed assets, all or none, since a page loses its files when it closes.
 * `onGone(asset, reason)` hears of each file that was moved or changed since it was chosen.
 */
export async function keepAssets(assets, { onProgress, onGone, signal }) {
  askToPersist();
  const kept = new Set(await keptAssetIds());
  const fresh = assets.filter((asset) => !kept.has(asset.localAssetId));
  let done = assets.length - fresh.length;
  const failures = [];
  async function keep(batch) {
    if (failures.length > 0) return;
    try {
      await keepBatch(batch, onGone);
      signal.throwIfAborted();
      done += batch.length;
      onProgress(done, assets.length);
    } catch (error) {
      failures.push(error);
    }
  }
  const inTurn = pLimit(BATCHES_AT_ONCE);
  await Promise.all(chunk(fresh, BATCH).map((batch) => inTurn(keep, batch)));
  if (failures.length === 0) return;
  await forgetAssets(fresh.map((asset) => asset.localAssetId));
  throw failures[0];
}
