import { circle, inset, perforated, rect, rows, waves } from '../outlines';
import {
  blend,
  card,
  credit,
  fact,
  fill,
  paper,
  stroke,
  tilted,
  title,
  words,
} from '../parts/basics';
import { map, styled } from '../parts/map';
import { photo } from '../parts/photos';

const FRONT = [40, 44, 520, 360];
const BACK = [44, 420, 512, 336];
const PEN = { font: 'script', size: 25, color: '#24407a', align: 0 };

export const postcard = {
  name: 'Postcard',
  photoCount: 1,
  parts: [
    paper('#d9c3a0'),
    tilted(
      2,
      BACK,
      card(BACK, '#fffaf0'),
      stroke(rect(inset(BACK, 5)), '#c8372d', 10, { dash: [20, 60], cap: 'butt', join: 'miter' }),
      stroke(rect(inset(BACK, 5)), '#24508f', 10, {
        dash: [0, 40, 20, 20],
        cap: 'butt',
        join: 'miter',
      }),
      map([72, 448, 250, 280], styled('Classic', { route: '#c8372d', pin: '#24508f' }), {
        margins: 44,
        weight: 2.8,
        hasTowns: false,
        names: { size: 11 },
      }),
      fill(perforated([456, 448, 72, 84], 12), '#c8372d'),
      fact('year', [462, 470, 60, 40], { font: 'narrow', size: 24, color: '#fffaf0' }),
      stroke(
        circle(440, 508, 30) + [496, 508, 520].map((y) => waves(346, y, 4, 16)).join(''),
        '#4a4a55',
        1.2,
        { opacity: 0.7 },
      ),
      stroke(rows([342, 604, 186, 120], 40), '#b9ae9a'),
      ['dates', 'countries', 'extent'].map((name, at) =>
        fact(name, [344, 574 + 40 * at, 184, 32], { ...PEN, maxLines: 2 }),
      ),
      words('Wish you were here!', [344, 694, 184, 32], PEN),
    ),
    tilted(
      -3,
      FRONT,
      card(FRONT, '#ffffff'),
      photo(0, inset(FRONT, 12)),
      blend(rect([52, 200, 496, 192]), [
        ['#000000', 0],
        ['#000000', 0.6],
      ]),
      words('Greetings from', [76, 248, 440, 44], { ...PEN, size: 38, color: '#ffe08a' }),
      title([74, 290, 452, 90], {
        font: 'narrow',
        size: 76,
        isUpperCase: true,
        color: '#ffffff',
        align: 0,
      }),
    ),
    credit('#5a4a32'),
  ],
};
