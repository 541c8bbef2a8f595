import { barcode, circle, inset, rect, rows, rule, shifted, splitIntoCells } from '../outlines';
import {
  credit,
  fact,
  fill,
  group,
  label,
  paper,
  placed,
  SPACED,
  stroke,
  tilted,
  title,
} from '../parts/basics';
import { figures, metroLine, table } from '../parts/lists';
import { map, styled } from '../parts/map';

const PLANE = 'M16 0l-4 -2h-9l-8 -13h-4l4 13h-7l-3 -4h-3l2 6l-2 6h3l3 -4h7l-4 13h4l8 -13h9Z';
const ARROW = 'M17 0l-14 -11v8h-20v6h20v8Z';
const AIRPORT = { font: 'narrow', size: 44, maxLines: 2, isUpperCase: true, color: '#14304f' };

export const boardingPass = {
  name: 'Boarding pass',
  parts: [
    paper('#9cc5d8'),
    fill(rect([70, 36, 460, 728], 22), '#ffffff'),
    group({ clip: rect([70, 36, 460, 728], 22) }, fill(rect([70, 36, 460, 104]), '#14304f')),
    label('Boarding pass', 98, 54, '#9cc5d8'),
    title([98, 70, 404, 60], { font: 'heavy', size: 36, color: '#ffffff', align: 0 }),
    [label('From', 98, 158, '#62788c'), label('To', 502, 158, '#62788c', 1)],
    fact('from', [98, 172, 170, 58], { ...AIRPORT, align: 0 }),
    ({ mode }) => placed(300, 202, 1.1, fill(mode === 'plane' ? PLANE : ARROW, '#e2552f')),
    fact('to', [332, 172, 170, 58], { ...AIRPORT, align: 1 }),
    map([98, 244, 404, 290], styled('Classic', { route: '#e2552f', pin: '#14304f' }), {
      outline: rect([98, 244, 404, 290], 10),
      margins: 46,
      weight: 3,
    }),
    figures([98, 546, 404, 58], { size: 24, color: '#14304f', labelColor: '#62788c' }),
    stroke(rule(96, 622, 408), '#9cc5d8', 2, { dash: [6, 8] }),
    fill(circle(66, 622, 20) + circle(534, 622, 20), '#9cc5d8'),
    fill(barcode([100, 650, 404, 62]), '#14304f'),
    fact('dates', [98, 722, 404, 20], { ...SPACED, font: 'mono', size: 13, color: '#14304f' }),
    credit('#14304f'),
  ],
};

const BOARD = [36, 190, 528, 342];
const FLAPS = splitIntoCells(BOARD, 1, 9).flatMap((row) => splitIntoCells(inset(row, 2), 24, 1, 2));
const TERMINAL = styled('Midnight', {
  water: '#1b1d20',
  shallows: null,
  coast: null,
  land: '#34373c',
  highland: null,
  desert: null,
  glacier: null,
  urban: '#41454b',
  relief: null,
  river: '#26282c',
  road: '#464a50',
  highway: '#585d64',
  rail: null,
  region: null,
  border: '#6b7078',
});

export const departures = {
  name: 'Departures',
  parts: [
    paper('#141517'),
    fill(rect([0, 0, 600, 140]), '#ffcf24'),
    fill(rect([36, 34, 72, 72], 10), '#141517'),
    tilted(-35, [36, 34, 72, 72], placed(73, 70, 1.6, fill(PLANE, '#ffcf24'))),
    title([126, 22, 438, 74], { font: 'heavy', size: 50, color: '#141517', align: 0 }),
    fact('dates', [128, 96, 436, 20], { ...SPACED, size: 13, color: '#141517', align: 0 }),
    Object.entries({ Date: 44, Destination: 152, By: 458 }).map(([text, x]) =>
      label(text, x, 166, '#9a9da3'),
    ),
    fill(FLAPS.map((flap) => rect(flap, 2)).join(''), '#26282c'),
    table(shifted(BOARD, 8, 0), {
      rows: 9,
      font: 'mono',
      size: 20,
      isUpperCase: true,
      color: '#f4f4f0',
      fields: {
        date: { width: 0.205, color: '#ffcf24' },
        name: { width: 0.58 },
        mode: { width: 0.2, color: '#7fdc9a' },
      },
    }),
    stroke(rows([36, 209, 528, 304], 38), '#141517', 0.8),
    map([38, 552, 340, 212], TERMINAL, { margins: 28, weight: 2.4, names: false }),
    figures([402, 572, 166, 172], {
      columns: 2,
      font: 'mono',
      size: 28,
      color: '#f4f4f0',
      labelColor: '#9a9da3',
      align: 0,
    }),
    credit('#9a9da3'),
  ],
};

export const metro = {
  name: 'Metro line',
  parts: [
    paper('#f7f5ef'),
    fill(rect([0, 0, 600, 150]), '#10233f'),
    title([40, 26, 520, 80], { font: 'heavy', size: 54, color: '#ffffff', align: 0 }),
    fact('dates', [42, 108, 516, 20], { ...SPACED, size: 13, color: '#ffd23f', align: 0 }),
    metroLine([40, 176, 300, 590], {
      colors: ['#dc241f', '#0a8a4a', '#0072c6', '#f3a712', '#9b0058', '#00afad', '#b26300'],
      ink: '#10233f',
      light: '#ffffff',
      muted: '#5d6878',
    }),
    map(
      [356, 186, 210, 380],
      styled('Classic', { route: '#dc241f', pin: '#10233f', land: '#ffffff' }),
      { outline: rect([356, 186, 210, 380], 16), margins: 30, weight: 2.8, names: false },
    ),
    stroke(rect([356, 186, 210, 380], 16), '#10233f', 3),
    figures([362, 594, 204, 156], {
      columns: 2,
      size: 30,
      color: '#10233f',
      labelColor: '#5d6878',
      align: 0,
    }),
    credit('#5d6878'),
  ],
};
