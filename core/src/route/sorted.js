import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';

/** How many entries of a list, sorted by the number in `field`, are at or before `value`. */
export const countUpTo = (list, field, value) => sortedLastIndexBy(list, { [field]: value }, field);

/** The entry of a list sorted by `field` that is nearest to `value`; the earlier one on a tie. */
export function nearestBy(list, field, value) {
  const next = countUpTo(list, field, value);
  const before = list[next - 1];
  const after = list[next];
  if (!before || !after) return before ?? after;
  return value - before[field] <= after[field] - value ? before : after;
}

/**
 * Sorts in place, unless the list is sorted already: most are, and Hermes is no faster on those.
 */
export function putInOrder(list, compare) {
  const isInOrder = list.every((entry, at) => at === 0 || compare(list[at - 1], entry) <= 0);
  return isInOrder ? list : list.sort(compare);
}

export const byWallClock = (a, b) => a.wallClock - b.wallClock;

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** Orders moments by instant, undated ones last. Ties go by asset id, which rises in a burst. */
export function byInstant(a, b) {
  if (a.takenAt !== b.takenAt) return (a.takenAt ?? Infinity) - (b.takenAt ?? Infinity);
  return compareText(a.item.localAssetId, b.item.localAssetId) || compareText(a.item.id, b.item.id);
}
