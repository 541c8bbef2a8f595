import { execFileSync } from 'node:child_process';
import { SIGHTS } from '../../../test-support/gazetteers.js';
import { checkSights } from '../../data/places/checkSights.js';
import { readCheckTables } from '../../data/places/sights.js';

const TOWER = {
  ...{ name: 'Eiffel Tower', lat: 48.8584, lon: 2.2945, radiusKm: 0.3 },
  ...{ kind: 'tower', rank: 1, town: 'Paris', countryCode: 'FR' },
};
const findFaults = (...rows) => checkSights(rows, readCheckTables()).map(({ fault }) => fault);

// In a process of its own, where checking every row takes a second.
test('every sight passes its checks, and the packed table is up to date', () => {
  expect(SIGHTS.length).toBeGreaterThan(6000);
  expect(String(execFileSync('node', ['scripts/data/sights.js', '--check']))).toMatch(/up to date/);
});

test.each([
  [{ kind: 'mast' }, /wrong position, radius, kind or rank/],
  [{ countryCode: 'BE' }, /outside its country/],
  [{ lat: 43.2, lon: 5.2, town: undefined }, /in the sea/],
  [{ lon: 3.2945 }, /not near a town called Paris/],
])('a row with %j is refused', (slip, fault) => {
  expect(findFaults({ ...TOWER, ...slip })).toEqual([expect.stringMatching(fault)]);
});

test('a sight is listed once', () => {
  expect(findFaults(TOWER)).toEqual([]);
  expect(findFaults(TOWER, { ...TOWER, lat: 48.86 })).toHaveLength(2);
});
