// Phones put UTC in a video's header. Most cameras put their wall clock there, and say more in a
// box of their own.
import { latin1 } from '../bytes.js';
import { cameraFact, mergeFacts, timeFact } from '../facts.js';
import { photoFacts } from '../photos/facts.js';
import { readBody, boxOfType } from './boxes.js';
import { metaBoxes } from './texts.js';

// Canon, Panasonic, Nikon, Fujifilm, Olympus, and Pentax or Kodak.
const MAKER_BOXES = ['CNTH', 'PANA', 'NCDT', 'MVTG', 'OLYM', 'TAGS'];
const JPEG_WITH_EXIF = '\xff\xd8\xff\xe1';
const EXIF_DATE = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/;

const asWallClock = (header) => timeFact(header?.utcTime.slice(0, -1));

async function thumbnailFacts(file, start, end) {
  const { width, height, ...facts } = await photoFacts({
    ...file,
    size: end - start,
    read: (offset, length) => file.read(start + offset, Math.min(length, end - start - offset)),
  }).catch(() => ({}));
  return facts;
}

async function cameraBoxFacts(file, box, header) {
  const text = latin1(await readBody(file, box));
  const jpegAt = text.indexOf(JPEG_WITH_EXIF);
  return mergeFacts(
    jpegAt >= 0 && (await thumbnailFacts(file, box.start + jpegAt, box.end)),
    timeFact(EXIF_DATE.exec(text)?.[0]) ?? asWallClock(header),
  );
}

// GoPros that know their zone (TZON) write UTC like a phone.
async function goProFacts(file, userData, header) {
  const settings = latin1(await readBody(file, boxOfType(userData, 'GPMF')));
  const model = /MINF.{4}([ -~]+)/s.exec(settings)?.[1];
  return mergeFacts(cameraFact('GoPro', model), !settings.includes('TZON') && asWallClock(header));
}

async function sonyFacts(file, meta) {
  const xml = latin1(await readBody(file, boxOfType(await metaBoxes(file, meta), 'xml ')));
  const attribute = (name) => new RegExp(`${name}="([^"]*)"`).exec(xml)?.[1];
  return mergeFacts(
    timeFact(attribute('CreationDate value')),
    cameraFact(attribute('manufacturer'), attribute('modelName')),
  );
}

/** What the camera's own box says, given the header's time as `{ utcTime }`. Null if none. */
export async function makerFacts(file, { topLevel, userData }, header) {
  const cameraBox = boxOfType(userData, ...MAKER_BOXES);
  if (cameraBox) return cameraBoxFacts(file, cameraBox, header);
  if (boxOfType(userData, 'FIRM', 'GPMF')) return goProFacts(file, userData, header);
  const meta = boxOfType(topLevel, 'meta');
  return meta ? sonyFacts(file, meta) : null;
}
