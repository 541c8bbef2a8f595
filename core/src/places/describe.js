import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { distanceKm, RADIANS } from '../geo/index.js';
import { NOWHERE } from '../route/names.js';
import { OPEN_SEA } from '../route/rules.js';
import { isAirport } from './reach.js';
import { DISTRICT_KM, isWide, NEAR_SIGHT_KM } from './surroundings.js';
import { byFame, findVisits, holds } from './visits.js';

// In a desert or on the ice, the nearest town is a day's journey away.
const FAR_NEIGHBOURS = { most: 16, withinKm: 500 };
// Of towns about equally near, the largest is the one that people have heard of.
const ABOUT_AS_NEAR = 1.3;
// A place of fewer people can be less known than the sight beside it.
const SMALL_TOWN = 20_000;
// Photos that wander are named after a sight only if it has this share of them.
const NAMING_SHARE = 0.25;

// Where travellers speak of states and provinces: Tuscany and Utah, but not Leinster.
const KNOWN_BY_REGION = 'AR AT AU BR CA CN DE ES FR GB IN IT MX US'.split(' ');

const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');

/** In a park, or a city without known districts, a direction tells stops apart: "Rome, south". */
function nameByCompass(whole, position) {
  if (distanceKm(whole, position) <= DISTRICT_KM) return whole.name;
  const east = (position.lon - whole.lon) * Math.cos(whole.lat * RADIANS);
  const eighths = Math.round(Math.atan2(east, position.lat - whole.lat) / (45 * RADIANS));
  return `${whole.name}, ${COMPASS[(eighths + 8) % 8]}`;
}

/** Whether a traveller would speak of a sight sooner than of the town around it. */
const outshinesTown = (sight, { city, isInTown }) =>
  !isInTown || (sight.rank === 1 && city.population < SMALL_TOWN);

/** The sight that a stop is at, if any, the best known that it takes in, and its `visits`. */
function findSights(around) {
  const { main, visits } = findVisits(around.positions, around.candidates);
  const highlight = byFame(visits).find(({ share }) => share >= NAMING_SHARE)?.sight;
  const standsAlone = highlight && outshinesTown(highlight, around);
  // A park says less than the one sight in it that the stop was mostly for.
  const isVague = !main || (isWide(main) && visits.length <= 2);
  return { sight: isVague && standsAlone ? highlight : main, highlight, visits };
}

/** At a sight the city is the one that the table states, and at a lone one there is none. */
function chooseCity(sight, { city, isInTown, country }) {
  if (!sight || sight.countryCode !== country?.code) return city;
  return sight.city ?? (isInTown || sight.kind === 'island' ? city : undefined);
}

/** What the place goes by from afar: its city, or a better-known park or sight. */
function chooseArea(stop, sight, city, around) {
  if (city?.population >= SMALL_TOWN) return city;
  const isAround = (each) => isWide(each) && each.kind !== 'island' && holds(each, stop);
  const wholes = [...around.candidates.filter(isAround), ...(sight ? [sight] : [])];
  const [best] = sortBy(wholes, 'rank', ({ radiusKm }) => -radiusKm);
  return best && outshinesTown(best, around) ? best : city;
}

/**
 * Makes `describe(stop)`, which gives the `Place` of `{ lat, lon }` and, where they are given, the
 * `positions` of the photos taken there.
 */
