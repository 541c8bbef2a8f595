// Follows AssetUtils.kt, GetAssets.kt and the tag list in MediaLibraryConstants.kt.
import pick from 'lodash/pick';

const REPORTED_TAGS = `Make Model DateTime DateTimeOriginal DateTimeDigitized SubSecTimeOriginal
  SubSecTimeDigitized UserComment GPSAltitudeRef GPSLatitudeRef GPSLongitudeRef GPSDateStamp
  GPSTimeStamp`.split(/\s+/);

export const exportAsset = (asset) => ({
  id: asset.id,
  filename: asset.filename,
  uri: `file://${asset.path}`,
  mediaType: asset.mediaType,
  width: asset.width,
  height: asset.height,
  creationTime: asset.creationTime ?? 0,
  modificationTime: asset.modificationTime ?? asset.creationTime ?? 0,
  duration: asset.duration,
  albumId: '-1739773001',
});

/** The cursor is a row number. */
export const startOf = (_, after) => Number(after);
export const cursorAt = (_, end) => String(end);

export function exportInfo(asset) {
  const listed = exportAsset(asset);
  if (asset.mediaType === 'video') return listed;
  const exif = pick(asset.tags, REPORTED_TAGS);
  return { ...listed, exif, location: asset.location ?? null, localUri: listed.uri };
}
