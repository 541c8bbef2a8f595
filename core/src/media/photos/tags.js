// The only module that knows exifreader. It gives tags as flat text, as the phone's library does.
import { createReader } from 'exifreader/core';
import { avif, gif, heic, jpeg, png, webp } from 'exifreader/formats';
import { iptc, xmp } from 'exifreader/groups';
import * as exifTags from 'exifreader/tags/exif';
import { inflate } from 'pako';
import { latin1, toDataView } from '../bytes.js';
import { dngTags, isTiff } from './dng.js';
import { isJpeg, jpegTags } from './jpeg.js';
import { addExifTags, EXIF_TAG_NAMES } from './tiff.js';

const RATIONAL_TAGS = /^GPS(Latitude|Longitude|Altitude|TimeStamp)$/;
const EXIF_PROFILE = /tEXtRaw profile type exif\0(.*)/s;
const EMPTY_DOCUMENT = { childNodes: [], getElementsByTagName: () => [] };

const reader = createReader({
  formats: [heic, avif, png, webp, gif],
  tags: EXIF_TAG_NAMES.map((name) => exifTags[name]),
  groups: [xmp],
  decompress: { deflate: (bytes) => inflate(bytes) },
  // Only the raw packet is wanted, and exifreader gives none without a parser.
  domParser: { parseFromString: () => EMPTY_DOCUMENT },
});
const iptcReader = createReader({ formats: [jpeg], groups: [iptc] });

function exifText(value, name) {
  if (!Array.isArray(value)) return String(value);
  if (Array.isArray(value[0])) return value.map((rational) => rational.join('/')).join(',');
  if (typeof value[0] !== 'number') return value.find(Boolean)?.trim();
  if (RATIONAL_TAGS.test(name)) return value.join(value.length === 2 ? '/' : ',');
  return latin1(Uint8Array.from(value.filter(Boolean))).trim();
}

// ImageMagick puts a PNG's metadata in text chunks, as hex after a heading of three lines.
function rawProfile(text = '') {
  const hex = text.split('\n').slice(3).join('');
  return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

/**
 * EXIF blocks that exifreader finds but cannot read, as their label is wrongly there or missing.
 */
function unreadExifBlocks({ png: texts, metadataRange }, bytes) {
  const selectBlocks = (wanted) =>
    (metadataRange?.blocks ?? [])
      .filter(({ type }) => type === wanted)
      .map(({ start, end }) => bytes.subarray(start, end));
  const profiles = [
    ...selectBlocks('png').map((chunk) => EXIF_PROFILE.exec(latin1(chunk))?.[1]),
    texts?.['Raw profile type APP1']?.description,
  ];
  return [...selectBlocks('exif'), ...profiles.map((text) => rawProfile(text))];
}

function extractExif(tags, bytes) {
  if (!tags.exif) return unreadExifBlocks(tags, bytes).reduce(addExifTags, {});
  const flat = {};
  for (const name in tags.exif) flat[name] = exifText(tags.exif[name].value, name) || undefined;
  return flat;
}

// libvips puts a PNG's XMP in a plain text chunk.
const packetInText = (texts = {}) =>
  texts['XML:com.adobe.xmp']?.description ??
  latin1(rawProfile(texts['Raw profile type xmp']?.description));

// A WebP of the simple kind has no room for metadata, and exifreader says nothing about it.
const isWholeSimpleWebp = (bytes) =>
  /^WEBPVP8[ L]$/.test(latin1(bytes.subarray(8, 16))) &&
  bytes.length >= toDataView(bytes).getUint32(4, true);

/**
 * The `exif`, `xmpPacket` and size in the head of a photo. `isComplete` says whether the head
 * reaches past all the metadata, and `metadataEnd` how far it must, where that is known.
 */
export async function loadTags(head) {
  if (isJpeg(head)) return jpegTags(head);
  if (isTiff(head)) return dngTags(head);
  const tags = await reader.load(head, { includeOffsets: true });
  const frame = { ...tags.file, ...tags.png, ...tags.riff, ...tags.gif };
  const width = (frame['Image Width'] ?? frame.ImageWidth)?.value;
  return {
    isComplete: tags.metadataRange?.complete ?? (width > 0 || isWholeSimpleWebp(head)),
    metadataEnd: tags.metadataRange?.end,
    exif: extractExif(tags, head),
    xmpPacket: tags.xmp?._raw ?? packetInText(tags.png),
    pngTime: tags.png?.['Creation Time']?.description,
    width,
    height: (frame['Image Height'] ?? frame.ImageHeight)?.value,
    turn: frame.Rotation?.value,
  };
}

/** A JPEG's IPTC time without its offset, which is that of the computer it was edited on. */
export async function loadIptcTime(head) {
  const tags = (await iptcReader.load(head).catch(() => null))?.iptc ?? {};
  return `${tags['Date Created']?.description} ${tags['Time Created']?.description.slice(0, 8)}`;
}
