// Writes server/data/landShapes.json, which magnets are drawn from: for each ISO country, its land
// in Natural Earth as outlines in a square of 100 units, the largest first.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { iso1A2Code } from '@rapideditor/country-coder';
import { geoArea, geoAzimuthalEqualArea, geoCentroid, geoDistance } from 'd3-geo';
import _ from 'lodash';
import { feature } from 'topojson-client';

const SIDE = 100;
const POINTS_PER_RING = 120;
// In radians. Both halves of Malaysia make one shape, while Norway goes without Svalbard.
const STRAIT = { least: 0.012, most: 0.11, perWidth: 2 };
// Of about 20 km²: a smaller speck far from the rest gets no shape of its own.
const LEAST_AREA = 5e-7;

function makePart(ownCode, [ring]) {
  const polygon = { type: 'Polygon', coordinates: [ring] };
  const [area, centre] = [geoArea(polygon), geoCentroid(polygon)];
  const samples = _.chunk(ring, Math.ceil(ring.length / POINTS_PER_RING)).map(_.first);
  const radius = _.max(samples.map((point) => geoDistance(point, centre)));
  return { ownCode, ring, area, centre, radius, samples };
}

function readParts() {
  const world = createRequire(import.meta.url)('world-atlas/countries-10m.json');
  const parts = feature(world, world.objects.countries).features.flatMap(({ id, geometry }) =>
    (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map((polygon) =>
      makePart(id && iso1A2Code(id), polygon),
    ),
  );
  // The data files some territories, such as Réunion, under their country, and gives Kosovo no code.
  const named = new Set(parts.map((part) => part.ownCode));
  const codeOf = ({ ownCode, centre }) => {
    const located = iso1A2Code(centre, { level: 'territory' });
    return located && !named.has(located) ? located : ownCode;
  };
  // Rounding has turned a few specks inside out, so that they seem to cover the globe.
  return _.groupBy(
    parts.filter((part) => part.area > 0 && part.area < Math.PI && codeOf(part)),
    codeOf,
  );
}

function areClose(a, b) {
  const width = Math.sqrt(Math.min(a.area, b.area));
  const strait = Math.min(STRAIT.most, STRAIT.least + STRAIT.perWidth * width);
  if (geoDistance(a.centre, b.centre) > a.radius + b.radius + strait) return false;
  return a.samples.some((one) => b.samples.some((other) => geoDistance(one, other) < strait));
}

function groupParts(parts) {
  const left = _.sortBy(parts, 'area');
  const groups = [];
  while (left.length > 0) {
    const group = [left.pop()];
    for (const part of group) group.push(..._.remove(left, (other) => areClose(part, other)));
    groups.push(group);
  }
  return groups.filter((group, at) => at === 0 || _.sumBy(group, 'area') > LEAST_AREA);
}

/** A corner at most every unit or two, which is all that a magnet can show. */
function tracePath(ring, projection) {
  const corners = [];
  for (const [x, y] of ring.map(projection)) {
    const last = corners.at(-1);
    if (!last || Math.hypot(x - last[0], y - last[1]) > 1.6) corners.push([x, y].map(Math.round));
  }
  return corners.length > 2 ? `M${corners.join(' ')}z` : `M${corners[0]}h1v1h-1z`;
}

function drawShape(parts) {
  const land = { type: 'MultiPolygon', coordinates: parts.map(({ ring }) => [ring]) };
  const rotate = geoCentroid(land).map((degrees) => _.round(-degrees, 2));
  const projection = geoAzimuthalEqualArea().rotate(rotate).fitSize([SIDE, SIDE], land);
  const shown = parts.filter(({ area }) => area > parts[0].area / 2000);
  return {
    rotate,
    scale: _.round(projection.scale(), 1),
    translate: projection.translate().map((units) => _.round(units, 1)),
    outline: _.uniq(shown.map(({ ring }) => tracePath(ring, projection))).join(''),
  };
}

const shapes = _.mapValues(readParts(), (parts) => groupParts(parts).map(drawShape));
fs.writeFileSync(
  new URL('../../server/data/landShapes.json', import.meta.url),
  JSON.stringify(shapes),
);
