// What lies around a stop: the town that claims it, and the sights that may name it.
import maxBy from 'lodash/maxBy.js';
import { distanceKm } from '../geo/index.js';
import { builtUpKm, claimant, isAirport, MAX_REACH_KM } from './reach.js';
import { samplePositions } from './visits.js';

const NEIGHBOURS = { most: 16, withinKm: 150 };
const LARGE_CITIES = { most: Infinity, withinKm: MAX_REACH_KM, minPopulation: 50_000 };
export const DISTRICT_KM = 2;
/** A stop this far beyond a sight's edge is still near it. */
export const NEAR_SIGHT_KM = 3;

// These end at a border. A lake, a peak or a waterfall has the same name from both sides.
const NATIONAL_KINDS = ['park', 'island', 'valley'];
// A circle only roughly fits a landscape, so from this size on it may take in a town,
const LANDSCAPE_KM = 1;
// and from this size on its rim may lie outside the landscape altogether.
const WIDE = { km: 5, core: 0.6 };
// These are no landscapes, however large: Central Park is not just Manhattan.
const OWN_GROUNDS = ['garden', 'palace', 'zoo', 'themePark'];

/** Whether a sight is a stretch of country, with room for other sights and for villages. */
export const isWide = ({ radiusKm }) => radiusKm > DISTRICT_KM;

/** Makes `survey(stop)`, which gathers what the tables hold around a stop. */
export function createSurveyor({ towns, sights, countryAt, coast }) {
  const { townAt, townsNear, nameOf } = towns;

  function findSettlement(stop, localTowns) {
    const town = claimant(localTowns, stop, coast.waterKmBetween);
    if (!town) return { isInTown: false };
    const city = { ...townAt(town.cityRow), name: nameOf(town.cityRow) };
    const isInTown = [town, city].some((each) => distanceKm(each, stop) <= builtUpKm(each));
    return { town, city, isInTown, airport: isAirport(town) ? town : undefined };
  }

  function givesWayTo({ town, airport, isInTown }, sight, stop) {
    if (!town || sight.radiusKm <= LANDSCAPE_KM || OWN_GROUNDS.includes(sight.kind)) return false;
    const km = distanceKm(sight, stop);
    const isOnRim = sight.radiusKm > WIDE.km && km > WIDE.core * sight.radiusKm;
    return isOnRim || ((isInTown || Boolean(airport)) && distanceKm(town, stop) < km);
  }

  return function survey(stop) {
    const country = countryAt(stop);
    const isLocal = ({ countryCode }) => countryCode === country?.code;
    const neighbours = townsNear(stop, NEIGHBOURS);
    const localTowns = [...neighbours, ...townsNear(stop, LARGE_CITIES)].filter(isLocal);
    const settlement = findSettlement(stop, localTowns);

    const positions = samplePositions(stop);
    const farthest = maxBy(positions, (position) => distanceKm(position, stop));
    const sightsAround = sights
      .sightsReaching(stop, distanceKm(farthest, stop) + NEAR_SIGHT_KM)
      .filter((sight) => !country || isLocal(sight) || !NATIONAL_KINDS.includes(sight.kind));
    return {
      ...settlement,
      country,
      hasNeighbours: neighbours.length > 0,
      localTowns,
      positions,
      sightsAround,
      candidates: sightsAround.filter((sight) => !givesWayTo(settlement, sight, stop)),
    };
  };
}
