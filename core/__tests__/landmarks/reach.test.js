import fc from 'fast-check';
import { isWithinReach, needsLandmark, withoutUnreachable } from '#core/landmarks';
import { withLandmark } from '#core/route';
import {
  BEIJING,
  BUDDY,
  FLORENCE,
  LISBON,
  northOf,
  photo,
  pinAt,
  ROME,
  makeTrip,
} from '../support/trips.js';

const sightAt = (position) => ({ ...pinAt(position), name: 'Sight', radiusKm: 0.5, confidence: 1 });
const reaches = (subject, sight) => isWithinReach(subject.trip, subject.item('x').id, sight);

it('looks up what has a time and no position to trust', () => {
  const subject = makeTrip(
    photo('a', '1 10:00', ROME),
    photo('b', '1 10:05', FLORENCE),
    photo('c', '1 10:10', ROME),
    photo('d', '1 10:20'),
    photo('e', null),
  );
  const needs = (id) => needsLandmark(subject.trip, id);
  expect(subject.ids(...'abcde').map(needs)).toEqual([false, true, false, true, false]);
  expect(needs('removed')).toBe(false);
});

it.each([
  ['across town, at once', '1 10:00', northOf(ROME, 2), true],
  ['the next city, ten minutes later', '1 10:10', FLORENCE, false],
  ['the next city, ten minutes before', '1 09:50', FLORENCE, false],
  ['the next city, by the fast train', '1 11:30', FLORENCE, true],
  ['a flight away, with no time for airports', '1 11:00', LISBON, false],
  ['a flight away, that evening', '1 18:00', LISBON, true],
  ['twelve hours later by the clock, but only six in truth', '1 22:00', BEIJING, false],
])('%s', (_, when, position, expected) => {
  const subject = makeTrip(photo('a', '1 10:00', ROME), photo('x', when));
  expect(reaches(subject, sightAt(position))).toBe(expected);
});

it('rules nothing out in a trip without positions', () => {
  expect(reaches(makeTrip(photo('x', '1 10:00')), sightAt(BEIJING))).toBe(true);
});

it("goes by a member's own photos, and by the others' only for want of those", () => {
  const subject = makeTrip(photo('a', '1 10:00', ROME));
  subject.add([photo('x', '1 10:05')], BUDDY);
  expect(reaches(subject, sightAt(FLORENCE))).toBe(false);
  subject.add([photo('b', '1 09:00', FLORENCE)], BUDDY);
  expect(reaches(subject, sightAt(FLORENCE))).toBe(true);
});

it('drops an answer that a later photo puts out of reach, and no other', () => {
  const subject = makeTrip(photo('x', '1 10:00'), photo('y', '5 10:00'));
  const [x, y] = subject.ids('x', 'y');
  subject.trip = withLandmark(withLandmark(subject.trip, x, sightAt(LISBON)), y, sightAt(LISBON));
  expect(withoutUnreachable(subject.trip)).toBe(subject.trip);
  subject.add([photo('a', '1 10:30', ROME)]);
  expect(Object.keys(withoutUnreachable(subject.trip).landmarks)).toEqual([y]);
});

it('allows any drive, no jet fighter, and never less with more time', () => {
  const canCover = (km, minutes) => {
    const utcTime = (after) => new Date(Date.UTC(2026, 4, 5, 12, after)).toISOString();
    const subject = makeTrip(
      photo('a', null, ROME, { utcTime: utcTime(0) }),
      photo('x', null, null, { utcTime: utcTime(minutes) }),
    );
    return reaches(subject, sightAt(northOf(ROME, km)));
  };
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: -600, max: 600 }), (km, minutes) => {
      const hours = Math.abs(minutes) / 60;
      const isPossible = canCover(km, minutes);
      if (km <= 130 * hours) expect(isPossible).toBe(true);
      if (km > 1200 * hours + 3) expect(isPossible).toBe(false);
      if (isPossible) expect(canCover(km, 2 * minutes)).toBe(true);
    }),
    { seed: 1 },
  );
});
