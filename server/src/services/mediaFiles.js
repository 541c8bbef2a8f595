// Pictures lie in DATA_DIR/media/<trip id>/<item id>/, as full.jpg and thumb.jpg.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import sumBy from 'lodash/sumBy.js';
import { PICTURE_SIDES } from '#core/sync';
import { logFailure } from '../log.js';

const FOLDERS_AT_ONCE = 500;

export const mediaFolder = (...ids) => ids.join('/');

const toPath = ({ config }, ...parts) => path.join(config.dataDir, 'media', ...parts);

export const readPicture = (context, tripId, itemId, size) =>
  fs.readFile(toPath(context, tripId, itemId, `${size}.jpg`));

const ifMissing = (fallback) => (error) => {
  if (!['ENOENT', 'ENOTDIR'].includes(error.code)) throw error;
  return fallback;
};

/** The bytes of an item's files. */
export async function weighPictures(context, tripId, itemId) {
  const stat = (size) => fs.stat(toPath(context, tripId, itemId, `${size}.jpg`)).catch(ifMissing());
  return sumBy(await Promise.all(Object.keys(PICTURE_SIDES).map(stat)), 'size') ?? 0;
}

export async function hasPictures(context, tripId, itemId) {
  const names = await fs.readdir(toPath(context, tripId, itemId)).catch(ifMissing([]));
  return Object.keys(PICTURE_SIDES).every((size) => names.includes(`${size}.jpg`));
}

export const removePictures = (context, tripId, itemId) =>
  fs.rm(toPath(context, tripId, itemId), { recursive: true, force: true });

/** Each file appears whole or not at all, and is on the disk before the database hears of it. */
export async function writePictures(context, tripId, itemId, jpegsBySize) {
  const folder = toPath(context, tripId, itemId);
  await fs.mkdir(folder, { recursive: true });
  const files = Object.entries(jpegsBySize).map(([size, jpeg]) => ({
    jpeg,
    partial: path.join(folder, `${randomUUID()}.partial`),
    whole: path.join(folder, `${size}.jpg`),
  }));
  const writing = files.map(({ partial, jpeg }) => fs.writeFile(partial, jpeg, { flush: true }));
  try {
    await Promise.all(writing);
    await Promise.all(files.map(({ partial, whole }) => fs.rename(partial, whole)));
  } catch (error) {
    await Promise.allSettled(writing);
    await Promise.all(files.map(({ partial }) => fs.rm(partial, { force: true })));
    throw error;
  }
}

/** Removes the half-written files that a crash has left. Those begun after `before` are in use. */
export async function removePartials(context, before, signal) {
  const list = (...ids) => fs.readdir(toPath(context, ...ids)).catch(ifMissing([]));
  for (const tripId of await list()) {
    for (const itemId of await list(tripId)) {
      if (signal.aborted) return;
      for (const name of await list(tripId, itemId)) {
        if (!name.endsWith('.partial')) continue;
        const file = toPath(context, tripId, itemId, name);
        const stats = await fs.stat(file).catch(ifMissing());
        if (stats?.mtimeMs < before) await fs.rm(file, { force: true });
      }
    }
  }
}

/** Gives a second trip an item's files, if it has any. A link takes no time and no room. */
export async function linkPictures(context, itemId, fromTripId, toTripId) {
  if (!(await hasPictures(context, fromTripId, itemId))) return;
  const [from, to] = [fromTripId, toTripId].map((tripId) => toPath(context, tripId, itemId));
  await fs.mkdir(to, { recursive: true });
  for (const size of Object.keys(PICTURE_SIDES)) {
    const files = [from, to].map((folder) => path.join(folder, `${size}.jpg`));
    await fs.link(...files).catch((error) => {
      if (error.code === 'EEXIST') return undefined;
      // Network shares and FAT disks have no links.
      if (!['EPERM', 'ENOTSUP', 'EXDEV'].includes(error.code)) throw error;
      return fs.copyFile(...files);
    });
  }
}

/** Notes folders for removal along with their rows, so that a crash cannot leave files behind. */
export const discardFolders = (trx, folders) =>
  trx('discarded_folders')
    .insert(folders.map((folder) => ({ folder })))
    .onConflict()
    .ignore();

/** A failure is logged, and the next call takes the work up again. */
export async function removeDiscardedFolders(context) {
  const discarded = () => context.db('discarded_folders');
  try {
    let folders;
    do {
      folders = await discarded().limit(FOLDERS_AT_ONCE).pluck('folder');
      for (const folder of folders) {
        await fs.rm(toPath(context, folder), { recursive: true, force: true, maxRetries: 3 });
      }
      await discarded().whereIn('folder', folders).delete();
    } while (folders.length === FOLDERS_AT_ONCE);
  } catch (error) {
    logFailure(context.log, 'could not remove discarded pictures', error);
  }
}
