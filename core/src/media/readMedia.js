import { buffered, latin1, toDataView } from './bytes.js';
import { toReading } from './facts.js';
import { FAULTS } from './faults.js';
import { isRawFile, looksLikeScreenshot, splitPath } from './fileNames.js';
import { isTiff } from './photos/dng.js';
import { photoFacts } from './photos/facts.js';
import { videoFacts } from './videos/facts.js';

const SIGNATURE_BYTES = 64;
const PHOTO_SIGNATURE = /^(\xff\xd8|\x89PNG|GIF8|RIFF....WEBP)/s;
const PHOTO_BRAND = /^(....)*?(hei[cmsx]|hevc|mif1|msf1|avi[fs])/s;
const FIRST_VIDEO_BOX = /^....(ftyp|moov|mdat|wide|free|skip|pnot)/s;

/** The first bytes decide a file's type, since its extension can be wrong (HEIC saved as .jpg). */
function factsReaderFor(head, name) {
  const text = latin1(head);
  if (PHOTO_SIGNATURE.test(text)) return photoFacts;
  // Other RAW formats begin like a DNG or like a video, and only the extension tells.
  const isDng = /\.dng$/i.test(name);
  if (isDng && isTiff(head)) return photoFacts;
  if (!isDng && isRawFile(name)) throw new Error(FAULTS.otherRaw);
  if (!FIRST_VIDEO_BOX.test(text)) throw new Error(FAULTS.unknown);
  const brands = text.slice(4, 8) === 'ftyp' ? text.slice(8, toDataView(head).getUint32(0)) : '';
  return PHOTO_BRAND.test(brands) ? photoFacts : videoFacts;
}

/**
 * Reads when, where and with which camera a photo or video was taken. If the file cannot be read,
 * the error's message says why.
 * @param {{ name?: string, size: number, read: Function }} file `read(offset, length)` gives its
 *   bytes. Only the parts with metadata are asked for.
 */
export async function readMedia({ name = '', size, read }) {
  if (size === 0) throw new Error(FAULTS.empty);
  const file = buffered({ size, read });
  const readFacts = factsReaderFor(await file.read(0, SIGNATURE_BYTES), name);
  const { fileName } = splitPath(name);
  return toReading(looksLikeScreenshot(fileName) && { isScreenshot: true }, await readFacts(file));
}
