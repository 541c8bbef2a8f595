import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { isAirport, reachKm } from './reach.js';

const NEAREST = { most: 8, withinKm: 300 };
const LARGER_TOWNS = { most: 4, withinKm: 300, minPopulation: 20_000 };

const toLine = ({ name, detail }) => `${name}\n${detail}`;

/**
 * Makes search results: `{ id, type, name, detail, countryCode, lat, lon, radiusKm, timeZone }`.
 */
export function createResults({ towns, countryOf, zoneAt }) {
  function result(type, { id, name, countryCode, lat, lon, radiusKm }, detail) {
    const timeZone = zoneAt({ lat, lon });
    return { id, type, name, detail, countryCode, lat, lon, radiusKm, timeZone };
  }

  function sayWhere({ name, countryCode }, within) {
    const wider = [within, countryOf(countryCode).name];
    return uniq(wider.filter((part) => part && part !== name)).join(', ');
  }

  const findLocalTowns = (place, which) =>
    towns.townsNear(place, which).filter(({ countryCode }) => countryCode === place.countryCode);

  const nameRegion = (place) => findLocalTowns(place, NEAREST)[0]?.region;

  const ofRegion = (region) =>
    result('region', region, `Region, ${countryOf(region.countryCode).name}`);

  function ofTown(row) {
    const town = { ...towns.townAt(row), name: towns.nameOf(row) };
    if (town.kind === 'region') return ofRegion(town);
    const detail = sayWhere(town, town.kind === 'city' ? town.region : towns.nameOf(town.cityRow));
    const radiusKm = Math.ceil(reachKm(town));
    return result(isAirport(town) ? 'landmark' : 'city', { ...town, radiusKm }, detail);
  }

  function addNeighbour(place) {
    const names = findLocalTowns(place, LARGER_TOWNS).map(({ row }) => towns.nameOf(row));
    const neighbour = names.find((name) => name !== place.name);
    return neighbour ? { ...place, detail: `Near ${neighbour}, ${place.detail}` } : place;
  }

  /** Results that would read alike say which town each is near. Of any that still do, one stays. */
  function tellApart(places) {
    const hasTwin = (place) => places.some((it) => it !== place && toLine(it) === toLine(place));
    return uniqBy(
      places.map((place) => (hasTwin(place) ? addNeighbour(place) : place)),
      toLine,
    );
  }

  return {
    ofTown,
    ofRegion,
    ofCountry: ({ code, ...country }) =>
      result('country', { ...country, id: code, countryCode: code }, 'Country'),
    ofSight: (sight) =>
      result('landmark', sight, sayWhere(sight, sight.city?.name ?? nameRegion(sight))),
    nameRegion,
    tellApart,
  };
}
