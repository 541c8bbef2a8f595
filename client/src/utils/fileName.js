const MAX_CHARACTERS = 50;
// Control and direction marks, and characters that are special in file names or URIs.
// eslint-disable-next-line no-control-regex
const UNSAFE = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#^`[\]{}\s]+/g;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A title, in any script, as a file name that every system takes. */
export function toFileName(title, extension) {
  const characters = Array.from(title.replace(UNSAFE, ' ').replace(/^[. ]+/, ''));
  const stem = characters
    .slice(0, MAX_CHARACTERS)
    .join('')
    .replace(/[. ]+$/, '');
  const safeStem = !stem || RESERVED_ON_WINDOWS.test(stem) ? `Trip ${stem}`.trim() : stem;
  return `${safeStem}.${extension}`;
}
