// Photos that the app brings itself lie among its own files, so they need no permission and leave
// nothing in the user's library.
import { File, Paths } from 'expo-file-system';
import orderBy from 'lodash/orderBy';
import { readMedia } from '#core/media';
import { writeBytes } from './files';
import { findShownTime } from './shownTime';

const FOLDER = 'ownPhotos/';

/** The address of an adopted file, or null for an asset of the library. */
export const findOwnFileUri = (localAssetId) =>
  localAssetId.startsWith(FOLDER) ? new File(Paths.document, localAssetId).uri : null;

async function adoptFile({ name, bytes }) {
  const localAssetId = FOLDER + name;
  await writeBytes(localAssetId, bytes);
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  const reading = { ...(await readMedia({ name, size: bytes.length, read })), localAssetId, name };
  const { kind, isScreenshot } = reading;
  return { localAssetId, kind, name, isScreenshot, createdAt: findShownTime(reading), reading };
}

/** Makes assets of such photos, each `{ name, bytes }`. Newest first. */
export const adoptFiles = async (files) =>
  orderBy(await Promise.all(files.map(adoptFile)), (asset) => asset.createdAt ?? -Infinity, 'desc');
