import fc from 'fast-check';
import { readingFromExif } from '#core/media';

const DateTimeOriginal = '2024:05:06 07:08:09';

test.each([
  ['2024:05:06 07:08:09', '2024-05-06T07:08:09'],
  ['2024-05-06T07:08:09', '2024-05-06T07:08:09'],
  ['2024/5/6 7:08:09 ', '2024-05-06T07:08:09'],
  ['2024: 5: 6  7: 8: 9', '2024-05-06T07:08:09'],
  ['2024:05:06 24:08:09', '2024-05-06T00:08:09'],
  ['2024:05:06 07:08:09 PM', '2024-05-06T19:08:09'],
  ['2024:05:06 12:08:09 a.m.', '2024-05-06T00:08:09'],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['1970:01:01 00:00:12', null],
  ['2024:02:30 07:08:09', null],
])('the time %j', (text, localTime) => {
  expect(readingFromExif({ DateTimeOriginal: text })).toMatchObject({ localTime });
});

test.each([
  [{ OffsetTimeOriginal: '+01:00', OffsetTime: '+02:00' }, '+01:00'],
  [{ OffsetTime: '-03:30', DateTime: DateTimeOriginal }, '-03:30'],
  [{ OffsetTime: '+02:00', DateTime: '2025:01:01 00:00:00' }, null],
  [{ OffsetTimeOriginal: '   :  ' }, null],
])('the offset in %j', (tags, utcOffset) => {
  expect(readingFromExif({ DateTimeOriginal, ...tags })).toMatchObject({ utcOffset });
});

test('the digitizing time stands in for a missing original, with its fraction', () => {
  const tags = { DateTimeDigitized: DateTimeOriginal, SubSecTimeDigitized: '05' };
  expect(readingFromExif(tags).localTime).toBe('2024-05-06T07:08:09.050');
});

test.each([
  ['0/1,30/1,0/1', 'S', -0.5],
  ['48/1,4500/100,0/0', 'N', 48.75],
  ['10/1,0/1,2147483647/59652324', 'N', expect.closeTo(10.01, 6)],
  ['-33/1,30/1,0/1', 'S', -33.5],
  [33.5, 'south', -33.5],
  [-33.5, undefined, -33.5],
  ['95/1,0/1,0/1', 'N', null],
  [undefined, 'N', null],
])('the latitude %j %s', (GPSLatitude, GPSLatitudeRef, lat) => {
  expect(readingFromExif({ GPSLatitude, GPSLatitudeRef, GPSLongitude: 10 })).toMatchObject({ lat });
});

test.each(['0/0', '0/1', '4294967295/4294967295'])('a fix made of %s is no position', (part) => {
  const angle = [part, part, part].join(',');
  const reading = readingFromExif({ GPSLatitude: angle, GPSLongitude: angle, GPSAltitude: 5 });
  expect(reading).toMatchObject({ lat: null, lon: null, altitudeM: null });
});

test.each([
  ['05:08:02', '2024-05-06T05:08:02Z'],
  ['5/1,8/1,2/1', '2024-05-06T05:08:02Z'],
  ['02:31:00', null],
  ['0/0,0/0,0/0', null],
])('the GPS time %s counts only if it is of the same moment', (GPSTimeStamp, utcTime) => {
  const tags = { DateTimeOriginal, GPSDateStamp: '2024:05:06', GPSTimeStamp };
  expect(readingFromExif(tags)).toMatchObject({ utcTime });
});

test('a maker is named once', () => {
  const tags = { Make: 'NIKON CORPORATION', Model: 'NIKON D5000' };
  expect(readingFromExif(tags).camera).toBe('NIKON D5000');
});

test('any angle comes back from its degrees, minutes and seconds', () => {
  const property = fc.property(fc.integer({ min: -32_400_000, max: 32_400_000 }), (hundredths) => {
    const size = Math.abs(hundredths);
    const parts = [Math.floor(size / 360_000), Math.floor(size / 6000) % 60, `${size % 6000}/100`];
    const { lat } = readingFromExif({
      GPSLatitude: parts.join(','),
      GPSLatitudeRef: hundredths < 0 ? 'S' : 'N',
      GPSLongitude: 1,
    });
    expect(lat).toBeCloseTo(hundredths / 360_000, 9);
  });
  fc.assert(property, { seed: 1 });
});
