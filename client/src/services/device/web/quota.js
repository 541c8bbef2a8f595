import { DiskFull } from '../diskFull';

/** Rethrows a failed write to IndexedDB. Chromium calls a blob that did not fit a DataError. */
export function explainFullDisk(error) {
  const isFull = error?.name === 'QuotaExceededError' || /IOError|NO_SPACE/.test(error?.message);
  throw isFull ? new DiskFull() : error;
}
