import { positionFact } from './facts.js';

const ISO_6709 = /^\s*([+-][\d.]+)\s*([+-][\d.]+)\s*([+-][\d.]+)?/;

// Cameras write an unknown value as 0/0, or as one of these numbers over 1 or over itself. In any
// other fraction, these are ordinary numbers.
const ALL_BITS = [2 ** 31 - 1, 2 ** 32 - 1];
const isUnknown = (top, bottom) =>
  top === 0 || bottom === 0 || (ALL_BITS.includes(top) && [1, -1, top].includes(bottom));

/** A number, or a rational such as "5834/100". An unknown part counts as 0. */
function parseNumber(value) {
  const text = String(value);
  const slash = text.indexOf('/');
  const top = parseFloat(text);
  const bottom = slash < 0 ? 1 : parseFloat(text.slice(slash + 1));
  return isUnknown(top, bottom) ? 0 : top / bottom;
}

/** Reads "38/1,41/1,5834/100", "50,5.3752N" or "21:15:33" as one number of degrees or hours. */
export function parseSexagesimal(value) {
  const parts = String(value).match(/[\d.]+(e[+-]?\d+)?(\/-?\d+)?/g) ?? [NaN];
  return parts.slice(0, 3).reduce((sum, part, at) => sum + parseNumber(part) / 60 ** at, 0);
}

/** Signed degrees. The hemisphere may be a sign, a letter after the number, or a tag of its own. */
function parseDegrees(value, hemisphere) {
  const isNegative = /^\s*-|[sw]\s*$/i.test(value) || /^\s*[sw]/i.test(hemisphere ?? '');
  return parseSexagesimal(value) * (isNegative ? -1 : 1);
}

/** The position in GPS tags, which EXIF and XMP name alike. */
export function gpsFact(tags) {
  if (!tags.GPSLatitude) return null;
  const altitude = /\/0$/.test(tags.GPSAltitude) ? NaN : parseNumber(tags.GPSAltitude);
  return positionFact(
    parseDegrees(tags.GPSLatitude, tags.GPSLatitudeRef),
    parseDegrees(tags.GPSLongitude, tags.GPSLongitudeRef),
    Number(tags.GPSAltitudeRef) === 1 ? -Math.abs(altitude) : altitude,
  );
}

// The count of digits tells degrees (+35.01) from minutes (+3500.7) and seconds (+350042).
function iso6709Degrees(text, degreeDigits) {
  const parts = new RegExp(`^.(\\d{${degreeDigits}})(\\d\\d)?(\\d\\d(?:\\.\\d*)?)$`).exec(text);
  if (!parts) return Number(text);
  return parseDegrees(text[0] + parts.slice(1).filter(Boolean).join(','));
}

/** A position as videos state it: "+35.0116+135.7681+045.000/". */
export function iso6709Fact(text) {
  const [, lat, lon, altitude] = ISO_6709.exec(text ?? '') ?? [];
  if (!lat) return null;
  return positionFact(iso6709Degrees(lat, 2), iso6709Degrees(lon, 3), Number(altitude));
}
