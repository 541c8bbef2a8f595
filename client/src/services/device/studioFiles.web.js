// Files that a player opens by address. A video is large, so an account keeps only its latest.
import { logError } from '../../utils/errors';
import { DiskFull } from './diskFull';

const addresses = {};
const nameVideo = (tripId) => `${tripId}.mp4`;

/** Keeps one object URL for each kind of file, since each URL keeps its content in memory. */
function createAddress(kind, blob) {
  URL.revokeObjectURL(addresses[kind]);
  addresses[kind] = URL.createObjectURL(blob);
  return addresses[kind];
}

async function openFolder(userId, options) {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(`videos-${userId}`, options);
}

const videoAt = async (userId, tripId, options) =>
  (await openFolder(userId, options)).getFileHandle(nameVideo(tripId), options);

/** There is no such video, or over plain http no storage. */
function noVideo(error) {
  if (navigator.storage && error.name !== 'NotFoundError') logError('Opening a video', error);
  return null;
}

async function removeWhere(userId, isUnwanted) {
  const folder = await openFolder(userId);
  for await (const name of folder.keys()) if (isUnwanted(name)) await folder.removeEntry(name);
}

/** Removes one trip's video, or without a `tripId` any of the account's. */
export const removeVideos = (userId, tripId) =>
  removeWhere(userId, (name) => !tripId || name === nameVideo(tripId)).catch(noVideo);

function explain(error) {
  throw error.name === 'QuotaExceededError' ? new DiskFull() : error;
}

/** The videos of other trips stay until this one is finished. */
export async function createVideoFile(userId, tripId) {
  const stream = await (await videoAt(userId, tripId, { create: true })).createWritable();
  return {
    write: (data, position) => stream.write({ type: 'write', data, position }).catch(explain),
    async finish() {
      await stream.close().catch(explain);
      await removeWhere(userId, (name) => name !== nameVideo(tripId)).catch(noVideo);
    },
    discard: () => stream.abort(),
  };
}

/** Null once a later export has replaced it, or the browser has cleared its storage. */
export const videoUri = (userId, tripId) =>
  videoAt(userId, tripId)
    .then(async (handle) => createAddress('video', await handle.getFile()))
    .catch(noVideo);

export const soundUri = (_trackId, bytes) =>
  createAddress('sound', new Blob([bytes], { type: 'audio/mp4' }));
