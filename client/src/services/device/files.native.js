// The app's own files, by key: a relative path such as "trips/1234.json".
// Every step is synchronous, so that no read or second write can come between two of them.
import { Directory, File, Paths } from 'expo-file-system';
import { DiskFull } from './diskFull';

const NEARLY_FULL_BYTES = 1_000_000;

// What is under "cache/" stays out of iOS's backups, and the system may clear it.
const rootOf = (key) => (/^cache(\/|$)/.test(key) ? Paths.cache : Paths.document);
const fileAt = (key) => new File(rootOf(key), key);
const partialAt = (key) => fileAt(`${key}.partial`);
const wholeAt = (key) => fileAt(`${key}.whole`);

function remove(entry) {
  if (entry.exists) entry.delete();
}

/** The file of a key, after finishing a replacement that is under way or that a crash cut off. */
function settled(key) {
  const file = fileAt(key);
  const whole = wholeAt(key);
  if (whole.exists) {
    remove(file);
    whole.move(file);
  }
  return file;
}

/**
 * Neither system moves onto an existing file, so new content goes from `.partial`, which is never
 * read, by way of `.whole`. A crash or a full disk leaves the old content or the new, never a part.
 */
async function write(key, content) {
  settled(key);
  const partial = partialAt(key);
  try {
    partial.create({ intermediates: true, overwrite: true });
    partial.write(content);
  } catch (error) {
    const isFull = Paths.availableDiskSpace < content.length + NEARLY_FULL_BYTES;
    remove(partial);
    throw isFull ? new DiskFull() : error;
  }
  partial.move(wholeAt(key));
  settled(key);
}

const readWith = (method) => async (key) => {
  const file = settled(key);
  return file.exists ? file[method]() : null;
};

export const writeText = write;
export const writeBytes = write;
export const readText = readWith('textSync');
export const readBytes = readWith('bytesSync');

export const removeFile = async (key) => [settled(key), partialAt(key)].forEach(remove);
export const removeFolder = async (key) => remove(new Directory(rootOf(key), key));

/** The keys of all the files in a folder, at any depth. */
export async function listFiles(key) {
  const keysIn = (folder, prefix) =>
    folder.list().flatMap((entry) => {
      const entryKey = `${prefix}/${entry.name}`;
      if (entry instanceof Directory) return keysIn(entry, entryKey);
      return entryKey.endsWith('.partial') ? [] : [entryKey.replace(/\.whole$/, '')];
    });
  const folder = new Directory(rootOf(key), key);
  return folder.exists ? [...new Set(keysIn(folder, key))] : [];
}
