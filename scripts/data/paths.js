// Packs the roads, railways and lakes that paths follow into server/data. See docs/paths.md.
import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { listPolygons, shapefilesIn } from './map/shapefiles.js';
import { joinLines } from './paths/joinLines.js';
import { networkColumns } from './paths/packNetwork.js';
import { packColumns } from './places/packColumns.js';
import { outlineColumns } from './places/packOutlines.js';

// What a kilometre costs, in tenths of one on a motorway or a main line.
const COSTS = { fast: 10, main: 12, minor: 15, rough: 25, ferry: 35 };
const AMERICAN_ROADS = {
  Freeway: 'fast',
  Tollway: 'fast',
  Primary: 'main',
  Secondary: 'main',
  Paved: 'minor',
  'Other Paved': 'minor',
  Unpaved: 'rough',
  Ferry: 'ferry',
};
const [LAKE, ISLAND_IN_LAKE] = [2, 3];
const LEAST_LAKE_KM2 = 8;
const BAND_COUNT = 1800;

function rateRoad({ type, expressway }) {
  if (type.startsWith('Ferry')) return 'ferry';
  if (expressway === 1) return 'fast';
  return { 'Major Highway': 'main', Beltway: 'main', Track: 'rough' }[type] ?? 'minor';
}

function rateRailway({ featurecla, electric, mult_track: tracks }) {
  if (featurecla !== 'Railroad') return 'ferry';
  return ['minor', 'main', 'fast'][(electric === 1) + (tracks === 2)];
}

const listLines = (features, rate) =>
  features.flatMap(({ properties, geometry: { type, coordinates } }) => {
    const cost = COSTS[rate(properties)];
    const lines = type === 'LineString' ? [coordinates] : coordinates;
    return cost ? lines.map((points) => ({ cost, points })) : [];
  });

async function readRoads(read) {
  const american = await read.cultural('roads_north_america');
  return [
    ...listLines(await read.cultural('roads'), rateRoad),
    ...listLines(american, ({ type }) => AMERICAN_ROADS[type]),
  ];
}

/** All lakes as one region, in which their islands are holes. */
async function readLakes(read) {
  const isLarge = ({ properties }) => Math.abs(properties.area) >= LEAST_LAKE_KM2;
  const lakes = (await read.shore('h', LAKE)).filter(isLarge);
  const ids = new Set(lakes.map(({ properties }) => Number.parseInt(properties.id)));
  const islands = await read.shore('h', ISLAND_IN_LAKE);
  const inLakes = islands.filter(({ properties }) => ids.has(properties.parent_id));
  return [[...lakes, ...inLakes].flatMap(listPolygons).flat()];
}

async function write(name, columns) {
  const bytes = gzipSync(packColumns(columns), { level: 9 });
  await writeFile(new URL(`../../server/data/${name}.bin.gz`, import.meta.url), bytes);
  console.log(`${name}: ${Math.round(bytes.length / 1000)} kB`);
}

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run data:paths -- <folder that holds natural_earth/ and gshhs/>');
  process.exit(2);
}

const read = shapefilesIn(folder);
await write('lakes', outlineColumns(await readLakes(read), BAND_COUNT));
const railways = listLines(await read.cultural('railroads'), rateRailway);
await write('railways', networkColumns(joinLines(railways, COSTS.minor)));
await write('roads', networkColumns(joinLines(await readRoads(read), COSTS.minor)));
