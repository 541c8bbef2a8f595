// Packs the gazetteer from open data: `node scripts/data/places.js`.
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../setup/run.js';
import { readGeoNames } from './places/geonames.js';
import { packColumns } from './places/packColumns.js';
import { countryColumns } from './places/packCountries.js';
import { townColumns } from './places/packTowns.js';
import { fetchSources } from './places/sources.js';

function write(file, columns) {
  const bytes = packColumns(columns);
  fs.writeFileSync(path.join(ROOT, file), bytes);
  console.log(`${file}: ${(bytes.length / 1e6).toFixed(1)} MB`);
}

fetchSources();
const places = readGeoNames();
const towns = places
  .filter(({ population, feature }) => population >= 15_000 && feature !== 'PPLX')
  .map((town) => ({
    ...town,
    kind: 'city',
    aliases: town.population > 5e5 ? town.otherNames : [],
  }));
write('core/data/countries.bin', await countryColumns(places));
write('core/data/towns.bin', townColumns(towns));
