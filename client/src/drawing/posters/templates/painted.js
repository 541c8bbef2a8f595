import { boxAround, circle, inset, ragged, rect } from '../outlines';
import { credit, fact, fill, paper, SPACED, stroke, title } from '../parts/basics';
import { map, styled } from '../parts/map';
import { compass, doodles } from '../parts/painting';
import { photo } from '../parts/photos';

/** Bands of paler water along the shore, the widest first. */
const shoreBands = (...colors) =>
  colors.map((color, at) => ({
    id: `band${at}`,
    layer: 'coast',
    stroke: color,
    width: 30 - 9 * at,
  }));

const BARE = { relief: null, region: null, rail: null, shallows: null };

export const pastel = {
  name: 'Pastel map',
  photoCount: 3,
  parts: [
    paper('#fff6ee'),
    title([50, 26, 500, 92], { font: 'script', size: 76, color: '#553d63' }),
    fact('dates', [50, 118, 500, 18], { ...SPACED, color: '#a2567d' }),
    map([30, 154, 540, 510], styled('Pastel', { ...BARE, water: '#a9ded8', river: '#a9ded8' }), {
      outline: rect([30, 154, 540, 510], 44),
      margins: [70, 80, 120],
      hasTowns: false,
      isDashed: true,
      names: { font: 'script', size: 24 },
      washes: shoreBands('#b8e5df', '#ccede8'),
      decorate: doodles({
        rock: '#cdbbea',
        shade: '#b19fd8',
        light: '#ffffff',
        leaf: '#8fd0b5',
        sprout: '#b5e2b0',
        bark: '#b98d9b',
        roof: '#f59aa8',
        sand: '#f0c896',
        foam: '#ffffff',
        pools: [],
      }),
    }),
    [
      [168, 672, 56],
      [300, 664, 62],
      [432, 672, 56],
    ].map(([x, y, radius], index) => [
      fill(circle(x, y, radius + 7), '#fff6ee'),
      photo(index, boxAround(x, y, 2 * radius), circle(x, y, radius)),
    ]),
    fact('summary', [50, 744, 500, 30], { font: 'script', size: 25, color: '#553d63' }),
    credit('#7a5a7d'),
  ],
};

const PAINTED = [26, 30, 548, 700];
const GOUACHE = styled('Terrain', {
  ...BARE,
  water: '#6db3c2',
  coast: '#fbf4e2',
  land: '#dbe0a0',
  desert: '#f3dca0',
  highland: '#c3d08b',
  urban: '#efd9ae',
  river: '#7fbfcb',
  road: null,
  highway: '#f3ecc4',
  border: '#b0a56e',
  route: '#c2402a',
  pin: '#c2402a',
  routeCasing: '#fbf4e2',
  label: '#43301f',
  halo: '#fbf4e2',
});

export const illustrated = {
  name: 'Illustrated',
  parts: [
    paper('#fbf4e2'),
    fill(ragged(inset(PAINTED, -3), 7, 5), '#d2b98a', 0.35),
    map(inset(PAINTED, -12), GOUACHE, {
      outline: ragged(PAINTED, 6),
      margins: [200, 100, 120],
      hasTowns: false,
      isDashed: true,
      weight: 4.2,
      names: { font: 'script', size: 26 },
      avoid: [
        [40, 50, 520, 110],
        [472, 620, 84, 96],
      ],
      washes: shoreBands('#7dbec8', '#93cbcf', '#b0dbd6'),
      decorate: doodles({
        rock: '#a8987f',
        shade: '#84765f',
        light: '#fffaf0',
        leaf: '#47784d',
        sprout: '#78a256',
        bark: '#6d4c32',
        roof: '#cf5b3b',
        sand: '#d2a862',
        foam: '#e6f5f2',
        pools: ['#fff6c9', '#3f8f7d', '#ffffff', '#8fc47a'],
      }),
    }),
    fill('M100 86H38l24 36l-22 38h96ZM500 86h62l-24 36l22 38h-96Z', '#a3331f'),
    { ...stroke('M88 62Q300 38 512 62V144Q300 124 88 144Z', '#6d4c32', 1.5), fill: '#fffaf0' },
    title([106, 58, 388, 74], { font: 'script', size: 62, color: '#43301f' }),
    compass(514, 674, 36, { ink: '#43301f', light: '#fffaf0' }),
    fact('dates', [34, 744, 200, 32], { font: 'script', size: 24, color: '#a3331f', align: 0 }),
    fact('summary', [244, 744, 322, 32], { font: 'script', size: 22, color: '#43301f', align: 1 }),
    credit('#6d4c32'),
  ],
};
