import { circle, rect, SHEET, spokes } from '../outlines';
import {
  blend,
  card,
  credit,
  fact,
  group,
  paper,
  SPACED,
  stroke,
  title,
  words,
} from '../parts/basics';
import { figures } from '../parts/lists';
import { map, styled } from '../parts/map';
import { compass } from '../parts/painting';

export const classic = {
  name: 'Classic',
  parts: [
    paper('#fbf8f1'),
    map([40, 40, 520, 530], styled('Classic')),
    stroke(rect([40, 40, 520, 530]), '#3a3335'),
    title([50, 586, 500, 86], { font: 'serif', size: 54, color: '#2a2426' }),
    fact('dates', [50, 672, 500, 20], { ...SPACED, color: '#912338' }),
    figures([80, 708, 440, 52], {
      font: 'strong',
      size: 21,
      color: '#2a2426',
      labelColor: '#6f6561',
    }),
    credit('#6f6561'),
  ],
};

export const blackAndWhite = {
  name: 'B/W print',
  parts: [
    paper('#ffffff'),
    map(
      [36, 36, 528, 600],
      styled('Ink', {
        water: '#1c1c1c',
        route: '#000000',
        pin: '#000000',
        road: '#777777',
        urban: '#dcdcdc',
        relief: null,
      }),
      { isSolid: true, hasTowns: false },
    ),
    stroke(rect([36, 36, 528, 600]) + rect([24, 24, 552, 752]), '#000000', 1.5),
    title([50, 650, 500, 66], {
      font: 'strong',
      size: 40,
      spacing: 0.22,
      isUpperCase: true,
      color: '#000000',
    }),
    fact('position', [50, 720, 500, 18], { ...SPACED, font: 'plain', color: '#000000' }),
    fact('dates', [50, 741, 500, 16], { ...SPACED, font: 'plain', size: 10, color: '#555555' }),
    credit('#555555'),
  ],
};

export const midnight = {
  name: 'Midnight',
  parts: [
    map(SHEET, styled('Midnight'), { margins: [80, 70, 320], glow: true }),
    blend(rect([0, 450, 600, 350]), [
      ['#0a1428', 0],
      ['#0a1428', 0.92],
      ['#0a1428', 1],
    ]),
    fact('dates', [44, 566, 512, 20], { ...SPACED, size: 13, color: '#ffc24b', align: 0 }),
    title([42, 590, 516, 104], { font: 'heavy', size: 68, color: '#ffffff', align: 0 }),
    figures([44, 706, 512, 56], { size: 28, color: '#ffffff', labelColor: '#9dabcb', align: 0 }),
    credit('#9dabcb'),
  ],
};

export const porthole = {
  name: 'Porthole',
  parts: [
    paper('#12343b'),
    fact('countries', [60, 38, 480, 20], { ...SPACED, color: '#e1b382' }),
    map([72, 112, 456, 456], styled('Classic', { water: '#8fbfc4', shallows: '#a5cdcf' }), {
      outline: circle(300, 340, 228),
      margins: 104,
    }),
    stroke(circle(300, 340, 229), '#e1b382', 6),
    stroke(spokes(300, 340, 240, 247, 120) + circle(300, 340, 262), '#e1b382', 0.9),
    stroke(spokes(300, 340, 240, 255, 12), '#e1b382', 2.2),
    title([50, 620, 500, 88], { font: 'serif', size: 56, color: '#fbf3e4' }),
    fact('dates', [50, 712, 500, 20], { ...SPACED, color: '#e1b382' }),
    fact('summary', [50, 738, 500, 20], { color: '#b9cfcf', size: 13 }),
    credit('#b9cfcf'),
  ],
};

export const oldAtlas = {
  name: 'Old atlas',
  parts: [
    paper('#ead9b0'),
    map([38, 38, 524, 724], styled('Parchment'), {
      margins: [205, 70, 150],
      isDashed: true,
      names: { font: 'serif', size: 15 },
    }),
    group(
      { clip: rect([38, 38, 524, 724]) },
      stroke(spokes(112, 698, 46, 900, 32), '#7a6240', 0.5, { opacity: 0.35 }),
    ),
    blend(
      rect(SHEET),
      [
        ['#6b4a1e', 0],
        ['#6b4a1e', 0.02],
        ['#6b4a1e', 0.18],
      ],
      'out',
    ),
    stroke(rect([34, 34, 532, 732]), '#432e16', 8, { dash: [31.6, 31.6], cap: 'butt' }),
    stroke(
      rect([30, 30, 540, 740]) + rect([38, 38, 524, 724]) + rect([22, 22, 556, 756]),
      '#432e16',
    ),
    compass(112, 698, 46, { ink: '#432e16', light: '#f8efd9' }),
    card([110, 62, 380, 126], '#f6ebcd', 14),
    stroke(rect([110, 62, 380, 126], 14) + rect([116, 68, 368, 114], 9), '#432e16'),
    words('A map of the journey', [130, 76, 340, 14], {
      ...SPACED,
      font: 'serif',
      size: 10,
      color: '#a5281b',
    }),
    title([130, 92, 340, 62], { font: 'serif', size: 42, color: '#432e16' }),
    fact('dates', [130, 156, 340, 18], { font: 'serif', size: 13, color: '#6b5230' }),
    credit('#432e16'),
  ],
};
