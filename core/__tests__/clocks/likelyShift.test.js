import fc from 'fast-check';
import { likelyShift } from '#core/clocks';
import { listCameras } from '#core/route';
import { OWNER, ROME, makeTrip } from '../support/trips.js';

// Minutes from 1 May: a week of uneven days, with three photos at each sight.
const SIGHTS = [570, 845, 2110, 2395, 3440, 4080, 4990, 6410, 6755, 7790, 9420];
const MOMENTS = SIGHTS.flatMap((minute) => [minute, minute + 7, minute + 16]);

const shots = (camera, minutes, more) =>
  minutes.map((minute) => ({
    localAssetId: `${camera} ${minute}`,
    localTime: new Date(Date.UTC(2026, 4, 1, 0, minute)).toISOString().slice(0, 19),
    camera,
    ...more,
  }));
const phone = shots('Phone', MOMENTS, ROME);
const leica = (hoursSlow, moments = MOMENTS) =>
  shots(
    'Leica',
    moments.map((minute) => minute + 2 - 60 * hoursSlow),
  );

function offerFor(camera, { trip, route }) {
  const clock = listCameras(trip).find((each) => each.camera === camera);
  return likelyShift(route, clock);
}

test('finds how far a clock is off, whatever shift it has now, and then offers no more', () => {
  const hours = fc.integer({ min: -23, max: 23 });
  const property = fc.property(hours, fc.integer({ min: -96, max: 96 }), (hoursSlow, quarters) => {
    const trip = makeTrip(...phone, ...leica(hoursSlow));
    const shiftBy = (minutes) =>
      trip.edit({ type: 'shiftClock', addedBy: OWNER, camera: 'Leica', minutes });
    fc.pre(quarters !== 4 * hoursSlow);
    shiftBy(15 * quarters);
    expect(offerFor('Leica', trip)).toBe(60 * hoursSlow);
    shiftBy(60 * hoursSlow);
    expect(offerFor('Leica', trip)).toBeNull();
  });
  fc.assert(property, { seed: 7, numRuns: 40 });
});

test.each([
  ['too few photos', () => makeTrip(...phone, ...leica(7, MOMENTS.slice(0, 19)))],
  ['no photo with GPS', () => makeTrip(...shots('Phone', MOMENTS), ...leica(7))],
  ['photos from another week', () => makeTrip(...phone, ...leica(24 * 9))],
])('offers nothing with %s', (_, make) => {
  expect(offerFor('Leica', make())).toBeNull();
});

test('leaves the camera that has GPS alone', () => {
  expect(offerFor('Phone', makeTrip(...phone, ...leica(7)))).toBeNull();
});
