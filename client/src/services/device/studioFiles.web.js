// Files that a player opens by address. A video is large, so an account keeps only its latest.
import { logError } from '../../utils/errors';
import { DiskFull } from './diskFull';

const addresses = {};
const folderName = (userId) => `videos-${userId}`;

/** Keeps one object URL for each kind of file, since each URL keeps its content in memory. */
function createAddress(kind, blob) {
  URL.revokeObjectURL(addresses[kind]);
  addresses[kind] = URL.createObjectURL(blob);
  return addresses[kind];
}

async function videoAt(userId, tripId, options) {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(folderName(userId), options);
  return folder.getFileHandle(`${tripId}.mp4`, options);
}

/** Removes one trip's video, or without a `tripId` any of the account's. */
/** There is no such video, or over plain http no storage. */
function noVideo(error) {
  if (navigator.storage && error.name !== 'NotFoundError') logError('Opening a video', error);
  return null;
}

export async function removeVideos(userId, tripId) {
  try {
    if (tripId) await videoAt(userId, tripId);
    const root = await navigator.storage.getDirectory();
    await root.removeEntry(folderName(userId), { recursive: true });
  } catch (error) {
    noVideo(error);
  }
}

function explain(error) {
  throw error.name === 'QuotaExceededError' ? new DiskFull() : error;
}

export async function createVideoFile(userId, tripId) {
  await removeVideos(userId);
  const stream = await (await videoAt(userId, tripId, { create: true })).createWritable();
  return {
    write: (data, position) => stream.write({ type: 'write', data, position }).catch(explain),
    finish: () => stream.close().catch(explain),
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
