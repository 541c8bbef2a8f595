// Follows Asset.swift, whose `getUri` asks for a video's original and downloads nothing.
import { pathToFileURL } from 'node:url';
import { library } from './library';

const failure = (code) => Object.assign(new Error(code), { code });

export class Asset {
  constructor(id) {
    this.id = id;
  }

  async getUri() {
    const asset = library.find(this.id);
    if (!asset) throw failure('ERR_ASSET_NOT_FOUND');
    if (asset.isInCloud) throw failure('ERR_UNEXPECTED');
    return `${pathToFileURL(asset.path).href}#YnBsaXN0MDDRAQ`;
  }
}
