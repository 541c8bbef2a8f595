import pLimit from 'p-limit';
import sharp from 'sharp';
import { PICTURE_SIDES } from '#core/sync';
import { HttpError } from '../errors.js';

const MAX_PIXELS = 100_000_000;
// sharp reads many more formats, some of which, like SVG, are documents.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
// sharp shares Node's four threads with files and compression, which must not wait behind it.
const inTurn = pLimit(2);

function refuseUnreadable() {
  throw new HttpError(415, 'not_an_image', 'Send a whole JPEG, PNG or WebP image.');
}

/** The longer side of a picture, by its header. */
async function checkHeader(bytes) {
  if (!Buffer.isBuffer(bytes) || !SIGNATURES.test(bytes.toString('hex', 0, 12))) refuseUnreadable();
  const header = sharp(bytes, { limitInputPixels: false }).metadata();
  const { width, height } = await header.catch(refuseUnreadable);
  if (width * height > MAX_PIXELS) {
    throw new HttpError(413, 'too_large', 'A picture can have up to 100 megapixels.');
  }
  return Math.max(width, height);
}

/** Upright and in sRGB. sharp writes no metadata unless it is asked to. */
const jpegWithin = (bytes, side) =>
  sharp(bytes, { autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseUnreadable);

/** `{ full, thumb }`, both encoded afresh, so that nothing but the pixels of an upload is stored. */
export async function picturesFrom(bytes) {
  const side = await checkHeader(bytes);
  return inTurn(async () => {
    const full = await jpegWithin(bytes, PICTURE_SIDES.full);
    const thumb = side > PICTURE_SIDES.thumb ? await jpegWithin(full, PICTURE_SIDES.thumb) : full;
    return { full, thumb };
  });
}
