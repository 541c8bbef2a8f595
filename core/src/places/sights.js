import memoize from 'lodash/memoize.js';
import { distanceKm, EARTH_RADIUS_KM, RADIANS } from '../geo/index.js';
import { openColumns, openSpatialIndex, textReader } from './columns.js';
import { openNameKeys } from './nameKeys.js';

export const SIGHT_KINDS = `castle palace church temple mosque synagogue ruins museum monument
  building square street bridge tower lighthouse market garden zoo themePark stadium spa waterfall
  cave gorge rock peak pass glacier lake beach cape viewpoint island valley desert park`.split(
  /\s+/,
);

export const WIDEST_SIGHT_KM = 60;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

/**
 * A place that travellers photograph.
 * @typedef {object} Sight
 * @property {string} id
 * @property {string} name
 * @property {string} kind One of `SIGHT_KINDS`.
 * @property {number} rank From 1, known the world over, to 4, worth a stop.
 * @property {number} lat
 * @property {number} lon
 * @property {number} radiusKm How far from there a photo is still at the sight.
 * @property {string} countryCode
 * @property {?{ id: string, name: string, population: number }} city Null in the wild.
 */

/** The table of sights and holiday regions. A row becomes an object when first asked for. */
export function openSights(columns) {
  const { kinds, ranks, radiiM, countryRows, countryCodes, cityIds, cityPopulations } = columns;
  const { index, positionAt } = openSpatialIndex(columns.spatialIndex);
  const nameAt = textReader(columns.names, columns.nameStarts);
  const cityNameAt = textReader(columns.cityNames, columns.cityNameStarts);

  const sightAt = memoize((row) => ({
    id: `sight-${row}`,
    name: nameAt(row),
    kind: SIGHT_KINDS[kinds[row]],
    rank: ranks[row],
    ...positionAt(row),
    radiusKm: radiiM[row] / 1000,
    countryCode: countryCodes[countryRows[row]],
    city: cityIds[row]
      ? { id: String(cityIds[row]), name: cityNameAt(row), population: cityPopulations[row] }
      : null,
  }));

  /** The sights whose edge is within `marginKm` of a position, nearest middle first. */
  function sightsReaching({ lat, lon }, marginKm) {
    const high = (WIDEST_SIGHT_KM + marginKm) / KM_PER_DEGREE;
    const wide = Math.min(180, high / Math.cos(Math.min(90, Math.abs(lat) + high) * RADIANS));
    const middles = Math.abs(lon) + wide > 180 ? [lon, lon - 360 * Math.sign(lon)] : [lon];
    const rows = middles.flatMap((x) => index.range(x - wide, lat - high, x + wide, lat + high));
    return rows
      .map((row) => ({ row, km: distanceKm(positionAt(row), { lat, lon }) }))
      .filter(({ row, km }) => km <= radiiM[row] / 1000 + marginKm)
      .sort((a, b) => a.km - b.km)
      .map(({ row }) => sightAt(row));
  }

  return {
    ranks,
    regions: columns.regions,
    sightAt,
    sightsReaching,
    visitKeys: openNameKeys(columns),
  };
}

/**
 * Every `Sight` of the table.
 * @param {Uint8Array} packed The bytes of `core/data/sights.bin`.
 */
export function listSights(packed) {
  const { ranks, sightAt } = openSights(openColumns(packed));
  return Array.from(ranks.keys(), (row) => sightAt(row));
}
