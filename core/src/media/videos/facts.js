import { latin1, toDataView } from '../bytes.js';
import { iso6709Fact } from '../coordinates.js';
import { cameraFact, mergeFacts, positionFact, sizeFact, timeFact, utcFact } from '../facts.js';
import { FAULTS } from '../faults.js';
import { xmpDigitizedTime, xmpFacts, xmpOriginalTime, parseXmpTags } from '../xmp.js';
import { readBody, boxesIn, boxOfType, uint64 } from './boxes.js';
import { makerFacts } from './makers.js';
import { textsIn } from './texts.js';

const QUICKTIME_EPOCH = Date.UTC(1904, 0, 1);
const XMP_UUID = '\xbe\x7a\xcf\xcb';
const FIXED_POINT = 0x10000;

async function readChildren(file, boxes, type) {
  const children = [];
  for (const box of boxes) if (box.type === type) children.push(...(await boxesIn(file, box)));
  return children;
}

async function readOutline(file) {
  // Stop at the first fragment: thousands more follow, with nothing but frames.
  const topLevel = await boxesIn(file, { start: 0, end: file.size }, (box) => box.type === 'moof');
  const movieBox = boxOfType(topLevel, 'moov');
  if (!movieBox || movieBox.end > file.size) throw new Error(FAULTS.cutShort);
  const movie = await boxesIn(file, movieBox);
  const tracks = await readChildren(file, movie, 'trak');
  return { topLevel, movie, tracks, userData: await readChildren(file, movie, 'udta') };
}

// Some encoders count from 1970 in place of 1904.
async function headerTime(file, movie) {
  const body = await readBody(file, boxOfType(movie, 'mvhd'));
  if (body.length < 12) throw new Error(FAULTS.damaged);
  const ms = 1000 * (body[0] === 1 ? uint64(toDataView(body), 4) : toDataView(body).getUint32(4));
  return utcFact(ms < -QUICKTIME_EPOCH ? ms : ms + QUICKTIME_EPOCH);
}

// A track's header ends with its matrix (36 bytes), its width and its height.
async function frameSize(file, tracks) {
  for (const box of tracks.filter(({ type, start, end }) => type === 'tkhd' && end - start >= 44)) {
    const view = toDataView(await file.read(box.end - 44, 44));
    if (view.byteLength < 44) throw new Error(FAULTS.damaged);
    const size = sizeFact(view.getUint16(36), view.getUint16(40), view.getInt32(0) === 0);
    if (size) return size;
  }
  throw new Error(FAULTS.soundOnly);
}

// 3GPP's location: a version, a language, a name, a role, then longitude, latitude and altitude.
function lociFact(body) {
  const at = body.indexOf(0, 6) + 2;
  if (at < 8 || at + 12 > body.length) return null;
  const [lon, lat, altitude] = [0, 4, 8].map((step) => toDataView(body).getInt32(at + step));
  return positionFact(lat / FIXED_POINT, lon / FIXED_POINT, altitude / FIXED_POINT);
}

async function findXmp(file, { topLevel, userData }) {
  let packet = boxOfType(userData, 'XMP_');
  for (const box of topLevel.filter(({ type }) => type === 'uuid')) {
    const isXmp = latin1(await file.read(box.start, 4)) === XMP_UUID;
    if (isXmp) packet = box;
  }
  return parseXmpTags(latin1(await readBody(file, packet)));
}

/** A video's facts. The header's time is trusted little, because every export overwrites it. */
export async function videoFacts(file) {
  const outline = await readOutline(file);
  const { movie, tracks, userData } = outline;
  const header = await headerTime(file, movie);
  const texts = await textsIn(file, [...tracks, ...userData, ...movie]);
  const first = (factOf, ...names) => names.map((name) => factOf(texts.get(name))).find(Boolean);
  const text = (...names) => first((value) => value, ...names);
  const xmp = await findXmp(file, outline);
  const { localTime, utcOffset, utcTime, ...maker } =
    (await makerFacts(file, outline, header)) ?? {};

  return mergeFacts(
    { kind: 'video' },
    first(timeFact, 'creationdate', 'date', '©day') ??
      (localTime && { localTime, utcOffset }) ??
      xmpOriginalTime(xmp) ??
      header ??
      first(timeFact, 'creation_time') ??
      xmpDigitizedTime(xmp),
    first(iso6709Fact, 'location.ISO6709', '©xyz', 'location'),
    lociFact(await readBody(file, boxOfType(userData, 'loci'))),
    cameraFact(
      text('make', '©mak', 'com.android.manufacturer'),
      text('model', '©mod', '©mdl', 'com.android.model'),
    ),
    maker,
    xmpFacts(xmp),
    await frameSize(file, tracks),
  );
}
