// Follows MediaLibraryModule.swift and MediaLibraryUtilities.swift.
import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import times from 'lodash/times';
import { disk } from '../expo-file-system/disk';

export const exportAsset = (asset) => ({
  id: asset.id,
  filename: asset.filename,
  uri: `ph://${asset.id}`,
  mediaType: asset.mediaType,
  mediaSubtypes: asset.mediaSubtypes,
  width: asset.width,
  height: asset.height,
  creationTime: asset.creationTime ?? null,
  modificationTime: asset.modificationTime ?? asset.creationTime ?? null,
  duration: asset.duration,
  pairedVideoAsset: null,
});

/** The cursor is the id of the last asset seen. */
export function startOf(matches, after) {
  const index = matches.findIndex((asset) => asset.id === after);
  if (index === -1) throw new Error("Couldn't find cursor option");
  return index + 1;
}

export const cursorAt = (matches, end) => matches[end - 1]?.id ?? null;

/** As `CIImage.properties` nests and names EXIF tags. */
function imageProperties(tags) {
  const properties = { ColorModel: 'RGB' };
  for (const [name, value] of Object.entries(tags)) {
    const isTiff = ['Make', 'Model', 'DateTime'].includes(name);
    const group = (name.startsWith('GPS') && '{GPS}') || (isTiff && '{TIFF}') || '{Exif}';
    properties[group] ??= {};
    properties[group][name.replace(/^GPS/, '').replace('SubSec', 'Subsec')] = value;
  }
  return properties;
}

/** Called once for each quality in which the system delivers a Live Photo. The first call answers. */
function copyClip() {
  const path = `/app/tmp/${randomUUID()}.MOV`;
  disk.files.set(path, Buffer.from('clip'));
  return { mediaType: 'pairedVideo', uri: `file://${path}` };
}

export function exportInfo(asset, { shouldDownloadFromNetwork }) {
  const { location, mediaSubtypes } = asset;
  const info = {
    ...exportAsset(asset),
    isFavorite: Boolean(asset.isFavorite),
    location: location
      ? { latitude: String(location.latitude), longitude: String(location.longitude) }
      : null,
  };
  if (asset.isInCloud && !shouldDownloadFromNetwork) {
    return { ...info, localUri: null, isNetworkAsset: true };
  }
  // It renders a composed video, to a path that is no file URL.
  const isComposed = asset.isComposed || mediaSubtypes.includes('highFrameRate');
  if (isComposed) throw new Error("Couldn't export video");
  const localUri = pathToFileURL(asset.path).href;
  if (asset.mediaType === 'video') return { ...info, localUri: `${localUri}#YnBsaXN0MDDRAQ` };
  const [pairedVideoAsset = null] = mediaSubtypes.includes('livePhoto') ? times(2, copyClip) : [];
  return { ...info, localUri, exif: imageProperties(asset.tags), pairedVideoAsset };
}
