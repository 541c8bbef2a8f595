import sumBy from 'lodash/sumBy.js';
import { distanceKm, indexNearby } from '../geo/index.js';
import { eachInSlices } from '../slices/index.js';

const HOME_RADIUS_KM = 50;
const AREA_CELL_DEGREES = 0.1;

/** Groups the moments that have a position by grid cell, in order of first visit. */
export function* groupIntoCells(moments, degrees) {
  const cells = new Map();
  yield* eachInSlices(moments, (moment) => {
    if (!moment.position) return;
    const key =
      Math.floor(moment.position.lat / degrees) * 1e5 + Math.floor(moment.position.lon / degrees);
    if (cells.has(key)) cells.get(key).push(moment);
    else cells.set(key, [moment]);
  });
  return [...cells.values()];
}

const distinctDays = (days) => [...new Set(days)].sort((a, b) => a - b);

/**
 * The areas that a timeline visits, as `{ lat, lon, days, photoCount }`. Each is centred on the
 * position in it that was visited on the most days.
 */
export function* findAreas(timeline) {
  const cells = [];
  yield* eachInSlices(yield* groupIntoCells(timeline, AREA_CELL_DEGREES), (moments) => {
    const { lat, lon } = moments[moments.length >> 1].position;
    const days = distinctDays(moments.map(({ day }) => day));
    cells.push({ lat, lon, days, photoCount: moments.length });
  });
  const near = indexNearby(cells.sort((a, b) => b.days.length - a.days.length));
  const claimed = new Set();
  const areas = [];
  for (const centre of cells) {
    if (claimed.has(centre)) continue;
    const parts = near(centre, HOME_RADIUS_KM).filter((cell) => !claimed.has(cell));
    parts.forEach((cell) => claimed.add(cell));
    const days = distinctDays(parts.flatMap((cell) => cell.days));
    areas.push({ ...centre, days, photoCount: sumBy(parts, 'photoCount') });
    yield;
  }
  return areas;
}

export const isWithin = (area, position) => distanceKm(area, position) <= HOME_RADIUS_KM;
