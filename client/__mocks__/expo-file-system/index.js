// Follows FileSystemFile and FileSystemPath in expo-file-system's Swift and Kotlin source.
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { BUNDLE, countChange, disk, pathOf, readFile, writeFile } from './disk';

function makeFolders(path) {
  if (path === '/') return;
  disk.folders.add(path);
  makeFolders(posix.dirname(path));
}

function requireFolderOf(path) {
  if (!disk.folders.has(posix.dirname(path))) throw new Error(`${path}: its folder is missing`);
}

class Entry {
  constructor(first, ...rest) {
    const url = new URL(first.uri ?? first);
    url.hash = '';
    const encoded = rest.map((part) => part.split('/').map(encodeURIComponent).join('/'));
    url.pathname = posix.join(url.pathname, ...encoded);
    this.uri = url.toString();
  }

  get path() {
    return pathOf(this.uri);
  }

  get name() {
    return posix.basename(this.path);
  }

  /** Whether there is anything left to create. */
  prepare({ intermediates, overwrite, idempotent } = {}) {
    if (this.exists && idempotent) return false;
    if (this.exists && !overwrite) throw new Error('Unable to create: it already exists');
    if (intermediates) makeFolders(posix.dirname(this.path));
    requireFolderOf(this.path);
    return true;
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete: path does not exist');
    countChange();
    for (const paths of [disk.files, disk.folders]) {
      for (const path of [...paths.keys()]) {
        if (`${path}/`.startsWith(`${this.path}/`)) paths.delete(path);
      }
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.path);
  }

  create(options) {
    if (this.prepare(options)) disk.folders.add(this.path);
  }

  list() {
    const inside = (paths, Kind) =>
      [...paths.keys()]
        .filter((path) => posix.dirname(path) === this.path)
        .map((path) => new Kind(this, posix.basename(path)));
    return [...inside(disk.folders, Directory), ...inside(disk.files, File)];
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.path);
  }

  get size() {
    return disk.files.get(this.path)?.length ?? null;
  }

  create(options) {
    if (this.prepare(options)) writeFile(this.path, '');
  }

  write(content, { encoding } = {}) {
    requireFolderOf(this.path);
    writeFile(this.path, Buffer.from(content, encoding));
  }

  /** iOS asks for the right to write even here, which it denies inside the app's bundle. */
  contents() {
    if (Platform.OS === 'ios' && this.path.startsWith(BUNDLE)) {
      throw new Error(`Missing permission for uri ${this.uri}`);
    }
    return readFile(this.path);
  }

  textSync = () => this.contents().toString();
  bytesSync = () => new Uint8Array(this.contents());
  text = async () => this.textSync();
  bytes = async () => this.bytesSync();
  base64 = async () => readFile(this.path).toString('base64');

  /** Neither system replaces a file that is in the way. */
  copy(target) {
    if (target.exists) throw new Error(`${target.path} already exists`);
    requireFolderOf(target.path);
    countChange();
    disk.files.set(target.path, readFile(this.path));
  }

  move(target) {
    this.copy(target);
    disk.files.delete(this.path);
    this.uri = target.uri;
  }

  /** Both systems open a handle for writing, which only the app's own files allow. */
  open() {
    const { path } = this;
    if (!path.startsWith('/app/')) throw new Error(`${path}: open failed: EACCES`);
    readFile(path);
    return {
      offset: 0,
      get size() {
        return readFile(path).length;
      },
      readBytes(length) {
        const bytes = readFile(path).subarray(this.offset, this.offset + length);
        this.offset += bytes.length;
        return new Uint8Array(bytes);
      },
      writeBytes(bytes) {
        const old = readFile(path);
        const next = Buffer.alloc(Math.max(old.length, this.offset + bytes.length));
        next.set(old);
        next.set(bytes, this.offset);
        writeFile(path, next);
        this.offset += bytes.length;
      },
      close() {},
    };
  }
}

export const Paths = {
  document: new Directory('file:///app/documents/'),
  cache: new Directory('file:///app/cache/'),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
