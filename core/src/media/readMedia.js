import { buffered, latin1, toDataView } from './bytes.js';
import { toReading } from './facts.js';
import { FAULTS } from './faults.js';
import { looksLikeScreenshot } from './fileNames.js';
import { photoFacts } from './photos/facts.js';
import { videoFacts } from './videos/facts.js';

const SIGNATURE_BYTES = 64;
const PHOTO_SIGNATURE = /^(\xff\xd8|\x89PNG|GIF8|RIFF....WEBP)/s;
const PHOTO_BRAND = /^(....)*?(hei[cmsx]|hevc|mif1|msf1|avi[fs])/s;
const FIRST_VIDEO_BOX = /^....(ftyp|moov|mdat|wide|free|skip|pnot)/s;

/** Endings lie (a HEIC saved as .jpg, an error page saved as .mp4), so the first bytes decide. */
function factsReaderFor(head) {
  const text = latin1(head);
  if (PHOTO_SIGNATURE.test(text)) return photoFacts;
  if (!FIRST_VIDEO_BOX.test(text)) throw new Error(FAULTS.unknown);
  const brands = text.slice(4, 8) === 'ftyp' ? text.slice(8, toDataView(head).getUint32(0)) : '';
  return PHOTO_BRAND.test(brands) ? photoFacts : videoFacts;
}

/**
 * What a photo or video says about when, where and with what it was taken. `read(offset, length)`
 * gives the file's bytes, and is asked only for the parts that hold metadata. If the file cannot be
 * read, the error's message says why.
 */
export async function readMedia({ name, size, read }) {
  if (size === 0) throw new Error(FAULTS.empty);
  const file = buffered({ size, read });
  const readFacts = factsReaderFor(await file.read(0, SIGNATURE_BYTES));
  const ownName = name?.slice(name.lastIndexOf('/') + 1);
  return toReading(looksLikeScreenshot(ownName) && { isScreenshot: true }, await readFacts(file));
}
