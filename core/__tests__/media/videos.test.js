import { readMedia } from '#core/media';
import {
  appleKeys,
  box,
  concat,
  FILE_TYPE,
  movieBox,
  photoBytes,
  readBytes,
  SYDNEY_EXIF,
  userText,
  videoBytes,
  words,
  xmpPacket,
} from '../../../test-support/mediaFiles.js';

const created = '2024-05-06T07:08:09Z';
const AS_UTC = { kind: 'video', localTime: null, utcTime: created };
const AS_WALL_CLOCK = { kind: 'video', localTime: '2024-05-06T07:08:09', utcTime: null };

const readVideo = (options) => readBytes(videoBytes({ created, ...options }));
const readWithUserData = (...boxes) => readVideo({ inside: [box('udta', ...boxes)] });

test("an iPhone's capture time wins over the header's, which is that of the export", async () => {
  const keys = appleKeys({
    'location.ISO6709': '+27.1281+100.2508+2400.500/',
    make: 'Apple',
    model: 'iPhone X',
    creationdate: '2019-02-12T15:27:12+0800',
  });
  expect(await readVideo({ inside: [keys], turned: true })).toMatchObject({
    kind: 'video',
    localTime: '2019-02-12T15:27:12',
    utcOffset: '+08:00',
    utcTime: null,
    lat: 27.1281,
    lon: 100.2508,
    altitudeM: 2400.5,
    camera: 'Apple iPhone X',
    width: 1080,
    height: 1920,
  });
});

test.each([
  ['+27.2939-112.6932/', 27.2939, -112.6932],
  ['-05.5000+007.2500/', -5.5, 7.25],
  ['-0530.0+00715.0/', -5.5, 7.25],
  ['+053000-0071500/', 5.5, -7.25],
  ['+00.0000+000.0000/', null, null],
  ['unknown', null, null],
])("an Android phone's position %s", async (text, lat, lon) => {
  expect(await readWithUserData(userText('©xyz', text))).toMatchObject({ ...AS_UTC, lat, lon });
});

test("3GPP's location box gives a position", async () => {
  const loci = box('loci', words(0), '\0\0Beach\0\0', words(7.25 * 65536, -5.5 * 65536, 0));
  expect(await readWithUserData(loci)).toMatchObject({ lat: -5.5, lon: 7.25 });
});

test.each([
  ['a GoPro', [box('FIRM', 'HD7')], AS_WALL_CLOCK],
  ['a GoPro that knows its zone', [box('GPMF', 'TZON')], AS_UTC],
  ['a Fujifilm', [box('MVTG', 'binary')], AS_WALL_CLOCK],
  ['a Nikon', [box('NCDT', '2024:05:06 16:08:09')], { localTime: '2024-05-06T16:08:09' }],
  ['an editor that gives only a year', [userText('©day', '2020')], AS_UTC],
])('the time of %s', async (_, boxes, time) => {
  expect(await readWithUserData(...boxes)).toMatchObject(time);
});

test("a Canon's thumbnail gives the time and the position, but not the size", async () => {
  const thumbnail = box('CNTH', box('CNDA', await photoBytes({ exif: SYDNEY_EXIF })));
  const reading = await readWithUserData(thumbnail);
  expect(reading).toMatchObject({
    ...AS_WALL_CLOCK,
    utcOffset: '+10:00',
    lon: 151.25,
    width: 1920,
  });
});

test("a Sony's XML gives the wall clock", async () => {
  const xml = box('xml ', words(0), '<CreationDate value="2024-05-06T16:08:09+09:00"/>');
  const reading = await readVideo({ after: [box('meta', words(0), xml)] });
  expect(reading).toMatchObject({ localTime: '2024-05-06T16:08:09', utcOffset: '+09:00' });
});

test('a position added in XMP is read', async () => {
  const packet = xmpPacket('exif:GPSLatitude="5,30S" exif:GPSLongitude="7,15E"');
  const uuid = box('uuid', Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex'), packet);
  expect(await readVideo({ after: [uuid] })).toMatchObject({ ...AS_UTC, lat: -5.5, lon: 7.25 });
});

test('a header that counts from 1970 is understood, and one left at zero is no time', async () => {
  expect(await readVideo({ epoch: '1970-01-01' })).toMatchObject(AS_UTC);
  expect(await readVideo({ created: null })).toMatchObject({ localTime: null, utcTime: null });
});

test('a recording that broke off, and one of sound alone, are refused with their causes', async () => {
  await expect(readBytes(videoBytes().subarray(0, 300))).rejects.toThrow('The file is cut short.');
  await expect(readVideo({ width: 0 })).rejects.toThrow('The file holds no picture.');
});

test('of a 6 GB video, less than 200 kB are read', async () => {
  const frames = 6e9;
  const head = concat(FILE_TYPE, words(1), 'mdat', words(Math.floor(frames / 2 ** 32), frames));
  const tail = movieBox({ created });
  const tailAt = FILE_TYPE.length + frames;
  let bytesRead = 0;
  const read = async (offset, length) => {
    bytesRead += length;
    return offset < tailAt ? concat(head, Buffer.alloc(length)) : tail.subarray(offset - tailAt);
  };
  expect(await readMedia({ name: 'a.mp4', size: tailAt + tail.length, read })).toMatchObject(
    AS_UTC,
  );
  expect(bytesRead).toBeLessThan(200_000);
});
