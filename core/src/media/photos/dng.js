// A DNG is a TIFF: directories of tags, one for each picture in it. They are the sensor's data, and
// previews for programs that cannot develop that.
import maxBy from 'lodash/maxBy.js';
import { latin1 } from '../bytes.js';
import { openTiff, readDirectory, readExifTags } from './tiff.js';

const PICTURE_TAGS = {
  0x0100: 'width',
  0x0101: 'height',
  0x0103: 'compression',
  0x0106: 'colors',
  0x0111: 'stripStart',
  0x0117: 'stripBytes',
  0x0201: 'jpegStart',
  0x0202: 'jpegBytes',
};
const [SUB_PICTURES, XMP] = [0x014a, 0x02bc];
const MOST_PICTURES = 8;
const JPEG_COMPRESSIONS = ['6', '7'];
// RGB and YCbCr. The sensor's data is a JPEG too, but not one that can be shown.
const PREVIEW_COLORS = ['2', '6'];

export const isTiff = (bytes) => /^(II\*\0|MM\0\*)/.test(latin1(bytes.subarray(0, 4)));

function findPreview(pictures) {
  const isJpeg = ({ compression, colors = '6' }) =>
    JPEG_COMPRESSIONS.includes(compression) && PREVIEW_COLORS.includes(colors);
  const previews = pictures.filter(isJpeg).map((picture) => ({
    start: Number(picture.jpegStart ?? picture.stripStart),
    length: Number(picture.jpegBytes ?? picture.stripBytes),
  }));
  return maxBy(previews, 'length') ?? null;
}

/** A DNG's tags and size, as `loadTags` gives them, and where its largest JPEG `preview` lies. */
export function dngTags(bytes) {
  const tiff = openTiff(bytes);
  if (!tiff) return { isComplete: false };
  const { tags: first, spans } = readDirectory(tiff, 4, PICTURE_TAGS);
  const { start = 0, count = 0 } = spans[SUB_PICTURES] ?? {};
  const others = Array.from(
    { length: Math.min(count, MOST_PICTURES) },
    (_, at) => readDirectory(tiff, start + 4 * at, PICTURE_TAGS).tags,
  );
  const pictures = [first, ...others];
  const largest = maxBy(pictures, ({ width, height }) => width * height);
  const exif = readExifTags(tiff);
  const xmp = spans[XMP] ?? { start: 0, count: 0 };
  const metadataEnd = Math.max(tiff.reach, xmp.start + xmp.count);
  return {
    isComplete: metadataEnd <= bytes.length,
    metadataEnd,
    exif,
    xmpPacket: latin1(bytes.subarray(xmp.start, xmp.start + xmp.count)),
    width: Number(largest?.width),
    height: Number(largest?.height),
    preview: findPreview(pictures),
  };
}
