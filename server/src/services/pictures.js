import pLimit from 'p-limit';
import sharp from 'sharp';
import { PICTURE_SIDES } from '#core/sync';
import { HttpError } from '../errors.js';

// A baseline JPEG is shrunk as it is read. The other kinds may be held whole, at up to 8 bytes a pixel.
const MAX_MEGAPIXELS = { baseline: 100, other: 25 };
const MAX_SIDE = 32_768;
const AVATAR_SIDE = 256;
// sharp reads many more formats, some of which, like SVG, are documents.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
// The name "sRGB", with its length, in the colour profile that Chromium gives every JPEG.
const SRGB_NAME = Buffer.from('000000080000001c0073005200470042', 'hex');
// sharp shares Node's four threads with files and compression, which must not wait behind it.
const inTurn = pLimit(2);
const oneAtATime = pLimit(1);

function refuseUnreadable() {
  throw new HttpError(415, 'not_an_image', 'Send a whole JPEG, PNG or WebP image.');
}

/** By a picture's header, its longer `side` and whether its profile `isSrgb`. */
async function checkHeader(bytes) {
  if (!Buffer.isBuffer(bytes) || !SIGNATURES.test(bytes.toString('hex', 0, 12))) refuseUnreadable();
  const header = sharp(bytes, { limitInputPixels: false }).metadata();
  const { width, height, format, isProgressive, icc } = await header.catch(refuseUnreadable);
  const { baseline, other } = MAX_MEGAPIXELS;
  const megapixels = format === 'jpeg' && !isProgressive ? baseline : other;
  const side = Math.max(width, height);
  if (width * height > megapixels * 1e6 || side > MAX_SIDE) {
    const limits = `${baseline} megapixels as a baseline JPEG, ${other} otherwise`;
    const message = `A picture can have up to ${limits}, and ${MAX_SIDE} pixels a side.`;
    throw new HttpError(413, 'too_large', message);
  }
  return { side, isSrgb: Boolean(icc?.includes(SRGB_NAME)) };
}

/** Runs `work(header)` in its turn. Pictures larger than the app sends go one at a time. */
async function withPicture(bytes, work) {
  // The cache would keep whole decoded pictures. Any library that loads sharp turns it on again.
  sharp.cache(false);
  const header = await checkHeader(bytes);
  return header.side > PICTURE_SIDES.full ? oneAtATime(inTurn, work, header) : inTurn(work, header);
}

/** Upright, opaque and in sRGB. sharp writes no metadata unless it is asked to. */
const encode = (
  bytes,
  side,
  { fitting = { fit: 'inside', withoutEnlargement: true }, isSrgb = false } = {},
) =>
  // Converting from sRGB to sRGB would take as long as all the rest.
  sharp(bytes, { autoOrient: true, ignoreIcc: isSrgb })
    .resize(side, side, fitting)
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseUnreadable);

/** `{ full, thumb }`, both encoded afresh, so that nothing but the pixels of an upload is stored. */
export const encodeUpload = (bytes) =>
  withPicture(bytes, async ({ side, isSrgb }) => {
    const full = await encode(bytes, PICTURE_SIDES.full, { isSrgb });
    const thumb = side > PICTURE_SIDES.thumb ? await encode(full, PICTURE_SIDES.thumb) : full;
    return { full, thumb };
  });

/** A small square. An avatar is a field of a request, so a bad one makes that a bad request. */
export const encodeAvatar = (bytes) =>
  withPicture(bytes, () => encode(bytes, AVATAR_SIDE, { fitting: { fit: 'cover' } })).catch(
    (error) => {
      throw error instanceof HttpError ? new HttpError(400, 'not_an_image', error.message) : error;
    },
  );
