import zoneGuessAt from '@photostructure/tz-lookup';
import { openColumns } from './columns.js';
import { openCountries } from './countries.js';
import { createDescriber } from './describe.js';
import { createSearch } from './search.js';
import { openTownNames } from './townNames.js';
import { openTowns } from './towns.js';

/** Answers questions about places from the bytes of the packed tables. */
export function openGazetteer(tables) {
  const columns = openColumns(tables.towns);
  const towns = openTowns(columns);
  const countries = openCountries(openColumns(tables.countries));
  const describe = createDescriber(towns, countries);
  const zoneAt = ({ lat, lon }) => zoneGuessAt(lat, lon);
  const visitKeys = openTownNames(columns);
  return {
    describe: (position) => ({ ...describe(position), landmass: null }),
    countryCodeAt: (position) => countries.countryAt(position)?.code ?? null,
    zoneAt,
    search: createSearch({ towns, visitKeys, countries, zoneAt, populations: columns.populations }),
  };
}
