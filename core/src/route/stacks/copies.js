// A copy that has lost its time or its position goes where its original is.
import maxBy from 'lodash/maxBy.js';
import { findStacks } from './stacks.js';

/** How much a moment knows of where it belongs. */
function weighEvidence({ placement, takenAt, item }) {
  const byPlace = { gps: takenAt === null ? 2 : 24, manual: 16, landmark: 8 }[placement] ?? 0;
  return byPlace + (takenAt === null ? 0 : 4) + (item.camera ? 1 : 0);
}

/** The trip's stacks, as lists of its moments. */
export function stackMoments(trip, moments) {
  const stacks = findStacks(trip);
  const byItem = new Map(stacks.length > 0 ? moments.map((moment) => [moment.item, moment]) : []);
  return stacks.map((items) => items.map((item) => byItem.get(item)));
}

/** Gives such copies their original's instant. Returns a Map from each to the original to follow. */
export function matchCopies(stacks) {
  const originals = new Map();
  for (const files of stacks) {
    const original = maxBy(files, weighEvidence);
    for (const copy of files) {
      if (copy === original || (copy.placement === 'gps' && copy.takenAt !== null)) continue;
      if (!copy.assignment) {
        copy.position = null;
        originals.set(copy, original);
      }
      if (!copy.position) copy.takenAt = original.takenAt ?? copy.takenAt;
    }
  }
  return originals;
}

/** Puts each copy in its original's stop. It has the original's time, so it counts as placed by it. */
export function followOriginals(originals) {
  for (const [copy, { stopId, placement }] of originals) {
    copy.stopId = stopId;
    copy.placement = stopId !== null && copy.takenAt !== null ? 'timeNearest' : placement;
  }
}
