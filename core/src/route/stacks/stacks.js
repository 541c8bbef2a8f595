// A stack is the files of one shot: an edit, a smaller copy, RAW beside JPEG, or the same picture
// from two members. Stacks are derived, and only that the user took one apart is stored.
import { joinByFacts } from './byFacts.js';
import { joinByPixels, withoutNamesakes } from './byPixels.js';
import { createGroups } from './groups.js';
import { inBestOrder } from './ranking.js';

const lastFound = new WeakMap();

/** The trip's stacks, each two or more items with the best first. Cached until a table that it reads changes. */
export function findStacks({ items, unstacked, looks }) {
  let last = lastFound.get(items);
  if (last?.unstacked !== unstacked) {
    // By id, since the order in which items came may differ between a device and the server.
    const stackable = Object.keys(items)
      .filter((id) => !unstacked[id])
      .sort()
      .map((id) => items[id]);
    const stacks = createGroups();
    joinByFacts(stackable, stacks);
    last = { unstacked, stackable, byFacts: stacks.list() };
  }
  if (last.looks !== looks) {
    const stacks = createGroups(last.byFacts.map((stack) => withoutNamesakes(stack, looks)));
    joinByPixels(last.stackable, looks, stacks);
    last = { ...last, looks, stacks: stacks.list().map(inBestOrder) };
  }
  lastFound.set(items, last);
  return last.stacks;
}
