import filter from 'lodash/filter.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import truncate from 'lodash/truncate.js';
import uniq from 'lodash/uniq.js';
import { leaveHome } from './homes.js';
import { layOutTrip } from './layout.js';
import { nameStops } from './names.js';
import { MAX_NAME_LENGTH } from './rules.js';

// A title that covers this share of the photos may leave out the rest.
const MOST_PHOTOS = 0.85;
// On a tour of a vast country, two well-known places can stand for it with this share.
const HIGHLIGHT_PHOTOS = 0.6;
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
const nameKnownArea = (place) => place.isAreaKnown && nameArea(place);
const nameState = (place) => place.state;

/**
 * Whether some of a trip's places can stand for all. They must have most of the photos, and any
 * well-known place where the trip begins or ends, since that is no side trip.
 */
const standFor = (some, places) =>
  countPhotos(some) >= MOST_PHOTOS * countPhotos(places) &&
  [places[0], places.at(-1)].every((end) => !end.isAreaKnown || some.includes(end));

/** The `count` most photographed names, if their places stand for the trip. */
function findMain(places, nameOf, count) {
  const names = listNames(keepBusiest(tally(places.filter(nameOf), nameOf), count));
  const named = places.filter((place) => names.includes(nameOf(place)));
  return standFor(named, places) ? names : undefined;
}

/** The smallest region that stands for the trip, as a list of one. */
function findRegion(places) {
  const within = (name) => places.filter(({ regions }) => regions.includes(name));
  const all = uniq(places.flatMap(({ regions }) => regions));
  const enough = all.filter((name) => standFor(within(name), places));
  const lists = places.map(({ regions }) => regions.filter((name) => enough.includes(name)));
  return enough.length > 0 ? maxBy(lists, 'length').slice(0, 1) : undefined;
}

/** Two highlights or up to three states, which say more than the name of a vast country. */
function nameTour(places) {
  const covering = (tallies, share) =>
    countPhotos(tallies) >= share * countPhotos(places) ? listNames(tallies) : undefined;
  const highlights = keepBusiest(tally(filter(places, 'isAreaKnown'), nameArea), 2);
  return (
    covering(highlights, HIGHLIGHT_PHOTOS) ??
    covering(keepBusiest(tally(places.filter(nameState), nameState), 3), MOST_PHOTOS) ??
    (highlights.length === 2 ? listNames(highlights) : undefined)
  );
}

/** The first of these that fits: a place or two, a region, a state, three places, the country. */
function nameWithinCountry(places) {
  const { country, countryCode } = places[0];
  return (
    findMain(places, nameArea, 1) ||
    findMain(places, nameArea, 2) ||
    findRegion(places) ||
    findMain(places, nameState, 1) ||
    findMain(places, nameKnownArea, 3) ||
    (VAST_COUNTRIES.includes(countryCode) && nameTour(places)) || [country]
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

/**
 * A title that says where a trip went from home.
 * @param {(Stop & { photoCount: number })[]} stops In travel order.
 */
export const titleStops = (stops) => titlePlaces(leaveHome(filter(stops, 'country'))) ?? 'New trip';

/**
 * The trip's title: the user's, or else one that says where it went.
 * @param {Trip} trip
 * @param {(stops: Stop[]) => Stop[]} [show] Gives the stops as the title's reader may know them.
 */
export function findTitle(trip, show = (stops) => stops) {
  if (trip.details.title) return trip.details.title;
  const { stops } = layOutTrip(trip);
  const visits = nameStops(stops, trip).map((place, order) => {
    const { lat, lon, arriveAt, departAt, moments } = stops[order];
    return { ...place, lat, lon, arriveAt, departAt, photoCount: moments.length };
  });
  return titleStops(show(visits));
}
