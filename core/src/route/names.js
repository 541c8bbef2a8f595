import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';
import uniq from 'lodash/uniq.js';
import { distanceKm } from '../geo/index.js';
import { MAX_NAME_LENGTH, STOP_RADIUS_KM } from './rules.js';
import { placeKey } from './trip.js';

const NOWHERE = { city: null, cityId: null, country: null, countryCode: null, landmass: null };
const IN_FLIGHT = { ...NOWHERE, name: 'In flight' };

/** The cities that the trip visits in more than one part, where a stop needs a finer name. */
function exploredCities(stops, places) {
  const firstVisits = new Map();
  const explored = new Set();
  stops.forEach((stop, order) => {
    const { cityId } = places[order];
    if (!firstVisits.has(cityId)) firstVisits.set(cityId, stop);
    if (distanceKm(firstVisits.get(cityId), stop) > STOP_RADIUS_KM / 2) explored.add(cityId);
  });
  return explored;
}

/** Each stop's name, city, country and landmass. The user's name wins over a looked-up one. */
export function nameStops(stops, trip) {
  const places = stops.map((stop, order) => {
    if (stop.isInFlight) return IN_FLIGHT;
    return trip.places[placeKey(stop)] ?? { ...NOWHERE, name: `Stop ${order + 1}` };
  });
  const explored = exploredCities(stops, places);
  return places.map((place, order) => {
    const lookedUp = place.city && !explored.has(place.cityId) ? place.city : place.name;
    const { city, cityId, country, countryCode, landmass } = place;
    const name = trip.keptStops[stops[order].id]?.name ?? lookedUp;
    return { name, city, cityId, country, countryCode, landmass };
  });
}

function inWords(names) {
  const last = names[names.length - 1];
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${last}` : last;
}

/** Up to three countries in travel order, or the two with most stops and "3 more countries". */
function listCountries(stops) {
  const stopCounts = countBy(stops, 'country');
  const all = Object.keys(stopCounts);
  if (all.length <= 3) return all;
  const main = sortBy(all, (country) => -stopCounts[country]).slice(0, 2);
  return [...main, `${all.length - 2} more countries`];
}

/** "Kyoto", "Rome and Florence", "Japan", "Spain, France and Italy". */
export function defaultTitle(stops) {
  const known = stops.filter((stop) => stop.country);
  const places = uniq(known.map((stop) => stop.city ?? stop.name.replace(/^Near /, '')));
  const names = places.length <= 2 ? places : listCountries(known);
  return truncate(inWords(names) ?? 'New trip', { length: MAX_NAME_LENGTH, omission: '…' });
}
