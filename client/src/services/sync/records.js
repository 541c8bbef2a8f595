// What the device keeps of trips lies under `<kind>/<user id>/<trip id>/`, so that no account reads
// another's, and a trip or an account can be removed whole.
import attempt from 'lodash/attempt';
import { readText, removeFolder, writeText } from '../device/files';
import { removeVideos } from '../device/studioFiles';

const FORMAT = 1;
// The outbox goes last: should the app die halfway, a queued deletion is still there to finish.
const KINDS = ['posters', 'video-projects', 'pictures', 'picks', 'copies', 'outbox'];

export const recordKey = (...parts) => parts.join('/');
export const tripIdInKey = (key) => key.split('/')[2];

export const encodeRecord = (record) => JSON.stringify({ format: FORMAT, ...record });

/** Null for a record that is missing, damaged or in a format that this release does not know. */
export function decodeRecord(text) {
  const { format, ...record } = attempt(JSON.parse, text) ?? {};
  return format === FORMAT ? record : null;
}

export const readRecord = async (key) => decodeRecord(await readText(key));
export const writeRecord = (key, record) => writeText(key, encodeRecord(record));

/** Removes all that is kept of one trip, or without a `tripId` of all the user's trips. */
export async function removeRecords(userId, ...tripId) {
  await removeVideos(userId, ...tripId);
  for (const kind of KINDS) await removeFolder(recordKey(kind, userId, ...tripId));
}
