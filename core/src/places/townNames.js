import { textReader } from './columns.js';

/** How a key stands for a town: as its name, as the last words of that, or as another name. */
export const MATCH = { name: 0, tail: 1, alias: 2 };
export const MATCH_BITS = 2;

/** The sorted list of every key that finds a town. */
export function openTownNames({ keys, keyStarts, keyTargets }) {
  const keyAt = textReader(keys, keyStarts);

  function countBefore(key) {
    let low = 0;
    let high = keyTargets.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (keyAt(middle) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Calls `visit(row, match, isWhole)` for each key that starts with `prefix`. */
  return function visitKeys(prefix, visit) {
    const wholeEnd = countBefore(`${prefix}\0`);
    for (let at = countBefore(prefix), end = countBefore(`${prefix}\uffff`); at < end; at++) {
      visit(keyTargets[at] >> MATCH_BITS, keyTargets[at] % 2 ** MATCH_BITS, at < wholeEnd);
    }
  };
}
