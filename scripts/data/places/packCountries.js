import { borders, feature } from '@rapideditor/country-coder';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { distanceKm } from '../../../core/src/geo/index.js';
import { searchKey } from '../../../core/src/places/spelling.js';
import { keysOfNames, MATCH } from '../../../core/src/places/nameKeys.js';
import { borderPatches } from './borderPatches.js';
import { weighPlace } from './names.js';
import { outlineColumns } from './packOutlines.js';
import { zoneColumns } from './packZones.js';

const BAND_COUNT = 720;
const MIN_WEIGHT = 2e7;

// Where the source departs from ISO 3166-1.
const ISO_CODES = { Crimea: 'UA', 'Northern Cyprus': 'CY', Akrotiri: 'CY', Dhekelia: 'CY' };

const SHORT_NAMES = {
  CC: 'Cocos Islands',
  CD: 'DR Congo',
  CG: 'Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macau',
  PS: 'Palestine',
};

// Names in these languages find a country, besides the name in its own language.
const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt'];
const COMMON_NAMES = {
  AE: ['UAE', 'Emirates'],
  CD: ['Democratic Republic of the Congo', 'DRC'],
  CI: ['Ivory Coast'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain'],
  KR: ['Korea'],
  MK: ['Macedonia'],
  MM: ['Burma'],
  NL: ['Holland', 'The Netherlands'],
  NZ: ['NZ', 'Aotearoa'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  US: ['USA', 'US', 'America', 'United States of America'],
};

const nameIn = (language, code) => new Intl.DisplayNames(language, { type: 'region' }).of(code);

function listNames(code) {
  const name = SHORT_NAMES[code] ?? nameIn('en', code).replace(' & ', ' and ');
  const { language } = new Intl.Locale(`und-${code}`).maximize();
  const translated = [...LANGUAGES, language].map((each) => nameIn([each, 'en'], code));
  const common = (COMMON_NAMES[code] ?? []).map((other) => [searchKey(other), MATCH.name]);
  return { name, keys: [...keysOfNames(name, translated), ...common] };
}

/** A country is found at its capital, and reaches as far as its farthest town. */
function measureExtent(towns, [[[lon, lat]]]) {
  const capital = maxBy(towns, (town) => (town.feature === 'PPLC' ? Infinity : town.population));
  const centre = capital ? { lat: capital.lat, lon: capital.lon } : { lat, lon };
  const farthest = towns.reduce((km, town) => Math.max(km, distanceKm(town, centre)), 10);
  // In a search a country comes just before its best-known city.
  const weight = towns.reduce((most, town) => Math.max(most, weighPlace(town) + 1), MIN_WEIGHT);
  return { ...centre, radiusKm: Math.ceil(farthest), weight };
}

/** The columns that `openCountries` and `openZones` read. */
export function countryColumns(places, mainTowns, sights) {
  const isCountry = ({ isoStatus }) => ['official', 'usrAssn'].includes(isoStatus);
  function findCode({ properties: part }) {
    const wholes = [part, ...part.groups.map((id) => feature(id).properties)];
    return ISO_CODES[part.nameEn] ?? wholes.find(isCountry)?.iso1A2;
  }

  const parts = borders.features.filter((part) => part.geometry && findCode(part));
  const townsByCountry = groupBy(places, 'countryCode');
  const shapes = Object.entries(groupBy(parts, findCode)).map(([code, ownParts]) => ({
    code,
    rings: ownParts.flatMap(({ geometry }) => geometry.coordinates.flat()),
  }));
  return {
    countries: shapes.map(({ code, rings }) => ({
      code,
      ...listNames(code),
      ...measureExtent(townsByCountry[code] ?? [], rings),
    })),
    ...zoneColumns(shapes, places, [...mainTowns, ...sights]),
    ...outlineColumns(
      [
        ...borderPatches(shapes, [...places, ...sights], BAND_COUNT),
        ...shapes.map(({ rings }) => rings),
      ],
      BAND_COUNT,
    ),
  };
}
