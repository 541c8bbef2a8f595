import { latin1, toDataView } from '../bytes.js';

const MAIN_TAGS = {
  0x010f: 'Make',
  0x0110: 'Model',
  0x0112: 'Orientation',
  0x0132: 'DateTime',
  0x4746: 'Rating',
  0x9003: 'DateTimeOriginal',
  0x9004: 'DateTimeDigitized',
  0x9010: 'OffsetTime',
  0x9011: 'OffsetTimeOriginal',
  0x9012: 'OffsetTimeDigitized',
  0x9286: 'UserComment',
  0x9291: 'SubSecTimeOriginal',
  0x9292: 'SubSecTimeDigitized',
};
const GPS_TAGS = {
  0x01: 'GPSLatitudeRef',
  0x02: 'GPSLatitude',
  0x03: 'GPSLongitudeRef',
  0x04: 'GPSLongitude',
  0x05: 'GPSAltitudeRef',
  0x06: 'GPSAltitude',
  0x07: 'GPSTimeStamp',
  0x1d: 'GPSDateStamp',
};
const SUBDIRECTORIES = { 0x8769: MAIN_TAGS, 0x8825: GPS_TAGS };

/** The EXIF tags that a reading is made from. */
export const EXIF_TAG_NAMES = Object.values({ ...MAIN_TAGS, ...GPS_TAGS });

const ENTRY_BYTES = 12;
const MAX_TEXT_BYTES = 128;
const MAX_NUMBERS = 3;

// By TIFF's type numbers: bytes for each value, and how to read one. Text has no `get`.
const TYPES = {
  1: { size: 1 },
  2: { size: 1 },
  3: { size: 2, get: 'getUint16' },
  4: { size: 4, get: 'getUint32' },
  5: { size: 8, get: 'getUint32', isRational: true },
  7: { size: 1 },
  9: { size: 4, get: 'getInt32' },
  10: { size: 8, get: 'getInt32', isRational: true },
  11: { size: 4, get: 'getFloat32' },
  12: { size: 8, get: 'getFloat64' },
};

function readValue({ bytes, view, isLittle }, entry) {
  const type = TYPES[view.getUint16(entry + 2, isLittle)];
  const count = view.getUint32(entry + 4, isLittle);
  if (!type) return '';
  const start = type.size * count <= 4 ? entry + 8 : view.getUint32(entry + 8, isLittle);
  if (start + type.size * count > bytes.length) return '';
  // A single unprintable byte is a number, such as 1 for "below sea level".
  if (!type.get && count === 1 && bytes[start] < 32) return String(bytes[start] || '');
  if (!type.get) return latin1(bytes.subarray(start, start + Math.min(count, MAX_TEXT_BYTES)));

  const numberAt = (at) => view[type.get](at, isLittle);
  const numbers = [];
  for (let at = start; numbers.length < Math.min(count, MAX_NUMBERS); at += type.size) {
    numbers.push(type.isRational ? `${numberAt(at)}/${numberAt(at + 4)}` : numberAt(at));
  }
  return numbers.join(',');
}

// A comment follows its character set's name, and may be in UTF-16. Other text ends at a zero.
const toText = (value, name) =>
  (name === 'UserComment' ? value.replace(/\0/g, '') : value.split('\0', 1)[0]).trim();

function readDirectory(tiff, pointer, names, tags, subdirectories = {}) {
  const { bytes, view, isLittle } = tiff;
  const start = view.getUint32(pointer, isLittle) + 2;
  if (start > bytes.length) return;
  const end = Math.min(start + ENTRY_BYTES * view.getUint16(start - 2, isLittle), bytes.length);
  for (let entry = start; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES) {
    const id = view.getUint16(entry, isLittle);
    if (subdirectories[id]) readDirectory(tiff, entry + 8, subdirectories[id], tags);
    else if (names[id]) tags[names[id]] ??= toText(readValue(tiff, entry), names[id]) || undefined;
  }
}

/** Adds an EXIF block's tags to `tags` as text. The block may begin with a label such as "Exif". */
export function addExifTags(tags, block) {
  const start = latin1(block.subarray(0, 32)).search(/II\*|MM.\*/);
  if (start < 0 || start + 8 > block.length) return tags;
  const bytes = block.subarray(start);
  const tiff = { bytes, view: toDataView(bytes), isLittle: latin1(bytes.subarray(0, 2)) === 'II' };
  readDirectory(tiff, 4, MAIN_TAGS, tags, SUBDIRECTORIES);
  return tags;
}
