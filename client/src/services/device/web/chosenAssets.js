// The browser's stand-in for a photo library: the files chosen so far, held only in memory.
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { withoutLiveClips } from '#core/media';

const watchers = new Set();
let chosen = new Map();

export const chosenAsset = (localAssetId) => chosen.get(localAssetId) ?? null;
export const chosenAssets = () => [...chosen.values()];

export function addChosen(assets) {
  const all = withoutLiveClips([...assets, ...chosen.values()]);
  const newestFirst = orderBy(
    all,
    [(each) => each.createdAt ?? -Infinity, 'name'],
    ['desc', 'asc'],
  );
  // Of a file's copies the first stays, which is one with a time if a sidecar or a name gave any.
  chosen = new Map(uniqBy(newestFirst, 'localAssetId').map((asset) => [asset.localAssetId, asset]));
  watchers.forEach((onChange) => onChange());
}

/** Lets go of every chosen file. Assets that have been handed on still hold theirs. */
export const releaseFiles = () => chosen.clear();

export function watchLibrary(onChange) {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}
