import { kindOfFile, readingFromExif } from '#core/media';
import {
  fetchInfo,
  GONE,
  OutOfReach,
  readingAt,
  readLibraryFile,
  withLibraryInfo,
} from './systemInfo';

const SCHEME = 'file://';

/** The library's URI is the scheme plus the raw path, with no characters escaped. */
const encoded = (uri) =>
  SCHEME + uri.slice(SCHEME.length).split('/').map(encodeURIComponent).join('/');

/** Null where the file is out of reach, or of a kind that only the system reads (ARW, WebM). */
async function fileReading({ name, uri }) {
  try {
    return await readLibraryFile(name, encoded(uri));
  } catch (error) {
    if (error instanceof OutOfReach || !kindOfFile(name)) return null;
    throw error;
  }
}

/** Reads the file first: Android's details lack the offset, altitude and a video's position. */
export async function readOnAndroid(asset) {
  const reading = await fileReading(asset);
  if (reading && (reading.lat !== null || asset.kind === 'video')) return reading;

  // Scoped storage can blank the position in the file, while the library still gives it.
  const info = await fetchInfo(asset).catch((error) => {
    if (reading) return {};
    throw error;
  });
  if (!info) throw new Error(GONE);
  const fromLibrary = () =>
    asset.kind === 'video' ? readingAt(asset.createdAt) : readingFromExif(info.exif);
  return withLibraryInfo(reading ?? fromLibrary(), info);
}
