import kebabCase from 'lodash/kebabCase.js';
import { AFRICA } from './africa.js';
import { ANTARCTICA } from './antarctica.js';
import { ASIA } from './asia.js';
import { EUROPE } from './europe.js';
import { NORTH_AMERICA } from './northAmerica.js';
import { OCEANIA } from './oceania.js';
import { SOUTH_AMERICA } from './southAmerica.js';

const CONTINENTS = [AFRICA, ANTARCTICA, ASIA, EUROPE, NORTH_AMERICA, OCEANIA, SOUTH_AMERICA];

/**
 * The places that travellers photograph most (model-labelled). A continent lists, by ISO country,
 * rows of name, latitude, longitude, the radius in km within which a stop takes the name, and the
 * city that a traveller would say, left out in the wild. One landmark may lie inside another.
 */
export const LANDMARKS = CONTINENTS.flatMap(Object.entries).flatMap(([countryCode, rows]) =>
  rows.map(([name, lat, lon, radiusKm, city = null]) => ({
    id: kebabCase(name),
    name,
    lat,
    lon,
    city,
    countryCode,
    radiusKm,
  })),
);
