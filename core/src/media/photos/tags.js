// The only module that knows exifreader. It gives tags as flat text, as the phone's library does.
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { createReader } from 'exifreader/core';
import { avif, gif, heic, jpeg, png, webp, xml } from 'exifreader/formats';
import { iptc, xmp } from 'exifreader/groups';
import * as exifTags from 'exifreader/tags/exif';
import { inflate } from 'pako';
import { latin1, viewOf } from '../bytes.js';
import { editorsPartOf, isJpeg, loadJpegExif } from './jpeg.js';
import { addExifTags, EXIF_TAG_NAMES } from './tiff.js';

const shared = {
  formats: [jpeg, heic, avif, png, webp, gif, xml],
  decompress: { deflate: (bytes) => inflate(bytes) },
};

const exifReader = createReader({ ...shared, tags: EXIF_TAG_NAMES.map((name) => exifTags[name]) });

// Node and Hermes have no DOM parser. Cameras write padding and bare ampersands that XML forbids.
const NOT_XML = /[^\t\n\r -\uffff]|&(?!#?\w+;)/g;
const parser = new DOMParser({ onError: onErrorStopParsing });

/** Parsing is dear, so a packet that does not mention what is `wanted` passes for an empty one. */
const editorsReaderFor = (wanted) =>
  createReader({
    ...shared,
    groups: [xmp, iptc],
    domParser: {
      parseFromString: (text, type) =>
        parser.parseFromString(wanted.test(text) ? text.replace(NOT_XML, '') : '<x/>', type),
    },
  });
const editorsReader = editorsReaderFor(/date|latitude|screenshot/i);
const untimedReader = editorsReaderFor(/latitude|screenshot/i);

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

// A WebP of the simple kind has no room for metadata, and exifreader says nothing about it.
const isWholeSimpleWebp = (bytes) =>
  /^WEBPVP8[ L]$/.test(latin1(bytes.subarray(8, 16))) &&
  bytes.length >= viewOf(bytes).getUint32(4, true);

/** The tags in `bytes`, and whether those reach past all the metadata, or else how far they must. */
async function load(reader, bytes) {
  const tags = await reader.load(bytes, { includeOffsets: true });
  const range = tags.metadataRange;
  const isComplete = range?.complete ?? ('Image Width' in tags.file || isWholeSimpleWebp(bytes));
  return { tags, isComplete, metadataEnd: range?.end };
}

// exifreader finds, but cannot read, a block that has JPEG's "Exif" label in another format.
function labelledExif({ metadataRange }, bytes) {
  const block = metadataRange?.blocks.find(({ type }) => type === 'exif');
  return block ? addExifTags({}, bytes.subarray(block.start, block.end)) : {};
}

/** A photo's EXIF and size. */
export async function loadExif(head) {
  if (isJpeg(head)) return loadJpegExif(head);
  const { tags, ...reach } = await load(exifReader, head);
  const frame = { ...tags.file, ...tags.png, ...tags.riff, ...tags.gif };
  return {
    ...reach,
    exif: tags.exif ? flatten(tags.exif, exifText) : labelledExif(tags, head),
    width: (frame['Image Width'] ?? frame.ImageWidth)?.value,
    height: (frame['Image Height'] ?? frame.ImageHeight)?.value,
    turn: frame.Rotation?.value,
    pngTime: tags.png?.['Creation Time']?.description,
  };
}

// libvips and ImageMagick put a PNG's XMP in plain text chunks, the latter as hex after a heading.
async function xmpInText(texts = {}) {
  const plain = texts['XML:com.adobe.xmp']?.description;
  const hex = texts['Raw profile type xmp']?.description.split('\n').slice(3).join('');
  const codes = plain
    ? Array.from(plain, (letter) => Math.min(letter.charCodeAt(0), 0x7e))
    : hex?.match(/../g)?.map((pair) => parseInt(pair, 16));
  return codes && (await editorsReader.load(Uint8Array.from(codes)).catch(() => null))?.xmp;
}

/** What editors write, from a photo or a bare XMP packet. */
export async function loadEditorsTags(head, { hasTime = false } = {}) {
  const bytes = (isJpeg(head) && editorsPartOf(head)) || head;
  const { tags, isComplete, metadataEnd } = await load(
    hasTime ? untimedReader : editorsReader,
    bytes,
  );
  return {
    isComplete,
    metadataEnd,
    xmp: flatten(tags.xmp ?? (await xmpInText(tags.png)), xmpText),
    iptc: flatten(tags.iptc, ({ description }) => description),
  };
}
