// The phone's storage, in memory. Like a real disk, it outlasts `jest.resetModules()`.
globalThis.mockDisk ??= {
  /** Contents by path, as Buffers. */
  files: new Map(),
  folders: new Set(),
  /** Set it low for a full disk. */
  capacity: Infinity,
  /** How many more changes succeed before the app dies, halfway through the next. */
  changesLeft: Infinity,

  reset() {
    this.files.clear();
    this.folders = new Set(['/app/documents', '/app/cache', '/app/tmp']);
    this.capacity = Infinity;
    this.changesLeft = Infinity;
  },

  get freeBytes() {
    return [...this.files.values()].reduce((free, bytes) => free - bytes.length, this.capacity);
  },
};

export const disk = globalThis.mockDisk;
if (disk.folders.size === 0) disk.reset();

/** Where iOS keeps the files that ship in a release build. */
export const BUNDLE = '/bundle/';

export const pathOf = (uri) => decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');

export function countChange() {
  disk.changesLeft -= 1;
  if (disk.changesLeft < 0) throw new Error('The app was killed.');
}

/** Neither system writes atomically: what fitted before a failure stays in the file. */
export function writeFile(path, content) {
  const bytes = Buffer.from(content);
  if (disk.changesLeft === 0) disk.files.set(path, bytes.subarray(0, bytes.length / 2));
  countChange();
  disk.files.delete(path);
  const room = Math.max(0, disk.freeBytes);
  disk.files.set(path, bytes.subarray(0, room));
  if (bytes.length > room) throw new Error('write failed: ENOSPC (No space left on device)');
}

export function readFile(path) {
  if (!disk.files.has(path)) throw new Error(`${path}: open failed: ENOENT`);
  return disk.files.get(path);
}
