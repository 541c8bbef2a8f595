import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { distanceKm } from '../geo/index.js';
import { DAY_MS } from '../time/index.js';
import { findRuns } from './runs.js';

const HOME_KM = 50;
// A week at a base can be part of a holiday, but then hardly a day passes without photos.
const STAY = { fewestDays: 7, daysWithPhotos: 1 / 3 };
const SILENCE_DAYS = 30;
const FEWEST_PHOTOS = 3;

const daysBetween = (from, to) => Math.round((to - from) / DAY_MS);

function findStaysAtHome(stops, home) {
  const isHome = (stop) => distanceKm(stop, home) <= HOME_KM;
  return findRuns([...stops.entries()], ([, stop]) => isHome(stop)).flatMap((run) => {
    const [[start, first], [end, last]] = [run[0], run[run.length - 1]];
    const [before, after] = [stops[start - 1], stops[end + 1]];
    if (!before || !after) return [];
    const days = daysBetween(before.departAt, after.arriveAt);
    const photoDays = uniqBy(run, ([, stop]) => stop.date).length;
    if (days < STAY.fewestDays || photoDays > STAY.daysWithPhotos * days) return [];
    // A photo at home just before leaving again belongs to the second trip.
    const isSettingOut = last !== first && after.arriveAt - last.departAt <= DAY_MS;
    return {
      stop: isSettingOut ? last : after,
      evidence: `${days} days back in ${first.city ?? first.name}`,
    };
  });
}

const findSilences = (stops) =>
  stops.slice(1).flatMap((stop, at) => {
    const days = daysBetween(stops[at].departAt, stop.arriveAt);
    return days >= SILENCE_DAYS ? { stop, evidence: `${days} days without a photo` } : [];
  });

/**
 * Where a second trip begins: after a long stay at home, which is where the whole begins or ends,
 * or after a month without photos. Only the first such stop, since the rest then leave the trip.
 */
export function suggestSplit(visits, isOpen) {
  const stops = visits.filter(({ isDated }) => isDated);
  if (stops.length < 2) return [];
  const countPhotos = (part) => sumBy(part, ({ itemIds }) => itemIds.length);
  const leavesEnough = ({ order }) =>
    [visits.slice(0, order), visits.slice(order)].every(
      (part) => countPhotos(part) >= FEWEST_PHOTOS,
    );
  const homes = [stops[0], stops[stops.length - 1]];
  const split = [
    ...homes.flatMap((home) => findStaysAtHome(stops, home)),
    ...findSilences(stops),
  ].find(({ stop }) => isOpen(stop) && leavesEnough(stop));
  if (!split) return [];
  const { stop } = split;
  const itemIds = [visits[stop.order - 1].ref[0], stop.ref[0]];
  return [{ id: `split/${stop.id}`, kind: 'split', ...split, itemIds, subjectIds: stop.ref }];
}
