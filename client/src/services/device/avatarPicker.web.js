import { fromByteArray } from 'base64-js';
import { openDialog } from './web/chooseFiles';
import { decode } from './web/decoding';

const SIDE = 512;

/** A small copy of the photo that the user chooses, without metadata: `{ uri, base64 }`, or null. */
export async function pickAvatar() {
  const [file] = (await openDialog({ accept: 'image/*,.heic,.heif' })) ?? [];
  if (!file) return null;
  const jpeg = await decode({ kind: 'photo', file }, { maxSide: SIDE, asBytes: true });
  const base64 = fromByteArray(jpeg);
  return { uri: `data:image/jpeg;base64,${base64}`, base64 };
}
