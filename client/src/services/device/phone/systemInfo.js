import { toByteArray } from 'base64-js';
import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { getAssetInfoAsync } from 'expo-media-library';
import { isPosition } from '#core/geo';
import { readingFromExif, readMedia } from '#core/media';
import { ExpectedError, orLog } from '../../../utils/errors';

const CLIP = /^[\da-f-]{36}\.mov$/i;

export const GONE = 'It is no longer in the photo library.';

/** The system would not hand over a file's bytes, which says nothing about the file. */
export class OutOfReach extends ExpectedError {}

/**
 * Asked about a Live Photo, iOS copies its clip to the temp folder, perhaps twice, and names one copy
 * at most. A copy that comes after the answer goes with the next Live Photo's.
 */
async function deleteClips() {
  const entries = new Directory(Paths.document, '../tmp').list();
  entries.filter(({ name }) => CLIP.test(name)).forEach((clip) => clip.delete());
}

/** What the library knows of an asset, or nothing once it is deleted. Downloads nothing. */
export async function fetchInfo({ localAssetId }) {
  const info = await getAssetInfoAsync(localAssetId, { shouldDownloadFromNetwork: false });
  if (info?.mediaSubtypes?.includes('livePhoto'))
    await deleteClips().catch(orLog('Deleting clips'));
  return info;
}

/** Reads a file of the library with the same reader as the web build. */
export async function readLibraryFile(name, uri) {
  const reach = async (work) => {
    try {
      return await work();
    } catch (error) {
      throw new OutOfReach(error.message);
    }
  };
  const size = await reach(() => {
    const file = new File(uri);
    if (!file.exists) throw new Error(GONE);
    return file.size;
  });
  // A file handle would open the file for writing, which neither system allows here.
  const read = (position, length) =>
    reach(() => readAsStringAsync(uri, { encoding: 'base64', position, length }).then(toByteArray));
  return readMedia({ name, size, read });
}

/** A reading of the library's own time, for where that is known to be the capture time. */
export const readingAt = (createdAt) => ({
  ...readingFromExif({}),
  utcTime: createdAt ? new Date(createdAt).toISOString().replace('.000', '') : null,
});

/** The library's position wins over the file's, since users correct it. iOS gives it as text. */
export function withLibraryInfo(reading, { location, width, height }) {
  const position = location && { lat: Number(location.latitude), lon: Number(location.longitude) };
  return {
    ...reading,
    ...(position && isPosition(position) && position),
    ...(width > 0 && { width, height }),
  };
}
