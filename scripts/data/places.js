// Packs the gazetteer from open data: `node scripts/data/places.js [countries|towns|landmasses]...`
import fs from 'node:fs';
import path from 'node:path';
import { LANDMARKS } from '../../core/src/places/landmarks/index.js';
import { ROOT } from '../setup/run.js';
import { readAirports } from './places/airports.js';
import { markDistricts } from './places/districts.js';
import { readGeoNames } from './places/geonames.js';
import { isFamous } from './places/names.js';
import { packColumns } from './places/packColumns.js';
import { countryColumns } from './places/packCountries.js';
import { landmassColumns } from './places/packLandmasses.js';
import { townColumns } from './places/packTowns.js';
import { readRegions } from './places/regions.js';
import { fetchSources } from './places/sources.js';

const PEOPLE_FOR_DEVICE = 5000;

function write(file, columns) {
  const bytes = packColumns(columns);
  fs.writeFileSync(path.join(ROOT, file), bytes);
  console.log(`${file}: ${(bytes.length / 1e6).toFixed(1)} MB`);
}

/** What ships in the app: the larger and the famous places, and the cities that they are part of. */
function forDevice(towns) {
  const landmarkCities = new Set(LANDMARKS.map(({ city, countryCode }) => city + countryCode));
  const matters = (town) =>
    town.population >= PEOPLE_FOR_DEVICE ||
    ['airport', 'region'].includes(town.kind) ||
    town.feature === 'PPLC' ||
    isFamous(town) ||
    landmarkCities.has(town.name + town.countryCode);
  return [...new Set(towns.filter(matters).flatMap((town) => [town, town.city ?? town]))];
}

const PACKERS = {
  countries(places) {
    write('core/data/countries.bin', countryColumns(places, [...forDevice(places), ...LANDMARKS]));
  },
  towns(places) {
    markDistricts(places);
    const towns = [...places, ...readAirports(places), ...readRegions(places)];
    write('core/data/towns.bin', townColumns(forDevice(towns)));
    write('server/data/towns.bin', townColumns(towns));
  },
  landmasses: (places) => write('server/data/landmasses.bin', landmassColumns(places)),
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PACKERS);
const unknown = wanted.find((name) => !(name in PACKERS));
if (unknown)
  throw new Error(`There is no table "${unknown}". Try ${Object.keys(PACKERS).join(', ')}.`);

fetchSources();
const places = readGeoNames();
for (const name of wanted) PACKERS[name](places);
