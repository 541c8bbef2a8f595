// How long a way may be and still be believed. A long way round often only shows that the data
// lacks a small road, and a wrong detour is worse than a straight line.
import { geoInterpolate } from 'd3-geo';
import range from 'lodash/range.js';
import { distanceKm } from '#core/geo';
import { loadShores } from './data.js';

const SOUNDINGS = range(0.025, 1, 0.05);
const LEAST_WET_SOUNDINGS = 3;

// Canada, the United States and Mexico, where the data has the small roads too.
const hasSmallRoads = ({ lat, lon }) => lat > 16 && lon > -170 && lon < -52;

function isWaterInTheWay(from, to) {
  const { lands, lakes } = loadShores();
  const wet = SOUNDINGS.map(geoInterpolate([from.lon, from.lat], [to.lon, to.lat]))
    .map(([lon, lat]) => ({ lat, lon }))
    .filter((position) => lands.regionAt(position) === null || lakes.regionAt(position) !== null);
  return wet.length >= LEAST_WET_SOUNDINGS;
}

/** The most kilometres that a path on a network may have between two positions. */
export function findMostKm(network, from, to) {
  const km = distanceKm(from, to);
  if (network === 'water') return 4 * km + 10;
  const hasReason =
    (network === 'road' && [from, to].every(hasSmallRoads)) || isWaterInTheWay(from, to);
  const times = hasReason ? Math.min(1.5 + km / 15, 4.5) : Math.min(1.5 + km / 80, 2.5);
  return Math.min(times * km, 1.8 * km + 300);
}
