import { inOwnDirection } from '../../src/utils/direction';
import { formatCount, formatDateRange, formatKm, localClock } from '../../src/utils/format';

test.each([
  ['2026-04-03', '2026-04-03', '3 Apr 2026'],
  ['2026-04-03', '2026-04-09', '3 – 9 Apr 2026'],
  ['2026-03-30', '2026-04-09', '30 Mar – 9 Apr 2026'],
  ['2025-12-28', '2026-01-02', '28 Dec 2025 – 2 Jan 2026'],
  ['2026-04-03', null, 'Since 3 Apr 2026'],
  [null, null, 'No dates yet'],
])('%s to %s reads "%s"', (start, end, words) => {
  expect(formatDateRange(start, end)).toBe(words);
});

test('figures are rounded and grouped', () => {
  expect([formatKm(0), formatKm(2.34), formatKm(3009.6)]).toEqual(['0 km', '2.3 km', '3,010 km']);
  expect([formatCount(1, 'photo'), formatCount(2000, 'photo')]).toEqual([
    '1 photo',
    '2,000 photos',
  ]);
});

test('a time is shown in the zone where it was taken', () => {
  const instant = Date.parse('2026-04-13T20:35:00Z');
  expect(localClock(instant, 'Asia/Kathmandu')).toEqual({ date: '2026-04-14', time: '02:20' });
});

test('only a line with right-to-left letters is given its own direction', () => {
  expect(['Rome!', 'هاواي!'].map(inOwnDirection)).toEqual(['Rome!', '\u2068هاواي!\u2069']);
});
