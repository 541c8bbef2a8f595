import fs from 'node:fs/promises';
import { openDatabase } from './database.js';
import { createLog } from './log.js';
import { freeSpareRoom } from './services/disk.js';
import { startTripThreads } from './services/tripThreads.js';

/**
 * What routes and services share. Work that goes on between requests registers with `onClose`, and
 * is stopped before the database is.
 */
export async function openContext(config, log = createLog(config)) {
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await freeSpareRoom(config);
  const db = await openDatabase(config);
  const threads = startTripThreads(config, log);
  const closers = [];
  return {
    config,
    db,
    log,
    threads,
    onClose: (closer) => closers.push(closer),
    async close() {
      await Promise.allSettled(closers.map((closer) => closer()));
      await Promise.all(threads.map(({ pool }) => pool.close()));
      await db.destroy();
    },
  };
}
