import { openColumns } from './columns.js';
import { openCountries } from './countries.js';
import { createDescriber } from './describe.js';
import { landmarkAt } from './landmarkAt.js';
import { openLandmasses } from './landmasses.js';
import { createSearch } from './search.js';
import { openTownNames } from './townNames.js';
import { openTowns } from './towns.js';
import { openZones } from './zones.js';

const UNKNOWN_COAST = { landmassAt: () => null, waterKmBetween: () => 0 };

/**
 * Answers questions about places from the bytes of the packed `towns`, `countries` and
 * `landmasses`. Without the last, every landmass is unknown.
 */
export function openGazetteer(tables) {
  const columns = openColumns(tables.towns);
  const towns = openTowns(columns);
  const visitKeys = openTownNames(columns);
  const countryColumns = openColumns(tables.countries);
  const { countries, countryOf, countryAt } = openCountries(countryColumns);
  const zoneAt = openZones(countryColumns, countryAt);
  const coast = tables.landmasses ? openLandmasses(openColumns(tables.landmasses)) : UNKNOWN_COAST;
  return {
    describe: createDescriber({ towns, visitKeys, countryAt, landmarkAt, coast }),
    countryCodeAt: (position) => countryAt(position)?.code ?? null,
    zoneAt,
    search: createSearch({ columns, towns, visitKeys, countries, countryOf, zoneAt }),
  };
}
