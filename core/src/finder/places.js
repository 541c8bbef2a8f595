import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { distanceKm } from '../geo/index.js';
import { FLIGHT_ALTITUDE_M } from '../route/rules.js';
import { titlePlaces } from '../route/title.js';
import { groupIntoCells } from './areas.js';
import { finish } from '../slices/index.js';

const BORDER_CELL_DEGREES = 0.02;
const TOWN_CELL_DEGREES = 0.1;
const MIN_PLACE_RADIUS_KM = 5;
const MAX_NAMED_SPOTS = 12;
// With this many cities to list, the places outside cities are left out.
const ENOUGH_CITIES = 3;

const onTheGround = (moments) => moments.filter(({ entry }) => entry.altitudeM < FLIGHT_ALTITUDE_M);

/** Whether any moment lies in a place from the gazetteer's search. Flying over does not count. */
export function* passesThrough(moments, place, { countryCodeAt }) {
  const radiusKm = Math.max(place.radiusKm ?? 0, MIN_PLACE_RADIUS_KM);
  const cells = yield* groupIntoCells(onTheGround(moments), BORDER_CELL_DEGREES);
  return cells.some(([{ position }]) =>
    place.type === 'country'
      ? countryCodeAt(position) === place.countryCode
      : distanceKm(position, place) <= radiusKm,
  );
}

/**
 * A candidate's `title` and the `names` of its most photographed places, in travel order.
 * @param {object} candidate From `findCandidates`.
 * @param {object} gazetteer
 */
export function placesVisited({ moments }, { describe, countryCodeAt }) {
  const cells = finish(groupIntoCells(onTheGround(moments), TOWN_CELL_DEGREES));
  const middlePosition = (cell) => cell[cell.length >> 1].position;
  const busiestFirst = sortBy(cells, (cell) => -cell.length);
  // Name at least one place in each country, or the title would leave some countries out.
  const named = new Set([
    ...busiestFirst.slice(0, MAX_NAMED_SPOTS),
    ...uniqBy(busiestFirst, (cell) => countryCodeAt(middlePosition(cell))),
  ]);
  const places = cells
    .filter((cell) => named.has(cell))
    .map((cell) => ({ ...describe(middlePosition(cell)), photoCount: cell.length }));
  const cities = uniq(places.map(({ city }) => city).filter(Boolean));
  return {
    title: titlePlaces(places),
    names:
      cities.length >= ENOUGH_CITIES
        ? cities
        : uniq(places.map(({ city, sight, name }) => city ?? sight ?? name)),
  };
}
