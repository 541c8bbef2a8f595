import deburr from 'lodash/deburr.js';

const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u02b9-\u02bf\u2018\u2019]/g;
const SEPARATORS = /[^a-z0-9\u00c0-\u1fff\u3041-\ud7ff]+/;

/** A name's words without case, accents or punctuation: "St. Pölten" gives st, polten. */
export function plainWords(text) {
  const letters = text.normalize('NFKD').replace(ACCENTS, '').toLowerCase();
  return deburr(letters).replace(APOSTROPHES, '').split(SEPARATORS).filter(Boolean);
}

/** The form in which names are compared. It has no spaces, so "Ha Noi" matches "Hanoi". */
export const searchKey = (text) => plainWords(text).join('');
