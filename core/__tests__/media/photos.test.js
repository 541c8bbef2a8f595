import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import {
  concat,
  photoBytes,
  readBytes,
  SYDNEY_EXIF,
  words,
} from '../../../test-support/mediaFiles.js';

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
const segmentOf = (code, body) => concat('\xff', code, words(body.length + 2).subarray(2), body);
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

test('five stars make a favorite', async () => {
  const stars = (count) => readPhoto({ exif: SYDNEY_EXIF, xmp: `xmp:Rating="${count}"` });
  expect([(await stars(5)).isFavorite, (await stars(4)).isFavorite]).toEqual([true, false]);
});

test('XMP elements are read, but not those about the files that went into a collage', async () => {
  const date = (year) => `<xmp:CreateDate>${year}-05-06T07:08:09</xmp:CreateDate>`;
  const packet = `http://ns.adobe.com/xap/1.0/\0<xmpMM:Pantry>${date(2001)}</xmpMM:Pantry>${date(2024)}`;
  const bytes = insert(await photoBytes(), 2, segmentOf('\xe1', packet));
  expect(await readBytes(bytes)).toMatchObject({ localTime: SYDNEY.localTime });
});

test("an IPTC time is read without its editor's offset", async () => {
  const records = '\x1c\x02\x37\0\x0820240506\x1c\x02\x3c\0\x0b070809-0400';
  const block = concat('Photoshop 3.0\x008BIM\x04\x04\0\0', words(records.length), records, '\0');
  const bytes = insert(await photoBytes(), 2, segmentOf('\xed', block));
  expect(await readBytes(bytes)).toMatchObject({ localTime: SYDNEY.localTime, utcOffset: null });
});

test('stray bytes between the segments of a JPEG are passed over', async () => {
  const bytes = await photoBytes({ exif: SYDNEY_EXIF });
  expect(await readBytes(insert(bytes, 2, '\0\x01\0'))).toMatchObject(SYDNEY);
});

test('EXIF is found behind segments that are larger than the first read', async () => {
  const segment = segmentOf('\xe5', Buffer.alloc(65_000));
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

test.each([
  ['exif', 'with', 0],
  ['exif', 'without', 6],
  ['APP1', 'with', 0],
])("a PNG's text profile %s is read, %s JPEG's label", async (type, _label, start) => {
  const { exif } = await sharp(await photoBytes({ exif: SYDNEY_EXIF })).metadata();
  const hex = exif.toString('hex', start).replace(/.{72}/g, '$&\n');
  const text = `Raw profile type ${type}\0\n${type}\n${exif.length - start}\n${hex}\n`;
  const chunk = concat(words(text.length), 'tEXt', text, words(crc32(`tEXt${text}`)));
  const bytes = await photoBytes({ format: 'png' });
  expect(await readBytes(insert(bytes, bytes.indexOf('IDAT') - 4, chunk))).toMatchObject(SYDNEY);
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
  ['<html>Not found</html>', 'The file is not a JPEG, HEIC, PNG, WebP, AVIF, DNG, MP4 or MOV.'],
])('%j is refused with its cause', async (text, cause) => {
  await expect(readBytes(Buffer.from(text), 'photo.jpg')).rejects.toThrow(cause);
});
