import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { findCentroid } from '#core/geo';
import { traceRoute, withPublicTrails } from '#core/map';
import { labelRoute } from '#core/route';
import { listFigures } from '../../utils/figures';
import { formatDateRange } from '../../utils/format';

const MOST_COUNTRIES = 4;

/** Stops in a row that share a name are one place, with the mode by which it was reached. */
function listPlaces({ stops, legs }) {
  const places = [];
  stops.forEach(({ name, country, date, itemIds, isInFlight }, order) => {
    const last = places[places.length - 1];
    if (last && (isInFlight || last.name === name)) {
      last.photoCount += itemIds.length;
      return;
    }
    places.push({ name, country, date, mode: legs[order - 1]?.mode, photoCount: itemIds.length });
  });
  return places;
}

/** At most `count` places in travel order: the ends, and the most photographed of each stretch. */
export function mainPlaces(places, count) {
  if (places.length <= count) return places;
  const between = places.slice(1, -1);
  const edge = (at) => Math.round((at * between.length) / (count - 2));
  const best = Array.from({ length: count - 2 }, (_, at) =>
    maxBy(between.slice(edge(at), edge(at + 1)), 'photoCount'),
  );
  return [places[0], ...best, places[places.length - 1]];
}

const degrees = (value, [plus, minus]) =>
  `${Math.abs(value).toFixed(2)}° ${value < 0 ? minus : plus}`;

function listCountries(stops) {
  const countries = uniq(stops.map(({ country }) => country).filter(Boolean));
  const more = countries.length - MOST_COUNTRIES;
  return [...countries.slice(0, MOST_COUNTRIES), ...(more > 0 ? [`${more} more`] : [])].join(' · ');
}

const inWords = (figures) =>
  figures
    .filter(({ value }) => value !== '0')
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' · ');

/** What posters say about a route that has at least one stop. */
export function gatherFacts(route) {
  const labelled = labelRoute(route);
  const places = listPlaces(labelled);
  const figures = listFigures(route);
  const { lat, lon } = findCentroid(route.stops);
  return {
    trace: traceRoute(withPublicTrails(labelled)),
    places,
    figures,
    summary: inWords(figures),
    extent: inWords([figures[0], figures[3]]),
    dates: route.startDate ? formatDateRange(route.startDate, route.endDate) : '',
    year: route.startDate?.slice(0, 4) ?? '',
    countries: listCountries(route.stops),
    coordinates: `${degrees(lat, 'NS')} / ${degrees(lon, 'EW')}`,
    from: places[0].name,
    to: places[places.length - 1].name,
    highlights: uniq(mainPlaces(places, 4).map(({ name }) => name)).join(', '),
  };
}
