import { readFileSync } from 'node:fs';
import { listSights, openGazetteer } from '../core/src/places/index.js';
import { openTerrain } from '../core/src/suggestions/index.js';

const readPacked = (file) => readFileSync(new URL(`../${file}.bin`, import.meta.url));
const countries = readPacked('core/data/countries');
const sights = readPacked('core/data/sights');

export const SIGHTS = listSights(sights);
export const onDevice = openGazetteer({ countries, sights, towns: readPacked('core/data/towns') });
export const onServer = openGazetteer({
  countries,
  sights,
  towns: readPacked('server/data/towns'),
  landmasses: readPacked('server/data/landmasses'),
});
export const terrain = openTerrain(readPacked('core/data/terrain'));
