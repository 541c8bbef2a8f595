import fc from 'fast-check';
import { distanceKm } from '../../src/geo/index.js';

/** A route through `{ lat, lon, photos, favorites, cityId, name, isOvernight }` places. */
export function routeThrough(places) {
  const items = {};
  const stops = places.map(({ photos = 1, favorites = [], cityId = null, ...place }, order) => {
    const itemIds = Array.from({ length: photos }, (_, at) => `${order}.${at}`);
    itemIds.forEach((id, at) => (items[id] = { id, isFavorite: favorites.includes(at) }));
    return { ...place, order, cityId, itemIds, shotIds: itemIds };
  });
  const legs = stops.slice(1).map((stop, at) => ({
    mode: 'car',
    distanceKm: distanceKm(stops[at], stop),
    isOvernight: Boolean(places[at + 1].isOvernight),
  }));
  return { stops, legs, items };
}

export const steadyTrack = (bpm, beats = 64) => ({
  durationSec: (beats * 60) / bpm,
  beatTimesSec: Array.from({ length: beats }, (_, beat) => (beat * 60) / bpm),
});

const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

export const anyRoute = (maxLength) =>
  fc
    .array(
      fc.record({
        lat: degrees(80),
        lon: degrees(180),
        photos: fc.integer({ min: 0, max: 9 }),
        favorites: fc.array(fc.nat(8), { maxLength: 3 }),
      }),
      { minLength: 1, maxLength, size: 'max' },
    )
    .map(routeThrough);

/** Tracks whose beats are uneven and need not start at 0. */
export const anyTrack = fc
  .array(fc.integer({ min: 350, max: 900 }), { minLength: 4, maxLength: 80 })
  .map((gapsMs) => {
    let ms = 0;
    const beatTimesSec = gapsMs.map((gap) => (ms += gap) / 1000);
    return { beatTimesSec, durationSec: ms / 1000 + 0.1 };
  });
