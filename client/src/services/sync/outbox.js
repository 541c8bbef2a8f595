// Each queued edit is a file of its own: queueing one costs the same in any trip, and two browser
// tabs never write over each other's. Once answered it moves to the journal, from which it can be
// sent again to a server that has lost it.
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';
import { MAX_EDITS_PER_CALL } from '#core/sync';
import { listFiles, removeFile } from '../device/files';
import { readRecord, recordKey, tripIdInKey, writeRecord } from './records';
import { findReshapedId } from './reshaping';

// Keeps a call under 1 MB, which a proxy's default limit lets through.
const MAX_ITEMS_PER_CALL = 2000;
// A call cannot be smaller than one edit, which is then about 170 kB.
const MAX_ITEMS_PER_EDIT = 500;

export const tripsInOutbox = async (userId) =>
  uniq((await listFiles(recordKey('outbox', userId))).map(tripIdInKey));

/** The edits that add `items`, each small enough for a slow connection. */
export const editsAdding = (items) =>
  chunk(items, MAX_ITEMS_PER_EDIT).map((part) => ({ type: 'addItems', items: part }));

async function readEntries(keys) {
  const entries = [];
  for (const key of keys) {
    const record = await readRecord(key);
    if (record) entries.push({ ...record, key, isSaved: true });
  }
  return sortBy(entries, 'at', 'key');
}

/** The edits of one trip that the server has yet to answer, oldest first. */
export function createOutbox(userId, tripId) {
  const [folder, journal] = ['outbox', 'journal'].map((kind) => recordKey(kind, userId, tripId));
  const inTurn = pLimit(1);
  const seenKeys = new Set();
  let waiting = [];
  let answered = [];
  let lastAt = 0;

  function makeEntry(edit, at) {
    const key = recordKey(folder, `${edit.id}.json`);
    seenKeys.add(key);
    return { key, at, edit, isSaved: false };
  }

  async function adopt(answeredIds) {
    const keys = (await listFiles(folder)).filter((key) => !seenKeys.has(key));
    const found = await readEntries(keys);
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

  /** The journal keeps the server's order, which the device's clock need not have kept. */
  async function archive(answeredAt) {
    for (const [order, { key, edit, isRefused }] of answered.entries()) {
      const record = { at: answeredAt + order / answered.length, edit };
      if (!isRefused) await writeRecord(recordKey(journal, `${edit.id}.json`), record);
      await removeFile(key);
    }
    answered = [];
  }

  return {
    /** Yields the edits in order, also those that are queued while it is being read. */
    *edits() {
      for (let index = 0; index < waiting.length; index += 1) yield waiting[index].edit;
    },
    /** When the newest waiting edit was made, or null if none waits. */
    lastEditedAt: () => (waiting.length > 0 ? lastAt || Date.now() : null),

    /** Takes in what an earlier run or another tab queued. Resolves to whether there was any. */
    adopt: (answeredIds = []) => inTurn(adopt, answeredIds),
    save: () => inTurn(save),

    add(edit) {
      // The order holds even where the clock is set back.
      lastAt = Math.max(Date.now(), lastAt + 1);
      waiting.push(makeEntry(edit, lastAt));
    },

    /** Queues edits before all that wait, once each. */
    putFirst(edits) {
      const ids = new Set(edits.map((edit) => edit.id));
      const others = ({ edit }) => !ids.has(edit.id);
      const firstAt = (waiting[0]?.at ?? Date.now()) - edits.length;
      const entries = edits.map((edit, order) => makeEntry(edit, firstAt + order));
      [waiting, answered] = [[...entries, ...waiting.filter(others)], answered.filter(others)];
    },

    /** The next call's edits: at least one, and half as many after each of `failures` in a row. */
    nextBatch(failures) {
      const batch = [];
      let itemCount = 0;
      for (const { edit } of waiting.slice(0, MAX_EDITS_PER_CALL)) {
        itemCount += (edit.items ?? edit.itemIds ?? []).length;
        const isFull = itemCount > MAX_ITEMS_PER_CALL / 2 ** failures;
        if (batch.length > 0 && (isFull || findReshapedId(edit))) break;
        batch.push(edit);
      }
      return batch;
    },

    /** Takes answered edits off the queue, and returns the ids of all that are yet to be archived. */
    settle(edits, refusedIds) {
      for (const entry of waiting.filter(({ edit }) => edits.includes(edit))) {
        answered.push({ ...entry, isRefused: refusedIds.includes(entry.edit.id) });
      }
      waiting = waiting.filter(({ edit }) => !edits.includes(edit));
      return answered.map(({ edit }) => edit.id);
    },
    /** Moves the answered edits to the journal. Call it once the server's copy is saved. */
    archive: (answeredAt) => inTurn(archive, answeredAt),

    /** Every edit of this device that the server has taken, oldest first. */
    async listAnswered() {
      const entries = [...(await readEntries(await listFiles(journal))), ...answered];
      const taken = entries.filter(({ isRefused }) => !isRefused).map(({ edit }) => edit);
      return uniqBy(taken, 'id');
    },

    /** Waits for writes under way, so that the folder can then be removed for good. */
    clear() {
      [waiting, answered] = [[], []];
      return inTurn(() => {});
    },
  };
}
