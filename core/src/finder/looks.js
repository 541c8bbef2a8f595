const GRID = 8;
// Measured in shades of grey, out of 255.
const NOISE = 6;
const MAX_EXPOSURE_SHIFT = 64;
// Two unrelated pictures differ by about 1.4 times their contrast.
const MAX_SHARE_OF_CONTRAST = 0.6;

/** The mean squared Laplacian, which blur and shake lower. */
function scoreSharpness({ pixels, width, height }) {
  let sum = 0;
  for (let y = 1; y < height - 1; y += 1) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at += 1) {
      const around = pixels[at - 1] + pixels[at + 1] + pixels[at - width] + pixels[at + width];
      sum += (around - 4 * pixels[at]) ** 2;
    }
  }
  return sum / (width * height);
}

/** The mean shade of each cell of a grid, so coarse that blur and a small movement leave it alone. */
function shadeCells({ pixels, width, height }) {
  return Array.from({ length: GRID * GRID }, (_, cell) => {
    const span = (at, size) => [
      Math.floor((at * size) / GRID),
      Math.ceil(((at + 1) * size) / GRID),
    ];
    const [left, right] = span(cell % GRID, width);
    const [top, bottom] = span(Math.floor(cell / GRID), height);
    let sum = 0;
    for (let y = top; y < bottom; y += 1) {
      for (let x = left; x < right; x += 1) sum += pixels[y * width + x];
    }
    return sum / ((right - left) * (bottom - top));
  });
}

/**
 * What `preselect` needs to know of a picture. Its `sharpness` is only comparable between pictures
 * of the same scene and size.
 * @param {{ pixels, width, height }} picture One grey value for each pixel, row by row.
 */
export function measureLook(picture) {
  const shades = shadeCells(picture);
  const brightness = shades.reduce((sum, shade) => sum + shade) / shades.length;
  const pattern = shades.map((shade) => shade - brightness);
  return { sharpness: scoreSharpness(picture), brightness, pattern };
}

const spread = (values) => Math.hypot(...values) / Math.sqrt(values.length);

/** Whether two looks are of one scene. */
export function lookAlike(a, b) {
  const contrast = Math.max(spread(a.pattern), spread(b.pattern));
  const difference = spread(a.pattern.map((shade, at) => shade - b.pattern[at]));
  return (
    Math.abs(a.brightness - b.brightness) <= MAX_EXPOSURE_SHIFT &&
    difference <= Math.max(NOISE, MAX_SHARE_OF_CONTRAST * contrast)
  );
}
