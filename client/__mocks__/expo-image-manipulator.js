// Follows ImageManipulatorModule in Swift and Kotlin: loading starts at once, and fails at render.
import { randomUUID } from 'node:crypto';
import { encode } from 'jpeg-js';
import { Platform } from 'react-native';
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
  async saveAsync({ base64, format } = {}) {
    const path = `/app/cache/ImageManipulator/${randomUUID()}.${format === SaveFormat.PNG ? 'png' : 'jpg'}`;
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
const resize = (size) => (picture) => {
  const { width, height = Math.round((picture.height * width) / picture.width) } = size;
  const greyAt = (x, y) =>
    picture.greyAt((x * picture.width) / width, (y * picture.height) / height);
  return { width, height, greyAt };
};

const crop =
  ({ originX, originY, width, height }) =>
  (picture) => {
    if (originX + width > picture.width || originY + height > picture.height) {
      throw new Error('Invalid crop options');
    }
    return { width, height, greyAt: (x, y) => picture.greyAt(x + originX, y + originY) };
  };

/** iOS decodes an asset whole, and then redraws it in its own depth, which fails for 10 bits. */
async function load(source) {
  const picture = typeof source === 'string' ? await library.pictureAt(source) : source;
  if (Platform.OS !== 'ios') return picture;
  if (source.startsWith?.('ph://')) library.wholeDecodes += 1;
  if (picture.isHdr) throw new Error('Image context has been lost');
  return picture;
}

export const ImageManipulator = {
  manipulate(source) {
    const steps = [];
    let loading;
    const context = {
      release: jest.fn(),
      resize: (size) => steps.push(resize(size)) && context,
      crop: (box) => steps.push(crop(box)) && context,
      async renderAsync() {
        loading ??= load(source);
        return imageRef(steps.reduce((picture, step) => step(picture), await loading));
      },
    };
    return context;
  },
};
