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
 * Opens the offline place data, as `{ describe, countryCodeAt, zoneAt, search }`.
 * @param {{ towns, countries, landmasses }} tables The bytes of each packed table. `landmasses` may
 *   be left out, and every landmass is then unknown.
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
