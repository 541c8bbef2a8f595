import { around } from 'geokdbush';
import { openSpatialIndex, textReader } from './columns.js';
import { openNameKeys } from './nameKeys.js';

export const TOWN_KINDS = ['city', 'district', 'airport', 'airfield', 'region'];
const REGION = TOWN_KINDS.indexOf('region');

/**
 * The table of cities with their districts and airports, and of regions, which only a search finds.
 * Rows lie in the order of a ready-made spatial index, and become objects only when asked for.
 */
export function openTowns(columns) {
  const { ids, kinds, populations, radii, cityRows, areaRows, areas } = columns;
  const { index, positionAt } = openSpatialIndex(columns.spatialIndex);

  /** `cityRow` is the city that a district or an airport belongs to, and a city's own row. */
  function townAt(row) {
    const [countryCode, region] = areas[areaRows[row]];
    const { lat, lon } = positionAt(row);
    return {
      row,
      id: String(ids[row]),
      kind: TOWN_KINDS[kinds[row]],
      lat,
      lon,
      population: populations[row],
      radiusKm: radii[row],
      cityRow: cityRows[row],
      cityPopulation: populations[cityRows[row]],
      countryCode,
      region,
    };
  }

  /** The towns around a position, nearest first. */
  function townsNear({ lat, lon }, { most, withinKm, minPopulation = 0 }) {
    const counts = (row) => populations[row] >= minPopulation && kinds[row] !== REGION;
    return around(index, lon, lat, most, withinKm, counts).map(townAt);
  }

  const nameOf = textReader(columns.names, columns.nameStarts);
  return { townAt, townsNear, nameOf, visitKeys: openNameKeys(columns) };
}
