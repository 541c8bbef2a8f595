// Draws the app's icons into client/assets/icons. Run it with `node scripts/data/icons.js`.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../setup/run.js';

const FOLDER = path.join(ROOT, 'client/assets/icons');
const { expo } = JSON.parse(await fs.readFile(path.join(ROOT, 'client/app.json'), 'utf8'));
const GROUND_COLOR = expo.android.adaptiveIcon.backgroundColor;

const circle = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

// On a square of 100, a road winds from a ring to a pin. Holes are cut, so any ground shows through.
const MARK = `
  <path d="M33 76H67a9 9 0 0 0 0-18H37a9 9 0 0 1 0-18h11" fill="none" stroke="white"
    stroke-width="5.5" stroke-linecap="round" />
  <path d="${circle(26, 76, 9)}${circle(26, 76, 4)}" fill="white" fill-rule="evenodd" />
  <path d="M65 48c-7-7.5-13-13.5-13-21a13 13 0 0 1 26 0c0 7.5-6 13.5-13 21z${circle(65, 27, 5)}"
    fill="white" fill-rule="evenodd" />`;

const ground = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="${GROUND_COLOR}" />`;

// Android masks the adaptive icon and the splash to a circle two thirds as wide as the picture.
const ICONS = {
  icon: { side: 1024, scale: 0.86, behind: ground(0), isOpaque: true },
  adaptive: { side: 1024, scale: 0.62 },
  splash: { side: 1024, scale: 0.9 },
  favicon: { side: 96, scale: 1, behind: ground(22) },
};

await fs.mkdir(FOLDER, { recursive: true });
for (const [name, { side, scale, behind = '', isOpaque }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">
    ${behind}<g transform="translate(50 50) scale(${scale}) translate(-47.5 -49.5)">${MARK}</g></svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (isOpaque ? picture.removeAlpha() : picture).toFile(path.join(FOLDER, `${name}.png`));
}
