import { decode } from 'jpeg-js';
import { Platform } from 'react-native';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { library } from '../../__mocks__/expo-media-library/library';
import { pictureGrey, pictureJpeg } from '../../src/services/device/pictures';

beforeEach(() => {
  disk.reset();
  library.reset();
});

test.each([
  ['a wide photo', { width: 4032, height: 3024 }, [100, 75]],
  ['a tall video', { mediaType: 'video', width: 1080, height: 1920 }, [56, 100]],
  ['an animation', { filename: 'wave.gif', width: 200, height: 200 }, [100, 100]],
  ['a small photo', { width: 40, height: 30 }, [40, 30]],
])('%s becomes a JPEG that fits, and leaves no file', async (_, fields, size) => {
  const { width, height } = decode(await pictureJpeg(library.add(fields), 100));
  expect([width, height]).toEqual(size);
  expect(disk.files.size).toBe(0);
});

test('brightness comes as one byte a pixel', async () => {
  const id = library.add({ width: 160, height: 80, greyAt: (x) => (x < 8 ? 0 : 255) });
  const { pixels, width, height } = await pictureGrey(id, 16);
  expect([width, height, pixels.length]).toEqual([16, 8, 128]);
  expect([pixels[0], pixels[15]]).toEqual([0, 255]);
});

test('a deleted asset has no picture', async () => {
  const id = library.add();
  library.remove(id);
  expect([await pictureJpeg(id, 100), await pictureGrey(id, 16)]).toEqual([null, null]);
});

test('an asset is not taken for deleted once access is withdrawn', async () => {
  const id = library.add();
  library.access = 'none';
  await expect(pictureJpeg(id, 100)).rejects.toThrow('permissions');
});

if (Platform.OS === 'ios') {
  test('a photo in iCloud is not taken for deleted while offline', async () => {
    library.isOffline = true;
    await expect(pictureJpeg(library.add({ isInCloud: true }), 100)).rejects.toThrow('found');
  });
}
