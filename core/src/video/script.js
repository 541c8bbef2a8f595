// The script says what a video shows, in order, and for how many beats.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { choosePhotos, inShowingOrder } from '../route/bestPhotos.js';
import { MAX_BEST_PHOTOS } from '../route/rules.js';
import { PACES } from './options.js';

const SAME_PLACE_KM = 0.05;
/** The fewest beats in which a stop's name can be read. */
const NAME_BEATS = 2;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

const isFlown = (leg) => !leg.isOvernight && leg.distanceKm > SAME_PLACE_KM;

/** Each stop with its usable `photos`, one of each stack, and the `best` few of them. */
export const listVisits = (route, missingIds) =>
  route.stops.map((stop) => {
    const files = groupBy(
      stop.itemIds.filter((id) => !missingIds.has(id)),
      (id) => route.items[id].sameShotAs ?? id,
    );
    // Where the best file of a stack is missing, another takes its place.
    const photos = stop.shotIds
      .filter((id) => files[id])
      .map((id) => route.items[missingIds.has(id) ? files[id][0] : id]);
    return { stop, photos, best: choosePhotos(photos, MAX_BEST_PHOTOS, stop.hasOwnOrder) };
  });

function writeScript(route, { visits, beats, photosPerStop }) {
  const scenes = [{ kind: 'dive', beats: beats.dive }];
  visits.forEach(({ stop, best }, index) => {
    const previous = visits[index - 1]?.stop;
    const from = previous?.order ?? stop.order;
    const isNewName = stop.name !== previous?.name;
    if (route.legs.slice(from, stop.order).some(isFlown)) {
      scenes.push({ kind: 'travel', from, to: stop.order, beats: beats.travel });
    }
    const itemIds = inShowingOrder(
      best.slice(0, photosPerStop).map((item) => item.id),
      stop,
      route.items,
    );
    for (let turn = 0; turn < Math.max(1, itemIds.length); turn += 1) {
      const hold = turn === 0 ? Math.max(NAME_BEATS, beats.photo) : beats.photo;
      scenes.push({ kind: 'stop', order: stop.order, itemIds, turn, isNewName, beats: hold });
    }
  });
  return [...scenes, { kind: 'finale', beats: beats.finale }];
}

/** The ends of the trip first, then the best stop of each city, then those with most to show. */
function byImportance(visits) {
  const worth = ({ photos }) => sumBy(photos, (item) => (item.isFavorite ? 3 : 1));
  // Multiples of the golden ratio spread evenly, so equal stops are kept from all along the route.
  const byWorth = sortBy(visits, [
    (visit) => -worth(visit),
    ({ stop }) => (stop.order * GOLDEN_RATIO) % 1,
  ]);
  const bestOfCity = new Map([...byWorth].reverse().map((visit) => [visit.stop.cityId, visit]));
  return sortBy(byWorth, [
    (visit) => visit !== visits[0] && visit !== visits[visits.length - 1],
    (visit) => visit.photos.length === 0,
    (visit) => !visit.stop.cityId || bestOfCity.get(visit.stop.cityId) !== visit,
  ]);
}

/** Ever shorter plans: shorter scenes, then fewer photos, then minor stops without a pause. */
function* plansFrom(wish, mostBeats) {
  let plan = wish;
  yield plan;
  for (const kind of ['travel', 'photo']) {
    const shortest = Math.max(PACES.fast[kind], wish.beats[kind] / 2);
    while (plan.beats[kind] - 1 >= shortest) {
      plan = { ...plan, beats: { ...plan.beats, [kind]: plan.beats[kind] - 1 } };
      yield plan;
    }
  }
  while (plan.photosPerStop > 1) {
    plan = { ...plan, photosPerStop: plan.photosPerStop - 1 };
    yield plan;
  }
  const ranked = byImportance(wish.visits);
  for (let count = Math.min(ranked.length - 1, mostBeats); count >= 2; count -= 1) {
    yield { ...plan, visits: sortBy(ranked.slice(0, count), 'stop.order') };
  }
}

/** Lengthens a script that is too short, a beat for each scene in turn, the photos first. */
function stretch(scenes, beatCount) {
  const turns = sortBy(scenes, (scene) => scene.kind !== 'stop');
  const lacking = beatCount - sumBy(scenes, 'beats');
  for (let added = 0; added < lacking; added += 1) turns[added % turns.length].beats += 1;
  return scenes;
}

/** How many beats a plan takes when nothing is shortened. */
export const countBeats = (route, plan) => sumBy(writeScript(route, plan), 'beats');

/** The fullest script of exactly `beatCount` beats, and the plan that it follows. */
export function fitScript(route, wish, beatCount) {
  for (const plan of plansFrom(wish, beatCount)) {
    const scenes = writeScript(route, plan);
    if (sumBy(scenes, 'beats') <= beatCount) return { plan, scenes: stretch(scenes, beatCount) };
  }
  throw new Error('This track has too few beats to time a video.');
}
