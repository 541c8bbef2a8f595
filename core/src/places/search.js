import { reachKm } from './reach.js';
import { plainWords, searchKey } from './spelling.js';
import { MATCH } from './townNames.js';

export function createSearch({ towns, visitKeys, countries, zoneAt, populations }) {
  function townResult(row) {
    const town = towns.townAt(row);
    const { lat, lon, countryCode, region } = town;
    const detail = [region, countries.countryOf(countryCode).name].filter(Boolean).join(', ');
    const place = { id: String(town.id), type: 'city', name: towns.nameOf(row), detail };
    return { ...place, countryCode, lat, lon, radiusKm: reachKm(town), timeZone: zoneAt(town) };
  }

  return function search(text, { limit = 8 } = {}) {
    const key = plainWords(text).join('');
    if (!key) return [];
    const scores = new Map();
    visitKeys(key, (row, match, isWhole) => {
      const score = populations[row] * (isWhole ? 20 : 1) * (match === MATCH.name ? 10 : 1);
      if (score >= (scores.get(row) ?? 0)) scores.set(row, score);
    });
    const found = countries.countries
      .filter(({ name, aliases }) => [name, ...aliases].some((a) => searchKey(a).startsWith(key)))
      .map(({ code, aliases, ...country }) => ({
        ...country,
        id: code,
        type: 'country',
        detail: 'Country',
        countryCode: code,
      }));
    const best = [...scores].sort((a, b) => b[1] - a[1]).slice(0, limit);
    return [...found, ...best.map(([row]) => townResult(row))].slice(0, limit);
  };
}
