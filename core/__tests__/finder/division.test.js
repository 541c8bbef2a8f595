import fc from 'fast-check';
import { dividePick } from '#core/finder';
import { finish } from '#core/slices';
import { entry, HAMBURG, MUNICH, ROME, stay } from './fixtures.js';

const divide = (...parts) => finish(dividePick(parts.flat()));

test('a pick of months holds its trips, which take in a camera of the days around them', () => {
  const [camera, undated] = [entry(103), entry(0, { localTime: null })];
  const home = stay(MUNICH, 0, 300, 30);
  const [rome, hamburg] = [stay(ROME, 100, 101), stay(HAMBURG, 200)];
  const { trips, rest, ...facts } = divide(home, rome, hamburg, [camera, undated]);
  expect(trips.map(({ entries }) => entries)).toEqual([[...rome, camera], hamburg]);
  expect(rest).toEqual([undated, ...home]);
  expect(facts).toEqual({ hasHome: true, areFarApart: true });
});

test('trips within a month of each other may be one journey', () => {
  const { trips, ...facts } = divide(stay(ROME, 0), stay(HAMBURG, 20));
  expect([trips.length, facts]).toEqual([2, { rest: [], hasHome: false, areFarApart: false }]);
});

test('whatever is picked ends up in exactly one place', () => {
  const odd = [{}, { isScreenshot: true }, { localTime: null }];
  const rows = fc.tuple(fc.nat(120), fc.constantFrom(MUNICH, HAMBURG, ROME, ...odd));
  const property = fc.property(fc.array(rows, { size: 'large' }), (picked) => {
    const entries = picked.map((row) => entry(...row));
    const { trips, rest } = divide(entries);
    const sortIds = (list) => list.map(({ id }) => id).sort();
    expect(sortIds([...trips.flatMap((trip) => trip.entries), ...rest])).toEqual(sortIds(entries));
  });
  fc.assert(property, { seed: 1 });
});
