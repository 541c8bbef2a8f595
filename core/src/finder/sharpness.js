/**
 * How sharp a picture is, as its mean squared Laplacian: blur and shake lower it. Scores are only
 * comparable between pictures of the same scene and size.
 * @param {{ pixels, width, height }} picture One grey value for each pixel, row by row.
 */
export function scoreSharpness({ pixels, width, height }) {
  let sum = 0;
  for (let y = 1; y < height - 1; y += 1) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at += 1) {
      const around = pixels[at - 1] + pixels[at + 1] + pixels[at - width] + pixels[at + width];
      sum += (around - 4 * pixels[at]) ** 2;
    }
  }
  return sum / (width * height);
}
