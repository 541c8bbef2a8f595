import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { textReader } from './columns.js';

export const TOWN_KINDS = ['city', 'district', 'airport'];

const toMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;

/**
 * The table of cities, their districts and their airports. Rows are stored in the order of a
 * ready-made spatial index, and become objects only when asked for.
 */
export function openTowns(columns) {
  const { ids, kinds, populations, cityRows, areaRows, areas } = columns;
  const index = KDBush.from(new Uint8Array(columns.spatialIndex).buffer);
  const nameOf = textReader(columns.names, columns.nameStarts);

  /** `cityRow` is the city that a district or airport belongs to, and a city's own row. */
  function townAt(row) {
    const [countryCode, region, regionCode] = areas[areaRows[row]];
    return {
      row,
      id: ids[row],
      kind: TOWN_KINDS[kinds[row]],
      lon: toMetre(index.coords[2 * row]),
      lat: toMetre(index.coords[2 * row + 1]),
      population: populations[row],
      cityRow: cityRows[row],
      countryCode,
      region,
      regionCode,
    };
  }

  /** The towns around a position, nearest first, if need be only those of some size. */
  function townsNear({ lat, lon }, { most, withinKm, minPopulation = 0 }) {
    const isLargeEnough = (row) => populations[row] >= minPopulation;
    return around(index, lon, lat, most, withinKm, isLargeEnough).map(townAt);
  }

  return { townAt, townsNear, nameOf };
}
