// Checks the table of sights and packs it with the holiday regions: `npm run data:sights`.
// With `--check` it writes nothing, and fails if the packed table is out of date.
import { checkSights } from './places/checkSights.js';
import { packWithChecksum, readPacked, writePacked } from './places/packColumns.js';
import { sightColumns } from './places/packSights.js';
import { readCheckTables, readSights } from './places/sights.js';

const FILE = 'core/data/sights.bin';

function fail(message) {
  console.error(message);
  process.exit(1);
}

const sights = readSights();
const tables = readCheckTables();
const faults = checkSights(sights, tables).map(
  ({ sight, fault }) => `sights/${sight.countryCode}.tsv: ${sight.name} ${fault}.`,
);
if (faults.length > 0) fail(faults.join('\n'));

const columns = sightColumns(sights, tables.towns);
if (!process.argv.includes('--check')) writePacked(FILE, columns);
else if (packWithChecksum(columns).equals(readPacked(FILE))) console.log(`${FILE} is up to date.`);
else fail(`${FILE} is out of date. Run "npm run data:sights".`);
