// A picture's "look" is what the server measures in the uploaded copy: a `fingerprint` of 64 bits,
// as 16 hex digits, in which alike pictures differ little, and a `quality` from 0 to 1.
import { write } from './edits/tables.js';

const BITS_SET = [0, 1, 1, 2, 1, 2, 2, 3, 1, 2, 2, 3, 2, 3, 3, 4];

const digitAt = (hex, at) => {
  const code = hex.charCodeAt(at);
  return code - (code > 57 ? 87 : 48);
};

/** In how many bits two fingerprints differ. */
export function countDifferences(a, b) {
  let count = 0;
  for (let at = 0; at < a.length; at += 1) count += BITS_SET[digitAt(a, at) ^ digitAt(b, at)];
  return count;
}

/**
 * The trip with what was measured in its uploaded pictures.
 * @param {Trip} trip
 * @param {[string, { fingerprint: ?string, quality: number }][]} looks Each after its item's id.
 */
export const withLooks = (trip, looks) =>
  write(
    trip,
    'looks',
    looks.filter(([itemId]) => trip.items[itemId]),
  );
