import { isPosition } from '../geo/index.js';
import { splitPath } from '../media/fileNames.js';
import { readNamedTime } from '../media/namedTimes.js';
import {
  EARLIEST_CAPTURE,
  LATEST_CAPTURE,
  MINUTE_MS,
  parseOffset,
  parseTimestamp,
} from '../time/index.js';
import { checkAgainstClock } from './futureTimes.js';
import { MAX_FILE_NAME_LENGTH } from './rules.js';

const MAX_CAMERA_LENGTH = 100;

const toInstant = ({ wallClock, offsetMinutes }) => wallClock - (offsetMinutes ?? 0) * MINUTE_MS;

function believable(timestamp) {
  if (!timestamp) return null;
  const instant = toInstant(timestamp);
  return instant >= EARLIEST_CAPTURE && instant < LATEST_CAPTURE ? timestamp : null;
}

function readTimes({ localTime, utcOffset, utcTime }) {
  const stated = parseTimestamp(localTime);
  const offsetMinutes = parseOffset(utcOffset) ?? stated?.offsetMinutes;
  const local = believable(stated && { wallClock: stated.wallClock, offsetMinutes });
  const utc = believable(parseTimestamp(utcTime));
  return {
    wallClock: local?.wallClock ?? null,
    offsetMinutes: local?.offsetMinutes ?? null,
    utc: utc && toInstant(utc),
  };
}

/**
 * When and where a photo or video was taken. A time or position that cannot be true becomes null.
 * Without a time the file's name is asked, which may give one, or only a `namedDay`.
 * @param {object} reading What the file or the photo library says: `localTime`, `utcOffset`,
 *   `utcTime`, `lat`, `lon`, and `name`, the file's path.
 */
export function readCapture(reading) {
  const stated = readTimes(reading);
  const isDated = stated.wallClock !== null || stated.utc !== null;
  const named = isDated ? null : readNamedTime(splitPath(reading.name ?? '').fileName);
  const located = isPosition(reading);
  return {
    ...(named ? readTimes(named) : stated),
    namedDay: named?.day ?? null,
    lat: located ? reading.lat : null,
    lon: located ? reading.lon : null,
  };
}

const toSide = (pixels) => (Number.isFinite(pixels) && pixels > 0 ? pixels : null);
const shortened = (name) => name.slice(-MAX_FILE_NAME_LENGTH) || null;

/**
 * Turns a reading into the item that an `addItems` edit carries. The current time and the time zone
 * are looked at here, once, so that every device and the server build the same route.
 * @param {object} reading What the file or the photo library says.
 * @param {{ id: string, deviceId: string, now: number, zoneAt: Function }} context `zoneAt` gives
 *   the time zone of a position.
 */
export function createItem(reading, { id, deviceId, now, zoneAt }) {
  const capture = readCapture(reading);
  const { folder, fileName } = splitPath(reading.name ?? '');
  const item = {
    id,
    deviceId,
    localAssetId: reading.localAssetId,
    fileName: shortened(fileName),
    folder: shortened(folder),
    width: toSide(reading.width),
    height: toSide(reading.height),
    kind: reading.kind ?? 'photo',
    camera: reading.camera?.trim().slice(0, MAX_CAMERA_LENGTH) || null,
    isFavorite: reading.isFavorite ?? false,
    altitudeM: Number.isFinite(reading.altitudeM) ? reading.altitudeM : null,
    timeZone: capture.lat === null ? null : zoneAt(capture),
    ...capture,
  };
  return checkAgainstClock(item, now);
}
