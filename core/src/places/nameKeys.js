import { textReader } from './columns.js';
import { plainWords, searchKey } from './spelling.js';

/** How a key stands for a place: as its name, as the last words of that, or as another name. */
export const MATCH = { name: 0, tail: 1, alias: 2 };
export const MATCH_BITS = 2;

const OTHER_FORMS = new Map(
  Object.entries({ saint: 'st', sankt: 'st', st: 'saint', mount: 'mt', fort: 'ft' }),
);

/** Shorter words, such as "of" and "de", find nothing by themselves. */
export const isSearchWord = (word) => word.length > 2;

/** A name from each of its later words on: "saint petersburg" gives "petersburg". */
export const listTails = (words) =>
  words.flatMap((word, at) => (at > 0 && isSearchWord(word) ? words.slice(at).join('') : []));

/** Each `[key, match]` that finds a place: "saintpetersburg", "stpetersburg", "petersburg". */
export function keysOfNames(name, aliases = []) {
  const words = plainWords(name);
  const respelled = words.map((word) => OTHER_FORMS.get(word) ?? word);
  const matches = new Map([
    ...aliases.map((alias) => [searchKey(alias), MATCH.alias]),
    ...listTails(words).map((key) => [key, MATCH.tail]),
    [respelled.join(''), MATCH.name],
    [words.join(''), MATCH.name],
  ]);
  return [...matches].filter(([key]) => key);
}

/** The sorted list of every key that finds a row of a table. */
export function openNameKeys({ keys, keyStarts, keyTargets }) {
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
