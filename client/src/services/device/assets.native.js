import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a file that ships in the app, given what `require` returned for it. */
export async function readAsset(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).bytes();
}
