// JPEGs, the commonest photos, are read without exifreader. It would take half of the route
// command's time, and it stops at stray bytes between segments, which viewers ignore.
import { latin1, utf8 } from '../bytes.js';
import { addExifTags } from './tiff.js';

const MARK = 0xff;
const [START_OF_IMAGE, START_OF_SCAN, EXIF_OR_XMP, IPTC] = [0xd8, 0xda, 0xe1, 0xed];
const FRAME_HEADERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca];

const beginsSegment = (code) => code >= 0xc0 && code < MARK && (code < 0xd0 || code > 0xd9);
const uint16 = (bytes, at) => bytes[at] * 256 + bytes[at + 1];

export const isJpeg = (bytes) => bytes[0] === MARK && bytes[1] === START_OF_IMAGE;

/** The segments before the pixels, or null if the bytes end sooner. */
function listSegments(bytes) {
  const segments = [];
  for (let at = 2; at + 4 <= bytes.length;) {
    if (bytes[at] !== MARK || !beginsSegment(bytes[at + 1])) {
      at += 1;
    } else if (bytes[at + 1] === START_OF_SCAN) {
      return segments;
    } else {
      const end = at + 2 + uint16(bytes, at + 2);
      segments.push(bytes.subarray(at, end));
      at = end;
    }
  }
  return null;
}

const labelled = (segments, label) =>
  segments.filter(
    (segment) =>
      segment[1] === EXIF_OR_XMP && latin1(segment.subarray(4, 4 + label.length)) === label,
  );

// After its byte order mark a packet is mostly ASCII, which decodes many times quicker.
const BEFORE_PROPERTIES = /^[^]{4}[^<]*(<\?xpacket[^>]*)?/;
function readPacket(segment) {
  const [start] = latin1(segment.subarray(0, 64)).match(BEFORE_PROPERTIES);
  return utf8(segment.subarray(start.length));
}

/** A JPEG's tags and size, as `loadTags` gives them. */
export function jpegTags(bytes) {
  const segments = listSegments(bytes);
  if (!segments) return { isComplete: false };
  const frame = segments.find((segment) => FRAME_HEADERS.includes(segment[1])) ?? [];
  return {
    isComplete: true,
    exif: labelled(segments, 'Exif').reduce(addExifTags, {}),
    xmpPacket: labelled(segments, 'http://ns.adobe.com/xap/').map(readPacket).join(''),
    hasIptc: segments.some((segment) => segment[1] === IPTC),
    width: uint16(frame, 7),
    height: uint16(frame, 5),
  };
}
