import { buffered } from '../bytes.js';
import { exifDigitizedTime, exifFacts, exifOriginalTime } from '../exif.js';
import { mergeFacts, sizeFact, timeFact } from '../facts.js';
import { FAULTS } from '../faults.js';
import { xmpDigitizedTime, xmpFacts, xmpOriginalTime, parseXmpTags } from '../xmp.js';
import { loadIptcTime, loadTags } from './tags.js';

const MAX_HEAD_BYTES = 128 * 1024 * 1024;
const FIRST_SIDEWAYS_ORIENTATION = 5;

/** Reads more and more of the file until it has all the tags. Most files need one read. */
async function readTags(file) {
  const most = Math.min(file.size, MAX_HEAD_BYTES);
  for (let length = file.windowBytes; ;) {
    const head = await file.read(0, length);
    const tags = await loadTags(head).catch(() => null);
    if (tags?.isComplete) return { tags, head };
    if (length >= most) throw new Error(tags ? FAULTS.cutShort : FAULTS.damaged);
    length = Math.min(Math.max(length * 4, tags?.metadataEnd ?? 0), most);
  }
}

/** A photo's facts. What the camera wrote in EXIF wins over what editors write. */
export async function photoFacts(file) {
  const { tags, head } = await readTags(file);
  const { exif, width, height, turn } = tags;
  const xmp = parseXmpTags(tags.xmpPacket);
  const captureTime =
    exifOriginalTime(exif) ??
    xmpOriginalTime(xmp) ??
    exifDigitizedTime(exif) ??
    (tags.hasIptc ? timeFact(await loadIptcTime(head)) : null) ??
    xmpDigitizedTime(xmp) ??
    timeFact(tags.pngTime);
  // HEIF states its rotation in both EXIF and the container, and viewers follow the container.
  const isSideways =
    turn === undefined ? exif.Orientation >= FIRST_SIDEWAYS_ORIENTATION : turn % 180 !== 0;
  return mergeFacts(
    exifFacts(exif, captureTime),
    xmpFacts(xmp),
    sizeFact(width, height, isSideways),
  );
}

/**
 * A photo's EXIF orientation, from 1 (upright) to 8.
 * @param {Uint8Array} bytes
 */
export const readOrientation = async (bytes) =>
  Number((await loadTags(bytes)).exif?.Orientation ?? 1);

/**
 * Where a DNG keeps its largest JPEG, as `{ start, length, orientation }`, or null if it has none.
 * @param {{ size: number, read: Function }} file As for `readMedia`.
 */
export async function findRawPreview(file) {
  const { preview, exif } = (await readTags(buffered(file))).tags;
  return preview ? { ...preview, orientation: Number(exif.Orientation ?? 1) } : null;
}
