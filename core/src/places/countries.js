import { openOutlines } from './outlines.js';

/** Countries by ISO 3166-1, each `{ code, name, keys, weight, lat, lon, radiusKm }`. */
export function openCountries(columns) {
  const { countries } = columns;
  const { regionAt } = openOutlines(columns);
  const byCode = new Map(countries.map((country) => [country.code, country]));
  return {
    countries,
    countryOf: (code) => byCode.get(code),
    countryAt: (position) => countries[regionAt(position)] ?? null,
  };
}
