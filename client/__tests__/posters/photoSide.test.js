import { Platform } from 'react-native';
import { QUALITIES } from '../../src/drawing/posters/prepare';
import { choosePhotoSide } from '../../src/services/posters';

const { pixels } = QUALITIES.print;

test('a lone photo is printed at full size', () => {
  expect(choosePhotoSide(1, pixels)).toBe(pixels);
});

if (Platform.OS === 'android') {
  // Fresco's cache is a quarter of the app's heap, and an SVG draws only the pictures that are in it.
  const CACHE_BYTES = (192 * 2 ** 20) / 4;

  test.each([2, 4, 5, 9, 12])('%i square photos fit in the image cache at once', (count) => {
    expect(4 * count * choosePhotoSide(count, pixels) ** 2).toBeLessThan(CACHE_BYTES);
  });
}
