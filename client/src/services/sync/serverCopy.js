// The server's last word on a trip. On disk it is a snapshot and the changes since, so that a small
// edit is a small write.
import { upgradeTrip } from '#core/route';
import { withChanges } from '#core/sync';
import { writeText } from '../device/files';
import { encodeRecord, readRecord, recordKey, writeRecord } from './records';

const MAX_RECENT_LENGTH = 200_000;

/** `current` is `{ trip, version, updatedAt, uploadedCount }`, or null before the first answer. */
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

    /** Resolves to the ids of edits that the copy holds, though their files may still be queued. */
    async load() {
      const snapshot = await readRecord(snapshotKey);
      if (!snapshot) return [];
      const since = await readRecord(recentKey);
      const latest = since?.from === snapshot.version ? since : { ...snapshot, changes: [] };
      const { version, updatedAt, uploadedCount, changes, answeredIds } = latest;
      const trip = upgradeTrip(changes.reduce(withChanges, snapshot.trip));
      copy.current = { trip, version, updatedAt, uploadedCount };
      recent = { from: snapshot.version, changes };
      return answeredIds;
    },

    /** An answer brings either the whole `trip` or the `changes` since the version held here. */
    take({ trip, changes, version, updatedAt, uploadedCount }) {
      isSaved &&= version === copy.current?.version;
      recent = changes && recent && { ...recent, changes: [...recent.changes, ...changes] };
      const next = upgradeTrip(trip ?? changes.reduce(withChanges, copy.current.trip));
      copy.current = { trip: next, version, updatedAt, uploadedCount };
    },

    async save(answeredIds) {
      if (!isSaved) await write(answeredIds);
      isSaved = true;
    },

    clear() {
      [copy.current, recent, isSaved] = [null, null, true];
    },
  };
  return copy;
}
