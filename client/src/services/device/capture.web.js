import { fontFacesFor } from './typefaces.web';

export const MOST_PICTURE_PIXELS = Infinity;

/** The width to lay a view out at, for a capture of at least `pixels`. */
export const layoutWidthFor = (pixels) => pixels;

async function loadImage(svg) {
  const markup = new XMLSerializer().serializeToString(svg);
  const whole = markup.replace(/<\/svg>$/, () => `<style>${fontFacesFor(markup)}</style></svg>`);
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([whole], { type: 'image/svg+xml' }));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return image;
}

/** Resolves to `{ uri, release }` for a PNG of the SVG in a view. */
export async function capturePng(view) {
  const image = await loadImage(view.querySelector('svg'));
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d', { alpha: false, willReadFrequently: true }).drawImage(image, 0, 0);
  const uri = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/png' }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
