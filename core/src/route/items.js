import { isPosition } from '../geo/index.js';
import { DAY_MS, EARLIEST_CAPTURE, MINUTE_MS, parseOffset, parseTimestamp } from '../time/index.js';

const MAX_CAMERA_LENGTH = 100;

const toInstant = ({ wallClock, offsetMinutes }) => wallClock - (offsetMinutes ?? 0) * MINUTE_MS;

function believable(timestamp, now) {
  if (!timestamp) return null;
  const instant = toInstant(timestamp);
  return instant >= EARLIEST_CAPTURE && instant <= now + DAY_MS ? timestamp : null;
}

/**
 * When and where a photo or video was taken. A time or position that cannot be true becomes null.
 * @param {object} reading What the file or the photo library says: `localTime`, `utcOffset`,
 *   `utcTime`, `lat` and `lon`.
 * @param {number} now The current instant, in ms.
 */
export function readCapture(reading, now) {
  const stated = parseTimestamp(reading.localTime);
  const offsetMinutes = parseOffset(reading.utcOffset) ?? stated?.offsetMinutes;
  const local = believable(stated && { wallClock: stated.wallClock, offsetMinutes }, now);
  const utc = believable(parseTimestamp(reading.utcTime), now);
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
  const capture = readCapture(reading, now);
  return {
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
}