export function createDescriber({ survey, towns, sights, coast }) {
  const { townsNear, nameOf } = towns;

  function nameDistrict(stop, { town, city, localTowns }) {
    const isPart = (other) => other.kind === 'district' && other.cityRow === city.row;
    const district = localTowns.find(isPart);
    const isClose = district && (district === town || distanceKm(district, stop) <= DISTRICT_KM);
    return isClose ? nameOf(district.row) : nameByCompass(city, stop);
  }

  function findNearTown(stop, nearestFirst) {
    const settlements = nearestFirst.filter((town) => !isAirport(town));
    const isAboutAsNear = (town) =>
      distanceKm(town, stop) <= ABOUT_AS_NEAR * distanceKm(settlements[0], stop);
    const town = maxBy(settlements.filter(isAboutAsNear), 'cityPopulation');
    return town && nameOf(town.cityRow);
  }

  /** The sight or else the town that a place in the wild is said to be near. */
  function nameNeighbour(stop, { candidates, localTowns }) {
    const kmToEdge = (sight) => distanceKm(sight, stop) - sight.radiusKm;
    const close = candidates.filter((sight) => kmToEdge(sight) <= NEAR_SIGHT_KM);
    return (
      minBy(close, (sight) => kmToEdge(sight) + sight.rank)?.name ??
      findNearTown(stop, localTowns) ??
      findNearTown(stop, townsNear(stop, FAR_NEIGHBOURS))
    );
  }

  /** The islands, parks and holiday regions that a stop lies in, the smallest first. */
  function listRegions(stop, { sightsAround, country }) {
    const own = sights.regions.filter(({ countryCode }) => countryCode === country?.code);
    const wholes = [...sightsAround.filter(isWide), ...own].filter((each) => holds(each, stop));
    return uniq(sortBy(wholes, 'radiusKm').map(({ name }) => name));
  }

  /** Depends only on which town, sight or 0.1° square a stop is in, and not on where in it. */
  function chooseStandIn(stop, publicSight, { airport, city, country }) {
    const at = ({ lat, lon }, decimals) => ({
      lat: round(lat, decimals),
      lon: round(lon, decimals),
    });
    const square = at(stop, 1);
    // People live in parks and on islands, and under an airport's approach.
    if (publicSight) {
      return { name: publicSight.name, ...(isWide(publicSight) ? square : at(publicSight, 2)) };
    }
    if (airport) return { name: nameOf(airport.row), ...at(airport, 2) };
    if (city) return { name: city.name, city: city.name, cityId: city.id, ...at(city, 2) };
    const isLocal = ({ countryCode }) => countryCode === country?.code;
    const town = findNearTown(square, townsNear(square, FAR_NEIGHBOURS).filter(isLocal));
    return { name: town ? `Near ${town}` : (country?.name ?? 'At sea'), ...square };
  }

  return function describe(stop) {
    const landmass = coast.landmassAt(stop);
    const around = survey(stop);
    const { sight, highlight, visits } = findSights(around);
    // Borders run far out to sea, where nobody would say that they had been to the country.
    const isOffshore = landmass === OPEN_SEA && !around.hasNeighbours && !sight;
    if (isOffshore) return { ...NOWHERE, name: 'At sea', landmass };

    const { country, airport } = around;
    const city = chooseCity(sight, around);
    const area = chooseArea(stop, sight, city, around);
    const neighbour = sight || city ? undefined : nameNeighbour(stop, around);

    function chooseName() {
      if (sight) return isWide(sight) ? nameByCompass(sight, stop) : sight.name;
      if (airport) return nameOf(airport.row);
      if (city) return highlight?.name ?? nameDistrict(stop, around);
      return neighbour ? `Near ${neighbour}` : (country?.name ?? 'At sea');
    }

    const isPublic = sight ? sight.rank === 1 || !around.isInTown : Boolean(airport);
    const others = visits.map((visit) => visit.sight).filter((each) => each !== sight);
    return {
      name: chooseName(),
      sight: sight?.name ?? null,
      sights: others.filter((each) => !isWide(each)).map(({ name }) => name),
      isAirport: !sight && Boolean(airport),
      isPublic,
      standIn: chooseStandIn(stop, isPublic && sight, around),
      area: area?.name ?? neighbour ?? null,
      isAreaKnown: area?.rank <= 2 || area?.population >= SMALL_TOWN,
      regions: listRegions(stop, around),
      state: (KNOWN_BY_REGION.includes(country?.code) && around.localTowns[0]?.region) || null,
      city: city?.name ?? null,
      cityId: city?.id ?? null,
      country: country?.name ?? null,
      countryCode: country?.code ?? null,
      landmass,
      positionCount: stop.positions?.length ?? 0,
    };
  };
}
