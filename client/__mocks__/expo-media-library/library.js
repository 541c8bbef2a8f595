// The phone's photo library, in memory. It outlasts `jest.resetModules()`.
import { Platform } from 'react-native';
import { disk } from '../expo-file-system/disk';

const EMPTY = {
  /** 'undetermined', 'all', 'limited' or 'none'. */
  access: 'all',
  /** What the user answers when asked. */
  answer: 'all',
  isOffline: false,
  /** The id of the asset that the user takes in the system's picker. */
  choice: null,
  /** How often iOS has decoded an asset at its full size. */
  wholeDecodes: 0,
  lastNumber: 0,
};

globalThis.mockLibrary ??= {
  ...EMPTY,
  assets: new Map(),
  listeners: new Set(),
  /** What the image files outside the library show, by address. */
  pictureFiles: new Map(),

  reset() {
    Object.assign(this, EMPTY);
    this.assets.clear();
    this.pictureFiles.clear();
    this.announceChange();
  },

  /**
   * Adds an asset and returns its id. All is optional: `filename`, `mediaType`, `creationTime`,
   * `location` as `{ latitude, longitude }`, `tags` (EXIF by their standard names, numbers as
   * numbers), `bytes` (else the file is out of reach), `width`, `height`, `duration`, `isShared`
   * (under limited access), `greyAt(x, y)` (its picture), `neverArrives` (its picture is waited for
   * without end); for iOS `mediaSubtypes`, `isFavorite`, `isInCloud`, `isHdr` (10 bits) and
   * `isComposed` (a video that is put together as it plays); for Android `album`.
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
    this.announceChange();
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

  findAt(uri) {
    return this.find(uri.replace(/^(ph:\/\/|content:\/\/media\/external\/file\/)/, ''));
  },

  /** The picture behind a `ph://`, `content://` or file address. */
  async pictureAt(uri) {
    const asset = this.pictureFiles.get(uri) ?? this.findAt(uri);
    if (!asset || (asset.isInCloud && this.isOffline)) throw new Error('Image cannot be found');
    return asset.neverArrives ? new Promise(() => {}) : asset;
  },
};

export const library = globalThis.mockLibrary;
