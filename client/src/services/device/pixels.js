/** The longer side of each size of picture, in pixels. */
export const SIDES = { thumb: 384, full: 2048 };
export const JPEG_QUALITY = 0.85;

/** The size at which a picture fits a square. A small one is never enlarged. */
export function fitWithin({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** RGBA pixels as one byte of brightness each. */
export function toGrey({ data, width, height }) {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    const red = index * 4;
    pixels[index] = (77 * data[red] + 150 * data[red + 1] + 29 * data[red + 2]) >> 8;
  }
  return { pixels, width, height };
}
