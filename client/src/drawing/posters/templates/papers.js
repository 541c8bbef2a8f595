import range from 'lodash/range';
import {
  barcode,
  boxAround,
  circle,
  perforated,
  polygon,
  rect,
  rule,
  SHEET,
  waves,
} from '../outlines';
import {
  blend,
  card,
  credit,
  fact,
  fill,
  label,
  paper,
  shadow,
  SPACED,
  stroke,
  tilted,
  title,
  words,
} from '../parts/basics';
import { figures, rubberStamps, table } from '../parts/lists';
import { map, routeLine, styled } from '../parts/map';

const TILL = { font: 'mono', isUpperCase: true, color: '#2a2a2a' };
const teeth = (y, rise) => range(33).map((at) => [124 + 11 * at, y + (at % 2) * rise]);

/** The list takes the rows that it needs, and the route gets the rest. */
function sketchOverTable({ places }) {
  const count = Math.min(10, places.length);
  const top = 604 - 22 * count;
  const colors = { route: '#2a2a2a', routeCasing: '#fdfcf7', pin: '#2a2a2a' };
  return [
    routeLine([148, 170, 304, top - 180], colors, { margins: 26, weight: 2.4, names: false }),
    table([148, top, 310, 22 * count], {
      ...TILL,
      rows: count,
      size: 13,
      fields: { number: { width: 0.1 }, name: { width: 0.6 }, date: { width: 0.3, align: 1 } },
    }),
  ];
}

export const receipt = {
  name: 'Receipt',
  parts: [
    paper('#e58f8a'),
    tilted(
      -2,
      SHEET,
      shadow([124, 44, 352, 712]),
      fill(polygon(...teeth(42, -8), ...teeth(762, 8).reverse()), '#fdfcf7'),
      title([148, 60, 304, 70], { ...TILL, size: 36 }),
      fact('dates', [148, 132, 304, 18], TILL),
      stroke(rule(148, 162, 304) + rule(148, 614, 304), '#2a2a2a', 1, { dash: [4, 5] }),
      sketchOverTable,
      figures([148, 620, 304, 50], { ...TILL, size: 20 }),
      fill(barcode([182, 682, 240, 40]), '#2a2a2a'),
      words('Thank you, come again', [148, 728, 304, 16], { ...TILL, size: 11 }),
    ),
  ],
};

export const passport = {
  name: 'Passport',
  parts: [
    paper('#5c1a2b'),
    card([34, 30, 532, 740], '#f3ecdc', 18),
    stroke(
      range(46, 760, 11)
        .map((y) => waves(44, y, 16, 32))
        .join(''),
      '#9db8ad',
      0.6,
      { opacity: 0.45 },
    ),
    map(
      [58, 54, 210, 250],
      styled('Parchment', { water: '#b9ccc2', shallows: '#c5d5cb', land: '#f8f2e2' }),
      { outline: rect([58, 54, 210, 250], 8), margins: 28, weight: 2.4, names: false },
    ),
    stroke(rect([58, 54, 210, 250], 8), '#5c1a2b', 1.5),
    label('Journey', 292, 56, '#8a4a58'),
    title([290, 72, 252, 96], {
      font: 'serif',
      size: 42,
      maxLines: 4,
      color: '#2b2230',
      align: 0,
      valign: 0,
    }),
    label('Valid', 292, 178, '#8a4a58'),
    fact('dates', [292, 192, 250, 22], { font: 'mono', size: 16, color: '#2b2230', align: 0 }),
    figures([292, 234, 256, 60], {
      font: 'mono',
      size: 20,
      color: '#2b2230',
      labelColor: '#8a4a58',
      labelSize: 7,
      align: 0,
    }),
    blend(rect([34, 312, 532, 18]), [
      ['#000000', 0],
      ['#000000', 0.14],
    ]),
    stroke(rule(34, 330, 532), '#8a7d68', 1, { dash: [7, 5] }),
    rubberStamps([52, 346, 496, 408], ['#b0302f', '#24508f', '#27704f', '#5e3a87']),
    credit('#f3ecdc'),
  ],
};

const POSTMARK =
  circle(494, 104, 66) +
  circle(494, 104, 58) +
  [84, 104, 124].map((y) => waves(270, y, 5, 30)).join('');

export const postage = {
  name: 'Postage stamp',
  parts: [
    paper('#1f4f46'),
    fill(perforated([48, 50, 504, 700], 28), '#fbf5e6'),
    map(
      [84, 86, 432, 500],
      styled('Parchment', {
        water: '#6fa8a0',
        shallows: '#84b6ad',
        coast: '#1f4f46',
        river: '#6fa8a0',
        land: '#f6e6c0',
      }),
      { margins: [130, 60, 56], names: { font: 'serif', size: 14 } },
    ),
    fill(rect([84, 586, 432, 128]) + rect([84, 86, 150, 66]), '#b8352b'),
    stroke(rect([84, 86, 432, 628]), '#1f2f2b', 2),
    fact('year', [94, 90, 130, 58], { font: 'narrow', size: 46, color: '#fbf5e6' }),
    title([102, 596, 396, 82], { font: 'serif', size: 54, isUpperCase: true, color: '#fbf5e6' }),
    fact('countries', [102, 680, 396, 24], { ...SPACED, maxLines: 2, color: '#fbf5e6' }),
    tilted(
      -14,
      boxAround(494, 104, 130),
      fill(circle(494, 104, 66), '#fbf5e6', 0.85),
      stroke(POSTMARK, '#15201e', 2, { opacity: 0.7 }),
      fact('dates', boxAround(494, 104, 92, 66), {
        font: 'narrow',
        size: 22,
        maxLines: 2,
        isUpperCase: true,
        color: '#15201e',
      }),
    ),
    credit('#fbf5e6'),
  ],
};
