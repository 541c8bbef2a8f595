import once from 'lodash/once.js';
import range from 'lodash/range.js';
import uniqWith from 'lodash/uniqWith.js';
import { distanceKm } from '../geo/index.js';
import { LANDMARKS } from './landmarks/index.js';
import { createShortlist, scoreMatch } from './ranking.js';
import { createResults } from './searchResults.js';
import { plainWords, searchKey } from './spelling.js';
import { keysOfNames } from './townNames.js';

export const MAX_QUERY_LENGTH = 100;
const MAX_QUALIFIER_WORDS = 5;
const SAME_PLACE_KM = 3;
const LANDMARK_WEIGHT = 1e6;

const landmarkEntries = once(() =>
  LANDMARKS.map((landmark) => ({
    place: landmark,
    keys: keysOfNames(landmark.name),
    cityKey: searchKey(landmark.city ?? ''),
  })),
);

/** A village that is also a landmark is in both tables. */
const isSamePlace = (a, b) =>
  a.type !== b.type && distanceKm(a, b) < SAME_PLACE_KM && searchKey(a.name) === searchKey(b.name);

/** Whether words such as "texas", "usa" say where a place is: each, or each run, starts a key. */
function isQualifiedBy(words, keys) {
  const fits = (count) =>
    keys.some((key) => key.startsWith(words.slice(0, count).join(''))) &&
    isQualifiedBy(words.slice(count), keys);
  return words.length === 0 || range(1, words.length + 1).some(fits);
}

/** Finds cities, regions, countries and landmarks by the start of a name, the best known first. */
export function createSearch({ columns, towns, visitKeys, countries, countryOf, zoneAt }) {
  const { weights, cityRows, areas, areaRows } = columns;
  const results = createResults({ towns, countryOf, zoneAt });
  const countryKeys = (code) => [code.toLowerCase(), ...countryOf(code).keys.map(([key]) => key)];

  /** The best places whose name starts with `key` and that lie where the `qualifiers` say. */
  function find(key, qualifiers, limit) {
    const shortlist = createShortlist(limit);
    const areaFits = [];
    function townFits(row) {
      if (qualifiers.length === 0) return true;
      const [countryCode, , regionKeys] = areas[areaRows[row]];
      const keys = () => [...regionKeys, ...countryKeys(countryCode)];
      if (cityRows[row] === row)
        return (areaFits[areaRows[row]] ??= isQualifiedBy(qualifiers, keys()));
      return isQualifiedBy(qualifiers, [searchKey(towns.nameOf(cityRows[row])), ...keys()]);
    }
    visitKeys(key, (row, match, isWhole) => {
      const score = scoreMatch(weights[row], match, isWhole);
      if (shortlist.wouldTake(score) && townFits(row)) shortlist.add(row, score);
    });

    function offer(place, keys, weight, fits) {
      for (const [own, match] of keys) {
        if (own.startsWith(key) && fits())
          shortlist.add(place, scoreMatch(weight, match, own === key));
      }
    }
    for (const country of countries) {
      offer(country, country.keys, country.weight, () => qualifiers.length === 0);
    }
    for (const { place, keys, cityKey } of landmarkEntries()) {
      const fits = () => isQualifiedBy(qualifiers, [cityKey, ...countryKeys(place.countryCode)]);
      offer(place, keys, LANDMARK_WEIGHT, fits);
    }
    return shortlist.entries.map(({ id }) => id);
  }

  function toResult(found) {
    if (typeof found === 'number') return results.ofTown(found);
    return found.code ? results.ofCountry(found) : results.ofLandmark(found);
  }

  return function search(text, { limit = 8 } = {}) {
    const words = plainWords(text.slice(0, MAX_QUERY_LENGTH));
    // All the words may be one name ("Santa Fe"), or the last ones may say where ("Paris Texas").
    const shortestName = Math.max(1, words.length - MAX_QUALIFIER_WORDS);
    for (let count = words.length; count >= shortestName; count--) {
      const found = find(words.slice(0, count).join(''), words.slice(count), limit);
      if (found.length > 0) return uniqWith(found.map(toResult), isSamePlace);
    }
    return [];
  };
}
