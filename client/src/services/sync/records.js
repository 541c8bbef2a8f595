// What the device keeps of trips lies under `<kind>/<user id>/<trip id>/`, so that no account reads
// another's, and a trip or an account can be removed whole.
import attempt from 'lodash/attempt';
import { NewerFormat } from '#core/route';
import { readText, removeFolder, writeText } from '../device/files';
import { removeVideos } from '../device/studioFiles';

const FORMAT = 1;
// The outbox goes last: should the app die halfway, a queued deletion is still there to finish.
const KINDS = [
  ...['posters', 'video-projects', 'members', 'pictures', 'picks'],
  ...['deletions', 'journal', 'copies', 'outbox'],
];

let onUnreadable = () => {};

/** `listener({ key, isNewer })` hears of each record that is damaged or of a later format. */
export function listenToRecords(listener) {
  onUnreadable = listener;
}

export const recordKey = (...parts) => parts.join('/');
export const tripIdInKey = (key) => key.split('/')[2];

export const encodeRecord = (record) => JSON.stringify({ format: FORMAT, ...record });

/** `{ record }`, which is null unless the text is one that this release can read. */
export function decodeRecord(text) {
  const { format, ...record } = attempt(JSON.parse, text) ?? {};
  return { record: format === FORMAT ? record : null, format, isNewer: format > FORMAT };
}

async function readAndReport(key) {
  const text = await readText(key);
  const decoded = decodeRecord(text);
  if (text !== null && !decoded.record) onUnreadable({ key, isNewer: decoded.isNewer });
  return decoded;
}

/** Null for a record that is missing. So it is for one that cannot be read, which is reported. */
export const readRecord = async (key) => (await readAndReport(key)).record;

/** As `readRecord`, but throws for a later release's record, which must not be written over. */
export async function readRecordToReplace(key) {
  const { record, format, isNewer } = await readAndReport(key);
  if (isNewer) throw new NewerFormat(format);
  return record;
}

export const writeRecord = (key, record) => writeText(key, encodeRecord(record));

/** Removes all that is kept of one trip, or without a `tripId` of all the user's trips. */
export async function removeRecords(userId, ...tripId) {
  await removeVideos(userId, ...tripId);
  for (const kind of KINDS) await removeFolder(recordKey(kind, userId, ...tripId));
}
