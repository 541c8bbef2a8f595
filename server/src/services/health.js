import fs from 'node:fs/promises';
import { logFailure } from '../log.js';
import { freeSpareRoom, hasDiskRoom } from './disk.js';

// A database that is full or read-only still answers a read.
const writeOneRow = (db) =>
  db('attempts').insert({ key: 'health', hits: 0, reset_at: Date.now() }).onConflict('key').merge();

/** 'ok', or what keeps the server from storing a trip. */
export async function checkHealth({ config, db, log }) {
  let trouble = 'folder_failing';
  try {
    await fs.access(config.dataDir, fs.constants.W_OK);
    await freeSpareRoom(config);
    if (!(await hasDiskRoom(config))) return 'disk_full';
    trouble = 'database_failing';
    await writeOneRow(db);
    return 'ok';
  } catch (error) {
    logFailure(log, 'the health check failed', error);
    return trouble;
  }
}
