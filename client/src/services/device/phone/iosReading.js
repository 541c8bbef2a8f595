import { Asset } from 'expo-media-library/next';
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

/** Null for a file that is only in iCloud, or that iOS does not open to the app. */
const readFile = ({ name }, uri) =>
  uri ? readLibraryFile(name, uri).catch(orLog('Reading a file', null)) : null;

/** Without the file, trust the library's time only for camera shots. Others have a save time. */
function libraryReading(asset, { location }) {
  const isFromCamera = location || asset.subtypes.length > 0 || CAMERA_FILE.test(asset.name);
  return readingAt(isFromCamera ? asset.createdAt : null);
}

/** The address of a video as it was shot, before any edit. Null while it is only in iCloud. */
const findOriginal = ({ localAssetId }) =>
  new Asset(localAssetId).getUri().catch((error) => {
    if (error.code === 'ERR_ASSET_NOT_FOUND') throw new Error(GONE);
    return null;
  });

/** To give the details of slow motion or of some edits, the library renders the video, and fails. */
async function inspectVideo(asset) {
  const original = await findOriginal(asset);
  const isSlowMotion = original && asset.subtypes.includes('highFrameRate');
  const info = isSlowMotion ? {} : await fetchInfo(asset).catch(orLog('Asking about a video', {}));
  return { info, own: await readFile(asset, original) };
}

async function inspectPhoto(asset) {
  const info = await fetchInfo(asset);
  const own = info?.exif ? readingFromExif(flatTags(info.exif)) : readFile(asset, info?.localUri);
  return { info, own: await own };
}

export async function readOnIos(asset) {
  const { info, own } = await (asset.kind === 'video' ? inspectVideo(asset) : inspectPhoto(asset));
  if (!info) throw new Error(GONE);
  const reading = own ?? libraryReading(asset, info);
  return { ...withLibraryInfo(reading, info), isFavorite: Boolean(info.isFavorite) };
}
