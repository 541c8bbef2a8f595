import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** On iOS `bytes()` needs write access, which the app's bundle denies, so read a cheap copy. */
function bytesOfCopy(file) {
  const copy = new File(Paths.cache, randomUUID());
  file.copy(copy);
  return copy.bytes().finally(() => copy.delete());
}

/** The bytes of a file that ships in the app, given what `require` returned for it. */
export async function readAsset(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  const file = new File(localUri);
  return Platform.OS === 'ios' ? bytesOfCopy(file) : file.bytes();
}
