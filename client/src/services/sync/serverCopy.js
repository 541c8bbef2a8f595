// The server's last word on a trip. On disk it is a snapshot and the changes since, so that a small
// edit is a small write.
import pick from 'lodash/pick';
import { upgradeTrip } from '#core/route';
import { withAllChanges } from '#core/sync';
import { removeFile, writeText } from '../device/files';
import { encodeRecord, readRecordToReplace, recordKey, writeRecord } from './records';

const MAX_RECENT_LENGTH = 200_000;
const FACTS = ['version', 'updatedAt', 'uploadedCount', 'lastEditId'];

/**
 * `current` is `{ trip, version, updatedAt, uploadedCount, lastEditId }`, or null before the first
 * answer. `lastEditId` is this device's last edit that the server answered.
 */
export function createServerCopy(userId, tripId) {
  const snapshotKey = recordKey('copies', userId, tripId, 'snapshot.json');
  const recentKey = recordKey('copies', userId, tripId, 'recent.json');
  let recent = null;
  let isSaved = true;

  async function write(answeredIds) {
    const { trip, ...facts } = copy.current;
    const text = recent && encodeRecord({ ...facts, ...recent, answeredIds });
    if (text && text.length <= MAX_RECENT_LENGTH) return writeText(recentKey, text);
    await writeRecord(snapshotKey, { trip, ...facts, answeredIds });
    recent = { from: facts.version, changes: [] };
  }

  const copy = {
    current: null,

    /**
     * Resolves to the ids of edits that the copy holds, though their files may still be queued.
     * Throws `NewerFormat` for a copy that a later release wrote.
     */
    async load() {
      const snapshot = await readRecordToReplace(snapshotKey);
      if (!snapshot) return [];
      const since = await readRecordToReplace(recentKey);
      const latest = since?.from === snapshot.version ? since : { ...snapshot, changes: [] };
      const { changes, answeredIds } = latest;
      const trip = upgradeTrip(withAllChanges(snapshot.trip, changes));
      copy.current = { trip, ...pick(latest, FACTS) };
      // Changes are only ever added to a snapshot of their own format.
      recent = trip.format === snapshot.trip.format ? { from: snapshot.version, changes } : null;
      return answeredIds;
    },

    /** An answer brings either the whole `trip` or the `changes` since the version held here. */
    take({ trip, changes, ...facts }, lastEditId = copy.current?.lastEditId) {
      isSaved &&= facts.version === copy.current?.version;
      recent = changes && recent && { ...recent, changes: [...recent.changes, ...changes] };
      const held = copy.current?.trip;
      const next = upgradeTrip(trip ?? (changes.length > 0 ? withAllChanges(held, changes) : held));
      copy.current = { trip: next, ...pick(facts, FACTS), lastEditId };
    },

    async save(answeredIds) {
      if (!isSaved) await write(answeredIds);
      isSaved = true;
    },

    clear() {
      [copy.current, recent, isSaved] = [null, null, true];
    },

    async erase() {
      await removeFile(recentKey);
      await removeFile(snapshotKey);
      copy.clear();
    },
  };
  return copy;
}
