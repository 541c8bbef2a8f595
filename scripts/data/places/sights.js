import fs from 'node:fs';
import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../../../core/src/geo/index.js';
import { MATCH } from '../../../core/src/places/nameKeys.js';
import { isAirport, reachKm, remoteness } from '../../../core/src/places/reach.js';
import { searchKey } from '../../../core/src/places/spelling.js';
import { readPacked } from './packColumns.js';
import { readTable } from './tables.js';

const FOLDER = new URL('sights/', import.meta.url);
// How far beyond a town's own reach a sight can still be said to be in it.
const OUTING_KM = 20;

/** The rows of `sights/CC.tsv`, each with its `countryCode` and its `otherNames` as a list. */
export const readSights = () =>
  fs.readdirSync(FOLDER).flatMap((file) =>
    readTable(new URL(file, FOLDER)).map((row) => ({
      ...row,
      name: String(row.name),
      otherNames: row.otherNames ? String(row.otherNames).split('|') : [],
      countryCode: file.replace('.tsv', ''),
    })),
  );

/** The city, in the packed `towns`, that a row's `town` means, if one by that name is close by. */
export function findCity(sight, towns) {
  const namesakes = [];
  towns.visitKeys(searchKey(sight.town), (row, match, isWhole) => {
    if (isWhole) namesakes.push({ ...towns.townAt(row), match });
  });
  const close = namesakes
    .filter((town) => town.kind !== 'region' && !isAirport(town))
    .filter((town) => town.countryCode === sight.countryCode)
    .filter((town) => distanceKm(town, sight) <= reachKm(town) + sight.radiusKm + OUTING_KM);
  // "Mumbai" also finds Navi Mumbai, by its last word.
  const isTail = ({ match }) => match === MATCH.tail;
  const [town] = sortBy(close, isTail, (each) => remoteness(each, sight));
  return town && { ...towns.townAt(town.cityRow), name: towns.nameOf(town.cityRow) };
}

/** The packed tables that the rows are checked against. */
export const readCheckTables = () => ({
  countries: readPacked('core/data/countries.bin'),
  towns: readPacked('server/data/towns.bin'),
  landmasses: readPacked('server/data/landmasses.bin'),
});
