import { concat, photoBytes, readBytes, SYDNEY_EXIF, words } from './fixtures.js';

const SYDNEY = {
  kind: 'photo',
  localTime: '2024-05-06T07:08:09',
  utcOffset: '+10:00',
  lat: expect.closeTo(-33.86, 6),
  lon: 151.25,
  altitudeM: 45,
  camera: 'Apple iPhone 15',
};
const NOTHING = { localTime: null, utcOffset: null, utcTime: null, lat: null, lon: null };
const XMP_FIX = 'exif:GPSLatitude="5,30.0S" exif:GPSLongitude="7,15,0W"';

const readPhoto = async (options, name) => readBytes(await photoBytes(options), name);
const insert = (bytes, at, extra) => concat(bytes.subarray(0, at), extra, bytes.subarray(at));

describe.each(['jpeg', 'png', 'webp', 'avif'])('a %s', (format) => {
  test('gives its EXIF, whatever its ending', async () => {
    const reading = await readPhoto({ format, exif: SYDNEY_EXIF }, 'wrong.mov');
    expect(reading).toMatchObject({ ...SYDNEY, width: 64, height: 48 });
  });

  test('gives its XMP where it has no EXIF', async () => {
    const xmp = `${XMP_FIX} photoshop:DateCreated="2020-01-02T03:04:05.678912+05:45"`;
    expect(await readPhoto({ format, xmp })).toMatchObject({
      localTime: '2020-01-02T03:04:05.678',
      utcOffset: '+05:45',
      lat: -5.5,
      lon: -7.25,
    });
  });

  test('without metadata is still a photo', async () => {
    expect(await readPhoto({ format })).toMatchObject({ kind: 'photo', ...NOTHING });
  });

  test('that ends within its metadata is cut short', async () => {
    const bytes = await photoBytes({ format, exif: SYDNEY_EXIF });
    await expect(readBytes(bytes.subarray(0, 100))).rejects.toThrow('The file is cut short.');
  });

  test('has the size at which it is shown', async () => {
    const reading = await readPhoto({ format, exif: SYDNEY_EXIF, orientation: 6 });
    expect(reading).toMatchObject({ width: 48, height: 64 });
  });
});

test("EXIF's time wins over an editor's, whose position fills the gap", async () => {
  const exif = { IFD2: { DateTimeOriginal: '2024:05:06 07:08:09' } };
  const xmp = `${XMP_FIX} photoshop:DateCreated="2002-01-01T00:00:00-04:00"`;
  expect(await readPhoto({ exif, xmp })).toMatchObject({
    localTime: '2024-05-06T07:08:09',
    utcOffset: null,
    lat: -5.5,
  });
});

test('times of editing, and a date without a time, are no capture time', async () => {
  const exif = { IFD0: { DateTime: '2024:05:06 07:08:09' } };
  const xmp = 'xmp:ModifyDate="2024-05-06T07:08:09" photoshop:DateCreated="2024-05-06"';
  expect(await readPhoto({ exif, xmp })).toMatchObject(NOTHING);
});

test("a drone's own tags give its position, in a packet that is not quite XML", async () => {
  const xmp = 'dji:GpsLatitude="+47.35" dji:GpsLongtitude="-10.5" dji:Note="A & B"';
  expect(await readPhoto({ xmp })).toMatchObject({ lat: 47.35, lon: -10.5 });
});

test('stray bytes between the segments of a JPEG are passed over', async () => {
  const bytes = await photoBytes({ exif: SYDNEY_EXIF });
  expect(await readBytes(insert(bytes, 2, '\0\x01\0'))).toMatchObject(SYDNEY);
});

test('EXIF is found behind segments that are larger than the first read', async () => {
  const segment = concat('\xff\xe5\xff\xff', Buffer.alloc(0xfffd));
  const bytes = insert(
    await photoBytes({ exif: SYDNEY_EXIF }),
    2,
    concat(...Array(9).fill(segment)),
  );
  expect(await readBytes(bytes)).toMatchObject(SYDNEY);
});

test("a PNG whose EXIF carries a JPEG's label is read", async () => {
  const bytes = await photoBytes({ format: 'png', exif: SYDNEY_EXIF });
  const at = bytes.indexOf('eXIf');
  const labelled = insert(bytes, at + 4, 'Exif\0\0');
  labelled.set(words(bytes.readUInt32BE(at - 4) + 6), at - 4);
  expect(await readBytes(labelled)).toMatchObject(SYDNEY);
});

test('a JPEG that has lost only pixels keeps its place', async () => {
  const bytes = await photoBytes({ exif: SYDNEY_EXIF });
  expect(await readBytes(bytes.subarray(0, -10))).toMatchObject(SYDNEY);
});

test.each([
  ['Screenshot_20240506.png', {}, true],
  ['Bildschirmfoto 2024.png', {}, true],
  ['IMG_1.PNG', { xmp: 'exif:UserComment="Screenshot"' }, true],
  ['IMG_2.PNG', { exif: { IFD2: { UserComment: 'Screenshot' } } }, true],
  ['IMG_3.PNG', {}, false],
])('whether %s is a screenshot', async (name, options, isScreenshot) => {
  expect(await readPhoto({ format: 'png', ...options }, name)).toMatchObject({ isScreenshot });
});

test.each([
  ['', 'The file is empty.'],
  ['<html>Not found</html>', 'The file is not a JPEG, HEIC, PNG, WebP, AVIF, MP4 or MOV.'],
])('%j is refused with its cause', async (text, cause) => {
  await expect(readBytes(Buffer.from(text), 'photo.jpg')).rejects.toThrow(cause);
});
