import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { distanceKm } from '#core/geo';
import { traceRoute } from '#core/map';
import { labelRoute } from '#core/route';
import { buildExportRoute } from '#core/sharing';
import { listStudioFigures } from '../../utils/figures';
import { formatDateRange } from '../../utils/format';
import { findMainMode, listPlaces, mainPlaces } from './places';

const MOST_COUNTRIES = 4;

/** The most photographed stop and its position. */
function findSite(stops) {
  const [site] = sortBy(stops, 'isInFlight', ({ itemIds }) => -itemIds.length);
  const degrees = (value, [plus, minus]) =>
    `${Math.abs(value).toFixed(2)}° ${value < 0 ? minus : plus}`;
  const coordinates = `${degrees(site.lat, 'NS')} / ${degrees(site.lon, 'EW')}`;
  return { site: site.name, coordinates, position: `${coordinates} · ${site.name}` };
}

/** The last place, or the furthest of a trip that ends where it began. */
function findDestination(stops, places) {
  const last = places[places.length - 1].name;
  if (last !== places[0].name) return last;
  const landed = stops.filter(({ isInFlight }) => !isInFlight);
  return maxBy(landed, (stop) => distanceKm(landed[0], stop))?.name ?? last;
}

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
  const labelled = labelRoute(buildExportRoute(route));
  const places = listPlaces(labelled);
  const figures = listStudioFigures(route);
  return {
    trace: traceRoute(labelled),
    places,
    figures,
    summary: inWords(figures),
    extent: inWords([figures[0], figures[3]]),
    dates: route.startDate ? formatDateRange(route.startDate, route.endDate) : '',
    year: route.startDate?.slice(0, 4) ?? '',
    countries: listCountries(route.stops),
    ...findSite(labelled.stops),
    mode: findMainMode(route.legs),
    from: places[0].name,
    to: findDestination(labelled.stops, places),
    highlights: uniq(mainPlaces(places, 4).map(({ name }) => name)).join(', '),
  };
}
