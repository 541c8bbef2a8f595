import range from 'lodash/range';
import { circle, noise, oval, polygon, rect, rows, rule, SHEET } from '../outlines';
import {
  blend,
  card,
  credit,
  fact,
  fill,
  glow,
  group,
  paper,
  placed,
  shadow,
  SPACED,
  stroke,
  tilted,
  title,
} from '../parts/basics';
import { hologram } from '../parts/hologram';
import { figures, table } from '../parts/lists';
import { map, styled } from '../parts/map';
import { classic } from './prints';

const BLADE = 'M0 0Q-5 -45 -17 -93Q-14 -129 0 -150Q14 -129 17 -93Q5 -45 0 0Z';

const LEAVES = [-30, -15, 0, 14, 30, 46, -20, 16].map((degrees, at) =>
  group(
    {
      transform: `translate(58 682) rotate(${degrees}) scale(${at < 6 ? 0.8 + 0.4 * noise(at) : 0.6})`,
    },
    fill(BLADE, at < 6 ? ['#2f5d46', '#3f7557'][at % 2] : '#5a8f68'),
    stroke('M0 0V-128', '#8db596', 0.8),
  ),
);

const SOFA = [
  glow(oval([70, 730, 460, 44]), '#000000', 0.4),
  stroke('M140 720l-7 30M460 720l7 30', '#5b3d26', 8),
  fill(rect([124, 572, 352, 120], 26), '#2f5560'),
  fill(rect([134, 582, 164, 90], 18) + rect([302, 582, 164, 90], 18), '#3b6873'),
  tilted(-10, [150, 598, 68, 66], fill(rect([150, 598, 68, 66], 12), '#e3a44b')),
  tilted(9, [384, 602, 64, 62], fill(rect([384, 602, 64, 62], 12), '#efe3d0')),
  fill(rect([118, 690, 364, 36], 10), '#294a54'),
  fill(rect([134, 660, 164, 38], 12) + rect([302, 660, 164, 38], 12), '#467783'),
  fill(rect([100, 630, 40, 94], 18) + rect([460, 630, 40, 94], 18), '#355f6a'),
];

export const livingRoom = {
  name: 'Living room',
  parts: [
    blend(rect(SHEET), [
      ['#e6d9c8', 1],
      ['#d8c6b0', 1],
    ]),
    glow(circle(548, 470, 230), '#fff3cf', 0.8),
    fill(rect([0, 690, 600, 14]), '#f6efe4'),
    fill(rect([0, 704, 600, 96]), '#b98a5e'),
    stroke(rows([0, 722, 600, 70], 25), '#a5774d'),
    fill(oval([60, 724, 480, 62]), '#eadfce'),
    card([114, 44, 372, 490], '#2b2420'),
    placed(123, 53, 0.59, classic.parts),
    fill(polygon([123, 53], [300, 53], [123, 300]), '#ffffff', 0.1),
    SOFA,
    LEAVES,
    fill(
      polygon([28, 676], [88, 676], [80, 742], [36, 742]) + rect([24, 670, 68, 13], 3),
      '#b9623c',
    ),
    stroke('M548 490V736M524 738h48', '#3a2f28', 4),
    fill(polygon([526, 426], [570, 426], [586, 492], [510, 492]), '#fff8e6'),
  ],
};

const PROJECTED = styled('Neon', {
  water: '#04182e',
  shallows: '#07294a',
  coast: '#21d4f6',
  land: '#0b3d63',
  highland: '#0e4a74',
  glacier: '#17618c',
  urban: '#17618c',
  relief: null,
  river: '#1d8fbf',
  region: '#1a6d9c',
  rail: null,
  road: '#17618c',
  highway: '#2596c4',
  border: '#55b8ff',
  route: '#ff6ae6',
  routeCasing: '#ffe3fb',
  pin: '#ff6ae6',
  halo: '#04182e',
});

export const hologramTable = {
  name: 'Hologram',
  parts: [
    blend(rect(SHEET), [
      ['#02050f', 1],
      ['#061a33', 1],
      ['#02050f', 1],
    ]),
    blend(polygon([40, 450], [560, 450], [330, 684], [270, 684]), [
      ['#21d4f6', 0.03],
      ['#21d4f6', 0.3],
    ]),
    fill(oval([250, 676, 100, 16]), '#9ff5ff'),
    hologram(300, 440, 256, PROJECTED),
    Object.entries({ '#ff3fd8': -1, '#21d4f6': 1, '#eaffff': 0 }).map(([color, aside]) =>
      title([50 + aside, 52, 500, 100], {
        font: 'mono',
        size: 56,
        spacing: 0.08,
        isUpperCase: true,
        color,
      }),
    ),
    fact('position', [50, 154, 500, 18], { ...SPACED, font: 'mono', color: '#21d4f6' }),
    figures([50, 708, 500, 54], {
      font: 'mono',
      size: 26,
      color: '#eaffff',
      labelColor: '#21d4f6',
    }),
    stroke('M24 64V24h40M536 24h40v40M576 736v40h-40M64 776H24v-40', '#21d4f6', 2),
    stroke(rows(SHEET, 4), '#02050f', 1, { opacity: 0.16 }),
    credit('#55b8ff'),
  ],
};

const SLEEVE_NOTES = { font: 'strong', size: 13, color: '#151313' };

export const record = {
  name: 'Record',
  parts: [
    paper('#e9a23b'),
    shadow([176, 62, 396, 396], 198),
    fill(circle(374, 260, 198), '#151313'),
    stroke(
      range(80, 194, 7)
        .map((radius) => circle(374, 260, radius))
        .join(''),
      '#383434',
      0.8,
    ),
    fill(
      polygon([374, 260], [556, 184], [528, 136]) + polygon([374, 260], [566, 306], [548, 354]),
      '#ffffff',
      0.07,
    ),
    fill(circle(374, 260, 68), '#c8372d'),
    shadow([30, 56, 372, 408]),
    map([30, 56, 372, 408], styled('Neon'), { glow: true, hasTowns: false, margins: 62 }),
    title([30, 486, 540, 92], {
      font: 'narrow',
      size: 72,
      isUpperCase: true,
      color: '#151313',
      align: 0,
    }),
    stroke(rule(30, 586, 540) + rule(30, 738, 540), '#151313', 2),
    table([30, 596, 540, 132], {
      ...SLEEVE_NOTES,
      size: 15,
      rows: 5,
      columns: 2,
      fields: {
        number: { width: 0.13, font: 'mono' },
        name: { width: 0.62 },
        date: { width: 0.27, font: 'plain', size: 13, align: 1 },
      },
    }),
    fact('summary', [30, 748, 330, 20], { ...SLEEVE_NOTES, align: 0 }),
    fact('dates', [370, 748, 200, 20], { ...SLEEVE_NOTES, align: 1 }),
    credit('#151313'),
  ],
};
