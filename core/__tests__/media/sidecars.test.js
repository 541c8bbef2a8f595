import fc from 'fast-check';
import { indexSidecars, openSidecars, readingFromExif } from '#core/media';
import { takeoutJson, xmpPacket } from '../../../test-support/mediaFiles.js';

const LONG = 'A day by the sea with all of the family and dog';

test.each([
  ['a/IMG_1.jpg', 'a/IMG_1.jpg.json'],
  ['IMG_1.JPG', 'img_1.jpg.supplemental-metadata.JSON'],
  ['PXL_20240612_101530123.MP.jpg', 'PXL_20240612_101530123.MP.jpg.supplemental-met.json'],
  ['IMG_1.jpg', 'IMG_1.jpg..json'],
  ['IMG_1.jpg', 'IMG_1.json'],
  ['IMG_1(2).jpg', 'IMG_1.jpg(2).json'],
  ['IMG_1(2).jpg', 'IMG_1.jpg.supplemental-metadata(2).json'],
  ['IMG_1(2).jpg', 'IMG_1(2).jpg.json'],
  ['IMG_1-edited.jpg', 'IMG_1.jpg.json'],
  ['IMG_1-bearbeitet(1).jpg', 'IMG_1.jpg(1).json'],
  ['IMG_1(1)-modifie\u0301.jpg', 'IMG_1.jpg.suppl(1).json'],
  [`${LONG}.jpg`, `${LONG.slice(0, 46)}.json`],
  [`${LONG}(1).jpg`, `${LONG.slice(0, 46)}(1).json`],
  [`${LONG.slice(0, 44)}.jpg`, `${LONG.slice(0, 44)}.j.json`],
  ['IMG_1.dng', 'IMG_1.XMP'],
  ['IMG_1.dng', 'IMG_1.dng.xmp'],
])('%s has the sidecar %s', (path, name) => {
  expect(indexSidecars([{ name: 'metadata.json' }, { name }])(path)).toEqual([{ name }]);
});

test.each([
  ['IMG_1(1).jpg', 'IMG_1.jpg.json'],
  ['IMG_1.jpg', 'IMG_1.jpg(1).json'],
  [`${LONG}(1).jpg`, `${LONG.slice(0, 46)}.json`],
  ['a/IMG_1.jpg', 'b/IMG_1.jpg.json'],
  ['IMG_1.jpg', 'IMG_12.jpg.json'],
])('%s does not have the sidecar %s', (path, name) => {
  expect(indexSidecars([{ name }])(path)).toEqual([]);
});

async function complete(own, texts) {
  const files = Object.keys(texts).map((name) => ({ name }));
  const sidecars = openSidecars(files, async ({ name }) => texts[name]);
  const reading = await sidecars.complete('a.jpg', { ...readingFromExif({}), ...own });
  return { ...reading, skipped: sidecars.skipped };
}

const TAKEOUT = takeoutJson('2024-06-12T08:15:30Z', { lat: 41.9, lon: 12.5, favorited: true });

test("Takeout's JSON gives the time, the position and the heart", async () => {
  expect(await complete({}, { 'a.jpg.json': TAKEOUT })).toMatchObject({
    ...{ localTime: null, utcTime: '2024-06-12T08:15:30Z', lat: 41.9, lon: 12.5 },
    ...{ altitudeM: null, isFavorite: true, skipped: [] },
  });
});

test('what the file says wins, then XMP, then JSON', async () => {
  const xmp = xmpPacket('exif:DateTimeOriginal="2024-06-01T09:00:00+02:00"');
  const own = { localTime: '2024-05-01T10:00:00' };
  const texts = { 'a.jpg.json': TAKEOUT, 'a.xmp': xmp };
  expect(await complete(own, texts)).toMatchObject({
    ...own,
    utcOffset: null,
    utcTime: null,
    lat: 41.9,
  });
  expect(await complete({ lat: 1, lon: 2 }, texts)).toMatchObject({
    ...{ localTime: '2024-06-01T09:00:00', utcOffset: '+02:00', utcTime: null, lat: 1, lon: 2 },
  });
});

test("zeros are no position, and the camera's own is the next choice", async () => {
  const json = (more) => ({ 'a.jpg.json': takeoutJson('1970-01-01T00:00:00Z', more) });
  expect(await complete({}, json())).toMatchObject({ utcTime: null, lat: null });
  const geoDataExif = { latitude: '-33.9', longitude: '151.2' };
  expect(await complete({}, json({ geoDataExif }))).toMatchObject({ lat: -33.9, lon: 151.2 });
});

test('a broken sidecar is listed with its cause, and its photo is still read', async () => {
  expect(await complete({ lat: 1, lon: 2 }, { 'a.jpg.json': '{"geo', 'a.xmp': ' ' })).toMatchObject(
    {
      lat: 1,
      skipped: [
        { file: 'a.xmp', reason: 'The file is empty.' },
        { file: 'a.jpg.json', reason: 'The file is damaged.' },
      ],
    },
  );
});

test('JSON of any other shape is no fault', async () => {
  const any = fc.jsonValue({ maxDepth: 1 });
  const json = fc.record({ photoTakenTime: fc.record({ timestamp: any }), geoData: any });
  const property = fc.asyncProperty(fc.oneof(json, any), async (value) => {
    expect((await complete({}, { 'a.json': JSON.stringify(value) })).skipped).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
