import filter from 'lodash/filter.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { distanceKm, indexNearby } from '../../../core/src/geo/index.js';
import { MAX_REACH_KM, reachKm } from '../../../core/src/places/reach.js';
import { isObscure, outshines } from './names.js';
import { ownTable } from './tables.js';

const LARGE_CITY = 50_000;
// Two entries this close are one town, listed twice or by its quarters.
const SAME_TOWN_KM = 0.8;
// Beyond its districts, a listed city's name reaches over this share of its stated radius.
const OUTSKIRTS_SHARE = 0.6;

// How many of GeoNames' administrative levels it takes to name a municipality.
const MUNICIPAL_LEVELS = {
  2: 'BR CO DK HR ID JP MX NL NO PT RO SE',
  3: 'AT CH CL ES FI GR IT PH PL ZA',
  4: 'BE DE FR',
};
const municipalLevels = new Map(
  Object.entries(MUNICIPAL_LEVELS).flatMap(([level, codes]) =>
    codes.split(' ').map((code) => [code, Number(level)]),
  ),
);

// Where a suburb is often a town of its own, like Cambridge beside Boston.
const SEPARATE_SUBURBS = new Set(['CA', 'GB', 'IL', 'US']);

// Australia lists each suburb as a town, and gives a town only the people of its central one.
const isSection = (place) =>
  place.feature === 'PPLX' || (place.countryCode === 'AU' && isObscure(place));

/** The radius that a city's own streets fill for certain. */
const builtUpKm = ({ population, countryCode }) =>
  (SEPARATE_SUBURBS.has(countryCode) ? 0.15 : 0.22) * Math.sqrt(population / 1000);

/** How far from the city's centre this place could lie and be a part of it. */
function partOfWithinKm(place, city) {
  const level = municipalLevels.get(place.countryCode);
  const codes = place.admin.slice(0, level ?? 1);
  const known = codes.filter((code, at) => code && city.admin[at]);
  if (codes.some((code, at) => code && city.admin[at] && code !== city.admin[at])) return 0;

  if (distanceKm(city, place) < SAME_TOWN_KM) return SAME_TOWN_KM;

  const isSameMunicipality = known.length === level;
  if (isSection(place)) return reachKm(city) * (isSameMunicipality ? 2 : 1.2);
  if (city.population < LARGE_CITY) return 0;
  if (isSameMunicipality) return reachKm(city) * (isObscure(place) ? 1.5 : 1);
  if (city.population <= 2 * place.population) return 0;
  const isOtherCounty = place.admin[1] && city.admin[1] && place.admin[1] !== city.admin[1];
  return isObscure(place) && !isOtherCounty ? reachKm(city) : builtUpKm(city);
}

function cityByRule(place, cities) {
  const holders = cities.filter(
    (city) =>
      city.countryCode === place.countryCode &&
      distanceKm(city, place) <= partOfWithinKm(place, city) &&
      (city.population >= place.population ||
        city.isKnown ||
        (isSection(place) && outshines(city, place))),
  );
  return minBy(holders, (city) => distanceKm(city, place) / Math.sqrt(city.population + 1));
}

/** The cities whose name covers more than the rule would give them. */
function listedCities(places) {
  function find(countryCode, name) {
    const found = maxBy(filter(places, { countryCode, name }), 'population');
    if (!found) throw new Error(`There is no city of ${name} in ${countryCode}.`);
    return found;
  }

  return ownTable('metropolises').map(({ country, city, km, areas, except }) => ({
    city: find(country, city),
    km,
    isBounded: areas !== undefined,
    areas: areas === undefined ? [''] : String(areas).split(', '),
    except: new Set(except?.split(', ')),
  }));
}

function covers({ city, km, areas }, place) {
  const path = `${place.admin.join('.')}.`;
  const isInArea = areas.some((area) => !area || path.startsWith(`${area}.`));
  return place.countryCode === city.countryCode && isInArea && distanceKm(city, place) <= km;
}

/** Of a town that is listed twice, the far better known entry gets the people, and so the name. */
function favourKnownNames(places, placesNear) {
  for (const place of places.filter((each) => each.feature !== 'PPLX' && !isObscure(each))) {
    const isTwin = (other) =>
      other.countryCode === place.countryCode && !other.isKnown && outshines(place, other);
    const twin = maxBy(placesNear(place, SAME_TOWN_KM).filter(isTwin), 'population');
    if (twin?.population >= place.population) {
      [place.population, twin.population] = [twin.population + 1, place.population];
    }
  }
}

function statedCity(place, placesNear) {
  const whole = placesNear(place, MAX_REACH_KM).find(({ name }) => name === place.partOf);
  if (!whole) throw new Error(`There is no ${place.partOf} near ${place.name}.`);
  return whole.city ?? whole;
}

/** Tells cities from their districts, and gives each district its `city`. */
export function markDistricts(places) {
  const listed = listedCities(places);
  const ownCities = new Set(listed.map(({ city }) => city));
  const bounded = new Set(filter(listed, 'isBounded').map(({ city }) => city));
  for (const { city, km, isBounded } of listed) {
    const reach = Math.max(reachKm(city), km * OUTSKIRTS_SHARE);
    city.radiusKm = Math.ceil(isBounded ? Math.min(reach, km) : reach);
  }
  const placesNear = indexNearby(places);
  favourKnownNames(places, placesNear);

  function findCity(place) {
    if (ownCities.has(place)) return undefined;
    const around = listed.filter((each) => covers(each, place));
    if (around.some(({ except }) => except.has(place.name))) return undefined;
    const mayTakeIt = (other) => other.kind === 'city' && !bounded.has(other);
    const nearest = minBy(around, ({ city }) => distanceKm(city, place));
    if (nearest || place.isKnown) return nearest?.city;
    return cityByRule(place, placesNear(place, MAX_REACH_KM).filter(mayTakeIt));
  }

  const rank = (place) => (ownCities.has(place) || place.isKnown ? 2 : Number(!isSection(place)));
  const largestFirst = (a, b) => rank(b) - rank(a) || b.population - a.population;
  for (const place of [...places].sort(largestFirst)) {
    place.city = findCity(place);
    place.kind = place.city || place.partOf ? 'district' : 'city';
  }
  for (const place of filter(places, 'partOf')) place.city = statedCity(place, placesNear);
}
