import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { disk } from './expo-file-system/disk';

const actual = jest.requireActual('expo-asset');

export const { useAssets } = actual;

/** Under Jest a required `.bin` or `.m4a` is its path, and downloads as the project's real file. */
export class Asset extends actual.Asset {
  static fromModule(assetModule) {
    if (typeof assetModule !== 'string') return super.fromModule(assetModule);
    return {
      uri: pathToFileURL(assetModule).href,
      localUri: null,
      async downloadAsync() {
        disk.files.set(assetModule, readFileSync(assetModule));
        this.localUri = this.uri;
        return this;
      },
    };
  }
}
