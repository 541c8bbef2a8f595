import { decode } from 'jpeg-js';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { library } from '../../__mocks__/expo-media-library/library';
import { pickAvatar } from '../../src/services/device/avatarPicker';

beforeEach(() => {
  disk.reset();
  library.reset();
});

test('an avatar is a small picture, and needs no access to the library', async () => {
  Object.assign(library, { access: 'none', choice: library.add({ width: 3000, height: 3000 }) });
  const { base64 } = await pickAvatar();
  const { width, height } = decode(Buffer.from(base64, 'base64'));
  expect(width).toBeLessThanOrEqual(512);
  expect(height).toBe(width);
});

test('closing the picker gives no avatar', async () => {
  expect(await pickAvatar()).toBeNull();
});
