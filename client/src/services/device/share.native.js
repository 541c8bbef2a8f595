// A file to hand over is `{ uri, title, extension }`; the title becomes its name.
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_KINDS } from '../../data/fileKinds';
import { toFileName } from '../../utils/fileName';

const ANDROID_13 = 33;

export const SAVE_WORDS = { action: 'Save to library', done: 'Saved to your photo library.' };

/** Each purpose keeps only its latest copy, since a video is large. */
async function namedCopy({ uri, title, extension }, purpose) {
  const folder = new Directory(Paths.cache, purpose);
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, toFileName(title, extension));
  await copyAsync({ from: uri, to: copy.uri });
  return copy.uri;
}

/** Opens the share sheet. On iOS the promise may never settle, so nothing should wait for it. */
export async function shareFile(file) {
  const options = { ...FILE_KINDS[file.extension], dialogTitle: file.title };
  await shareAsync(await namedCopy(file, 'shared'), options);
}

/** Opens the share sheet with `text` as a file. */
export async function shareText({ text, title, extension }) {
  const file = new File(Paths.cache, `export.${extension}`);
  file.create({ overwrite: true });
  file.write(text);
  await shareFile({ uri: file.uri, title, extension });
}

/** From Android 13 saving needs no permission, and a prompt would ask for read access instead. */
async function maySave() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) return true;
  return (await requestPermissionsAsync(true, ['photo', 'video'])).granted;
}

export async function saveFile(file) {
  if (!(await maySave()))
    throw new Error('Allow Trip Route to add to your photos in Settings, then save.');
  await saveToLibraryAsync(await namedCopy(file, 'saved'));
}
