// Deleting and signing in need a little room themselves, so the disk is never filled to the end.
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { isDiskFull } from '../database.js';
import { storageFull } from '../errors.js';

const MAX_RESERVE = 512 * 2 ** 20;
const MAX_SPARE = 32 * 2 ** 20;
const PIECE_BYTES = 2 ** 18;

const findSpareFile = ({ dataDir }) => path.join(dataDir, 'spare-room');

async function measureDisk({ dataDir }) {
  const { bavail, blocks, bsize } = await fs.statfs(dataDir);
  const reserve = Math.min(MAX_RESERVE, (blocks * bsize) / 10);
  return { free: bavail * bsize, reserve, spare: Math.min(MAX_SPARE, Math.floor(reserve / 4)) };
}

/** Whether the disk has more free than that `share` of the reserve. */
export async function hasDiskRoom(config, share = 1) {
  const { free, reserve } = await measureDisk(config);
  return free > reserve * share;
}

/** Whether `bytes` can be written to a folder with the reserve of its disk left free. */
export async function fitsOnDisk(folder, bytes) {
  const { free, reserve } = await measureDisk({ dataDir: folder });
  return free - bytes > reserve;
}

export async function requireDiskRoom(config, share) {
  if (!(await hasDiskRoom(config, share))) throw storageFull();
}

/** Another program may use up the reserve, so a part of it is held in a file. */
export async function holdSpareRoom(config) {
  const { free, reserve, spare } = await measureDisk(config);
  if (free < reserve + spare) return;
  const file = await fs.open(findSpareFile(config), 'a');
  try {
    // A disk that compresses would hold no room for zeros.
    const piece = randomBytes(PIECE_BYTES);
    while ((await file.stat()).size < spare) await file.appendFile(piece);
  } catch (error) {
    if (!isDiskFull(error)) throw error;
  } finally {
    await file.close();
  }
}

/** Gives that room up if the disk is all but full. */
export async function freeSpareRoom(config) {
  const { free, spare } = await measureDisk(config);
  if (free < spare) await fs.rm(findSpareFile(config), { force: true });
}
