import { HOUR_MS, MINUTE_MS, parseTimestamp } from '../time/index.js';
import { driftBetween } from './clocks.js';
import { gpsFact, parseSexagesimal } from './coordinates.js';
import { cameraFact, readMarks, mergeFacts, toReading, timeFact, utcFact } from './facts.js';

// A GPS time that is further than this from the camera's clock, in every zone, is from an old fix.
const MAX_GPS_LAG_MS = 2 * MINUTE_MS;

/** The capture time. `OffsetTime` is that of the last edit, so it counts only if there was none. */
export function exifOriginalTime(tags) {
  const sameMoment = (time, offset) => (time === tags.DateTimeOriginal ? offset : undefined);
  return timeFact(tags.DateTimeOriginal, {
    fraction: tags.SubSecTimeOriginal,
    offset:
      tags.OffsetTimeOriginal ??
      sameMoment(tags.DateTimeDigitized, tags.OffsetTimeDigitized) ??
      sameMoment(tags.DateTime, tags.OffsetTime),
  });
}

export const exifDigitizedTime = (tags) =>
  timeFact(tags.DateTimeDigitized, {
    fraction: tags.SubSecTimeDigitized,
    offset: tags.OffsetTimeDigitized,
  });

function gpsTime({ GPSDateStamp, GPSTimeStamp }, captureTime) {
  if (!GPSDateStamp) return null;
  const midnight = parseTimestamp(`${GPSDateStamp} 00:00`)?.wallClock;
  const instant = midnight + Math.round(parseSexagesimal(GPSTimeStamp) * HOUR_MS);
  const lag = driftBetween(Date.parse(`${captureTime?.localTime}Z`), instant);
  return instant === midnight || lag > MAX_GPS_LAG_MS ? null : utcFact(instant);
}

/** The facts in EXIF tags, with a capture time that the caller has chosen. */
export const exifFacts = (tags, captureTime) =>
  mergeFacts(
    captureTime,
    gpsFact(tags),
    gpsTime(tags, captureTime),
    cameraFact(tags.Make, tags.Model),
    readMarks(tags),
  );

/**
 * A reading from EXIF tags, as the phone's library gives them. `DateTime` is a save time, and is
 * never taken as the capture time.
 * @param {?object} flatTags By standard name. A number may be text, such as "38/1,41/1,5834/100".
 */
export function readingFromExif(flatTags) {
  const tags = {};
  for (const [name, value] of Object.entries(flatTags ?? {})) {
    if (value !== null && value !== undefined) tags[name] = String(value).trim();
  }
  return toReading(exifFacts(tags, exifOriginalTime(tags) ?? exifDigitizedTime(tags)));
}
