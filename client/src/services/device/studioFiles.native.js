// Files that a player opens by address. A video is large, so an account keeps only its latest.
import { Directory, File, Paths } from 'expo-file-system';
import { DiskFull } from './diskFull';

const folderOf = (userId) => new Directory(Paths.cache, 'videos', userId);
const videoAt = (userId, tripId) => new File(folderOf(userId), `${tripId}.mp4`);

/** Removes one trip's video, or without a `tripId` any of the account's. */
export async function removeVideos(userId, tripId) {
  const stored = tripId ? videoAt(userId, tripId) : folderOf(userId);
  if (stored.exists) stored.delete();
}

/** The videos of other trips stay until this one is finished. */
export async function createVideoFile(userId, tripId) {
  const file = videoAt(userId, tripId);
  file.create({ intermediates: true, overwrite: true });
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
    async finish() {
      handle.close();
      for (const other of folderOf(userId).list()) if (other.name !== file.name) other.delete();
    },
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
