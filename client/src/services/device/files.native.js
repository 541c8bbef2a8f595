// The app's own files, by key: a relative path such as "trips/1234.json".
import { Directory, File, Paths } from 'expo-file-system';
import { moveAsync } from 'expo-file-system/legacy';

const PARTIAL = '.partial';
const fileAt = (key) => new File(Paths.document, key);

/** A finished `.partial` file stands in while its target is being replaced. */
const findFile = (key) => [fileAt(key), fileAt(key + PARTIAL)].find((file) => file.exists);

/** Writes beside the target and then moves, so that a crash or a full disk leaves the old file. */
async function write(key, content) {
  const partial = fileAt(key + PARTIAL);
  partial.create({ intermediates: true, overwrite: true });
  try {
    partial.write(content);
  } catch (error) {
    partial.delete();
    throw error;
  }
  await moveAsync({ from: partial.uri, to: fileAt(key).uri });
}

export const writeText = write;
export const writeBytes = write;
export const readText = async (key) => (await findFile(key)?.text()) ?? null;
export const readBytes = async (key) => (await findFile(key)?.bytes()) ?? null;

export async function removeFile(key) {
  findFile(key)?.delete();
}

export async function removeFolder(key) {
  const folder = new Directory(Paths.document, key);
  if (folder.exists) folder.delete();
}
