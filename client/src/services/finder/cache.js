// What earlier scans read, so that the next one reads only what is new or changed.
import { orLog } from '../../utils/errors';
import { readText, writeText } from '../device/files';
import { CHOOSES_FILES } from '../device/library';

const KEY = 'cache/finder.json';
const FORMAT = 1;

const stampOf = ({ createdAt, modifiedAt }) => `${createdAt} ${modifiedAt}`;

// A large library is saved as rows under one heading, which is a third of the size.
async function readRecords() {
  const saved = JSON.parse(await readText(KEY));
  if (saved?.format !== FORMAT) return [];
  return saved.rows.map(([stamp, ...values]) => ({
    stamp,
    entry: Object.fromEntries(saved.fields.map((field, at) => [field, values[at]])),
  }));
}

function writeRecords(records) {
  const fields = Object.keys(records[0]?.entry ?? {});
  const rows = records.map(({ stamp, entry }) => [stamp, ...fields.map((field) => entry[field])]);
  return writeText(KEY, JSON.stringify({ format: FORMAT, fields, rows }));
}

/**
 * A cache that cannot be read or saved only costs time, so neither is an error. A browser reads
 * files once, as they are chosen, and keeps nothing of them.
 */
export async function openCache() {
  const saved = CHOOSES_FILES ? [] : await readRecords().catch(orLog('Reading the scan cache', []));
  const records = new Map(saved.map((record) => [record.entry.id, record]));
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
