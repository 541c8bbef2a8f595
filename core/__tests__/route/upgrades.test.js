// The fixture is a trip as release 0.1.0 stored it, with six edits that can still be undone.
import fs from 'node:fs';
import { createTrip, lastUndoable, NewerFormat, TRIP_FORMAT, upgradeTrip } from '#core/route';
import { makeTrip, OWNER, photo, ROME } from '../support/trips.js';

const readFixture = () =>
  JSON.parse(fs.readFileSync(new URL('../fixtures/0.1.0/edited-trip.json', import.meta.url)));

test('each Undo in that trip gives the route that 0.1.0 showed before the edit', () => {
  const subject = Object.assign(makeTrip(), { trip: upgradeTrip(readFixture()) });
  const look = () => [subject.layout(), subject.stops('name'), subject.modes()];
  const seen = [look()];
  while (lastUndoable(subject.trip, OWNER)) {
    subject.edit({ type: 'undo', editId: lastUndoable(subject.trip, OWNER).editId });
    seen.push(look());
  }
  expect(seen).toEqual([
    ['abc y d fe', ['Old Rome', 'Old Rome', 'Tuscany', 'Florence'], ['train', 'train', 'walking']],
    ['abc d fe | y', ['Rome', 'Tuscany', 'Florence'], ['train', 'walking']],
    ['abc d f e | y', ['Rome', 'Tuscany', 'Florence', 'Naples'], ['train', 'walking', 'plane']],
    ['abc df e | y', ['Rome', 'Tuscany', 'Naples'], ['train', 'plane']],
    ['abc df e | y', ['Rome', 'Florence', 'Naples'], ['train', 'plane']],
    ['abc df e | y', ['Rome', 'Florence', 'Naples'], ['car', 'plane']],
    [
      'a v bc df e | y',
      ['Old Rome', 'Old Rome', 'Old Rome', 'Florence', 'Naples'],
      ['car', 'car', 'car', 'plane'],
    ],
  ]);
  expect([subject.trip.holds, subject.trip.keptStops]).toEqual([{}, {}]);
});

test("an upgrade gives all of today's tables, and leaves the stored trip alone", () => {
  const stored = readFixture();
  const trip = upgradeTrip(stored);
  expect(Object.keys(trip).sort()).toEqual(Object.keys(createTrip(stored)).sort());
  expect([trip.format, stored]).toEqual([TRIP_FORMAT, readFixture()]);
  expect(upgradeTrip(trip)).toBe(trip);
});

test('a trip of a later format is refused', () => {
  expect(() => upgradeTrip({ format: TRIP_FORMAT + 1 })).toThrow(NewerFormat);
});

test('a camera on home time that was shifted in format 1 is not corrected twice', () => {
  // Its clock is on New York time, six hours behind Rome.
  const facts = { camera: 'Leica', utcTime: '2026-05-01T08:00:00Z' };
  const subject = makeTrip(photo('a', '1 04:00', ROME, facts));
  const clockShifts = { [`${OWNER}/Leica`]: 6 * 60 };
  subject.trip = upgradeTrip({ ...subject.trip, format: 1, clockShifts });
  expect(subject.item('a').takenAt).toBe(Date.parse(facts.utcTime));
});
