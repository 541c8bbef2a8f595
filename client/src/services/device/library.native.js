import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';
import { looksLikeScreenshot } from '#core/media';
import { readOnAndroid } from './phone/androidReading';
import { readOnIos } from './phone/iosReading';
import { readEach } from './readEach';

const KINDS = ['photo', 'video'];
const PAGE_SIZE = 200;
const READS_AT_ONCE = 4;

export const CHOOSES_FILES = false;

const toAccess = ({ granted, accessPrivileges }) => (granted ? accessPrivileges : 'none');

/** How much of the library the app may see: 'all', 'limited' or 'none'. */
export const checkAccess = async () =>
  toAccess(await MediaLibrary.getPermissionsAsync(false, KINDS));

/** Prompts only if there is no access. With limited access, Android would prompt every time. */
export async function requestAccess() {
  const access = await checkAccess();
  if (access !== 'none') return access;
  return toAccess(await MediaLibrary.requestPermissionsAsync(false, KINDS));
}

const watchers = new Set();

/** Calls `onChange` when assets come or go, until the function that it returns is called. */
export function watchLibrary(onChange) {
  const subscription = MediaLibrary.addListener(() => onChange());
  watchers.add(onChange);
  return () => {
    subscription.remove();
    watchers.delete(onChange);
  };
}

/** Lets the user widen limited access. Android sends no event for that. */
export async function selectMore() {
  await MediaLibrary.presentPermissionsPickerAsync(KINDS);
  watchers.forEach((onChange) => onChange());
}

function toAsset({ id, filename, uri, mediaType, mediaSubtypes = [], duration, ...times }) {
  return {
    localAssetId: id,
    kind: mediaType,
    name: filename ?? id,
    createdAt: times.creationTime || null,
    modifiedAt: times.modificationTime || null,
    durationSec: duration || null,
    // On Android the address holds the album's name and the file's.
    isScreenshot: mediaSubtypes.includes('screenshot') || looksLikeScreenshot(uri),
    subtypes: mediaSubtypes,
    uri,
  };
}

/** One page, newest first. `from` and `to` are inclusive instants, and exclude undated assets. */
export async function listAssets({ after, from, to, limit = PAGE_SIZE } = {}) {
  const page = await MediaLibrary.getAssetsAsync({
    after: after ?? undefined,
    first: limit,
    mediaType: KINDS,
    // Android pages by row number, so assets of one instant need a fixed order too.
    sortBy: ['creationTime', 'default'],
    ...(Number.isFinite(from) && { createdAfter: from - 1 }),
    ...(Number.isFinite(to) && { createdBefore: to + 1 }),
  });
  return {
    assets: page.assets.map(toAsset),
    next: page.hasNextPage ? page.endCursor : null,
    total: page.totalCount,
  };
}

async function readAsset(asset) {
  if (asset.reading) return asset.reading;
  const reading = await (Platform.OS === 'ios' ? readOnIos(asset) : readOnAndroid(asset));
  const isScreenshot = asset.isScreenshot || reading.isScreenshot;
  const { localAssetId, name, kind } = asset;
  return { ...reading, localAssetId, name, kind, isScreenshot };
}

export async function readAssets(assets, { onProgress, signal } = {}) {
  const options = { concurrency: READS_AT_ONCE, onProgress, signal };
  const { results, skipped } = await readEach(assets, readAsset, options);
  return { readings: results, skipped };
}

// The system's library holds the assets, so the app has nothing of its own to keep or let go.
export async function keepAssets() {}
export const keptAssetIds = async () => [];
export async function forgetAssets() {}
export function releaseFiles() {}
