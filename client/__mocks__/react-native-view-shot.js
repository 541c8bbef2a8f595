import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { disk, pathOf } from './expo-file-system/disk';

let count = 0;

/** Android answers with a file's address, and iOS with a bare path. */
export const captureRef = jest.fn(async () => {
  const file = new File(Paths.cache, `snapshot-${++count}.png`);
  file.write('PNG');
  return Platform.OS === 'android' ? file.uri : pathOf(file.uri);
});

export const releaseCapture = (uri) => disk.files.delete(uri.replace('file://', ''));
