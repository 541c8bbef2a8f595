// Which files are one shot, going by their pictures. A tripod takes one picture many times, so alike
// pixels never overrule times that differ. They find the originals of copies that have none.
import minBy from 'lodash/minBy.js';
import { countDifferences } from '../looks.js';
import { clockTime, couldBeOneShot } from './byFacts.js';
import { parseShotName } from './shotNames.js';

const OTHER_PICTURE_BITS = 18;
const SAME_PICTURE_BITS = 4;
// Fingerprints that differ in no more bits than that agree in at least one of these five parts.
const PART_STARTS = [0, 3, 6, 9, 12];
const MOST_IN_PART = 64;
const BURST_MS = 60_000;

const listParts = (fingerprint) =>
  PART_STARTS.map((start) => `${start}/${fingerprint.slice(start, start + 3)}`);

/** Pictures by their fingerprints. `findNearest` gives those that are most like a new one. */
function indexPictures() {
  const parts = new Map();
  return {
    add(picture) {
      for (const part of listParts(picture.fingerprint)) {
        if (!parts.has(part)) parts.set(part, []);
        if (parts.get(part).length < MOST_IN_PART) parts.get(part).push(picture);
      }
    },
    findNearest({ fingerprint }) {
      const alike = listParts(fingerprint)
        .flatMap((part) => parts.get(part) ?? [])
        .map((other) => ({
          item: other.item,
          bits: countDifferences(fingerprint, other.fingerprint),
        }))
        .filter(({ bits }) => bits <= SAME_PICTURE_BITS);
      const fewest = minBy(alike, 'bits')?.bits;
      return alike.filter(({ bits }) => bits === fewest).map(({ item }) => item);
    },
  };
}

/** An export that kept its time, but lost the camera and the name that the facts would go by. */
function joinExports(dated, stacks) {
  dated.sort((a, b) => clockTime(a.item) - clockTime(b.item));
  dated.slice(1).forEach(({ item, fingerprint }, at) => {
    const before = dated[at];
    const isSame =
      Boolean(item.camera) !== Boolean(before.item.camera) &&
      countDifferences(fingerprint, before.fingerprint) <= SAME_PICTURE_BITS &&
      couldBeOneShot(item, before.item);
    if (isSame) stacks.join(item, before.item);
  });
}

/**
 * A stack without the files that only their names put there, where their pictures show something
 * else. An edit may look as different as it likes.
 */
export function withoutNamesakes(stack, looks) {
  const findPrint = (item) => looks[item.id]?.fingerprint;
  const prints = stack
    .filter((item) => clockTime(item) !== null)
    .map(findPrint)
    .filter(Boolean);
  const isOther = (item) =>
    clockTime(item) === null &&
    findPrint(item) &&
    !parseShotName(item.fileName).isEdit &&
    prints.every((print) => countDifferences(print, findPrint(item)) >= OTHER_PICTURE_BITS);
  return prints.length > 0 ? stack.filter((item) => !isOther(item)) : stack;
}

/** Joins in `stacks` the items whose uploaded pictures are the same. */
export function joinByPixels(items, looks, stacks) {
  const [dated, undated] = [[], []];
  for (const item of items) {
    const fingerprint = looks[item.id]?.fingerprint;
    if (fingerprint) (clockTime(item) === null ? undated : dated).push({ item, fingerprint });
  }
  joinExports(dated, stacks);
  if (undated.length === 0) return;

  const index = indexPictures();
  dated.forEach(index.add);
  for (const picture of undated) {
    const hasOriginal = stacks.find(picture.item).some((item) => clockTime(item) !== null);
    const [original, ...rivals] = hasOriginal ? [] : index.findNearest(picture);
    // Any frame of a burst will do, but a view that was taken on two days places nothing.
    const isClear = rivals.every(
      (rival) => !clockTime(rival) || Math.abs(clockTime(rival) - clockTime(original)) <= BURST_MS,
    );
    if (original && isClear) stacks.join(picture.item, original);
    index.add(picture);
  }
}
