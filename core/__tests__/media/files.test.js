import fc from 'fast-check';
import { findRawPreview, isMediaFile, kindOfFile, withoutLiveClips } from '#core/media';
import {
  appleKeys,
  box,
  dngBytes,
  photoBytes,
  readBytes,
  SYDNEY_EXIF,
  userText,
  videoBytes,
} from '../../../test-support/mediaFiles.js';

test.each([
  ['a/IMG_1.HEIC', 'photo'],
  ['x.JpEg', 'photo'],
  ['clip.MOV', 'video'],
  ['a/._IMG_1.JPG', null],
  ['IMG_1.AAE', null],
  ['jpg', null],
])('%s is of kind %s', (name, kind) => {
  expect(kindOfFile(name)).toBe(kind);
});

describe('Live Photos', () => {
  const still = { name: 'a/IMG_1.HEIC', reading: { localTime: '2024-05-06T07:08:09' } };

  test.each([
    ['a/img_1.mov', undefined, false],
    ['a/IMG_1.MOV', { localTime: '2024-05-06T07:08:08' }, false],
    ['a/IMG_1.MP4', { utcTime: '2024-05-06T01:23:10Z' }, false],
    ['a/IMG_1.MOV', { localTime: '2024-05-06T08:08:09' }, true],
    ['a/IMG_1.MOV', { utcTime: '2024-05-07T07:08:09Z' }, true],
    ['b/IMG_1.MOV', undefined, true],
    ['a/IMG_1(1).MP4', { utcTime: '2024-05-06T05:08:08Z' }, false],
    ['a/IMG_1_HEVC.MOV', { localTime: '2024-05-06T07:08:08' }, false],
    ['a/IMG_1.HEIC.mp4', { localTime: '2024-05-06T07:08:08' }, false],
    ['a/IMG_1(1).MP4', { utcTime: '2024-06-06T05:08:08Z' }, true],
    ['a/IMG_1(1).MP4', {}, true],
    ['a/IMG_2.MOV', { localTime: '2024-05-06T07:08:10' }, true],
  ])('whether %s with %j is a video of its own', (name, reading, isKept) => {
    const video = { name, reading };
    expect(withoutLiveClips([video, still])).toEqual(isKept ? [video, still] : [still]);
  });
});

test("a Pixel's clip goes with its motion photo", () => {
  const files = [{ name: 'PXL_1.MP.jpg' }, { name: 'PXL_1.MP' }];
  expect(withoutLiveClips(files)).toEqual([files[0]]);
});

test('a DNG gives its tags, the size of its sensor and its preview', async () => {
  const preview = await photoBytes();
  const bytes = dngBytes({ localTime: '2024:05:06 07:08:09', preview, orientation: 6 });
  expect(await readBytes(bytes, 'a.DNG')).toMatchObject({
    ...{ kind: 'photo', localTime: '2024-05-06T07:08:09', lat: 41.9, lon: 12.5 },
    ...{ camera: 'Wanderer 5', width: 3000, height: 4000 },
  });
  const read = async (at, length) => bytes.subarray(at, at + length);
  expect(await findRawPreview({ size: bytes.length, read })).toEqual({
    start: 8,
    length: preview.length,
    orientation: 6,
  });
  await expect(readBytes(bytes.subarray(0, 90_000), 'a.dng')).rejects.toThrow('cut short');
});

test.each([
  ['a.CR3', videoBytes(), 'RAW format other than DNG'],
  ['a.nef', Buffer.from('MM\0*\0\0\0\x08\0\0'), 'RAW format other than DNG'],
  ['a.AVI', Buffer.from('RIFF0000AVI LIST'), 'is not a JPEG'],
])('%s is tried, and refused with its cause', async (name, bytes, cause) => {
  expect(isMediaFile(name)).toBe(true);
  await expect(readBytes(bytes, name)).rejects.toThrow(cause);
});

test('however a file is damaged, it is read or refused with a cause', async () => {
  const photos = ['jpeg', 'png', 'webp', 'avif'].map((format) =>
    photoBytes({ format, exif: SYDNEY_EXIF }),
  );
  const inside = [appleKeys({ make: 'Apple' }), box('udta', userText('©xyz', '+1+2/'))];
  const samples = [...(await Promise.all(photos)), videoBytes({ inside })];
  const damage = fc.array(fc.tuple(fc.nat(1500), fc.constantFrom(0, 1, 8, 127, 255)));
  const property = fc.asyncProperty(
    fc.constantFrom(...samples),
    damage,
    fc.nat(3000),
    async (sample, changes, length) => {
      const bytes = Buffer.from(sample.subarray(0, length));
      for (const [at, byte] of changes) bytes[at] = byte;
      const outcome = await readBytes(bytes).then(
        ({ kind }) => kind,
        ({ message }) => message,
      );
      expect(outcome).toMatch(/^(photo|video|The file .*\.)$/);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
