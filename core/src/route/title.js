import filter from 'lodash/filter.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import truncate from 'lodash/truncate.js';
import uniq from 'lodash/uniq.js';
import { distanceKm } from '../geo/index.js';
import { DAY_MS } from '../time/index.js';
import { layOutTrip } from './layout.js';
import { nameStops } from './names.js';
import { MAX_NAME_LENGTH } from './rules.js';

// A title that covers this share of the photos may leave out the rest.
const MOST_PHOTOS = 0.85;
// On a tour of a vast country, two well-known places can stand for it with this share.
const HIGHLIGHT_PHOTOS = 0.6;
const HOME_KM = 25;
// A trip that does not come back left home only if it took few photos there, and then went far.
const ONE_WAY = { share: 0.1, km: 100 };
// The names of these say too little of where one went.
const VAST_COUNTRIES = ['AU', 'BR', 'CA', 'CN', 'IN', 'RU', 'US'];

const countPhotos = (places) => sumBy(places, 'photoCount');

/** The places by name, as `{ name, photoCount }` in travel order. */
function tally(places, nameOf) {
  const groups = groupBy(places, nameOf);
  return uniq(places.map(nameOf)).map((name) => ({ name, photoCount: countPhotos(groups[name]) }));
}

function keepBusiest(tallies, count) {
  const busiest = sortBy(tallies, ({ photoCount }) => -photoCount).slice(0, count);
  return tallies.filter((each) => busiest.includes(each));
}

const listNames = (tallies) => tallies.map(({ name }) => name);

function inWords(names) {
  const short = names.length > 1 ? names.map((name) => name.replace(/ National Park$/, '')) : names;
  return short.length > 1 ? `${short.slice(0, -1).join(', ')} and ${short.at(-1)}` : short[0];
}

const nameArea = (place) => place.area ?? place.city ?? place.name.replace(/^Near /, '');

/** The smallest region in which enough of the photos were taken. */
function findRegion(places, enough) {
  const photoCounts = new Map();
  for (const { regions, photoCount } of places) {
    for (const name of regions) photoCounts.set(name, (photoCounts.get(name) ?? 0) + photoCount);
  }
  const isEnough = (name) => photoCounts.get(name) >= enough;
  const lists = places.map(({ regions }) => regions.filter(isEnough));
  return maxBy(lists, 'length')[0];
}

/** The first of these that covers the photos: a place or two, a region, a state, the country. */
function nameWithinCountry(places) {
  const total = countPhotos(places);
  const covering = (tallies, share = MOST_PHOTOS) =>
    countPhotos(tallies) >= share * total ? listNames(tallies) : undefined;
  const areas = tally(places, nameArea);
  const states = tally(filter(places, 'state'), (place) => place.state);
  const region = findRegion(places, MOST_PHOTOS * total);
  const close = covering(keepBusiest(areas, 1)) ?? covering(keepBusiest(areas, 2));
  const whole = close ?? (region ? [region] : covering(keepBusiest(states, 1)));
  if (whole || !VAST_COUNTRIES.includes(places[0].countryCode)) return whole ?? [places[0].country];

  const highlights = keepBusiest(tally(filter(places, 'isAreaKnown'), nameArea), 2);
  return (
    covering(highlights, HIGHLIGHT_PHOTOS) ??
    covering(keepBusiest(states, 3)) ??
    (highlights.length === 2 ? listNames(highlights) : [places[0].country])
  );
}

function chooseNames(places) {
  const areas = tally(places, nameArea);
  if (areas.length <= 2) return listNames(areas);
  const countries = tally(places, (place) => place.country);
  if (countries.length === 1) return nameWithinCountry(places);
  if (countries.length <= 3) return listNames(countries);
  const main = sortBy(keepBusiest(countries, 2), ({ photoCount }) => -photoCount);
  return [...listNames(main), `${countries.length - 2} more countries`];
}

/**
 * Says where one went: "Kyoto", "Rome and Florence", "Tuscany", "Japan", "Ireland and Israel".
 * Airports are left out, unless there is nothing else.
 * @param {(Place & { photoCount: number })[]} places In travel order.
 * @returns {?string} Null if no place has a country.
 */
export function titlePlaces(places) {
  const known = places.filter((place) => place.country);
  if (known.length === 0) return null;
  const visited = known.filter((place) => !place.isAirport);
  const title = inWords(chooseNames(visited.length > 0 ? visited : known));
  return truncate(title, { length: MAX_NAME_LENGTH, omission: '…' });
}

/** Whether some stops in a row could be leaving home or coming back: brief, and no sightseeing. */
const isPassing = (stops) =>
  stops.at(-1).departAt - stops[0].arriveAt < DAY_MS &&
  stops.every((stop) => stop.isAirport || !(stop.isPublic || stop.sights.length > 1));

/** The stops without those at the home that the trip starts from. */
function leaveHome(stops) {
  const isAtStart = (stop) => distanceKm(stop, stops[0]) <= HOME_KM;
  const [leaving, returning] = [takeWhile(stops, isAtStart), takeRightWhile(stops, isAtStart)];
  const away = stops.slice(leaving.length, stops.length - returning.length);
  if (away.every((stop) => stop.isAirport) || !isPassing(leaving)) return stops;
  const isHome =
    returning.length > 0
      ? isPassing(returning)
      : countPhotos(leaving) <= ONE_WAY.share * countPhotos(stops) &&
        distanceKm(stops[0], away[0]) >= ONE_WAY.km;
  return isHome ? away : stops;
}

/**
 * A title that says where a trip went from home.
 * @param {(Stop & { photoCount: number })[]} stops In travel order.
 */
export const titleStops = (stops) => titlePlaces(leaveHome(filter(stops, 'country'))) ?? 'New trip';

/**
 * The trip's title: the user's, or else one that says where it went.
 * @param {Trip} trip
 */
export function findTitle(trip) {
  if (trip.details.title) return trip.details.title;
  const { stops } = layOutTrip(trip);
  const visits = nameStops(stops, trip).map((place, order) => {
    const { lat, lon, arriveAt, departAt, moments } = stops[order];
    return { ...place, lat, lon, arriveAt, departAt, photoCount: moments.length };
  });
  return titleStops(visits);
}
