import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import simplify from 'simplify-js';
import { indexNearby } from '../../../core/src/geo/index.js';
import { openOutlines } from '../../../core/src/places/outlines.js';
import { LANDMASS_JOINER } from '../../../core/src/route/rules.js';
import { joinShores } from './bridges.js';
import { readLakeIslands } from './lakeIslands.js';
import { textColumns } from './packColumns.js';
import { outlineColumns } from './packOutlines.js';
import { isletShore, KM_PER_DEGREE, readShores } from './shores.js';
import { ownTable } from './tables.js';

const BAND_COUNT = 3600;
const STRETCH_LENGTH = 16;
const SETTLED_KM = 15;
const TOLERANCE_KM = { settled: 0.15, remote: 1.5 };
const EGYPT = { south: 22, north: 31.7, west: 25, east: 37 };
const CAIRO = { lat: 30.04, lon: 31.24 };
const AMMAN = { lat: 31.95, lon: 35.93 };
const UNCHARTED = { offshoreKm: 2, radiusKm: 1 };

/** Drops detail far from any town. Shores are joined before, so no strait closes by this. */
function simplified(ring, townsNear) {
  const points = ring.map(([x, y]) => ({ x, y }));
  const kept = chunk(points, STRETCH_LENGTH).flatMap((stretch, at) => {
    const isSettled = townsNear({ lon: stretch[0].x, lat: stretch[0].y }, SETTLED_KM, 1).length > 0;
    const toleranceKm = isSettled ? TOLERANCE_KM.settled : TOLERANCE_KM.remote;
    const withJoint = [...stretch, points[(at + 1) * STRETCH_LENGTH] ?? points[0]];
    return simplify(withJoint, toleranceKm / KM_PER_DEGREE, true).slice(0, -1);
  });
  return [...kept, points[0]].map(({ x, y }) => [x, y]);
}

/**
 * Egypt is on Africa and also on Asia, to which its tunnels lead. Joining all of Africa would make
 * the ferry from Spain to Morocco a drive.
 */
function partInEgypt(rings) {
  const { south, north, west, east } = EGYPT;
  const pressed = ([lon, lat]) => [clamp(lon, west, east), clamp(lat, south, north)];
  return rings
    .filter((ring) => ring.some((point) => isEqual(pressed(point), point)))
    .map((ring) => ring.map(pressed));
}

/** Trips store these names, so they come from where the land lies and outlast a new packing. */
const nameOf = ([[[lon, lat]]]) => `${lat.toFixed(3)},${lon.toFixed(3)}`;

/** Islands that the coastline lacks. A listed islet adds to the lake island that it lies on. */
function missingIslands(towns, townsNear, { regionAt, regionNear }) {
  const isUncharted = (town) => (regionAt(town) ?? regionNear(town, UNCHARTED.offshoreKm)) === null;
  const uncharted = towns.filter(isUncharted).map((town) => ({ ...town, ...UNCHARTED }));
  const inLakes = readLakeIslands(townsNear);
  const lakeIslandAt = openOutlines(outlineColumns(inLakes, BAND_COUNT)).regionAt;
  const islets = [...ownTable('islets'), ...uncharted].map((islet) => {
    const rings = isletShore(islet);
    return { name: nameOf(inLakes[lakeIslandAt(islet)] ?? rings), rings };
  });
  return [...islets, ...inLakes.map((rings) => ({ name: nameOf(rings), rings }))];
}

/** The columns that `openLandmasses` reads. */
export function landmassColumns(towns) {
  const shores = readShores();
  const outlines = openOutlines(outlineColumns(shores, BAND_COUNT));
  const leaders = joinShores(shores, outlines);
  const townsNear = indexNearby(towns);

  const charted = new Map();
  shores.forEach((rings, shore) => {
    const name = nameOf(shores[leaders[shore]]);
    if (!charted.has(name)) charted.set(name, { name, rings: [] });
    charted.get(name).rings.push(...rings.map((ring) => simplified(ring, townsNear)));
  });
  const [asia, africa] = [AMMAN, CAIRO].map((town) =>
    charted.get(nameOf(shores[leaders[outlines.regionAt(town)]])),
  );
  const egypt = {
    name: asia.name + LANDMASS_JOINER + africa.name,
    rings: partInEgypt(africa.rings),
  };

  // Of outlines that overlap the first counts, so what lies inside a continent goes before it.
  const lands = [...missingIslands(towns, townsNear, outlines), egypt, ...charted.values()];
  const [names, nameStarts] = textColumns(map(lands, 'name'));
  return { names, nameStarts, ...outlineColumns(map(lands, 'rings'), BAND_COUNT) };
}
