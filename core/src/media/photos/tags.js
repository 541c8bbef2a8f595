// The only module that knows exifreader. It gives tags as flat text, as the phone's library does.
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { createReader } from 'exifreader/core';
import { avif, gif, heic, jpeg, png, webp, xml } from 'exifreader/formats';
import { iptc, xmp } from 'exifreader/groups';
import * as exifTags from 'exifreader/tags/exif';
import { inflate } from 'pako';
import { latin1 } from '../bytes.js';

const EXIF_TAGS = `Make Model Orientation Rating UserComment DateTime OffsetTime
  DateTimeOriginal OffsetTimeOriginal SubSecTimeOriginal
  DateTimeDigitized OffsetTimeDigitized SubSecTimeDigitized
  GPSLatitude GPSLatitudeRef GPSLongitude GPSLongitudeRef GPSAltitude GPSAltitudeRef
  GPSDateStamp GPSTimeStamp`.split(/\s+/);

const shared = {
  formats: [jpeg, heic, avif, png, webp, gif, xml],
  decompress: { deflate: (bytes) => inflate(bytes) },
};

const exifReader = createReader({ ...shared, tags: EXIF_TAGS.map((name) => exifTags[name]) });

// Node and Hermes have no DOM parser of their own.
const editorsReader = createReader({
  ...shared,
  groups: [xmp, iptc],
  domParser: new DOMParser({ onError: onErrorStopParsing }),
});

const RATIONAL_TAGS = /^GPS(Latitude|Longitude|Altitude|TimeStamp)$/;

function exifText({ value }, name) {
  if (!Array.isArray(value)) return String(value);
  if (Array.isArray(value[0])) return value.map((rational) => rational.join('/')).join(',');
  if (typeof value[0] !== 'number') return value.find(Boolean)?.trim();
  if (RATIONAL_TAGS.test(name)) return value.join(value.length === 2 ? '/' : ',');
  return latin1(value.filter(Boolean)).trim();
}

const xmpText = ({ value, description }) => (typeof value === 'string' ? value : description);

function flatten(group, textOf) {
  const flat = {};
  for (const name in group) flat[name] = textOf(group[name], name) || undefined;
  return flat;
}

/** A photo's EXIF and size, and whether `bytes` reach past all its metadata (or how far they must). */
export async function loadExif(bytes) {
  const tags = await exifReader.load(bytes, { includeOffsets: true });
  const frame = { ...tags.file, ...tags.png, ...tags.riff, ...tags.gif };
  const width = (frame['Image Width'] ?? frame.ImageWidth)?.value;
  return {
    exif: flatten(tags.exif, exifText),
    width,
    height: (frame['Image Height'] ?? frame.ImageHeight)?.value,
    turn: frame.Rotation?.value,
    pngTime: tags.png?.['Creation Time']?.description,
    isComplete: tags.metadataRange?.complete ?? width !== undefined,
    metadataEnd: tags.metadataRange?.end ?? 0,
  };
}

/** What editors write, from a photo or a bare XMP packet. It costs ten times as much as EXIF. */
export async function loadEditorsTags(bytes) {
  const tags = await editorsReader.load(bytes, { includeOffsets: true });
  return {
    xmp: flatten(tags.xmp, xmpText),
    iptc: flatten(tags.iptc, ({ description }) => description),
    isComplete: tags.metadataRange?.complete ?? true,
    metadataEnd: tags.metadataRange?.end ?? 0,
  };
}
