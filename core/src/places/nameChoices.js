import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { distanceKm } from '../geo/index.js';
import { isAirport } from './reach.js';
import { weighDistance } from './visits.js';

const MOST = { sights: 5, districts: 2, towns: 3 };
const DISTRICT_WITHIN_KM = 4;
const TOWN_WITHIN_KM = 40;

/**
 * Makes `suggestNames(stop)`: what else a stop could be called, as `{ name, type }`. The sights
 * come first, then the districts and the towns, each the likeliest first.
 */
export function createNameSuggester({ survey, towns }) {
  return function suggestNames(stop) {
    const { positions, sightsAround, localTowns, city, airport, isInTown } = survey(stop);
    const weighNearest = (sight) => Math.min(...positions.map((at) => weighDistance(sight, at)));
    const within = (km) => localTowns.filter((town) => distanceKm(town, stop) <= km);
    const districts = within(DISTRICT_WITHIN_KM).filter(({ kind }) => kind === 'district');
    // Inside a town, nobody would go by the name of its suburbs.
    const neighbours = isInTown ? [] : within(TOWN_WITHIN_KM);
    const cities = [city, ...neighbours].filter((town) => town && !isAirport(town));

    const sightChoice = ({ name }) => ({ name, type: 'landmark' });
    const townChoice = (row) => ({ name: towns.nameOf(row), type: 'city' });
    const choices = [
      ...(airport ? [sightChoice({ name: towns.nameOf(airport.row) })] : []),
      ...sortBy(sightsAround, weighNearest).slice(0, MOST.sights).map(sightChoice),
      ...districts.slice(0, MOST.districts).map(({ row }) => townChoice(row)),
      ...uniqBy(cities, 'cityRow')
        .slice(0, MOST.towns)
        .map(({ cityRow }) => townChoice(cityRow)),
    ];
    return uniqBy(choices, 'name');
  };
}
