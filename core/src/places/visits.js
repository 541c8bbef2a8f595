// Which sights a stop's photos lie at.
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../geo/index.js';

// More photos than this say nothing new about a stop.
const MOST_POSITIONS = 48;
// Shares of a stop's photos: at one sight, inside one with its parts, and worth a mention.
const SHARE = { atOne: 0.6, inside: 0.8, mention: 0.08 };
const MOST_MENTIONS = 4;
// By rank. Between two sights, a photo is likelier to be of the better known.
const OBSCURITY = [null, 1, 1.3, 1.6, 1.9];
// A photographer stands back from a building, and a fix between houses is off by a little more.
const STANDING_BACK_KM = 0.1;
// Of two sights with one middle, the smaller is the better name.
const SIZE_PENALTY = 0.25;

export const holds = (area, position) =>
  distanceKm(area, position) <= area.radiusKm + STANDING_BACK_KM;

/** Of the sights around a photo, it is most likely of the one for which this is lowest. */
export const weighDistance = (sight, position) =>
  (distanceKm(sight, position) + SIZE_PENALTY * sight.radiusKm) * OBSCURITY[sight.rank];

/** An even sample of the positions of a stop's photos. A lone point stands for itself. */
export function samplePositions({ lat, lon, positions = [] }) {
  const size = Math.min(positions.length, MOST_POSITIONS);
  const pick = (_, at) => positions[Math.floor((at * positions.length) / size)];
  return size > 0 ? Array.from({ length: size }, pick) : [{ lat, lon }];
}

/**
 * The `main` sight, if the photos lie at one, and the `visits` worth a mention, in the order in
 * which they were made, each as `{ sight, share }`.
 */
export function findVisits(positions, sights) {
  const counts = new Map();
  for (const position of positions) {
    const holders = sights.filter((sight) => holds(sight, position));
    const sight = minBy(holders, (each) => weighDistance(each, position));
    if (sight) counts.set(sight, (counts.get(sight) ?? 0) + 1);
  }
  const all = Array.from(counts, ([sight, count]) => ({ sight, share: count / positions.length }));
  const holdsMost = (sight) =>
    positions.filter((position) => holds(sight, position)).length >=
    SHARE.inside * positions.length;
  const busiest = maxBy(all, 'share');
  const mentions = byFame(all.filter(({ share }) => share >= SHARE.mention)).slice(
    0,
    MOST_MENTIONS,
  );
  return {
    main:
      busiest?.share >= SHARE.atOne ? busiest.sight : minBy(sights.filter(holdsMost), 'radiusKm'),
    visits: all.filter((visit) => mentions.includes(visit)),
  };
}

/** Visits with the most photos of the best-known sights first. */
export const byFame = (visits) => sortBy(visits, ({ sight, share }) => -share / 2 ** sight.rank);
