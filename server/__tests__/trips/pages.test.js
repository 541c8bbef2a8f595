import fc from 'fast-check';
import difference from 'lodash/difference.js';
import range from 'lodash/range.js';
import { createTrip } from '#core/route';
import { withChanges } from '#core/sync';
import { cutIntoPages, joinPages } from '../../src/services/tripPages.js';

const EMPTY = createTrip({ id: 'trip', ownerId: 'ana' });

/** Sets a run of a table's rows, or deletes it where `value` is null. */
const withRun = (trip, { table, from, count, value }) =>
  withChanges(trip, {
    rows: { [table]: range(from, from + count).map((at) => [`k${at}`, value]) },
  });

const change = fc.record({
  table: fc.constantFrom('items', 'holds'),
  from: fc.nat(200),
  count: fc.nat(150),
  value: fc.option(fc.nat(), { freq: 3 }),
  stepIds: fc.shuffledSubarray(['a', 'b', 'c']),
});

test('after any changes the pages hold the trip, with its rows in their order', () => {
  const property = fc.property(fc.array(change), (changes) => {
    let earlier = { trip: EMPTY, pages: cutIntoPages(EMPTY) };
    for (const { stepIds, ...run } of changes) {
      const undoLog = stepIds.map((editId) => ({ editId }));
      const trip = { ...withRun(earlier.trip, run), undoLog };
      const pages = cutIntoPages(trip, earlier);
      expect(new Set(pages.map((page) => page.position)).size).toBe(pages.length);
      for (const joined of [joinPages(pages), joinPages(pages, earlier)]) {
        expect(JSON.stringify(joined)).toBe(JSON.stringify(trip));
      }
      earlier = { trip, pages };
    }
  });
  fc.assert(property, { seed: 7, numRuns: 100 });
});

test('a change to one row writes the outline and one page', () => {
  const trip = withRun(EMPTY, { table: 'items', from: 0, count: 1000, value: 1 });
  const pages = cutIntoPages(trip);
  for (const [from, value] of [
    [500, 2],
    [500, null],
    [1000, 1],
  ]) {
    const changed = withRun(trip, { table: 'items', from, count: 1, value });
    expect(difference(cutIntoPages(changed, { trip, pages }), pages)).toHaveLength(2);
  }
});
