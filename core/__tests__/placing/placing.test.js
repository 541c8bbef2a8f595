import fc from 'fast-check';
import range from 'lodash/range.js';
import { findLikelyStops, findShiftToStop, groupTray, listClockStays } from '#core/placing';
import { afterAnyEdits, RUNS } from '../support/anyEdits.js';
import { BEIJING, FLORENCE, makeTrip, NAPLES, OWNER, photo, ROME } from '../support/trips.js';

const file = (number, when, position, more) => {
  const name = `DSC_${String(number).padStart(4, '0')}.JPG`;
  return photo(name, when, position, { name, camera: 'Nikon', ...more });
};
const undated = (numbers) => numbers.map((number) => file(number, null));
const groupSizes = ({ trip, route }) => groupTray(trip, route).map(({ itemIds }) => itemIds.length);

describe('the tray’s groups', () => {
  test('400 photos in a dozen runs are a dozen groups, though some shots were deleted', () => {
    const numbers = range(12).flatMap((run) => range(run * 100, run * 100 + 40));
    const trip = makeTrip(...undated(numbers.filter((number) => (number % 100) % 7 !== 3)));
    expect(groupSizes(trip)).toEqual(Array(12).fill(34));
  });

  test('a sparse pick is one run, and a placed file ends one', () => {
    const trip = makeTrip(...undated([10, 30, 45, 70, 90, 110]));
    expect(groupSizes(trip)).toEqual([6]);
    trip.add([file(80, '1 10:00', ROME)]);
    expect(groupSizes(trip)).toEqual([4, 2]);
  });

  test('go by camera and by the local day, with undated ones last', () => {
    const trip = makeTrip(
      photo('a', '1 10:00', BEIJING),
      file(9, null),
      ...[file(1, '3 00:30'), file(2, '3 23:30'), file(3, '4 00:30')],
      file(1, '3 12:00', null, { camera: 'Leica', localAssetId: 'leica' }),
      photo('chat', null, null, { name: 'IMG-20260502-WA0001.jpg' }),
    );
    const groups = groupTray(trip.trip, trip.route);
    expect(groups.map(({ date, camera, itemIds }) => [date, camera, itemIds.length])).toEqual([
      ['2026-05-02', null, 1],
      ['2026-05-03', 'Nikon', 2],
      ['2026-05-03', 'Leica', 1],
      ['2026-05-04', 'Nikon', 1],
      [null, 'Nikon', 1],
    ]);
  });

  test('hold each shot of the tray once, after any edits', () =>
    afterAnyEdits(({ trip, route }) => {
      const shots = route.trayItemIds.filter((id) => !route.items[id].sameShotAs);
      const grouped = groupTray(trip, route).flatMap(({ itemIds }) => itemIds);
      expect(grouped.sort()).toEqual(shots.sort());
    }));
});

test.each([
  ['number', file(290, null), ['Naples', 'Rome', 'Florence']],
  ['time', photo('x', '3 20:00'), ['Florence']],
  ['day', photo('x', null, null, { name: 'IMG-20260505-WA0001.jpg' }), ['Naples']],
  ['position', photo('x', null, { ...ROME, lat: 41.95 }), ['Rome']],
  [undefined, photo('x', null), []],
])('the likely stops go by the clue %s', (clue, reading, cities) => {
  const trip = makeTrip(
    ...[file(100, '1 10:00', ROME), photo('b', '3 10:00', FLORENCE), file(300, '5 10:00', NAPLES)],
    reading,
  );
  const likely = findLikelyStops(trip.trip, trip.route, trip.route.trayItemIds);
  expect([likely[0]?.clue, likely.map(({ stop }) => stop.city)]).toEqual([clue, cities]);
});

describe('a photo that was taken at a stop', () => {
  const STAYS = [
    [1, ROME],
    [2, FLORENCE],
    [4, BEIJING],
  ];
  const phone = STAYS.flatMap(([day, at]) =>
    ['10:00', '13:00'].map((time) => photo(`${day}${time}`, `${day} ${time}`, at)),
  );
  const leica = (day, errorMinutes, more) => ({
    localAssetId: `leica${day}`,
    camera: 'Leica',
    localTime: new Date(Date.UTC(2026, 4, day, 11, errorMinutes)).toISOString().slice(0, 19),
    ...more,
  });

  function sayWhere(trip, name, order) {
    const [itemId] = trip.ids(name);
    const minutes = findShiftToStop(trip.trip, trip.route, itemId, trip.route.stops[order].id);
    trip.edit({ type: 'shiftClock', addedBy: OWNER, camera: 'Leica', minutes });
    return minutes;
  }

  test('brings all of its camera’s photos to their stops, whatever the error', () => {
    const years = 30 * 365 * 24 * 60;
    const error = fc.oneof(
      fc.integer({ min: -3000, max: 3000 }),
      fc.integer({ min: -years, max: years }),
    );
    const check = (minutes, order) => {
      const trip = makeTrip(...phone, ...STAYS.map(([day]) => leica(day, minutes)));
      sayWhere(trip, `leica${STAYS[order][0]}`, order);
      expect(STAYS.map(([day]) => trip.item(`leica${day}`).stopId)).toEqual(trip.stops('id'));
    };
    fc.assert(fc.property(error, fc.nat(2), check), RUNS);
  });

  test('takes the shift that suits the camera’s other photos too', () => {
    const lastOfStay = leica(2, 120 - 7 * 60);
    const firstOfStay = leica(1, -60 - 7 * 60);
    expect(sayWhere(makeTrip(...phone, firstOfStay, lastOfStay), 'leica1', 0)).toBe(7 * 60);
  });

  test('cannot go by a stop that only its own camera placed', () => {
    const trip = makeTrip(phone[0], leica(3, 0, NAPLES));
    const stays = listClockStays(trip.trip, trip.route, trip.item('leica3').id);
    expect(stays.map(({ stop }) => stop.city)).toEqual(['Rome']);
  });
});
