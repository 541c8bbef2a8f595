import range from 'lodash/range';
import { boxAround, circle, ragged, rect, rows, SHEET, splitIntoCells } from '../outlines';
import {
  blend,
  card,
  credit,
  fact,
  fill,
  paper,
  SPACED,
  stroke,
  tilted,
  title,
  words,
} from '../parts/basics';
import { figures, table } from '../parts/lists';
import { map, styled } from '../parts/map';
import { collage, instant, photo } from '../parts/photos';

export const photoCollage = {
  name: 'Collage',
  photoCount: 12,
  parts: [
    paper('#ffffff'),
    collage([24, 24, 552, 610], 8),
    map([446, 646, 130, 130], styled('Classic'), { margins: 18, weight: 2, names: false }),
    title([24, 648, 406, 78], { font: 'serif', size: 52, color: '#1c1a1a', align: 0 }),
    fact('dates', [26, 732, 404, 18], { ...SPACED, color: '#912338', align: 0 }),
    fact('summary', [26, 755, 404, 18], { size: 13, color: '#555555', align: 0 }),
    credit('#555555'),
  ],
};

const NOTE = [204, 50, 194, 140];
const TACKS = [
  [100, 32],
  [500, 34],
  [300, 56],
  [142, 574],
  [458, 570],
];

export const instants = {
  name: 'Pinboard',
  photoCount: 4,
  parts: [
    map(SHEET, styled('Terrain'), { margins: [270, 80, 280] }),
    instant(0, [22, 24, 172, 200], -6),
    instant(1, [408, 26, 172, 200], 5),
    tilted(
      -1,
      NOTE,
      card(NOTE, '#fff3b8'),
      title([216, 62, 170, 92], { font: 'script', size: 50, maxLines: 5, color: '#33302c' }),
      fact('dates', [212, 156, 178, 24], { font: 'script', size: 19, color: '#b03a12' }),
    ),
    instant(2, [40, 566, 190, 208], 4),
    instant(3, [372, 562, 190, 208], -5),
    fill(TACKS.map(([x, y]) => circle(x, y, 6)).join(''), '#d1400f'),
    card([248, 590, 106, 170], '#fffdf8', 2),
    figures([256, 596, 90, 158], {
      columns: 1,
      font: 'narrow',
      size: 17,
      labelSize: 7,
      color: '#33302c',
    }),
    credit('#23331f'),
  ],
};

const SPROCKETS = range(6, 800, 22).flatMap((y) => [42, 246].map((x) => rect([x, y, 12, 13], 2.5)));

export const filmStrip = {
  name: 'Film strip',
  photoCount: 5,
  parts: [
    paper('#efe7da'),
    fill(rect([34, 0, 232, 800]), '#181412'),
    fill(SPROCKETS.join(''), '#efe7da'),
    splitIntoCells([62, 14, 176, 772], 1, 5, 10).map((box, index) =>
      photo(index, box, rect(box, 4)),
    ),
    fact('dates', [294, 44, 276, 18], { ...SPACED, font: 'mono', color: '#b4501e', align: 0 }),
    title([292, 68, 278, 170], {
      font: 'narrow',
      size: 76,
      maxLines: 5,
      isUpperCase: true,
      color: '#181412',
      align: 0,
      valign: 0,
    }),
    map([294, 256, 276, 350], styled('Parchment', { route: '#b4501e' }), {
      margins: 48,
      weight: 3,
      hasTowns: false,
    }),
    figures([294, 626, 276, 136], {
      columns: 2,
      font: 'narrow',
      size: 36,
      color: '#181412',
      labelColor: '#6b5f52',
      align: 0,
    }),
    credit('#6b5f52', [294, 780, 276, 10]),
  ],
};

const COVER = { color: '#ffffff', align: 0 };
const shade = (...opacities) => opacities.map((opacity) => ['#000000', opacity]);

export const magazine = {
  name: 'Magazine',
  photoCount: 1,
  parts: [
    photo(0, SHEET),
    blend(rect([0, 0, 600, 300]), shade(0.62, 0.35, 0)),
    blend(rect([0, 440, 600, 360]), shade(0, 0.55, 0.8)),
    stroke(rect([9, 9, 582, 782]), '#ffffff', 18, { join: 'miter' }),
    words('The travel issue', [42, 36, 250, 18], { ...SPACED, ...COVER, size: 11 }),
    fact('dates', [300, 36, 258, 18], { ...SPACED, ...COVER, size: 11, align: 1 }),
    title([40, 56, 520, 160], {
      font: 'serif',
      size: 124,
      isUpperCase: true,
      color: '#ffffff',
      valign: 0,
    }),
    fact('countries', [42, 564, 330, 32], {
      ...SPACED,
      ...COVER,
      size: 13,
      maxLines: 2,
      valign: 1,
      color: '#ffd75e',
    }),
    fact('highlights', [42, 600, 330, 116], {
      ...COVER,
      font: 'serif',
      size: 36,
      maxLines: 4,
      valign: 0,
    }),
    fact('summary', [42, 732, 330, 22], { ...COVER, font: 'strong', size: 14 }),
    map([398, 596, 160, 160], styled('Classic'), {
      outline: circle(478, 676, 80),
      margins: 32,
      weight: 2.2,
      names: false,
    }),
    stroke(circle(478, 676, 80), '#ffffff', 4),
    credit('#555555'),
  ],
};

function tape(x, y, degrees) {
  const strip = boxAround(x, y, 84, 24);
  return tilted(degrees, strip, fill(rect(strip), '#e9b8a0', 0.8));
}

const INK = { font: 'script', color: '#27355c', align: 0 };

export const journal = {
  name: 'Journal',
  photoCount: 2,
  parts: [
    paper('#faf5e8'),
    stroke(rows([0, 132, 600, 660], 32), '#b9cde0', 0.8),
    stroke('M66 0v800', '#e39a9a'),
    fill(
      range(40, 800, 60)
        .map((y) => circle(28, y, 8))
        .join(''),
      '#4a4038',
    ),
    title([84, 26, 484, 78], { ...INK, size: 68 }),
    fact('dates', [86, 104, 480, 30], { ...INK, size: 25, color: '#b5402f' }),
    tilted(
      -2,
      [84, 158, 476, 320],
      fill(ragged([82, 157, 482, 326], 3, 3), '#e3dac5'),
      map([78, 152, 488, 332], styled('Classic'), {
        outline: ragged([86, 160, 472, 316], 3),
        margins: 60,
        isDashed: true,
        names: { font: 'script', size: 21 },
      }),
    ),
    [tape(108, 172, -38), tape(538, 460, -38)],
    table([84, 521, 226, 192], {
      ...INK,
      rows: 6,
      size: 23,
      fields: { date: { width: 0.33, size: 19, color: '#b5402f' }, name: { width: 0.69 } },
    }),
    instant(0, [316, 510, 132, 164], -4),
    instant(1, [450, 562, 132, 164], 5),
    tape(376, 510, -8),
    fact('summary', [84, 744, 480, 30], { ...INK, size: 25 }),
    credit('#6f6561'),
  ],
};
