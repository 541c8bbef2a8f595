import clamp from 'lodash/clamp.js';
import round from 'lodash/round.js';
import sharp from 'sharp';
import phash from 'sharp-phash';
import { measureLook } from '#core/finder';

// Sharpness depends on size, so all pictures are measured at one.
const SIDE = 256;
/** Below this spread of brightness a picture is blank, and its fingerprint only noise. */
const LEAST_CONTRAST = 20;
const SHARPNESS = { blurred: 10, crisp: 2000 };
const BRIGHTNESS = { black: 10, dim: 80, bright: 190, white: 250 };

const findShare = (value, from, to) => clamp((value - from) / (to - from), 0, 1);

function rateQuality(sharpness, brightness) {
  const { black, dim, bright, white } = BRIGHTNESS;
  const light = findShare(brightness, black, dim) * findShare(brightness, white, bright);
  const focus = findShare(...[sharpness, SHARPNESS.blurred, SHARPNESS.crisp].map(Math.log));
  return round(light * focus, 2);
}

const toHex = (bits) => BigInt(`0b${bits}`).toString(16).padStart(16, '0');

/** A picture's `{ fingerprint, quality }`, as a trip's `looks` hold them. */
export async function measurePicture(bytes) {
  const small = sharp(bytes).resize(SIDE, SIDE, { fit: 'inside' }).greyscale().raw();
  const { data: pixels, info } = await small.toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const { sharpness, brightness, pattern } = measureLook({ pixels, width, height });
  const contrast = Math.max(...pattern) - Math.min(...pattern);
  const raw = { width, height, channels: 1 };
  return {
    fingerprint: contrast >= LEAST_CONTRAST ? toHex(await phash(pixels, { raw })) : null,
    quality: rateQuality(sharpness, brightness),
  };
}
