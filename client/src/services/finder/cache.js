// What earlier scans read, so that the next one reads only what is new or changed.
import chunk from 'lodash/chunk';
import zipObject from 'lodash/zipObject';
import { orLog } from '../../utils/errors';
import { runInTurns } from '../../utils/runInTurns';
import { readText, writeText } from '../device/files';
import { CHOOSES_FILES } from '../device/library';

const KEY = 'cache/finder.json';
const FORMAT = 2;
const ROWS_PER_LINE = 500;

const stampOf = ({ createdAt, modifiedAt }) => `${createdAt} ${modifiedAt}`;

// The file is a line of JSON for the heading and one for each few hundred rows, so that it can be
// read and written in slices. Rows under one heading take a third of the size of objects.
function* decodeRecords(text) {
  const records = new Map();
  const [heading, ...lines] = text?.split('\n') ?? [];
  if (lines.length === 0) return records;
  const { format, fields } = JSON.parse(heading);
  for (const line of format === FORMAT ? lines : []) {
    for (const [stamp, ...values] of JSON.parse(line)) {
      const entry = zipObject(fields, values);
      records.set(entry.id, { stamp, entry });
    }
    yield;
  }
  return records;
}

function* encodeRecords(records) {
  const fields = Object.keys(records[0]?.entry ?? {});
  const toRow = ({ stamp, entry }) => [stamp, ...fields.map((field) => entry[field])];
  const lines = [JSON.stringify({ format: FORMAT, fields })];
  for (const some of chunk(records, ROWS_PER_LINE)) {
    lines.push(JSON.stringify(some.map(toRow)));
    yield;
  }
  return lines.join('\n');
}

const readRecords = async () => runInTurns(decodeRecords(await readText(KEY)));
const writeRecords = async (records) => writeText(KEY, await runInTurns(encodeRecords(records)));

/**
 * A cache that cannot be read or saved only costs time, so neither is an error. A browser reads
 * files once, as they are chosen, and keeps nothing of them.
 */
export async function openCache() {
  const records = CHOOSES_FILES
    ? new Map()
    : await readRecords().catch(orLog('Reading the scan cache', new Map()));
  let hasChanged = false;
  return {
    entries: () => Array.from(records.values(), ({ entry }) => entry),
    entryOf(asset) {
      const record = records.get(asset.localAssetId);
      return record?.stamp === stampOf(asset) ? record.entry : null;
    },
    put(asset, entry) {
      records.set(asset.localAssetId, { stamp: stampOf(asset), entry });
      hasChanged = true;
    },
    /** Forgets the assets that have left the library, or that the app may no longer see. */
    keepOnly(assetsById) {
      for (const id of records.keys()) if (!assetsById.has(id)) hasChanged = records.delete(id);
    },
    async save() {
      if (CHOOSES_FILES || !hasChanged) return;
      hasChanged = false;
      await writeRecords([...records.values()]).catch(orLog('Saving the scan cache'));
    },
  };
}
