import { readFileSync } from 'node:fs';
import keyBy from 'lodash/keyBy.js';
import { distanceKm } from '#core/geo';
import { listSights } from '#core/places';

const HIGHLIGHT_RANK = 2;

const read = (file) => readFileSync(new URL(`../../../../${file}`, import.meta.url));

// Of sights with one name in a country, the best known is meant.
const lesserFirst = listSights(read('core/data/sights.bin')).sort((a, b) => b.rank - a.rank);
const sights = keyBy(lesserFirst, ({ countryCode, name }) => `${countryCode} ${name}`);

function toLandmark(line) {
  const [country, name, radiusKm, city, called] = line.split('\t');
  const sight = sights[`${country} ${name}`];
  if (!sight) throw new Error(`landmarks.tsv lists ${name} (${country}), which is no sight.`);
  return { ...sight, name: called || name, radiusKm: Number(radiusKm), city: city || null };
}

/**
 * The sights that the model may answer with. `server/data/landmarks.tsv` picks them from the table of
 * sights, and gives the city and any other name by which the model knows each, and the radius within
 * which other landmarks count as its parts.
 */
export const LANDMARKS = String(read('server/data/landmarks.tsv'))
  .trimEnd()
  .split('\n')
  .slice(1)
  .map(toLandmark);

const touches = (a, b) => distanceKm(a, b) <= a.radiusKm + b.radiusKm;

/**
 * Each country's other highlights, so that Warwick Castle is not taken for Windsor. One that touches a
 * landmark is left out, since a photo of the landmark may well show it too.
 */
export const OTHER_SIGHTS = lesserFirst
  .filter(({ rank }) => rank <= HIGHLIGHT_RANK)
  .filter((sight) => !LANDMARKS.some((landmark) => touches(landmark, sight)));
