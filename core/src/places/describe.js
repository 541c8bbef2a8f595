import { distanceKm } from '../geo/index.js';
import { claimant, MAX_REACH_KM } from './reach.js';

const NEIGHBOURS = { most: 24, withinKm: 300 };
const LARGE_CITIES = { most: 12, withinKm: MAX_REACH_KM, minPopulation: 50_000 };
const DISTRICT_KM = 2;

export function createDescriber({ townAt, townsNear, nameOf }, { countryAt }) {
  return function describe(position) {
    const country = countryAt(position);
    const towns = [...townsNear(position, NEIGHBOURS), ...townsNear(position, LARGE_CITIES)].filter(
      (town) => town.countryCode === country?.code,
    );
    const town = claimant(towns, position);
    const city = town && townAt(town.cityRow);
    const isClose = (part) => distanceKm(part, position) <= DISTRICT_KM;
    const part = towns.find((other) => other.cityRow === city?.row && isClose(other)) ?? town;
    const nearby = towns[0] ? `Near ${nameOf(towns[0].cityRow)}` : (country?.name ?? 'At sea');
    return {
      name: part ? nameOf(part.row) : nearby,
      city: city ? nameOf(city.row) : null,
      cityId: city ? String(city.id) : null,
      country: country?.name ?? null,
      countryCode: country?.code ?? null,
    };
  };
}
