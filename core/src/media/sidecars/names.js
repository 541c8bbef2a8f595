// Which sidecars belong to a file. Google Takeout names its JSON after the photo, but it cuts that
// name to 46 characters, moves a "(1)" to the end, and gives an edit no JSON of its own.
import { EDIT_WORDS, isHidden, splitPath, withoutEnding } from '../fileNames.js';

const TAKEOUT_SUFFIX = '.supplemental-metadata';
// Older exports, and the tools that unpack them, cut at slightly different lengths.
const CUT_LENGTHS = [46, 47, 45, 48, 44, 49, 50, 51, 43, 42];
const NUMBERED = /^(.*?)(\(\d+\))?$/s;
const EDIT = new RegExp(`-(?:${EDIT_WORDS})$`);

/** @param {string} path */
export const isSidecar = (path) => /\.(json|xmp)$/i.test(path) && !isHidden(path);

const toPlain = (path) => path.normalize('NFC').toLowerCase();

/** "a.jpg.supplemental-met(1).json" as "a.jpg(1).json". */
function withoutSuffix(jsonPath) {
  const [, base, number = ''] = NUMBERED.exec(withoutEnding(jsonPath));
  const lastPart = base.slice(withoutEnding(base).length);
  return `${TAKEOUT_SUFFIX.startsWith(lastPart) ? withoutEnding(base) : base}${number}.json`;
}

function* listJsonNames(fileName) {
  const stem = withoutEnding(fileName);
  const ending = fileName.slice(stem.length);
  const [, unnumbered, number = ''] = NUMBERED.exec(stem);
  const original = NUMBERED.exec(unnumbered.replace(EDIT, ''));
  const spellings = [
    [stem, ''],
    [unnumbered, number],
    [original[0], number],
    [original[1], original[2] ?? number],
  ];
  for (const [base, count] of spellings) {
    const whole = base + ending;
    yield `${whole}${count}.json`;
    yield `${base}${count}.json`;
    // Cutting "long name(1).jpg" would lose the number that tells it from "long name.jpg".
    if (!count && base.endsWith(')')) continue;
    for (const length of CUT_LENGTHS) {
      if (length < whole.length) yield `${whole.slice(0, length)}${count}.json`;
    }
  }
}

/** Returns a function that gives the sidecars of a path, out of `{ name }` files: XMP, then JSON. */
export function indexSidecars(sidecars) {
  const byName = new Map();
  for (const sidecar of sidecars) {
    const path = toPlain(sidecar.name);
    byName.set(path.endsWith('.json') ? withoutSuffix(path) : path, sidecar);
  }
  return (path) => {
    if (byName.size === 0) return [];
    const { folder, fileName } = splitPath(toPlain(path));
    const findFirst = (names) => {
      for (const name of names) if (byName.has(folder + name)) return [byName.get(folder + name)];
      return [];
    };
    const xmpNames = [`${fileName}.xmp`, `${withoutEnding(fileName)}.xmp`];
    return [...findFirst(xmpNames), ...findFirst(listJsonNames(fileName))];
  };
}
