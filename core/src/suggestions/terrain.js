import { geoInterpolate } from 'd3-geo';
import meanBy from 'lodash/meanBy.js';
import times from 'lodash/times.js';
import QuickLRU from 'quick-lru';
import { distanceKm, indexNearby } from '../geo/index.js';
import { openColumns, textReader } from '../places/columns.js';
import { SNAP_KM } from '../places/landmasses.js';
import { openOutlines, UNITS_PER_DEGREE } from '../places/outlines.js';
import { areJoinedByLand } from '../route/landRoutes.js';
import { OPEN_SEA } from '../route/rules.js';

// The coast is rough by this much, so a quay can seem to lie on the island across the harbour.
const ROUGHNESS_KM = 1;
const SOUNDINGS = 12;
const REMEMBERED_POSITIONS = 10_000;

const CELLS_PER_DEGREE = 4;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
export const RAIL_CELL_COUNT = 180 * CELLS_PER_DEGREE * CELLS_PER_ROW;
const CELLS_AROUND = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((row) => [row - 1, row, row + 1]);

/**
 * The number of the cell that holds a position, in the grid that marks railways.
 * @param {{ lat: number, lon: number }} position
 */
export const findRailCell = ({ lat, lon }) =>
  Math.floor((lat + 90) * CELLS_PER_DEGREE) * CELLS_PER_ROW +
  Math.floor((lon + 180) * CELLS_PER_DEGREE);

function listPointsBetween(from, to) {
  const pointAt = geoInterpolate([from.lon, from.lat], [to.lon, to.lat]);
  return times(SOUNDINGS, (at) => {
    const [lon, lat] = pointAt((at + 0.5) / SOUNDINGS);
    return { lat, lon };
  });
}

/**
 * Answers questions about sea, railways and airports, to within a kilometre or so.
 * @param {Uint8Array} packed The bytes of `core/data/terrain.bin`.
 */
export function openTerrain(packed) {
  const columns = openColumns(packed);
  const { regionAt, regionNear } = openOutlines(columns);
  const nameOf = textReader(columns.names, columns.nameStarts);
  // Every edit asks about the same stops again.
  const lands = new QuickLRU({ maxSize: REMEMBERED_POSITIONS });
  function findLand(position) {
    const key = `${position.lat},${position.lon}`;
    if (!lands.has(key)) lands.set(key, regionAt(position) ?? regionNear(position, SNAP_KM));
    return lands.get(key);
  }
  const airportsNear = indexNearby(
    Array.from(columns.airportLats, (lat, at) => ({
      lat: lat / UNITS_PER_DEGREE,
      lon: columns.airportLons[at] / UNITS_PER_DEGREE,
      isLarge: columns.airportSizes[at] === 1,
    })),
  );

  function landmassAt(position) {
    const land = findLand(position);
    return land === null ? OPEN_SEA : nameOf(land);
  }

  function isNearLand(position, land, withinKm) {
    const isThatLand = (other) => other === land;
    return isThatLand(regionAt(position)) || regionNear(position, withinKm, isThatLand) !== null;
  }

  function isNearRails(position) {
    const isMarked = (cell) => columns.railCells[cell >> 3] & (1 << (cell & 7));
    return CELLS_AROUND.some((step) => isMarked(findRailCell(position) + step));
  }

  return {
    landmassAt,
    isNearCoast: (position, withinKm) =>
      regionAt(position) === null || regionNear(position, withinKm) !== null,
    isNearAirport: (position, withinKm) => airportsNear(position, withinKm, 1).length > 0,
    isNearLargeAirport: (position, withinKm) =>
      airportsNear(position, withinKm).some(({ isLarge }) => isLarge),

    /** Whether an airport within reach can be got to without crossing water. */
    hasAirportByLand: (position, withinKm) =>
      airportsNear(position, withinKm).some((airport) =>
        areJoinedByLand(landmassAt(position), landmassAt(airport)),
      ),

    hasLandRoute: (from, to) =>
      areJoinedByLand(landmassAt(from), landmassAt(to)) ||
      [from, to].some((end, at) => {
        const land = findLand(at ? from : to);
        return land !== null && isNearLand(end, land, ROUGHNESS_KM);
      }),

    /** Whether the straight way strays so far from its own shore that no road can follow it. */
    leavesShore(from, to) {
      const [land, reachKm] = [findLand(from), distanceKm(from, to) / 4];
      return listPointsBetween(from, to).some((point) => !isNearLand(point, land, reachKm));
    },

    /** The part of the straight way, from 0 to 1, that is sea. */
    shareOfSea: (from, to) =>
      meanBy(listPointsBetween(from, to), (point) => Number(regionAt(point) === null)),

    /** The part of the straight way, from 0 to 1, that has a railway within about 30 km. */
    shareByRails: (from, to) =>
      meanBy(listPointsBetween(from, to), (point) => Number(isNearRails(point))),
  };
}
