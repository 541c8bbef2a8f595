import { Platform } from 'react-native';
import { pathOf, readFile } from '../expo-file-system/disk';
import * as android from './android';
import * as ios from './ios';
import { library } from './library';

const system = Platform.OS === 'ios' ? ios : android;
const hasAccess = () => ['all', 'limited'].includes(library.access);

function requireAccess() {
  if (!hasAccess()) throw new Error('Missing MEDIA_LIBRARY permissions.');
}

export const getPermissionsAsync = jest.fn(async () => ({
  granted: hasAccess(),
  status: hasAccess() ? 'granted' : library.access.replace('none', 'denied'),
  canAskAgain: library.access !== 'none',
  accessPrivileges: hasAccess() ? library.access : 'none',
}));

export const requestPermissionsAsync = jest.fn(async () => {
  if (library.access === 'undetermined') library.access = library.answer;
  return getPermissionsAsync();
});

/** The user shares everything. Only iOS then says that the library changed. */
export const presentPermissionsPickerAsync = jest.fn(async () => {
  library.assets.forEach((asset) => Object.assign(asset, { isShared: true }));
  if (Platform.OS === 'ios') library.announceChange();
});

export const getAssetsAsync = jest.fn(async (options = {}) => {
  const { first = 20, after, mediaType = ['photo'], createdAfter, createdBefore } = options;
  requireAccess();
  const matches = [...library.assets.values()].filter(
    (asset) =>
      library.isVisible(asset) &&
      mediaType.includes(asset.mediaType) &&
      (createdAfter === undefined || asset.creationTime > createdAfter) &&
      (createdBefore === undefined || asset.creationTime < createdBefore),
  );
  matches.reverse();
  if (options.sortBy?.[0] === 'creationTime') {
    matches.sort((a, b) => (b.creationTime ?? 0) - (a.creationTime ?? 0));
  }
  const start = after ? system.startOf(matches, after) : 0;
  const end = Math.min(start + first, matches.length);
  return {
    assets: matches.slice(start, end).map(system.exportAsset),
    endCursor: system.cursorAt(matches, end),
    hasNextPage: end < matches.length,
    totalCount: matches.length,
  };
});

export const getAssetInfoAsync = jest.fn(
  async (id, options = { shouldDownloadFromNetwork: true }) => {
    requireAccess();
    const asset = library.find(id);
    return asset && system.exportInfo(asset, options);
  },
);

export const saveToLibraryAsync = jest.fn(async (uri) => {
  const filename = pathOf(uri).split('/').pop();
  const mediaType = filename.endsWith('.mp4') ? 'video' : 'photo';
  library.add({ filename, mediaType, bytes: readFile(pathOf(uri)) });
});

export function addListener(listener) {
  library.listeners.add(listener);
  return { remove: () => library.listeners.delete(listener) };
}
