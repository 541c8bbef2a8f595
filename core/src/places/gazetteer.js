import mapValues from 'lodash/mapValues.js';
import { openColumns } from './columns.js';
import { openCountries } from './countries.js';
import { createDescriber } from './describe.js';
import { openLandmasses } from './landmasses.js';
import { createNameSuggester } from './nameChoices.js';
import { createSearch } from './search.js';
import { openSights } from './sights.js';
import { createSurveyor } from './surroundings.js';
import { openTowns } from './towns.js';
import { openZones } from './zones.js';

const UNKNOWN_COAST = { landmassAt: () => null, waterKmBetween: () => 0 };

/**
 * Opens the offline place data, as `{ describe, suggestNames, sightsReaching, countryCodeAt,
 * zoneAt, search, checksum }`. `checksum` changes whenever a table does.
 * @param {{ towns, sights, countries, landmasses }} tables The bytes of each packed table.
 *   `landmasses` may be left out, and every landmass is then unknown.
 */
export function openGazetteer(tables) {
  const columns = mapValues(tables, openColumns);
  const towns = openTowns(columns.towns);
  const sights = openSights(columns.sights);
  const { countries, countryOf, countryAt } = openCountries(columns.countries);
  const zoneAt = openZones(columns.countries, countryAt);
  const coast = columns.landmasses ? openLandmasses(columns.landmasses) : UNKNOWN_COAST;
  const survey = createSurveyor({ towns, sights, countryAt, coast });
  const checksums = Object.values(columns).map(({ checksum }) => checksum);
  return {
    describe: createDescriber({ survey, towns, sights, coast }),
    suggestNames: createNameSuggester({ survey, towns }),
    sightsReaching: sights.sightsReaching,
    countryCodeAt: (position) => countryAt(position)?.code ?? null,
    zoneAt,
    search: createSearch({ columns: columns.towns, towns, sights, countries, countryOf, zoneAt }),
    checksum: checksums.filter(Boolean).sort().join('-'),
  };
}
