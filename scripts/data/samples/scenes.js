// Draws the sample trip's pictures as SVG, 160 by 120 units.
import times from 'lodash/times.js';
import seedrandom from 'seedrandom';

const WALLS = ['#f4c98a', '#e9967a', '#f7ecd6', '#e8b44f', '#d9776a', '#f3d9c4'];

/** Top of the sky, horizon, sun and sea, by the hour. */
function pickLight(hour) {
  if (hour >= 18)
    return { high: '#4b4a8f', low: '#ffb070', sun: '#fff0c8', sunY: 52, sea: '#3d5686' };
  if (hour < 10)
    return { high: '#6aa9de', low: '#ffe9cf', sun: '#fffbe8', sunY: 36, sea: '#3f94bd' };
  return { high: '#2f8fd9', low: '#cfebfa', sun: '#fffdf2', sunY: 16, sea: '#1479b0' };
}

function createBrushes(seed, light) {
  const random = seedrandom(seed);
  const any = (low, high) => Math.round((low + (high - low) * random()) * 10) / 10;
  const rect = (x, y, width, height, fill) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
  const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
  const oval = (x, y, rx, ry, fill) =>
    `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
  const many = (count, draw) => times(count, draw).join('');

  function house(x, y, width, height) {
    const windows = many(4, (at) =>
      rect(
        x + width * (0.2 + 0.42 * (at % 2)),
        y + 3 + 6 * (at >> 1),
        width * 0.18,
        3.4,
        '#3e5a55',
      ),
    );
    const wall = rect(x, y, width, height, WALLS[Math.floor(any(0, 5.9))]);
    return wall + rect(x - 0.6, y - 1.4, width + 1.2, 1.8, '#a5503a') + windows;
  }

  return {
    any,
    many,
    sky: () =>
      rect(0, 0, 160, 120, 'url(#sky)') +
      oval(any(15, 145), light.sunY, 7, 7, light.sun) +
      many(3, () => oval(any(0, 160), any(8, 38), any(10, 22), any(2, 4), '#ffffff70')),
    sea: (y) =>
      rect(0, y, 160, 120, light.sea) +
      many(26, () => rect(any(0, 155), any(y + 2, 118), any(3, 11), 0.5, '#ffffff66')),
    ground: (y, fill) => rect(0, y, 160, 120, fill),
    volcano: (x, y) => shape(`M${x - 62} ${y}q30-8 44-24l9 5 13-11h8q18 22 52 30z`, '#6f7fa3'),
    ridge: (y, fill) =>
      shape(`M0 120${many(7, (at) => `L${at * 27} ${y + any(-9, 9)}`)}V120z`, fill),
    rock: (x, y, size) =>
      shape(
        `M${x - size / 2} ${y}l${size * 0.2} ${-size}l${size * 0.3} ${-size * 0.25}L${x + size / 2} ${y}z`,
        '#b8a58c',
      ) + shape(`M${x} ${y}V${y - size * 1.25}L${x + size / 2} ${y}z`, '#8d7c68'),
    houses: (y, count) =>
      many(count, (at) => house((at * 160) / count + any(-2, 2), y + any(-7, 4), any(13, 18), 44)),
    boat: (x, y, size) =>
      `<g transform="translate(${x} ${y}) scale(${size})">${rect(-7, -7, 13, 5, '#fff')}${rect(-2, -10, 3, 3, '#912338')}` +
      `${rect(-6, -5.6, 11, 1.2, '#35506b')}${shape('M-13-2h27l-4 5h-20z', '#1f3350')}</g>`,
    pine: (x, y, size) =>
      rect(x - size * 0.04, y - size, size * 0.08, size, '#4d3a2c') +
      oval(x, y - size, size * 0.45, size * 0.16, '#2c5a3c'),
    column: (x, y, height) =>
      rect(x, y - height, 7, height, '#ecdfc6') +
      rect(x + 5, y - height, 2, height, '#c9b797') +
      rect(x - 1.5, y - height - 2, 10, 2.5, '#dccbaa'),
  };
}

const SCENES = {
  bay: ({ any, many, volcano, sea, boat }) =>
    volcano(any(50, 110), 68) +
    sea(68) +
    many(2, (at) => boat(any(20, 140), 82 + 22 * at, 0.6 + at)),
  town: ({ any, ridge, houses, ground }) =>
    ridge(any(42, 52), '#7d9a78') +
    houses(any(52, 60), 11) +
    houses(any(76, 86), 10) +
    ground(112, '#8b8378'),
  harbour: ({ any, ridge, houses, sea, boat }) =>
    ridge(any(30, 42), '#6f8f68') +
    houses(any(52, 60), 11) +
    sea(any(76, 84)) +
    boat(any(35, 125), 106, any(1.5, 2.4)),
  rocks: ({ any, many, sea, rock }) =>
    sea(62) + many(3, (at) => rock(35 + 42 * at + any(-12, 12), 84 + 9 * at, any(22, 44))),
  trail: ({ any, many, sea, ridge, pine }) =>
    sea(any(52, 64)) +
    ridge(84, '#8da56a') +
    ridge(102, '#5d8050') +
    many(3, () => pine(any(10, 150), 116, any(28, 62))),
  ruins: ({ any, many, volcano, ground, column }) =>
    volcano(any(50, 110), 76) +
    ground(76, '#b5ad7a') +
    many(6, (at) => column(8 + 26 * at + any(-6, 6), 108, any(18, 66))),
};

export function drawScene(scene, hour, seed, width) {
  const light = pickLight(hour);
  const brushes = createBrushes(seed, light);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${0.75 * width}" viewBox="0 0 160 120">
    <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${light.high}"/><stop offset="1" stop-color="${light.low}"/></linearGradient>
    ${brushes.sky()}${SCENES[scene](brushes)}</svg>`;
}
