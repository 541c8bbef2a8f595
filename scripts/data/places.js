// Packs the gazetteer from open data: `node scripts/data/places.js [countries|towns|landmasses]...`
import { readAirports } from './places/airports.js';
import { markDistricts } from './places/districts.js';
import { readGeoNames } from './places/geonames.js';
import { isFamous } from './places/names.js';
import { writePacked } from './places/packColumns.js';
import { countryColumns } from './places/packCountries.js';
import { landmassColumns } from './places/packLandmasses.js';
import { townColumns } from './places/packTowns.js';
import { readRegions } from './places/regions.js';
import { readSights } from './places/sights.js';
import { fetchSources } from './places/sources.js';

const PEOPLE_FOR_DEVICE = 5000;

/** What ships in the app: the larger and the famous places, and the cities that they are part of. */
function forDevice(towns) {
  const withSights = new Set(readSights().map(({ town, countryCode }) => town + countryCode));
  const matters = (town) =>
    town.population >= PEOPLE_FOR_DEVICE ||
    ['airport', 'region'].includes(town.kind) ||
    town.feature === 'PPLC' ||
    isFamous(town) ||
    withSights.has(town.name + town.countryCode);
  return [...new Set(towns.filter(matters).flatMap((town) => [town, town.city ?? town]))];
}

const PACKERS = {
  countries(places) {
    writePacked('core/data/countries.bin', countryColumns(places, forDevice(places), readSights()));
  },
  towns(places) {
    markDistricts(places);
    const towns = [...places, ...readAirports(places), ...readRegions(places)];
    writePacked('core/data/towns.bin', townColumns(forDevice(towns)));
    writePacked('server/data/towns.bin', townColumns(towns));
  },
  landmasses: (places) => writePacked('server/data/landmasses.bin', landmassColumns(places)),
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PACKERS);
const unknown = wanted.find((name) => !(name in PACKERS));
if (unknown)
  throw new Error(`There is no table "${unknown}". Try ${Object.keys(PACKERS).join(', ')}.`);

fetchSources();
const places = readGeoNames();
for (const name of wanted) PACKERS[name](places);
