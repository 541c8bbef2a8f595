import chunk from 'lodash/chunk';
import { SIDES } from './pixels';
import { readEach } from './readEach';
import { openBytes, READS_AT_ONCE } from './web/chooseFiles';
import { chosenAssets } from './web/chosenAssets';
import { decode } from './web/decoding';
import { forgetAssets, keepFirstParts, keptAssetIds } from './web/keptPictures';

export { chooseFiles } from './web/chooseFiles';
export { releaseFiles, watchLibrary } from './web/chosenAssets';
export { forgetAssets, keptAssetIds };

const KEPT_AT_ONCE = 40;

export const CHOOSES_FILES = true;

// The browser's file dialog is the permission.
export const checkAccess = async () => 'all';
export const requestAccess = checkAccess;

/** The chosen files, newest first. `from` and `to` are inclusive instants. */
export async function listAssets({ after, from, to, limit = Infinity } = {}) {
  const isInRange = ({ createdAt }) =>
    (!Number.isFinite(from) && !Number.isFinite(to)) ||
    (createdAt !== null && createdAt >= (from ?? -Infinity) && createdAt <= (to ?? Infinity));
  const matches = chosenAssets().filter(isInRange);
  const start = after ?? 0;
  const end = start + limit;
  return {
    assets: matches.slice(start, end),
    next: end < matches.length ? end : null,
    total: matches.length,
  };
}

// Files are read as they are chosen, since the grid needs their days. One may have gone since.
async function readAsset({ file, reading }) {
  await openBytes(file.slice(0, 1));
  return reading;
}

export async function readAssets(assets, { onProgress, signal } = {}) {
  const options = { concurrency: READS_AT_ONCE, onProgress, signal };
  const { results, skipped } = await readEach(assets, readAsset, options);
  return { readings: results, skipped };
}

// Copying a photo is far quicker than shrinking it, which waits for its first use at full size.
async function firstPart(asset) {
  const id = asset.localAssetId;
  if (asset.kind === 'photo') return { id, part: 'original', blob: asset.file };
  return { id, part: 'full', blob: await decode(asset, { maxSide: SIDES.full }) };
}

/** Stores confirmed assets, all or none, since a page loses its files when it closes. */
export async function keepAssets(assets, { onProgress, signal } = {}) {
  const kept = new Set(await keptAssetIds());
  const fresh = assets.filter((asset) => !kept.has(asset.localAssetId));
  let done = assets.length - fresh.length;
  try {
    for (const batch of chunk(fresh, KEPT_AT_ONCE)) {
      await keepFirstParts(await Promise.all(batch.map(firstPart)));
      signal?.throwIfAborted();
      done += batch.length;
      onProgress?.(done, assets.length);
    }
  } catch (error) {
    await forgetAssets(fresh.map((asset) => asset.localAssetId));
    throw error;
  }
}
