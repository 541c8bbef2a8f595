// Follows ImageManipulatorModule in Swift and Kotlin: loading starts at once, and fails at render.
import { randomUUID } from 'node:crypto';
import { encode } from 'jpeg-js';
import { writeFile } from './expo-file-system/disk';
import { library } from './expo-media-library/library';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function jpegOf({ width, height, greyAt = () => 128 }) {
  const data = Buffer.alloc(width * height * 4);
  for (let at = 0; at < width * height; at += 1) {
    data.fill(greyAt(at % width, Math.floor(at / width)), at * 4, at * 4 + 4);
  }
  return encode({ width, height, data }, 90).data;
}

const imageRef = (picture) => ({
  ...picture,
  release: jest.fn(),
  async saveAsync({ base64 } = {}) {
    const path = `/app/cache/ImageManipulator/${randomUUID()}.jpg`;
    const jpeg = jpegOf(picture);
    writeFile(path, jpeg);
    return {
      uri: `file://${path}`,
      width: picture.width,
      height: picture.height,
      base64: base64 ? Buffer.from(jpeg).toString('base64') : null,
    };
  },
});

/** Given a width alone, the height keeps the picture's proportions. */
const sizeOf = ({ width, height }, size) =>
  size && { height: Math.round((height * size.width) / width), ...size };

export const ImageManipulator = {
  manipulate(source) {
    let size;
    return {
      release: jest.fn(),
      resize(wanted) {
        size = wanted;
        return this;
      },
      async renderAsync() {
        const picture = typeof source === 'string' ? library.pictureAt(source) : source;
        return imageRef({ ...picture, ...sizeOf(picture, size) });
      },
    };
  },
};
