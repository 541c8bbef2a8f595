import { openOutlines } from './outlines.js';

/** Countries by ISO 3166-1, each `{ code, name, aliases, lat, lon, radiusKm, timeZone }`. */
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
