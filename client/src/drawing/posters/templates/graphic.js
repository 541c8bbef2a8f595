import { arch, circle, columns, oval, rect, rows, rule, splitIntoCells } from '../outlines';
import { credit, fact, fill, paper, SPACED, stroke, title, words } from '../parts/basics';
import { figures } from '../parts/lists';
import { map, routeLine, styled } from '../parts/map';
import { photo } from '../parts/photos';

export const swiss = {
  name: 'Swiss',
  parts: [
    paper('#e03a26'),
    fill(circle(390, 470, 270), '#ea4f36'),
    title([34, 34, 532, 190], { font: 'heavy', size: 104, color: '#fff8ee', align: 0, valign: 0 }),
    routeLine(
      [20, 220, 560, 470],
      { route: '#161616', routeCasing: '#ea4f36', pin: '#161616', label: '#fff8ee' },
      { weight: 6, margins: [60, 90], isSolid: true, names: { size: 16 } },
    ),
    stroke(rule(36, 700, 528), '#fff8ee', 2),
    fact('dates', [36, 712, 170, 54], {
      font: 'strong',
      size: 17,
      maxLines: 2,
      color: '#fff8ee',
      align: 0,
      valign: 0,
    }),
    figures([222, 710, 350, 46], { size: 24, color: '#fff8ee', align: 0 }),
  ],
};

const FIELD = { ...SPACED, font: 'mono', size: 8, color: '#a3c3f2', align: 0 };

export const blueprint = {
  name: 'Blueprint',
  parts: [
    paper('#12408a'),
    map([30, 30, 540, 600], styled('Blueprint'), {
      weight: 2.6,
      names: { font: 'mono', isUpperCase: true },
    }),
    stroke(rows([30, 30, 540, 600], 30) + columns([30, 30, 540, 600], 30), '#dbe9ff', 0.5, {
      opacity: 0.25,
    }),
    stroke(rect([22, 22, 556, 756]), '#dbe9ff', 2),
    stroke(rect([30, 30, 540, 740]) + rule(30, 630, 540) + rule(30, 712, 540), '#dbe9ff'),
    stroke('M400 630v82M400 671h170' + columns([165, 712, 270, 58], 135), '#dbe9ff'),
    words('Project', [38, 634, 100, 12], FIELD),
    words('Dates', [408, 634, 100, 12], FIELD),
    fact('site', [408, 675, 156, 12], { ...FIELD, minSize: 6 }),
    title([38, 648, 354, 58], {
      font: 'mono',
      size: 36,
      isUpperCase: true,
      color: '#ffffff',
      align: 0,
    }),
    fact('dates', [408, 648, 156, 18], { font: 'mono', color: '#ffffff', align: 0 }),
    fact('coordinates', [408, 689, 156, 18], { font: 'mono', color: '#ffffff', align: 0 }),
    figures([34, 714, 532, 54], {
      font: 'mono',
      size: 22,
      color: '#ffffff',
      labelColor: '#a3c3f2',
    }),
    credit('#dbe9ff'),
  ],
};

export const seventies = {
  name: 'Seventies',
  parts: [
    paper('#f8ecd4'),
    ['#4b2a63', '#b3103f', '#e4572e', '#f3a712'].map((color, at) =>
      fill(arch([28 + 19 * at, 36 + 19 * at, 544 - 38 * at, 574 - 19 * at]), color),
    ),
    map([104, 112, 392, 498], styled('Sunset'), {
      outline: arch([104, 112, 392, 498]),
      margins: [140, 66, 56],
    }),
    fill(rect([0, 610, 600, 190]), '#3d1636'),
    title([36, 624, 528, 98], {
      font: 'narrow',
      size: 76,
      spacing: 0.04,
      isUpperCase: true,
      color: '#f8ecd4',
    }),
    fact('dates', [36, 726, 528, 20], { ...SPACED, size: 14, color: '#f3a712' }),
    fact('summary', [36, 751, 528, 18], { color: '#f8ecd4' }),
    credit('#f8ecd4'),
  ],
};

export const numbers = {
  name: 'In numbers',
  parts: [
    paper('#f2c94c'),
    map(
      [250, 0, 350, 800],
      styled('Terrain', {
        water: '#1f3d36',
        shallows: '#264840',
        coast: '#1f3d36',
        river: '#7fa394',
        land: '#f4f0e1',
        highland: '#e4e3cb',
        relief: null,
        halo: '#f4f0e1',
      }),
      { margins: [90, 56] },
    ),
    title([26, 34, 204, 180], {
      font: 'heavy',
      size: 46,
      maxLines: 7,
      color: '#1f3d36',
      align: 0,
      valign: 0,
    }),
    stroke(rows([28, 226, 198, 500], 125), '#1f3d36', 1.5),
    figures([28, 228, 198, 492], {
      columns: 1,
      font: 'narrow',
      size: 72,
      color: '#1f3d36',
      align: 0,
    }),
    fact('dates', [28, 738, 198, 24], { font: 'strong', size: 15, color: '#1f3d36', align: 0 }),
    credit('#1f3d36', [28, 775, 198, 10]),
  ],
};

const TILES = splitIntoCells([30, 30, 540, 540], 3, 3);
const quarter = ([x, y, w, h]) => `M${x} ${y + h}V${y}a${w} ${h} 0 0 1 ${w} ${h}Z`;

export const bauhaus = {
  name: 'Bauhaus',
  photoCount: 3,
  parts: [
    paper('#f1eadb'),
    Object.entries({ 0: '#1d4e9e', 1: '#f1b722', 2: '#d9392a', 3: '#1b1b1b', 6: '#f1b722' }).map(
      ([at, color]) => fill(rect(TILES[at]), color),
    ),
    photo(0, TILES[0], oval(TILES[0])),
    fill(quarter(TILES[1]), '#1b1b1b'),
    photo(1, TILES[2], arch(TILES[2])),
    stroke(columns([48, 210, 144, 180], 24), '#f1eadb', 10, { cap: 'butt' }),
    photo(2, TILES[6], quarter(TILES[6])),
    map(
      [210, 210, 360, 360],
      styled('Ink', {
        water: '#1d4e9e',
        coast: '#1d4e9e',
        river: '#1d4e9e',
        land: '#fbf7ec',
        urban: '#efe6cf',
        relief: null,
        route: '#d9392a',
      }),
      { margins: 56, hasTowns: false, isSolid: true },
    ),
    title([28, 588, 544, 116], { font: 'heavy', size: 88, color: '#1b1b1b', align: 0 }),
    fill(rect([30, 716, 180, 8]), '#d9392a'),
    fact('dates', [30, 734, 170, 26], { font: 'strong', size: 16, color: '#1b1b1b', align: 0 }),
    figures([210, 712, 360, 52], { size: 24, color: '#1b1b1b', align: 1 }),
    credit('#555555'),
  ],
};
