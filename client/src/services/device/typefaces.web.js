import { fromByteArray } from 'base64-js';
import { readAsset } from './assets';

const loaded = new Map();

async function load({ family, file }) {
  if (loaded.has(family)) return;
  const bytes = await readAsset(file).catch((cause) => {
    throw new Error('Its typefaces are not on this device yet. Connect and retry.', { cause });
  });
  if (loaded.has(family)) return;
  loaded.set(family, bytes);
  document.fonts.add(new FontFace(family, bytes));
}

/** Makes `{ family, file }` typefaces ready to draw with, from now on also offline. */
export const loadTypefaces = (typefaces) => Promise.all(typefaces.map(load));

/** CSS that embeds the loaded typefaces used in `markup`, since an SVG image cannot fetch. */
export const fontFacesFor = (markup) =>
  [...loaded]
    .filter(([family]) => markup.includes(family))
    .map(
      ([family, bytes]) =>
        `@font-face{font-family:${family};src:url(data:font/ttf;base64,${fromByteArray(bytes)})}`,
    )
    .join('');
