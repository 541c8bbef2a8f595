// Real files, made as cameras and editors make them: photos by libvips, videos box by box.
import sharp from 'sharp';
import { readMedia } from '#core/media';

export const SYDNEY_EXIF = {
  IFD0: { Make: 'Apple', Model: 'iPhone 15' },
  IFD2: { DateTimeOriginal: '2024:05:06 07:08:09', OffsetTimeOriginal: '+10:00' },
  IFD3: {
    GPSLatitudeRef: 'S',
    GPSLatitude: '33/1 51/1 36/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '151/1 15/1 0/1',
    GPSAltitude: '45/1',
  },
};

export const xmpPacket = (attributes) => `<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:xmp="http://ns.adobe.com/xap/1.0/"
  xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" xmlns:dji="http://www.dji.com/drone-dji/1.0/"
  ${attributes}/></rdf:RDF></x:xmpmeta><?xpacket end="w"?>`;

export function photoBytes({ format = 'jpeg', exif, xmp, orientation, background = 'teal' } = {}) {
  let image = sharp({ create: { width: 64, height: 48, channels: 3, background } });
  if (exif) image = image.withExif(exif);
  if (xmp) image = image.withXmp(xmpPacket(xmp));
  if (orientation) image = image.withMetadata({ orientation });
  return image.toFormat(format).toBuffer();
}

export function words(...numbers) {
  const bytes = Buffer.alloc(4 * numbers.length);
  numbers.forEach((number, at) => bytes.writeUInt32BE(number >>> 0, 4 * at));
  return bytes;
}

export const concat = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

export function box(type, ...parts) {
  const body = concat(...parts);
  return concat(words(body.length + 8), type, body);
}

export const userText = (type, text) => box(type, words(text.length << 16), text);

export const appleKeys = (texts) =>
  box(
    'meta',
    box('hdlr', words(0, 0), 'mdta'),
    box(
      'keys',
      words(0, Object.keys(texts).length),
      ...Object.keys(texts).map((key) => box('mdta', `com.apple.quicktime.${key}`)),
    ),
    box(
      'ilst',
      ...Object.values(texts).map((text, at) => box(words(at + 1), box('data', words(1, 0), text))),
    ),
  );

export const FILE_TYPE = box('ftyp', 'isom', words(0), 'isommp42');

export function movieBox({ created, epoch = '1904-01-01', turned, width = 1920, inside = [] }) {
  const seconds = created ? (Date.parse(created) - Date.parse(epoch)) / 1000 : 0;
  const [cos, sin] = turned ? [0, 1 << 16] : [1 << 16, 0];
  const matrix = words(cos, sin, 0, -sin, cos, 0, 0, 0, 1 << 30);
  return box(
    'moov',
    box('mvhd', words(0, seconds), Buffer.alloc(92)),
    box('trak', box('tkhd', Buffer.alloc(40), matrix, words(width << 16, 1080 << 16))),
    ...inside,
  );
}

export const videoBytes = ({ after = [], ...movie } = {}) =>
  concat(FILE_TYPE, box('mdat', Buffer.alloc(500)), movieBox(movie), ...after);

export const readBytes = (bytes, name = 'file') =>
  readMedia({
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  });

/** One TIFF directory at `offset`, from `{ tag: text, number or list of 32-bit numbers }`. */
function tiffDirectory(offset, tags) {
  const entries = Object.entries(tags);
  let next = offset + 2 + 12 * entries.length + 4;
  const values = [];
  const rows = entries.map(([tag, value]) => {
    const isText = typeof value === 'string';
    const bytes = isText ? concat(value, '\0') : words(...[value].flat());
    const head = words((tag << 16) + (isText ? 2 : 4), isText ? bytes.length : bytes.length / 4);
    if (bytes.length <= 4) return concat(head, bytes, Buffer.alloc(4 - bytes.length));
    values.push(bytes);
    next += bytes.length;
    return concat(head, words(next - bytes.length));
  });
  return concat(words(entries.length).subarray(2), ...rows, words(0), ...values);
}

/** A DNG as a camera writes it: a JPEG preview, the sensor's data, and then the tags. */
export function dngBytes({ localTime, preview, model = 'Wanderer 5', orientation = 1 }) {
  const sensor = Buffer.alloc(100_000);
  const [rawAt, exifAt, gpsAt, firstAt] = [0, 1, 2, 3].map(
    (at) => 8 + preview.length + sensor.length + 200 * at,
  );
  const padded = (offset, tags) => Buffer.concat([tiffDirectory(offset, tags)], 200);
  return concat(
    'MM\0*',
    words(firstAt),
    preview,
    sensor,
    padded(rawAt, {
      0x100: 4000,
      0x101: 3000,
      0x103: 7,
      0x106: 32803,
      0x111: 8 + preview.length,
      0x117: sensor.length,
    }),
    padded(exifAt, { 0x9003: localTime }),
    padded(gpsAt, { 1: 'N', 2: [41, 54, 0], 3: 'E', 4: [12, 30, 0] }),
    tiffDirectory(firstAt, {
      ...{ 0x100: 64, 0x101: 48, 0x103: 7, 0x106: 6, 0x111: 8, 0x117: preview.length },
      ...{ 0x110: model, 0x112: orientation, 0x14a: rawAt, 0x8769: exifAt, 0x8825: gpsAt },
    }),
  );
}

export const takeoutJson = (instant, { lat = 0, lon = 0, ...more } = {}) =>
  JSON.stringify({
    creationTime: { timestamp: '1767225600' },
    photoTakenTime: { timestamp: String(Date.parse(instant) / 1000) },
    geoData: { latitude: lat, longitude: lon, altitude: 0 },
    ...more,
  });
