// Checks the table of sights and packs it with the holiday regions: `npm run data:sights`.
import { checkSights } from './places/checkSights.js';
import { readPacked, writePacked } from './places/packColumns.js';
import { sightColumns } from './places/packSights.js';
import { readSights } from './places/sights.js';

const sights = readSights();
const tables = {
  countries: readPacked('core/data/countries.bin'),
  towns: readPacked('server/data/towns.bin'),
  landmasses: readPacked('server/data/landmasses.bin'),
};
const faults = checkSights(sights, tables);
for (const { sight, fault } of faults) {
  console.error(`sights/${sight.countryCode}.tsv: ${sight.name} ${fault}.`);
}
if (faults.length > 0) process.exitCode = 1;
else writePacked('core/data/sights.bin', sightColumns(sights, tables.towns));
