// Each queued edit is a file of its own: queueing one costs the same in any trip, and two browser
// tabs never write over each other's.
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import pLimit from 'p-limit';
import { MAX_EDITS_PER_CALL } from '#core/sync';
import { listFiles, removeFile } from '../device/files';
import { readRecord, recordKey, tripIdInKey, writeRecord } from './records';

// Keeps a call under 1 MB, which a slow connection and a proxy's default limit both let through.
const MAX_ITEMS_PER_CALL = 2000;

export const tripsInOutbox = async (userId) =>
  uniq((await listFiles(recordKey('outbox', userId))).map(tripIdInKey));

/** The edits that add `items`, each small enough for one call. */
export const editsAdding = (items) =>
  chunk(items, MAX_ITEMS_PER_CALL).map((part) => ({
    type: 'addItems',
    items: part,
  }));

/** The edits of one trip that the server has yet to answer, oldest first. */
export function createOutbox(userId, tripId) {
  const folder = recordKey('outbox', userId, tripId);
  const inTurn = pLimit(1);
  const seenKeys = new Set();
  let waiting = [];
  let answered = [];
  let lastAt = 0;

  async function adopt(answeredIds) {
    const keys = (await listFiles(folder)).filter((key) => !seenKeys.has(key));
    const found = [];
    for (const key of keys) {
      const record = await readRecord(key);
      if (record) found.push({ ...record, key, isSaved: true });
    }
    keys.forEach((key) => seenKeys.add(key));
    for (const entry of found) {
      lastAt = Math.max(lastAt, entry.at);
      (answeredIds.includes(entry.edit.id) ? answered : waiting).push(entry);
    }
    waiting = sortBy(waiting, 'at', 'key');
    return found.length > 0;
  }

  // Stops at the first failure, since an edit is of no use without those before it.
  async function save() {
    for (const entry of waiting.filter((each) => !each.isSaved)) {
      await writeRecord(entry.key, { at: entry.at, edit: entry.edit });
      entry.isSaved = true;
    }
  }

  async function removeAnswered() {
    for (const { key } of answered) await removeFile(key);
    answered = [];
  }

  return {
    /** Yields the edits in order, also those that are queued while it is being read. */
    *edits() {
      for (let index = 0; index < waiting.length; index += 1) yield waiting[index].edit;
    },
    /** When the newest waiting edit was made, or null if none waits. */
    lastEditedAt: () => (waiting.length > 0 ? lastAt : null),

    /** Takes in what an earlier run or another tab queued. Resolves to whether there was any. */
    adopt: (answeredIds = []) => inTurn(adopt, answeredIds),
    save: () => inTurn(save),

    add(edit) {
      // The order holds even where the clock is set back.
      lastAt = Math.max(Date.now(), lastAt + 1);
      const key = recordKey(folder, `${edit.id}.json`);
      seenKeys.add(key);
      waiting.push({ key, at: lastAt, edit, isSaved: false });
    },

    nextBatch() {
      const batch = [];
      let itemCount = 0;
      for (const { edit } of waiting.slice(0, MAX_EDITS_PER_CALL)) {
        itemCount += (edit.items ?? edit.itemIds ?? []).length;
        if (batch.length > 0 && itemCount > MAX_ITEMS_PER_CALL) break;
        batch.push(edit);
      }
      return batch;
    },

    /** Takes answered edits off the queue. Their files go once `saveCopy(editIds)` has kept them. */
    async settle(edits, saveCopy) {
      answered.push(...waiting.filter(({ edit }) => edits.includes(edit)));
      waiting = waiting.filter(({ edit }) => !edits.includes(edit));
      if (await saveCopy(answered.map(({ edit }) => edit.id))) await inTurn(removeAnswered);
    },

    /** Waits for writes under way, so that the folder can then be removed for good. */
    clear() {
      [waiting, answered] = [[], []];
      return inTurn(() => {});
    },
  };
}
