// SVG neither wraps nor shrinks text, and a phone cannot measure it, so widths are estimated.
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { TYPEFACES } from './typefaces';

export const LINE_HEIGHT = 1.18;

const LETTERS = /.\p{M}*(?:\u200d\P{M}\p{M}*)*/gu;
const THIN = /^[ iIjlft.,:;'’!|()·]/;
const BROAD = /^[mwMW@%ÆŒæœ—…жмшщыюфЖМШЩЫЮФ]/;
const LATIN_OR_CYRILLIC = /^[ -\u024f\u0400-\u04ff\u1e00-\u1eff\u2010-\u2027]/;
const SQUARE = /^[\u2e80-\ud7a3\uf900-\ufaff\uff00-\uffef]/;
const PICTOGRAM = /^[\u2190-\u2bff\ud800-\udbff\ufb50-\ufdff]/;
const SHAPED_SCRIPTS = /[\u0590-\u0fff\u1000-\u109f\u1780-\u17ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const NOT_IN_XML = /[\p{Cc}\ufffe\uffff\s]+/gu;
const LONGEST_WORD = 16;
// A further line must make the letters this much larger to be worth it.
const GAIN_PER_LINE = 1.12;

/** Whether letters join or reorder, so that they cannot be drawn or spaced one by one. */
export const isShaped = (text) => SHAPED_SCRIPTS.test(text);

const splitLetters = (text) => text.match(LETTERS) ?? [];

function emsOfLetter(letter, [thin, small, capital, broad]) {
  if (PICTOGRAM.test(letter)) return 1.3;
  if (SQUARE.test(letter)) return 1;
  if (!LATIN_OR_CYRILLIC.test(letter)) return 0.78;
  if (THIN.test(letter)) return thin;
  if (BROAD.test(letter)) return broad;
  const isSmall = letter !== letter.toUpperCase();
  return isSmall && letter < '\u0400' ? small : capital;
}

export const measureEms = (text, { font, spacing = 0 }) =>
  sumBy(splitLetters(text), (letter) => emsOfLetter(letter, TYPEFACES[font].widths) + spacing);

/** The pieces between which a line may break. A word keeps the space or hyphen after it. */
const splitPieces = (text) =>
  (text.match(/[^\s-]+-(?=\S)|\S+ ?/g) ?? []).flatMap((word) => {
    const letters = splitLetters(word);
    const isBreakable = letters.length > LONGEST_WORD || letters.some((it) => SQUARE.test(it));
    return isBreakable ? letters : [word];
  });

/** At most `count` lines, as even as they can be. */
function wrap(pieces, count, style) {
  const widths = pieces.map((piece) => measureEms(piece, style));
  for (let limit = sumBy(widths) / count; ; limit *= 1.03) {
    const lines = [''];
    let used = 0;
    pieces.forEach((piece, at) => {
      if (used > 0 && used + widths[at] > limit) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += widths[at];
    });
    if (lines.length <= count) return lines.map((line) => line.trim());
  }
}

function shorten(line, ems, style) {
  if (measureEms(line, style) <= ems) return line;
  const letters = splitLetters(line);
  while (letters.length > 1 && measureEms(`${letters.join('')}…`, style) > ems) letters.pop();
  return `${letters.join('').trim()}…`;
}

/**
 * The `{ lines, size, spacing }` with which a text fits a box: wrapped over up to `maxLines`, then
 * shrunk, and cut short only where it would fall below `minSize`.
 */
export function fitText(raw, [, , width, height], options) {
  const { font, size: fullSize, maxLines = 1, minSize = 0, isUpperCase } = options;
  const clean = raw.replace(NOT_IN_XML, ' ').trim();
  const text = isUpperCase ? clean.toUpperCase() : clean;
  const style = { font, spacing: isShaped(text) ? 0 : (options.spacing ?? 0) };

  const settings = range(1, maxLines + 1).map((count) => {
    const lines = wrap(splitPieces(text), count, style);
    const widest = Math.max(...lines.map((line) => measureEms(line, style)));
    return { lines, size: Math.min(fullSize, width / widest, height / LINE_HEIGHT / lines.length) };
  });
  const { lines, size } = maxBy(settings, (it) => it.size / GAIN_PER_LINE ** it.lines.length);
  if (size >= minSize) return { lines, size, spacing: style.spacing };
  const cut = lines.map((line) => shorten(line, width / minSize, style));
  return { lines: cut, size: minSize, spacing: style.spacing };
}
