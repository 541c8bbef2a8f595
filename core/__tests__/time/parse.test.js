import fc from 'fast-check';
import { instantAt, parseOffset, parseTimestamp, wallClockAt } from '#core/time';

test.each([
  '2024-04-06T09:15:00',
  '2024:04:06 09:15:00',
  ' 2024/4/6 9:15 ',
  '2024.04.06t09:15:00.000',
])('"%s" is the same wall clock', (text) => {
  expect(parseTimestamp(text)).toEqual({
    wallClock: Date.UTC(2024, 3, 6, 9, 15),
    offsetMinutes: null,
  });
});

test.each(['0000:00:00 00:00:00', '2024-02-30T10:00:00', '2024-04-06T09:15:00 soon', '', null])(
  '%p is no time',
  (text) => expect(parseTimestamp(text)).toBeNull(),
);

test.each([
  ['+05:45', 345],
  ['-0400', -240],
  ['+9', 540],
  ['UTC+02:00', 120],
  ['z', 0],
  ['-00:00', 0],
  ['+25:00', null],
  ['   :  ', null],
  ['', null],
])('the offset "%s" is %p', (text, minutes) => expect(parseOffset(text)).toBe(minutes));

test('a wall clock leads back to its instant, also in the hour that comes twice', () => {
  const zones = fc.constantFrom('Europe/Vienna', 'Australia/Lord_Howe', 'America/St_Johns');
  const instants = fc.oneof(
    fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2035, 0) }),
    fc.integer({ min: Date.UTC(2026, 9, 25, 0), max: Date.UTC(2026, 9, 25, 2) }),
  );
  const roundTrip = fc.property(zones, instants, (zone, instant) => {
    expect(instantAt(wallClockAt(instant, zone), zone, instant)).toBe(instant);
  });
  fc.assert(roundTrip, { seed: 1 });
});
