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

const LITTLE_ENDIAN_MARK = 0x49;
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
  13: { size: 4, get: 'getUint32' },
};

/** Where an entry's values lie, or null if their type is unknown. */
function findValues({ view, isLittle }, entry) {
  const type = TYPES[view.getUint16(entry + 2, isLittle)];
  if (!type) return null;
  const count = view.getUint32(entry + 4, isLittle);
  const start = type.size * count <= 4 ? entry + 8 : view.getUint32(entry + 8, isLittle);
  return { type, count, start };
}

/** Whether the bytes go as far as `end`. The TIFF's `reach` notes how far they had to. */
function reaches(tiff, end) {
  tiff.reach = Math.max(tiff.reach, end);
  return end <= tiff.bytes.length;
}

function readValue(tiff, { type, count, start }) {
  const { bytes, view, isLittle } = tiff;
  if (!reaches(tiff, start + type.size * count)) return '';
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
function toText(value, name) {
  if (name === 'UserComment') return value.replace(/\0/g, '').trim();
  const end = value.indexOf('\0');
  return (end < 0 ? value : value.slice(0, end)).trim();
}

/** Calls `visit(id, entry)` for each entry of the directory whose offset is written at `pointer`. */
function visitDirectory(tiff, pointer, visit) {
  const { view, isLittle } = tiff;
  if (!reaches(tiff, pointer + 4)) return;
  const start = view.getUint32(pointer, isLittle) + 2;
  if (!reaches(tiff, start)) return;
  const end = start + ENTRY_BYTES * view.getUint16(start - 2, isLittle);
  for (let entry = start; entry < end && reaches(tiff, entry + ENTRY_BYTES); entry += ENTRY_BYTES) {
    visit(view.getUint16(entry, isLittle), entry);
  }
}

function addTag(tiff, entry, name, tags) {
  const values = name && findValues(tiff, entry);
  if (values) tags[name] ??= toText(readValue(tiff, values), name) || undefined;
}

export function openTiff(bytes) {
  if (bytes.length < 8) return null;
  const isLittle = bytes[0] === LITTLE_ENDIAN_MARK;
  return { bytes, view: toDataView(bytes), isLittle, reach: 0 };
}

/** A directory's `tags` that `names` lists, as text, and by id the `spans` where all values lie. */
export function readDirectory(tiff, pointer, names) {
  const [tags, spans] = [{}, {}];
  visitDirectory(tiff, pointer, (id, entry) => {
    spans[id] = findValues(tiff, entry);
    addTag(tiff, entry, names[id], tags);
  });
  return { tags, spans };
}

/** Adds a TIFF's EXIF and GPS tags to `tags`, as text. */
export function readExifTags(tiff, tags = {}) {
  // Only one pointer of each kind is followed: a damaged file can hold thousands.
  const pointers = new Map();
  visitDirectory(tiff, 4, (id, entry) => {
    if (!SUBDIRECTORIES[id]) addTag(tiff, entry, MAIN_TAGS[id], tags);
    else if (!pointers.has(id)) pointers.set(id, entry + 8);
  });
  for (const [kind, pointer] of pointers) {
    visitDirectory(tiff, pointer, (id, entry) =>
      addTag(tiff, entry, SUBDIRECTORIES[kind][id], tags),
    );
  }
  return tags;
}

/** Adds an EXIF block's tags to `tags`. The block may begin with a label such as "Exif". */
export function addExifTags(tags, block) {
  const start = latin1(block.subarray(0, 32)).search(/II\*|MM.\*/);
  const tiff = start >= 0 && openTiff(block.subarray(start));
  return tiff ? readExifTags(tiff, tags) : tags;
}
