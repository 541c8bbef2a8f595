// Files that a player opens by address. A video is large, so an account keeps only its latest.
import { Directory, File, Paths } from 'expo-file-system';
import { DiskFull } from './diskFull';

const folderOf = (userId) => new Directory(Paths.cache, 'videos', userId);
const videoAt = (userId, tripId) => new File(folderOf(userId), `${tripId}.mp4`);

export async function removeVideos(userId) {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}

export async function createVideoFile(userId, tripId) {
  await removeVideos(userId);
  const file = videoAt(userId, tripId);
  file.create({ intermediates: true });
  const handle = file.open();
  return {
    async write(bytes, position) {
      try {
        handle.offset = position;
        handle.writeBytes(bytes);
      } catch (error) {
        throw Paths.availableDiskSpace < bytes.length ? new DiskFull() : error;
      }
    },
    finish: async () => handle.close(),
    async discard() {
      handle.close();
      file.delete();
    },
  };
}

/** Null once a later export has replaced it, or the system has cleared its cache. */
export async function videoUri(userId, tripId) {
  const file = videoAt(userId, tripId);
  return file.exists ? file.uri : null;
}

export function soundUri(trackId, bytes) {
  const file = new File(Paths.cache, 'sounds', `${encodeURIComponent(trackId)}.m4a`);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}
