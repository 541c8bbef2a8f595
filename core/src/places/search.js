import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniqWith from 'lodash/uniqWith.js';
import { distanceKm } from '../geo/index.js';
import { isSearchWord } from './nameKeys.js';
import { createShortlist, scoreMatch } from './ranking.js';
import { createResults } from './searchResults.js';
import { plainWords, searchKey } from './spelling.js';

export const MAX_QUERY_LENGTH = 100;
const MAX_QUALIFIER_WORDS = 5;
const SAME_PLACE_KM = 3;
// How well known a sight is, by rank, and a holiday region: as a town of this many people.
const SIGHT_WEIGHTS = [null, 4e6, 8e5, 1e5, 3e4];
const REGION_WEIGHT = 3e6;

/** A village that is also a sight, or an island that is also a province, is in two tables. */
function isSamePlace(a, b) {
  const withinKm = Math.max(SAME_PLACE_KM, Math.min(a.radiusKm, b.radiusKm));
  const mayBeOne =
    [a.type, b.type].includes('landmark') || [a.type, b.type].every((type) => type === 'region');
  if (!mayBeOne || searchKey(a.name) !== searchKey(b.name)) return false;
  return distanceKm(a, b) < withinKm;
}

/** Whether words such as "texas", "usa" say where a place is: each, or each run, starts a key. */
function isQualifiedBy(words, keys) {
  const fits = (count) =>
    keys.some((key) => key.startsWith(words.slice(0, count).join(''))) &&
    isQualifiedBy(words.slice(count), keys);
  return words.length === 0 || range(1, words.length + 1).some(fits);
}

/** Finds cities, regions, countries and sights by the start of a name, the best known first. */
export function createSearch({ columns, towns, sights, countries, countryOf, zoneAt }) {
  const { weights, cityRows, areas, areaRows } = columns;
  const results = createResults({ towns, countryOf, zoneAt });
  const countryKeys = (code) => [code.toLowerCase(), ...countryOf(code).keys.map(([key]) => key)];
  const listWhereKeys = (sight) => [
    ...[sight.city?.name, results.nameRegion(sight)].filter(Boolean).map(searchKey),
    ...countryKeys(sight.countryCode),
  ];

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
    towns.visitKeys(key, (row, match, isWhole) => {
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
    for (const region of sights.regions) {
      const fits = () => isQualifiedBy(qualifiers, countryKeys(region.countryCode));
      offer(region, region.keys, REGION_WEIGHT, fits);
    }
    sights.visitKeys(key, (row, match, isWhole) => {
      const score = scoreMatch(SIGHT_WEIGHTS[sights.ranks[row]], match, isWhole);
      if (!shortlist.wouldTake(score)) return;
      const sight = sights.sightAt(row);
      if (qualifiers.length === 0 || isQualifiedBy(qualifiers, listWhereKeys(sight))) {
        shortlist.add(sight, score);
      }
    });
    return shortlist.entries.map(({ id }) => id);
  }

  /**
   * The sights that have the rarest of the words and at least one more, in any order:
   * "castle Neuschwanstein", "Karnak temple complex".
   */
  function findByWords(words, limit) {
    const matches = words.filter(isSearchWord).map((word) => {
      const rows = new Set();
      sights.visitKeys(word, (row) => rows.add(row));
      return rows;
    });
    const [rarest = []] = sortBy(matches, 'size').filter(({ size }) => size > 0);
    const countWords = (row) => matches.filter((rows) => rows.has(row)).length;
    const found = [...rarest].filter((row) => countWords(row) > 1);
    const bestFirst = sortBy(
      found,
      (row) => -countWords(row),
      (row) => sights.ranks[row],
    );
    return bestFirst.slice(0, limit).map((row) => sights.sightAt(row));
  }

  function findAny(words, limit) {
    // All the words may be one name ("Santa Fe"), or the last ones may say where ("Paris Texas").
    const shortestName = Math.max(1, words.length - MAX_QUALIFIER_WORDS);
    for (let count = words.length; count >= shortestName; count--) {
      const found = find(words.slice(0, count).join(''), words.slice(count), limit);
      if (found.length > 0) return found;
    }
    return findByWords(words, limit);
  }

  function toResult(found) {
    if (typeof found === 'number') return results.ofTown(found);
    if (found.code) return results.ofCountry(found);
    return found.rank ? results.ofSight(found) : results.ofRegion(found);
  }

  return function search(text, { limit = 8 } = {}) {
    const found = findAny(plainWords(text.slice(0, MAX_QUERY_LENGTH)), limit);
    return results.tellApart(uniqWith(found.map(toResult), isSamePlace));
  };
}
