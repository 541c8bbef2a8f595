/* global TextDecoder */
import once from 'lodash/once.js';

const WINDOW_BYTES = 80 * 1024;
const MAX_ARGUMENTS = 8192;

/** Bytes as text, one character each. For signatures and numbers, which are ASCII. */
export function latin1(bytes) {
  let text = '';
  for (let at = 0; at < bytes.length; at += MAX_ARGUMENTS) {
    text += String.fromCharCode.apply(null, bytes.subarray(at, at + MAX_ARGUMENTS));
  }
  return text;
}

const openDecoder = once(() => new TextDecoder());

/** Many times quicker than `latin1` on a long text. */
export const utf8 = (bytes) => openDecoder().decode(bytes);

export const toDataView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Wraps a file so that small reads close together share one read, and none passes its end. */
export function buffered({ size, read }) {
  let start = 0;
  let held = new Uint8Array(0);
  return {
    size,
    windowBytes: WINDOW_BYTES,
    async read(offset, length) {
      const end = Math.min(offset + length, size);
      if (end <= offset) return new Uint8Array(0);
      if (offset >= start && end <= start + held.length) {
        return held.subarray(offset - start, end - start);
      }
      const bytes = await read(offset, Math.min(Math.max(length, WINDOW_BYTES), size - offset));
      [start, held] = [offset, bytes];
      return bytes.subarray(0, end - offset);
    },
  };
}
