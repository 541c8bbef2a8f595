// The phone's photo library, in memory. It outlasts `jest.resetModules()`.
import { Platform } from 'react-native';
import { disk } from '../expo-file-system/disk';

const EMPTY = {
  /** 'undetermined', 'all', 'limited' or 'none'. */
  access: 'all',
  /** What the user answers when asked. */
  answer: 'all',
  isOffline: false,
  lastNumber: 0,
};

globalThis.mockLibrary ??= {
  ...EMPTY,
  assets: new Map(),
  listeners: new Set(),

  reset() {
    Object.assign(this, EMPTY);
    this.assets.clear();
  },

  /**
   * Adds an asset and returns its id. All is optional: `filename`, `mediaType`, `creationTime`,
   * `location` as `{ latitude, longitude }`, `tags` (EXIF by their standard names, numbers as
   * numbers), `bytes` (else the file is out of reach), `width`, `height`, `duration`, `isShared`
   * (under limited access), `greyAt(x, y)` (its picture); for iOS `mediaSubtypes`, `isFavorite` and
   * `isInCloud`; for Android `album`.
   */
  add(fields = {}) {
    this.lastNumber += 1;
    const number = this.lastNumber;
    const isIos = Platform.OS === 'ios';
    const asset = {
      id: isIos ? `9F983DBA-EC35-42B8-8773-${String(number).padStart(12, 0)}/L0/001` : `${number}`,
      filename: `IMG_${number}.${fields.mediaType === 'video' ? 'MOV' : 'JPG'}`,
      mediaType: 'photo',
      mediaSubtypes: [],
      width: 4032,
      height: 3024,
      duration: 0,
      tags: {},
      album: 'Camera',
      greyAt: () => 128,
      ...fields,
    };
    const folder = isIos ? '/var/mobile/Media/DCIM/100APPLE' : `/storage/0/DCIM/${asset.album}`;
    asset.path = `${folder}/${asset.filename}`;
    if (asset.bytes && !asset.isInCloud) disk.files.set(asset.path, Buffer.from(asset.bytes));
    this.assets.set(asset.id, asset);
    return asset.id;
  },

  remove(id) {
    disk.files.delete(this.assets.get(id).path);
    this.assets.delete(id);
  },

  announceChange() {
    this.listeners.forEach((listener) => listener({}));
  },

  isVisible(asset) {
    return this.access === 'all' || (this.access === 'limited' && Boolean(asset.isShared));
  },

  find(id) {
    const asset = this.assets.get(id);
    return asset && this.isVisible(asset) ? asset : null;
  },

  /** The picture behind a `ph://` or `content://` address. */
  pictureAt(uri) {
    const asset = this.find(uri.replace(/^(ph:\/\/|content:\/\/media\/external\/file\/)/, ''));
    if (!asset || (asset.isInCloud && this.isOffline)) throw new Error('Image cannot be found');
    return asset;
  },
};

export const library = globalThis.mockLibrary;
