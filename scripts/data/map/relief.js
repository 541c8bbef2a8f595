// Traces the shadows of Natural Earth's shaded relief as shapes, which any style can then colour.
import path from 'node:path';
import { contours } from 'd3-contour';
import clamp from 'lodash/clamp.js';
import sharp from 'sharp';
import { DATA_MARGIN, unproject } from '#core/map';

// By level: how wide the picture of the world is read, how many samples cross a tile, and how much
// darker than its surroundings a slope is in each layer.
const LEVELS = {
  2: { width: 2700, samples: 512, depths: { shade: 0.03, deepShade: 0.075 } },
  4: { width: 5400, samples: 384, depths: { shade: 0.04, deepShade: 0.105 } },
  6: { width: 10800, samples: 320, depths: { shade: 0.045, deepShade: 0.125 } },
};
export const NO_RELIEF = { shade: [], deepShade: [] };
// The picture is also tinted by height and climate, which changes only over more pixels than this.
const SURROUNDINGS_PX = 5;
// Water is at least this much more blue than green.
const WATER_BLUE = 6;

/** How much darker each pixel of land is than the land around it, from 0 to 1. */
async function readShadows(file, width) {
  const height = width / 2;
  const colors = await sharp(file).resize(width, height).raw().toBuffer();
  const [light, land] = [new Uint8Array(width * height), new Uint8Array(width * height)];
  for (let at = 0; at < light.length; at++) {
    if (colors[3 * at + 2] - colors[3 * at + 1] >= WATER_BLUE) continue;
    light[at] = colors[3 * at + 1];
    land[at] = 255;
  }
  const blur = (pixels) =>
    sharp(pixels, { raw: { width, height, channels: 1 } })
      .blur(SURROUNDINGS_PX)
      .extractChannel(0)
      .raw()
      .toBuffer();
  const [lightAround, landAround] = await Promise.all([light, land].map(blur));
  const shadows = new Float32Array(light.length);
  for (let at = 0; at < light.length; at++) {
    if (!land[at] || !lightAround[at]) continue;
    shadows[at] = 1 - (light[at] * landAround[at]) / (lightAround[at] * 255);
  }
  return shadows;
}

/** A function that gives a tile's `{ shade, deepShade }`, each a list of rings in its units. */
export async function readRelief(folder, { z, extent }) {
  if (!LEVELS[z]) return () => NO_RELIEF;
  const { width, samples, depths } = LEVELS[z];
  const shadows = await readShadows(path.join(folder, 'shadedrelief.jpg'), width);
  const margin = samples * DATA_MARGIN;
  const side = samples + 2 * margin;
  const toUnits = (sample) => Math.round(((sample - margin) * extent) / samples);
  const toWorld = (tile, sample) => (tile + (sample + 0.5 - margin) / samples) / 2 ** z;

  function shadowAt(column, row) {
    const [left, top] = [Math.floor(column), Math.floor(row)];
    const at = (x, y) => shadows[clamp(y, 0, width / 2 - 1) * width + ((x + width) % width)];
    const across = (y) => at(left, y) + (at(left + 1, y) - at(left, y)) * (column - left);
    return across(top) + (across(top + 1) - across(top)) * (row - top);
  }

  return function traceTile({ x, y }) {
    const values = new Float32Array(side * side);
    for (let down = 0; down < side; down++) {
      const row = (0.5 - unproject({ x: 0, y: toWorld(y, down) }).lat / 180) * (width / 2) - 0.5;
      for (let across = 0; across < side; across++) {
        values[down * side + across] = shadowAt(toWorld(x, across) * width - 0.5, row);
      }
    }
    const trace = (depth) =>
      contours()
        .size([side, side])
        .contour(values, depth)
        .coordinates.flat()
        .map((ring) => ring.map((point) => point.map(toUnits)));
    return { shade: trace(depths.shade), deepShade: trace(depths.deepShade) };
  };
}
