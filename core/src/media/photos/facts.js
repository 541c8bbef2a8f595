import { exifDigitizedTime, exifFacts, exifOriginalTime } from '../exif.js';
import { mergeFacts, sizeFact, timeFact } from '../facts.js';
import { FAULTS } from '../faults.js';
import { xmpDigitizedTime, xmpFacts, xmpOriginalTime } from '../xmp.js';
import { loadEditorsTags, loadExif } from './tags.js';

const MAX_HEAD_BYTES = 128 * 1024 * 1024;
const FIRST_SIDEWAYS_ORIENTATION = 5;

/** Loads tags from ever more of the file, until they are all in. Most files need one read. */
async function loadFromHead(file, load) {
  const most = Math.min(file.size, MAX_HEAD_BYTES);
  for (let length = file.windowBytes; ;) {
    const tags = await load(await file.read(0, length)).catch(() => null);
    if (tags?.isComplete || length >= most) return tags;
    length = Math.min(Math.max(length * 4, tags?.metadataEnd ?? 0), most);
  }
}

async function withEditorsFacts(file, { exif, pngTime }) {
  const exifTime = exifOriginalTime(exif);
  const load = (head) => loadEditorsTags(head, { hasTime: exifTime !== null });
  const { xmp = {}, iptc = {} } = (await loadFromHead(file, load)) ?? {};
  const captureTime =
    exifTime ??
    xmpOriginalTime(xmp) ??
    exifDigitizedTime(exif) ??
    // An editor gives an IPTC time the offset of its own computer.
    timeFact(`${iptc['Date Created']} ${iptc['Time Created']?.slice(0, 8)}`) ??
    xmpDigitizedTime(xmp) ??
    timeFact(pngTime);
  return mergeFacts(exifFacts(exif, captureTime), xmpFacts(xmp));
}

/** A photo's facts: from EXIF, and from XMP and IPTC where EXIF lacks the time or the position. */
export async function photoFacts(file) {
  const tags = await loadFromHead(file, loadExif);
  if (!tags) throw new Error(FAULTS.damaged);
  if (!tags.isComplete) throw new Error(FAULTS.cutShort);

  const { exif, width, height, turn } = tags;
  // HEIF states its turn twice, and viewers follow the container's.
  const isSideways =
    turn === undefined ? exif.Orientation >= FIRST_SIDEWAYS_ORIENTATION : turn % 180 !== 0;
  const facts = exifFacts(exif, exifOriginalTime(exif));
  return mergeFacts(
    facts.localTime && 'lat' in facts ? facts : await withEditorsFacts(file, tags),
    sizeFact(width, height, isSideways),
  );
}

/** The EXIF orientation in a photo's bytes, from 1 (upright) to 8. */
export const orientationOf = async (bytes) => Number((await loadExif(bytes)).exif.Orientation ?? 1);
