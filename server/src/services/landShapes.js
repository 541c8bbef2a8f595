import fs from 'node:fs';
import { geoAzimuthalEqualArea } from 'd3-geo';
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import once from 'lodash/once.js';

const SIDE = 100;
const FILE = new URL('../../data/landShapes.json', import.meta.url);
const ISLET = { outline: 'M20,50a30,30 0 1,0 60,0a30,30 0 1,0 -60,0z', star: { x: 50, y: 50 } };

const readShapes = once(() => JSON.parse(fs.readFileSync(FILE, 'utf8')));

function placeOn({ outline, rotate, scale, translate }, { lat, lon }) {
  const projection = geoAzimuthalEqualArea().rotate(rotate).scale(scale).translate(translate);
  const exact = projection([lon, lat]);
  const [x, y] = exact.map((units) => clamp(units, 0, SIDE));
  const beyond = Math.hypot(exact[0] - x, exact[1] - y) / scale;
  return { outline, star: { x: Math.round(x), y: Math.round(y) }, beyond };
}

/**
 * A magnet's picture, in a square of 100 units: the `outline` of its land as an SVG path, and for
 * a city where its `star` goes. Honolulu is drawn on Hawaii, and the United States without it.
 */
export function drawMagnetArt({ type, countryCode, lat, lon }) {
  const shapes = readShapes()[countryCode];
  if (type === 'country') return { outline: (shapes?.[0] ?? ISLET).outline };
  const placed = shapes?.map((shape) => placeOn(shape, { lat, lon }));
  const { outline, star } = minBy(placed, 'beyond') ?? ISLET;
  return { outline, star };
}
