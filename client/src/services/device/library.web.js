import { chosenAssets } from './web/chosenAssets';

export { chooseFiles } from './web/chooseFiles';
export { releaseFiles, watchLibrary } from './web/chosenAssets';
export { keepAssets } from './web/keepAssets';
export { forgetAssets, keptAssetIds } from './web/keptPictures';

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

/** Files are read as they are chosen, since the grid needs their days. */
export const readAssets = async (assets) => ({
  readings: assets.map((asset) => asset.reading),
  skipped: [],
});
