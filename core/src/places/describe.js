import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { distanceKm, RADIANS } from '../geo/index.js';
import { OPEN_SEA } from '../route/rules.js';
import { claimant, isAirport, MAX_REACH_KM, remoteness } from './reach.js';
import { searchKey } from './spelling.js';

const NEIGHBOURS = { most: 16, withinKm: 150 };
// In a desert or on the ice, the nearest town is a day's journey away.
const FAR_NEIGHBOURS = { most: 16, withinKm: 500 };
const LARGE_CITIES = { most: Infinity, withinKm: MAX_REACH_KM, minPopulation: 50_000 };
const DISTRICT_KM = 2;
// In a park or at a lone monument, a town's name is used only this close to the town.
const IN_TOWN_KM = 1.2;
// A landmark gives its city only by name. The city is looked for within this distance.
const LANDMARK_CITY_KM = 50;
// Of towns about equally near, the largest is the one that people have heard of.
const ABOUT_AS_NEAR = 1.3;

const AT_SEA = { name: 'At sea', city: null, cityId: null, country: null, countryCode: null };

const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');

/** In a city without known districts, a direction tells stops apart: "Rome, south-east". */
function nameByCompass(city, position) {
  if (distanceKm(city, position) <= DISTRICT_KM) return city.name;
  const east = (position.lon - city.lon) * Math.cos(city.lat * RADIANS);
  const eighths = Math.round(Math.atan2(east, position.lat - city.lat) / (45 * RADIANS));
  return `${city.name}, ${COMPASS[(eighths + 8) % 8]}`;
}

/** Makes `describe(position)`: `{ name, city, cityId, country, countryCode, landmass }`. */
export function createDescriber({ towns, visitKeys, countryAt, landmarkAt, coast }) {
  const { townAt, townsNear, nameOf } = towns;
  const cityOf = ({ cityRow }) => ({ ...townAt(cityRow), name: nameOf(cityRow) });

  function cityStatedBy(landmark) {
    const namesakes = [];
    visitKeys(searchKey(landmark.city), (row, _match, isWhole) => isWhole && namesakes.push(row));
    const nearby = namesakes
      .map(townAt)
      .filter((town) => town.kind !== 'region' && town.countryCode === landmark.countryCode)
      .filter((town) => distanceKm(town, landmark) <= LANDMARK_CITY_KM);
    const town = minBy(nearby, (each) => remoteness(each, landmark));
    return town && cityOf(town);
  }

  /** The city of a position, and the district or airport that it lies in. */
  function settlementAt(position, localTowns, landmark) {
    const town = claimant(localTowns, position, coast.waterKmBetween);
    if (town && isAirport(town)) return { city: cityOf(town), part: town };

    const isWild = landmark?.city === null && !(town && distanceKm(town, position) <= IN_TOWN_KM);
    if (isWild) return {};
    const city = (landmark?.city && cityStatedBy(landmark)) || (town && cityOf(town));
    const isPart = (other) => other.kind === 'district' && other.cityRow === city?.row;
    const district = localTowns.find(isPart);
    const isClose =
      district && (district === town || distanceKm(district, position) <= DISTRICT_KM);
    return { city, part: isClose ? district : null };
  }

  function nearName(position, nearestFirst) {
    const settlements = nearestFirst.filter((town) => !isAirport(town));
    const isAboutAsNear = (town) =>
      distanceKm(town, position) <= ABOUT_AS_NEAR * distanceKm(settlements[0], position);
    const town = maxBy(settlements.filter(isAboutAsNear), 'cityPopulation');
    return town && `Near ${nameOf(town.cityRow)}`;
  }

  return function describe(position) {
    const landmass = coast.landmassAt(position);
    const country = countryAt(position);
    const neighbours = townsNear(position, NEIGHBOURS);
    const landmark = landmarkAt(position);
    // Borders run far out to sea, where nobody would say that they had been to the country.
    const isOffshore = landmass === OPEN_SEA && neighbours.length === 0 && !landmark;
    if (isOffshore) return { ...AT_SEA, landmass };

    const isLocal = ({ countryCode }) => countryCode === country?.code;
    const localTowns = [...neighbours, ...townsNear(position, LARGE_CITIES)].filter(isLocal);
    const ownLandmark = landmark && isLocal(landmark) ? landmark : null;
    const { city, part } = settlementAt(position, localTowns, ownLandmark);
    const isInTownWithinPark = city && landmark?.city === null && landmark.radiusKm > DISTRICT_KM;
    const sight = isInTownWithinPark || (part && isAirport(part)) ? null : landmark;
    return {
      name:
        sight?.name ??
        (part ? nameOf(part.row) : city && nameByCompass(city, position)) ??
        nearName(position, localTowns) ??
        nearName(position, townsNear(position, FAR_NEIGHBOURS)) ??
        country?.name ??
        AT_SEA.name,
      city: city?.name ?? null,
      cityId: city?.id ?? null,
      country: country?.name ?? null,
      countryCode: country?.code ?? null,
      landmass,
    };
  };
}
