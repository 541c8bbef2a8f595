import { readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { BUNDLE, disk } from './expo-file-system/disk';

const actual = jest.requireActual('expo-asset');

export const { useAssets } = actual;

/**
 * Under Jest a required `.bin` or `.m4a` is its path, and downloads as the project's real file.
 * As in a release build, iOS leaves it in the app's bundle and Android copies it to the cache.
 */
export class Asset extends actual.Asset {
  static fromModule(assetModule) {
    if (typeof assetModule !== 'string') return super.fromModule(assetModule);
    const path = posix.join(Platform.OS === 'ios' ? BUNDLE : '/app/cache', assetModule);
    return {
      uri: pathToFileURL(assetModule).href,
      localUri: null,
      async downloadAsync() {
        disk.files.set(path, readFileSync(assetModule));
        this.localUri = pathToFileURL(path).href;
        return this;
      },
    };
  }
}
