const MARK = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;

const beginsSegment = (code) => code >= 0xc0 && code < MARK && (code < 0xd0 || code > 0xd9);
// Application data (EXIF, XMP, IPTC), and the two usual kinds of frame header.
const isWanted = (code) => (code >= 0xe0 && code <= 0xef) || code === 0xc0 || code === 0xc2;

/**
 * A JPEG's head with only its metadata, found as viewers find it: past stray bytes and segments of
 * rare kinds, either of which ends exifreader's search. Null if the bytes end before the pixels.
 */
export function tidyJpegHead(bytes) {
  if (bytes[0] !== MARK || bytes[1] !== START_OF_IMAGE) return null;
  const kept = [bytes.subarray(0, 2)];
  for (let at = 2; at + 4 <= bytes.length;) {
    const code = bytes[at + 1];
    if (bytes[at] !== MARK || !beginsSegment(code)) {
      at += 1;
    } else if (code === START_OF_SCAN) {
      return joined([...kept, bytes.subarray(at, at + 16)]);
    } else {
      const end = at + 2 + bytes[at + 2] * 256 + bytes[at + 3];
      if (isWanted(code)) kept.push(bytes.subarray(at, end));
      at = end;
    }
  }
  return null;
}

function joined(parts) {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}
