import { getAssetInfoAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import {
  appleKeys,
  photoBytes,
  readBytes,
  SYDNEY_EXIF,
  videoBytes,
} from '../../../test-support/mediaFiles';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { library } from '../../__mocks__/expo-media-library/library';
import { listAssets, readAssets, requestAccess } from '../../src/services/device/library';

const isIos = Platform.OS === 'ios';
const SAVED_AT = Date.UTC(2025, 0, 2, 3, 4, 5);
const SYDNEY = { latitude: -33.86, longitude: 151.21 };
const CLOCK = { DateTimeOriginal: '2024:05:06 07:08:09' };

async function readAll(options) {
  const { assets } = await listAssets();
  return readAssets(assets, options);
}

async function readOne(fields) {
  library.add(fields);
  const { readings, skipped } = await readAll();
  expect(skipped).toEqual([]);
  return readings[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  disk.reset();
  library.reset();
});

describe('access', () => {
  test.each(['all', 'limited', 'none'])('the answer %s is passed on', async (answer) => {
    Object.assign(library, { access: 'undetermined', answer });
    expect(await requestAccess()).toBe(answer);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo', 'video']);
  });

  test('limited access is not asked about again', async () => {
    library.access = 'limited';
    expect(await requestAccess()).toBe('limited');
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('listing', () => {
  test('pages hold photos and videos, newest first and undated last', async () => {
    library.add({ filename: 'undated.jpg' });
    library.add({ filename: 'new.mp4', mediaType: 'video', creationTime: 3000, duration: 4 });
    library.add({ filename: 'old.jpg', creationTime: 1000 });

    const first = await listAssets({ limit: 2 });
    const second = await listAssets({ limit: 2, after: first.next });
    expect([first.total, second.next]).toEqual([3, null]);
    expect([...first.assets, ...second.assets]).toMatchObject([
      { name: 'new.mp4', kind: 'video', createdAt: 3000, durationSec: 4 },
      { name: 'old.jpg', kind: 'photo', createdAt: 1000 },
      { name: 'undated.jpg', createdAt: null },
    ]);
  });

  test('a range holds both of its ends', async () => {
    [999, 1000, 2000, 2001, undefined].forEach((creationTime) => library.add({ creationTime }));
    const { assets } = await listAssets({ from: 1000, to: 2000 });
    expect(assets.map((asset) => asset.createdAt)).toEqual([2000, 1000]);
  });

  test('a screenshot is known by its subtype or its album', async () => {
    const reading = await readOne({ mediaSubtypes: ['screenshot'], album: 'Screenshots' });
    expect(reading.isScreenshot).toBe(true);
  });
});

describe('readings', () => {
  test('a photo reads as its file does, whatever its name holds', async () => {
    const bytes = await photoBytes({ exif: SYDNEY_EXIF });
    const ofFile = await readBytes(bytes);
    const reading = await readOne({
      filename: 'Café #1 100%.jpg',
      bytes,
      width: 64,
      height: 48,
      creationTime: SAVED_AT,
      location: { latitude: ofFile.lat, longitude: ofFile.lon },
      tags: { ...SYDNEY_EXIF.IFD0, ...SYDNEY_EXIF.IFD2, ...SYDNEY_EXIF.IFD3, GPSAltitude: 45 },
    });

    expect(ofFile).toMatchObject({ utcOffset: '+10:00', altitudeM: 45, camera: 'Apple iPhone 15' });
    expect(reading).toEqual({
      ...ofFile,
      name: 'Café #1 100%.jpg',
      localAssetId: [...library.assets.keys()][0],
    });
  });

  test('a video reads as its file does', async () => {
    const keys = appleKeys({
      creationdate: '2024-05-06T07:08:09+1000',
      'location.ISO6709': '-33.8600+151.2100+045.000/',
    });
    const bytes = videoBytes({ created: '2025-01-01T00:00:00Z', inside: [keys] });
    const reading = await readOne({ mediaType: 'video', bytes, width: 1920, height: 1080 });

    expect(reading).toMatchObject({ localTime: '2024-05-06T07:08:09', lat: -33.86 });
    expect(reading).toMatchObject(await readBytes(bytes));
  });

  test.each([
    ['photo', () => photoBytes()],
    ['video', () => videoBytes()],
  ])('the time at which a %s was saved is no capture time', async (mediaType, makeBytes) => {
    const tags = { DateTime: '2025:01:02 03:04:05' };
    const bytes = await makeBytes();
    const reading = await readOne({ mediaType, bytes, tags, creationTime: SAVED_AT });
    expect(reading).toMatchObject({ kind: mediaType, localTime: null, utcTime: null });
  });

  test("the library's position counts where the file shows none", async () => {
    const reading = await readOne({ bytes: await photoBytes(), location: SYDNEY });
    expect(reading).toMatchObject({ lat: -33.86, lon: 151.21 });
  });

  test('0, 0 is no position', async () => {
    const reading = await readOne({ location: { latitude: 0, longitude: 0 } });
    expect(reading).toMatchObject({ lat: null, lon: null });
  });

  test("a file that only the system can read gives the system's tags", async () => {
    const tags = { ...CLOCK, SubSecTimeOriginal: '25', Make: 'Google', Model: 'Pixel 8' };
    const reading = await readOne({ filename: 'raw.arw', bytes: 'II*\0', tags, location: SYDNEY });
    expect(reading).toMatchObject({
      localTime: '2024-05-06T07:08:09.250',
      camera: 'Google Pixel 8',
      lat: -33.86,
    });
  });

  test("a video whose file is out of reach takes the library's time", async () => {
    const reading = await readOne({ mediaType: 'video', creationTime: SAVED_AT });
    expect(reading).toMatchObject({ localTime: null, utcTime: '2025-01-02T03:04:05Z' });
  });

  test('an asset deleted since it was listed is named, and the rest are read', async () => {
    const gone = library.add({ filename: 'gone.jpg' });
    const kept = library.add();
    const { assets } = await listAssets();
    library.remove(gone);
    const onProgress = jest.fn();

    expect(await readAssets(assets, { onProgress })).toMatchObject({
      readings: [{ localAssetId: kept }],
      skipped: [{ file: 'gone.jpg', reason: 'It is no longer in the photo library.' }],
    });
    expect(onProgress).toHaveBeenLastCalledWith(2, 2);
  });

  test('cancelling stops the reading', async () => {
    for (let count = 0; count < 50; count += 1) library.add();
    const request = new AbortController();
    const reading = readAll({ signal: request.signal, onProgress: () => request.abort() });

    await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
    expect(getAssetInfoAsync.mock.calls.length).toBeLessThan(10);
  });
});

if (isIos) {
  test('a position that the user corrected wins over the file, and favorites count', async () => {
    const tags = { GPSLatitude: 48.85, GPSLatitudeRef: 'N', GPSLongitude: 2.35 };
    const reading = await readOne({ tags, location: SYDNEY, isFavorite: true });
    expect(reading).toMatchObject({ lat: -33.86, lon: 151.21, isFavorite: true });
  });

  test.each([
    [{ location: SYDNEY }, { lat: -33.86, utcTime: '2025-01-02T03:04:05Z' }],
    [{ filename: 'IMG_1.HEIC' }, { lat: null, utcTime: '2025-01-02T03:04:05Z' }],
    [{ filename: 'from-a-chat.JPG' }, { lat: null, utcTime: null }],
  ])('a photo that is only in iCloud, %j, is read without a download', async (fields, expected) => {
    const inCloud = { isInCloud: true, tags: CLOCK, creationTime: SAVED_AT };
    expect(await readOne({ ...inCloud, ...fields })).toMatchObject({
      localTime: null,
      ...expected,
    });
  });

  test('a Live Photo is one photo, and leaves no copy of its clip', async () => {
    const reading = await readOne({ mediaSubtypes: ['livePhoto'], tags: CLOCK });
    expect(reading).toMatchObject({ kind: 'photo', localTime: '2024-05-06T07:08:09' });
    expect(disk.files.size).toBe(0);
  });

  describe.each([
    ['slow motion', { mediaSubtypes: ['highFrameRate'] }],
    ['an edited video', { isComposed: true }],
  ])('%s, about which iOS fails to answer,', (_, fields) => {
    const video = { mediaType: 'video', creationTime: SAVED_AT, ...fields };

    test('has the time and the position of its original', async () => {
      jest.spyOn(console, 'error').mockImplementationOnce(() => {});
      const keys = appleKeys({
        creationdate: '2024-05-06T07:08:09+1000',
        'location.ISO6709': '-33.8600+151.2100+045.000/',
      });
      const reading = await readOne({ ...video, bytes: videoBytes({ inside: [keys] }) });
      expect(reading).toMatchObject({ localTime: '2024-05-06T07:08:09', lat: -33.86 });
    });

    test("has the library's time and position while it is only in iCloud", async () => {
      const reading = await readOne({ ...video, isInCloud: true, location: SYDNEY });
      expect(reading).toMatchObject({ utcTime: '2025-01-02T03:04:05Z', lat: -33.86 });
    });
  });
} else {
  test('a broken file is named with its cause', async () => {
    library.add({ filename: 'cut.jpg', bytes: (await photoBytes()).subarray(0, 30) });
    expect((await readAll()).skipped).toEqual([
      { file: 'cut.jpg', reason: 'The file is cut short.' },
    ]);
  });
}
