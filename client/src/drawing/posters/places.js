import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

/** Stops in a row that share a name are one place, with the `legs` since the place before it. */
export function listPlaces({ stops, legs }) {
  const landed = stops.filter((stop) => !stop.isInFlight);
  const places = [];
  let leftAt = 0;
  for (const { name, country, date, itemIds, order } of landed.length > 0 ? landed : stops) {
    if (places[places.length - 1]?.name !== name) {
      places.push({ name, country, date, legs: legs.slice(leftAt, order), photoCount: 0 });
    }
    places[places.length - 1].photoCount += itemIds.length;
    leftAt = order;
  }
  return places;
}

/** The mode that covers most of the way, or null without legs. */
export function findMainMode(legs) {
  const modes = Object.values(groupBy(legs, 'mode'));
  return maxBy(modes, (same) => sumBy(same, 'distanceKm'))?.[0].mode ?? null;
}

function choosePlaces(places, count) {
  if (places.length <= count) return places;
  const between = places.slice(1, -1);
  const edge = (at) => Math.round((at * between.length) / (count - 2));
  const best = Array.from({ length: count - 2 }, (_, at) =>
    maxBy(between.slice(edge(at), edge(at + 1)), 'photoCount'),
  );
  return [places[0], ...best, places[places.length - 1]];
}

/**
 * At most `count` places in travel order: the ends, and the most photographed of each stretch. Each
 * has the `mode` of the whole way from the one before it, past the places that are left out.
 */
export function mainPlaces(places, count) {
  return choosePlaces(places, count).map((place, at, chosen) => {
    const way = places.slice(places.indexOf(chosen[at - 1]) + 1, places.indexOf(place) + 1);
    return { ...place, mode: findMainMode(way.flatMap(({ legs }) => legs)) };
  });
}
