import { File, Paths } from 'expo-file-system';
import { readingFromExif } from '#core/media';
import { orLog } from '../../../utils/errors';
import { fetchInfo, GONE, readingAt, readLibraryFile, withLibraryInfo } from './systemInfo';

// Formats that come from the camera, and not from a chat or a download.
const CAMERA_FILE = /\.(heic|dng|mov)$/i;

/** ImageIO's nested dictionaries as EXIF's own tags. It drops the "GPS" from their names. */
function flatTags({ '{TIFF}': tiff, '{Exif}': exif = {}, '{GPS}': gps = {} }) {
  return {
    ...tiff,
    ...exif,
    SubSecTimeOriginal: exif.SubsecTimeOriginal,
    SubSecTimeDigitized: exif.SubsecTimeDigitized,
    ...Object.fromEntries(Object.entries(gps).map(([name, value]) => [`GPS${name}`, value])),
  };
}

/** Asking about a Live Photo copies its clip, and asking about slow motion renders the video. */
function deleteCopies({ pairedVideoAsset, localUri }) {
  const rendered = localUri?.match(/\/MediaLibrary\/slowMoVideo-\d+\.mov$/)?.[0];
  const copies = [
    pairedVideoAsset && new File(pairedVideoAsset.uri),
    rendered && new File(Paths.cache, rendered),
  ];
  copies.filter((copy) => copy?.exists).forEach((copy) => copy.delete());
}

/** Null for an asset whose file is only in iCloud, or that iOS does not open to the app. */
async function ownReading(asset, { exif, localUri }) {
  if (exif) return readingFromExif(flatTags(exif));
  if (!localUri || asset.subtypes.includes('highFrameRate')) return null;
  return readLibraryFile(asset.name, localUri).catch(orLog('Reading a file', null));
}

/** Without the file, trust the library's time only for camera shots. Others have a save time. */
function libraryReading(asset, { location }) {
  const isFromCamera = location || asset.subtypes.length > 0 || CAMERA_FILE.test(asset.name);
  return readingAt(isFromCamera ? asset.createdAt : null);
}

export async function readOnIos(asset) {
  const info = await fetchInfo(asset).catch((error) => {
    if (asset.subtypes.includes('highFrameRate')) return {};
    throw error;
  });
  if (!info) throw new Error(GONE);
  deleteCopies(info);
  const reading = (await ownReading(asset, info)) ?? libraryReading(asset, info);
  return { ...withLibraryInfo(reading, info), isFavorite: Boolean(info.isFavorite) };
}
