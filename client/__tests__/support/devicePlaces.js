// Stands in for services/places with the real tables, read from disk:
// jest.mock('../../src/services/places', () => require('../support/devicePlaces'));
import { readFileSync } from 'node:fs';
import { openGazetteer } from '#core/places';
import { openTerrain } from '#core/suggestions';

const read = (name) => readFileSync(`${__dirname}/../../../core/data/${name}.bin`);
const gazetteer = openGazetteer({
  towns: read('towns'),
  sights: read('sights'),
  countries: read('countries'),
});

export const loadDevicePlaces = async () => gazetteer;
export const loadTerrain = async () => openTerrain(read('terrain'));
export const preloadDevicePlaces = loadDevicePlaces;
export const searchPlaces = async (text) => gazetteer.search(text);
