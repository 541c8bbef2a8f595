import uniq from 'lodash/uniq.js';
import { isAirport, reachKm } from './reach.js';

/**
 * Makes search results: `{ id, type, name, detail, countryCode, lat, lon, radiusKm, timeZone }`.
 */
export function createResults({ towns, countryOf, zoneAt }) {
  function result(type, { id, name, countryCode, lat, lon, radiusKm }, within) {
    const wider = type === 'country' ? ['Country'] : [...within, countryOf(countryCode).name];
    const detail = uniq(wider.filter((part) => part && part !== name)).join(', ');
    const timeZone = zoneAt({ lat, lon });
    return { id, type, name, detail, countryCode, lat, lon, radiusKm, timeZone };
  }

  function ofTown(row) {
    const town = { ...towns.townAt(row), name: towns.nameOf(row) };
    if (town.kind === 'region') return result('region', town, []);
    const within = town.kind === 'city' ? town.region : towns.nameOf(town.cityRow);
    const radiusKm = Math.ceil(reachKm(town));
    return result(isAirport(town) ? 'landmark' : 'city', { ...town, radiusKm }, [within]);
  }

  return {
    ofTown,
    ofCountry: ({ code, ...country }) =>
      result('country', { ...country, id: code, countryCode: code }),
    ofLandmark: (landmark) => result('landmark', landmark, [landmark.city]),
  };
}
