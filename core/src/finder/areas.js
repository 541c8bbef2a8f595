import { distanceKm, indexNearby } from '../geo/index.js';

const HOME_RADIUS_KM = 50;
const AREA_CELL_DEGREES = 0.1;

/** Groups the moments that have a position by grid cell, in order of first visit. */
export function groupIntoCells(moments, degrees) {
  const cells = new Map();
  for (const moment of moments) {
    if (!moment.position) continue;
    const key =
      Math.floor(moment.position.lat / degrees) * 1e5 + Math.floor(moment.position.lon / degrees);
    if (cells.has(key)) cells.get(key).push(moment);
    else cells.set(key, [moment]);
  }
  return [...cells.values()];
}

const distinctDays = (days) => [...new Set(days)].sort((a, b) => a - b);

/**
 * The areas that a timeline visits, as `{ lat, lon, days }`. Each is centred on the position in it
 * that was visited on the most days.
 */
export function findAreas(timeline) {
  const cells = groupIntoCells(timeline, AREA_CELL_DEGREES)
    .map((moments) => {
      const { lat, lon } = moments[moments.length >> 1].position;
      return { lat, lon, days: distinctDays(moments.map(({ day }) => day)) };
    })
    .sort((a, b) => b.days.length - a.days.length);
  const near = indexNearby(cells);
  const claimed = new Set();
  const areas = [];
  for (const centre of cells) {
    if (claimed.has(centre)) continue;
    const parts = near(centre, HOME_RADIUS_KM).filter((cell) => !claimed.has(cell));
    parts.forEach((cell) => claimed.add(cell));
    areas.push({ ...centre, days: distinctDays(parts.flatMap(({ days }) => days)) });
  }
  return areas;
}

export const isWithin = (area, position) => distanceKm(area, position) <= HOME_RADIUS_KM;
