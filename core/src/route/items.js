import { isPosition } from '../geo/index.js';
import {
  EARLIEST_CAPTURE,
  LATEST_CAPTURE,
  MINUTE_MS,
  parseOffset,
  parseTimestamp,
} from '../time/index.js';
import { checkAgainstClock } from './futureTimes.js';

const MAX_CAMERA_LENGTH = 100;

const toInstant = ({ wallClock, offsetMinutes }) => wallClock - (offsetMinutes ?? 0) * MINUTE_MS;

function believable(timestamp) {
  if (!timestamp) return null;
  const instant = toInstant(timestamp);
  return instant >= EARLIEST_CAPTURE && instant < LATEST_CAPTURE ? timestamp : null;
}

/**
 * When and where a photo or video was taken. A time or position that cannot be true becomes null.
 * @param {object} reading What the file or the photo library says: `localTime`, `utcOffset`,
 *   `utcTime`, `lat` and `lon`.
 */
export function readCapture(reading) {
  const stated = parseTimestamp(reading.localTime);
  const offsetMinutes = parseOffset(reading.utcOffset) ?? stated?.offsetMinutes;
  const local = believable(stated && { wallClock: stated.wallClock, offsetMinutes });
  const utc = believable(parseTimestamp(reading.utcTime));
  const located = isPosition(reading);
  return {
    wallClock: local?.wallClock ?? null,
    offsetMinutes: local?.offsetMinutes ?? null,
    utc: utc && toInstant(utc),
    lat: located ? reading.lat : null,
    lon: located ? reading.lon : null,
  };
}

/**
 * Turns a reading into the item that an `addItems` edit carries. The current time and the time zone
 * are looked at here, once, so that every device and the server build the same route.
 * @param {object} reading What the file or the photo library says.
 * @param {{ id: string, deviceId: string, now: number, zoneAt: Function }} context `zoneAt` gives
 *   the time zone of a position.
 */
export function createItem(reading, { id, deviceId, now, zoneAt }) {
  const capture = readCapture(reading);
  const item = {
    id,
    deviceId,
    localAssetId: reading.localAssetId,
    kind: reading.kind ?? 'photo',
    camera: reading.camera?.trim().slice(0, MAX_CAMERA_LENGTH) || null,
    isFavorite: reading.isFavorite ?? false,
    altitudeM: Number.isFinite(reading.altitudeM) ? reading.altitudeM : null,
    timeZone: capture.lat === null ? null : zoneAt(capture),
    ...capture,
  };
  return checkAgainstClock(item, now);
}
