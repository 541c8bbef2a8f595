// A wrong name is worse than none, so each row of the table of sights must agree with the other data.
import range from 'lodash/range.js';
import { distanceKm, EARTH_RADIUS_KM, indexNearby, isPosition, RADIANS } from '#core/geo';
import { openColumns } from '../../../core/src/places/columns.js';
import { openCountries } from '../../../core/src/places/countries.js';
import { SOUTHERN_EDGE } from '../../../core/src/places/landmasses.js';
import { openOutlines } from '../../../core/src/places/outlines.js';
import { SIGHT_KINDS, WIDEST_SIGHT_KM } from '../../../core/src/places/sights.js';
import { searchKey } from '../../../core/src/places/spelling.js';
import { openTowns } from '../../../core/src/places/towns.js';
import { findCity } from './sights.js';

// Borders and coastlines are simplified by about this much.
const BORDER_KM = 4;
const COAST_KM = 0.6;
// How far out these can stand: the coastline lacks reefs and many islets.
const OFFSHORE_KM = { island: 150, park: 150, rock: 25, lighthouse: 25, beach: 25, bridge: 10 };
const SAME_SPOT_KM = 0.015;
const SAME_NAME_KM = 3;

function stepAround({ lat, lon }, km) {
  const degrees = km / EARTH_RADIUS_KM / RADIANS;
  return range(0, 360, 30).map((bearing) => ({
    lat: lat + degrees * Math.cos(bearing * RADIANS),
    lon: lon + (degrees * Math.sin(bearing * RADIANS)) / Math.cos(lat * RADIANS),
  }));
}

const isWellFormed = (sight) =>
  isPosition(sight) &&
  sight.radiusKm > 0 &&
  sight.radiusKm <= WIDEST_SIGHT_KM &&
  SIGHT_KINDS.includes(sight.kind) &&
  [1, 2, 3, 4].includes(sight.rank);

const isDouble = (a, b) =>
  searchKey(a.name) === searchKey(b.name) ||
  (a.kind === b.kind && distanceKm(a, b) <= SAME_SPOT_KM);

/**
 * What is wrong with some rows, as `{ sight, fault }`, going by the packed `countries`, `towns` and
 * `landmasses`.
 */
export function checkSights(sights, tables) {
  const { countryAt } = openCountries(openColumns(tables.countries));
  const towns = openTowns(openColumns(tables.towns));
  const land = openOutlines(openColumns(tables.landmasses));
  const sightsNear = indexNearby(sights.filter(isPosition));

  function isInCountry(sight) {
    const isOwn = (position) => countryAt(position)?.code === sight.countryCode;
    return isOwn(sight) || stepAround(sight, Math.max(sight.radiusKm, BORDER_KM)).some(isOwn);
  }

  function isOnLand(sight) {
    const km = sight.radiusKm + (OFFSHORE_KM[sight.kind] ?? COAST_KM);
    const charted = { lat: Math.max(sight.lat, SOUTHERN_EDGE), lon: sight.lon };
    return (land.regionAt(charted) ?? land.regionNear(sight, km)) !== null;
  }

  function findFault(sight) {
    if (!isWellFormed(sight)) return 'has a wrong position, radius, kind or rank';
    if (!isInCountry(sight)) return 'lies outside its country';
    if (!isOnLand(sight)) return 'lies in the sea';
    if (sight.town && !findCity(sight, towns)) return `is not near a town called ${sight.town}`;
    const near = sightsNear(sight, Math.max(sight.radiusKm, SAME_NAME_KM));
    const double = near.find((other) => other !== sight && isDouble(sight, other));
    return double && `is listed twice, also as ${double.name} (${double.countryCode})`;
  }

  return sights.map((sight) => ({ sight, fault: findFault(sight) })).filter(({ fault }) => fault);
}
