import fc from 'fast-check';
import { buildRoute, buildRouteInSlices, listCameras } from '#core/route';
import { finish } from '#core/slices';
import { likelyShift, suggest, suggestInSlices } from '#core/suggestions';
import { terrain } from '../../../test-support/gazetteers.js';
import { BUDDY, northOf, OWNER, ROME } from '../support/trips.js';
import { makeOfflineTrip } from './support.js';

// Minutes from 1 May: a week of uneven days, with three photos at each sight.
const SIGHTS = [570, 845, 2110, 2395, 3440, 4080, 4990, 6410, 6755, 7790, 9420];
const MOMENTS = SIGHTS.flatMap((minute) => [minute, minute + 7, minute + 16]);
const placeAt = (minute) => northOf(ROME, 20 * SIGHTS.findLastIndex((start) => start <= minute));

const shots = (camera, minutes, { late = 0, isLocated = false } = {}) =>
  minutes.map((minute) => ({
    localAssetId: `${camera} ${minute}`,
    localTime: new Date(Date.UTC(2026, 4, 1, 0, minute + late)).toISOString().slice(0, 19),
    camera,
    ...(isLocated && placeAt(minute)),
  }));
const phone = shots('Apple iPhone 15', MOMENTS, { isLocated: true });
const leica = (hoursSlow, moments = MOMENTS, isLocated = false) =>
  shots('Leica', moments, { late: 2 - 60 * hoursSlow, isLocated });

const findClocks = (trip, userId) =>
  trip
    .suggest(userId)
    .filter(({ kind }) => kind === 'clock')
    .map(({ camera, minutes }) => [camera, minutes / 60]);

test('finds an error of any size, and accepting it puts every photo at a stop', () => {
  const hours = fc.oneof(
    fc.integer({ min: -23, max: 23 }),
    fc.integer({ min: -9000, max: 200_000 }),
  );
  const property = fc.property(hours.filter(Boolean), (hoursSlow) => {
    const trip = makeOfflineTrip(...phone, ...leica(hoursSlow));
    expect(findClocks(trip)).toEqual([['Leica', hoursSlow]]);
    trip.accept(trip.suggest());
    expect(trip.route().trayItemIds).toEqual([]);
    expect(findClocks(trip)).toEqual([]);
  });
  fc.assert(property, { seed: 7, numRuns: 30 });
});

test('work that pauses at any slice spoils neither its own answer nor that of another caller', () => {
  const { trip } = makeOfflineTrip(...phone, ...leica(5)).subject;
  const expected = suggest(trip, terrain);
  expect(expected[0]).toMatchObject({ kind: 'clock', minutes: 300 });
  const copy = () => ({ ...trip, items: { ...trip.items } });
  function pauseAt(share, start, subject) {
    const work = start(subject, terrain);
    for (let left = [...start(copy(), terrain)].length * share; left >= 1; left -= 1) work.next();
    return work;
  }
  const property = fc.property(fc.nat(100), (percent) => {
    const subject = copy();
    const building = pauseAt(percent / 100, buildRouteInSlices, subject);
    expect(buildRoute(subject)).toBe(finish(building));
    const suggesting = pauseAt(percent / 100, suggestInSlices, subject);
    expect([suggest(subject, terrain), finish(suggesting)]).toEqual([expected, expected]);
  });
  fc.assert(property, { seed: 7, numRuns: 25 });
});

test.each([
  ['five photos', 79, leica(79, SIGHTS.slice(2, 7))],
  ['the half hour of India', 3.5, leica(3.5)],
  ['a camera that has GPS of its own', -9, leica(-9, MOMENTS, true)],
])('finds the error with %s', (_, hours, camera) => {
  expect(findClocks(makeOfflineTrip(...phone, ...camera))).toEqual([['Leica', hours]]);
});

test.each([
  ['a right clock', [...phone, ...leica(0)]],
  ['two photos', [...phone, ...leica(7, SIGHTS.slice(0, 2))]],
  ['no photo with GPS', [...shots('Apple iPhone 15', MOMENTS), ...leica(7)]],
  [
    'a camera that was used by itself',
    [...phone, ...leica(0, [1140, 1200, 2600, 3900, 5400, 6900])],
  ],
  [
    'photos of another holiday',
    [...phone, ...leica(24 * 400, [610, 1010, 1990, 3700, 3790, 5200])],
  ],
  [
    'a clock that was put right on the way',
    [...phone, ...leica(7, MOMENTS.slice(0, 21)), ...leica(0, MOMENTS.slice(21))],
  ],
])('doubts no clock with %s', (_, readings) => {
  expect(findClocks(makeOfflineTrip(...readings))).toEqual([]);
});

test('leaves a clock that the user has shifted, though its sheet still knows the best fit', () => {
  const trip = makeOfflineTrip(...phone, ...leica(7));
  const { key } = listCameras(trip.subject.trip).find(({ camera }) => camera === 'Leica');
  const shiftBy = (minutes) =>
    trip.subject.edit({ type: 'shiftClock', addedBy: OWNER, camera: 'Leica', minutes });
  shiftBy(60);
  expect(findClocks(trip)).toEqual([]);
  expect(likelyShift(trip.subject.trip, key)).toBe(420);
  shiftBy(420);
  expect(likelyShift(trip.subject.trip, key)).toBeNull();
});

test("a buddy is asked about their own camera, and not about the owner's", () => {
  const trip = makeOfflineTrip(...phone, ...leica(7));
  trip.subject.add(shots('Nikon', MOMENTS, { late: 180 }), BUDDY);
  expect(findClocks(trip, BUDDY)).toEqual([['Nikon', -3]]);
  expect(findClocks(trip, OWNER)).toHaveLength(2);
});
