import { readFileSync } from 'node:fs';
import { openGazetteer } from '../core/src/places/index.js';

const readPacked = (file) => readFileSync(new URL(`../${file}.bin`, import.meta.url));
const countries = readPacked('core/data/countries');

export const onDevice = openGazetteer({ countries, towns: readPacked('core/data/towns') });
export const onServer = openGazetteer({
  countries,
  towns: readPacked('server/data/towns'),
  landmasses: readPacked('server/data/landmasses'),
});
