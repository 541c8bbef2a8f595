// The one chooser of photos, for strips, covers, videos and collages.
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { countDifferences } from './looks.js';

// A picture's quality is from 0 to 1. So are its novelty and its distance in time, which add to it.
const UNMEASURED_QUALITY = 0.6;
const NOVELTY_WEIGHT = 0.7;
const TIME_WEIGHT = 0.3;
/** Fingerprints that differ in this many bits show different things. */
const UNLIKE_BITS = 22;

function measureStay(photos) {
  let [first, last] = [Infinity, -Infinity];
  for (const { takenAt } of photos) {
    first = Math.min(first, takenAt ?? first);
    last = Math.max(last, takenAt ?? last);
  }
  return Math.max(1, last - first);
}

/** Notes how much a candidate would still add, now that `photo` is chosen. */
function weighAgainst(candidate, photo, stayMs) {
  const { look, takenAt } = candidate.photo;
  if (look?.fingerprint && photo.look?.fingerprint) {
    const bits = countDifferences(look.fingerprint, photo.look.fingerprint);
    candidate.novelty = Math.min(candidate.novelty, bits / UNLIKE_BITS);
  }
  const gap = takenAt && photo.takenAt ? Math.abs(takenAt - photo.takenAt) / stayMs : 0;
  candidate.timeGap = Math.min(candidate.timeGap, 2 * gap);
}

const scoreCandidate = ({ photo, novelty, timeGap }) =>
  (photo.look?.quality ?? UNMEASURED_QUALITY) + NOVELTY_WEIGHT * novelty + TIME_WEIGHT * timeGap;

function pickOneByOne(photos, count) {
  const stayMs = measureStay(photos);
  const candidates = photos.map((photo) => ({ photo, novelty: 1, timeGap: 1 }));
  const [favorites, others] = partition(candidates, ({ photo }) => photo.isFavorite);
  const chosen = [];
  while (chosen.length < Math.min(count, photos.length)) {
    const pool = favorites.length > 0 ? favorites : others;
    const [{ photo }] = pool.splice(pool.indexOf(maxBy(pool, scoreCandidate)), 1);
    chosen.push(photo);
    for (const candidate of favorites) weighAgainst(candidate, photo, stayMs);
    for (const candidate of others) weighAgainst(candidate, photo, stayMs);
  }
  return chosen;
}

/**
 * The best few photos, the best first, so that any beginning of the list is a good choice too:
 * favorites, then the user's own order if there is one, else sharp, well-lit pictures that differ
 * from each other and span the stay.
 * @param {{ isFavorite: boolean, takenAt: ?number, look: ?object }[]} photos One of each stack, such
 *   as the route's items for a stop's `shotIds`.
 * @param {number} count
 * @param {boolean} [hasOwnOrder] Whether the user put them in this order.
 */
export const choosePhotos = (photos, count, hasOwnOrder = false) =>
  hasOwnOrder
    ? partition(photos, 'isFavorite').flat().slice(0, count)
    : pickOneByOne(photos, count);

/**
 * Some of a stop's photos as they are shown: favorites first, and otherwise in the stop's order.
 * @param {string[]} itemIds
 * @param {Stop} stop
 * @param {Object<string, object>} items The route's.
 */
export const inShowingOrder = (itemIds, stop, items) =>
  sortBy(itemIds, [(id) => !items[id].isFavorite, (id) => stop.itemIds.indexOf(id)]);
