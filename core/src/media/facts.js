// A reading is all that a file says about itself. A fact is a group of its fields that belong
// together, such as a time and its offset. Each helper gives a whole fact or nothing, so that a
// time from EXIF is never paired with an offset from XMP.
import { isPosition } from '../geo/index.js';
import { EARLIEST_CAPTURE, MINUTE_MS, parseOffset, parseTimestamp } from '../time/index.js';
import { looksLikeScreenshot } from './fileNames.js';

const TOP_RATING = 5;

const BLANK_READING = {
  kind: 'photo',
  localTime: null,
  utcOffset: null,
  utcTime: null,
  lat: null,
  lon: null,
  altitudeM: null,
  camera: null,
  width: null,
  height: null,
  isScreenshot: false,
  isFavorite: false,
};

const isoClock = (ms) => new Date(ms).toISOString().replace(/(\.000)?Z$/, '');

function isoOffset(minutes) {
  if (minutes === null) return null;
  return `${minutes < 0 ? '-' : '+'}${isoClock(Math.abs(minutes) * MINUTE_MS).slice(11, 16)}`;
}

/** Mends what firmware gets wrong: blanks for zeros, hour 24 after midnight, a 12-hour clock. */
function parseCameraTime(text) {
  if (typeof text !== 'string') return null;
  const mended = text
    .replace(/: (?=\d\b)/g, ':0')
    .replace(/([ T])24:/, '$100:')
    .replace(
      /(\d\d?)(:\d\d:\d\d) ?([ap])\.?m\.?/i,
      (_, hour, rest, half) => `${(hour % 12) + (/p/i.test(half) ? 12 : 0)}${rest}`,
    );
  const stamp = parseTimestamp(mended);
  return stamp?.wallClock >= EARLIEST_CAPTURE ? stamp : null;
}

export const utcFact = (instant) =>
  instant >= EARLIEST_CAPTURE && instant < Date.UTC(10000, 0)
    ? { utcTime: `${isoClock(instant)}Z` }
    : null;

/** A time that is UTC whether or not it says so, as GPS times are. */
export function utcTextFact(text) {
  const stamp = parseCameraTime(text);
  return stamp && utcFact(stamp.wallClock - (stamp.offsetMinutes ?? 0) * MINUTE_MS);
}

/** A capture time. One that ends in Z states UTC and says nothing of the wall clock. */
export function timeFact(text, { offset, fraction } = {}) {
  const stamp = parseCameraTime(text);
  if (!stamp) return null;
  if (/z\s*$/i.test(text)) return utcFact(stamp.wallClock);
  const digits = stamp.wallClock % 1000 === 0 && /^\d{1,3}/.exec(fraction ?? '')?.[0];
  return {
    localTime: isoClock(stamp.wallClock + (digits ? Number(digits.padEnd(3, '0')) : 0)),
    utcOffset: isoOffset(parseOffset(offset) ?? stamp.offsetMinutes),
  };
}

export function positionFact(lat, lon, altitudeM) {
  if (!isPosition({ lat, lon })) return null;
  return { lat, lon, altitudeM: Number.isFinite(altitudeM) ? altitudeM : null };
}

/** "Apple iPhone 15", and "NIKON D5000" in place of "NIKON CORPORATION NIKON D5000". */
export function cameraFact(make = '', model = '') {
  const [brand] = make.trim().toLowerCase().split(' ');
  const camera = model.toLowerCase().includes(brand) && model ? model : `${make.trim()} ${model}`;
  return camera.trim() ? { camera: camera.trim() } : null;
}

/** Apple marks screenshots in the comment tag. A five-star rating counts as a favorite. */
export const readMarks = ({ UserComment, Rating }) => ({
  ...(looksLikeScreenshot(UserComment) && { isScreenshot: true }),
  ...(Number(Rating) >= TOP_RATING && { isFavorite: true }),
});

/** The size as it is shown, after the rotation that the file asks for. */
export function sizeFact(width, height, isSideways) {
  if (!(width > 0 && height > 0)) return null;
  return isSideways ? { width: height, height: width } : { width, height };
}

/** Merges facts, given with the most trusted first. */
export const mergeFacts = (...facts) => Object.assign({}, ...facts.reverse());

export const toReading = (...facts) => mergeFacts(...facts, BLANK_READING);
