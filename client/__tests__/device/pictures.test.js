import { act } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import decodeJpeg from 'jpeg-js/lib/decoder';
import { Platform } from 'react-native';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { library } from '../../__mocks__/expo-media-library/library';
import * as pictures from '../../src/services/device/pictures';
import { renderInApp } from '../support/render';

jest.mock('jpeg-js/lib/decoder', () => jest.fn(jest.requireActual('jpeg-js/lib/decoder')));

/** Lets the app render, and time pass, until a picture has come or failed. */
const waitingFor =
  (ask) =>
  async (...args) => {
    let isOver = false;
    let asked;
    act(() => void (asked = ask(...args)));
    asked.then(
      () => (isOver = true),
      () => (isOver = true),
    );
    while (!isOver) await act(() => jest.advanceTimersByTimeAsync(250));
    return asked;
  };
const pictureJpeg = waitingFor(pictures.pictureJpeg);
const pictureGrey = waitingFor(pictures.pictureGrey);

beforeEach(() => {
  disk.reset();
  library.reset();
  jest.useFakeTimers();
  renderInApp(null);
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

test('brightness is decoded a strip at a time, so that the screen goes on answering', async () => {
  const id = library.add({ width: 512, height: 300, greyAt: (_, y) => (y < 200 ? 0 : 255) });
  decodeJpeg.mockClear();
  const { pixels, height } = await pictureGrey(id, 512);
  expect([height, pixels[512 * 199], pixels[512 * 200], pixels.at(-1)]).toEqual([300, 0, 255, 255]);
  const decoded = decodeJpeg.mock.results.map(({ value }) => value.width * value.height);
  expect(Math.max(...decoded)).toBeLessThanOrEqual(512 * 32);
});

test('a small picture is drawn once, until the library changes', async () => {
  const id = library.add();
  await pictureJpeg(id, 100);
  const manipulate = jest.spyOn(ImageManipulator, 'manipulate');
  await pictureJpeg(id, 100);
  expect(manipulate).not.toHaveBeenCalled();
  library.remove(id);
  expect(await pictureJpeg(id, 100)).toBeNull();
});

test.each([100, 2048])('at %i pixels, one that never arrives holds up no other', async (side) => {
  const [lost, next] = [{ neverArrives: true }, { width: 40, height: 30 }].map((fields) =>
    library.add(fields),
  );
  const onFailure = jest.fn();
  act(() => void pictures.pictureJpeg(lost, side).catch(onFailure));
  let arrived;
  act(() => void pictures.pictureJpeg(next, side).then((jpeg) => (arrived = jpeg)));
  for (let second = 0; second < 10; second += 1)
    await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(decode(arrived).width).toBe(40);

  await act(() => jest.advanceTimersByTimeAsync(180_000));
  expect(onFailure.mock.calls[0][0].message).toMatch('did not arrive');
});

if (Platform.OS === 'ios') {
  test("a thumbnail is the system's own, with no margin around it", async () => {
    const { width, data } = decode(await pictureJpeg(library.add({ greyAt: () => 0 }), 384));
    expect([width, library.wholeDecodes]).toEqual([384, 0]);
    expect(data.some((value, at) => at % 4 < 3 && value > 2)).toBe(false);
  });

  test.each([100, 2048])('a 10-bit HDR photo becomes a JPEG of %i pixels', async (side) => {
    const id = library.add({ isHdr: true, width: 4096, height: 256 });
    expect(decode(await pictureJpeg(id, side)).width).toBe(side);
    expect(disk.files.size).toBe(0);
  });

  test('a photo in iCloud is not taken for deleted while offline', async () => {
    library.isOffline = true;
    await expect(pictureJpeg(library.add({ isInCloud: true }), 100)).rejects.toThrow('found');
  });
}
