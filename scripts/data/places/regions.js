import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { findCentroid, distanceKm } from '../../../core/src/geo/index.js';
import { searchKey } from '../../../core/src/places/spelling.js';
import { ownId } from './geonames.js';

const MIN_TOWNS = 10;
const MIN_PEOPLE = 100_000;
// A circle round every last town would take in much of the neighbours too.
const SHARE_OF_TOWNS = 0.98;

function toRegion({ country, name, ...rest }) {
  const nowhere = { admin: [], region: '', otherNames: [], aliases: [] };
  return {
    ...nowhere,
    ...rest,
    id: ownId(country, name),
    kind: 'region',
    name,
    countryCode: country,
  };
}

function makeState(towns) {
  const [{ countryCode: country, region: name }] = towns;
  const centre = findCentroid(towns);
  const distances = towns.map((town) => distanceKm(town, centre)).sort((a, b) => a - b);
  const radiusKm = Math.ceil(distances[Math.floor(distances.length * SHARE_OF_TOWNS)]);
  return toRegion({ ...centre, country, name, radiusKm, population: sumBy(towns, 'population') });
}

/** States and provinces, each as a circle. One named after its city is left to that. */
export function readRegions(places) {
  const isWorthFinding = (towns) =>
    towns[0].region &&
    towns.length >= MIN_TOWNS &&
    sumBy(towns, 'population') >= MIN_PEOPLE &&
    !towns.some(
      ({ name, region, feature }) =>
        feature !== 'PPL' && searchKey(region).startsWith(searchKey(name)),
    );
  const byRegion = Object.values(groupBy(places, (place) => place.countryCode + place.region));
  return byRegion.filter(isWorthFinding).map(makeState);
}
