import { openOutlines } from './outlines.js';

/** Countries by ISO 3166-1, each `{ code, name, keys, weight, lat, lon, radiusKm }`. */
export function openCountries(columns) {
  const { countries } = columns;
  const { regionAt } = openOutlines(columns);
  const countryByCode = new Map(countries.map((country) => [country.code, country]));
  return {
    countries,
    countryOf: (code) => countryByCode.get(code),
    // Each country has two regions: its border corrections come first, and its whole outline later.
    countryAt(position) {
      const region = regionAt(position);
      return region === null ? null : countries[region % countries.length];
    },
  };
}
