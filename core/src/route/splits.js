// Finds when a trip's members were in different places in the same hours.
import { distanceKm } from '../geo/index.js';
import { HOUR_MS } from '../time/index.js';
import { cluster } from './clusters.js';
import { STOP_GAP_MS, STOP_RADIUS_KM } from './rules.js';

/** Nobody goes there and back, with a stop for a photo, faster than this. */
const ROUND_TRIP_KMH = 80;
/** How many times farther off a place must be to lie away from a member's own way. */
const AWAY_FACTOR = 1.5;
const NEXT_DAY_MS = 36 * HOUR_MS;

const member = (moment) => moment.item.addedBy;
const km = (a, b) => distanceKm(a.position, b.position);

/** Each photo (`other`) taken far from where another member was just `before` and `after` it. */
function findDetours(located) {
  const detours = [];
  const lastSeen = new Map();
  located.forEach((after, end) => {
    const start = lastSeen.get(member(after)) ?? end;
    lastSeen.set(member(after), end);
    const before = located[start];
    if (end - start < 2 || after.takenAt - before.takenAt > STOP_GAP_MS) return;
    const nearKm = Math.max(STOP_RADIUS_KM, AWAY_FACTOR * km(before, after));
    for (const other of located.slice(start + 1, end)) {
      const isAway = Math.min(km(before, other), km(other, after)) > nearKm;
      if (isAway) detours.push({ before, other, after });
    }
  });
  return detours;
}

/**
 * One detour may be an outing together on which only one member took photos. It shows that they were
 * apart if it is too fast, or if the first member's photo is a detour for the other too.
 */
function keepProofs(detours) {
  const strayKey = (moment, from) => `${moment.item.id}/${member(from)}`;
  const strays = new Set(detours.map(({ before, other }) => strayKey(other, before)));
  return detours.filter(({ before, other, after }) => {
    const reachKm = ((after.takenAt - before.takenAt) / HOUR_MS) * ROUND_TRIP_KMH;
    const isTooFast = km(before, other) + km(other, after) > reachKm;
    return isTooFast || [before, after].some((own) => strays.has(strayKey(own, other)));
  });
}

/** Whether each of two members goes on, a day later, from where that member was. */
function staysApart(earlier, later) {
  if (later.before.takenAt - earlier.after.takenAt > NEXT_DAY_MS) return false;
  return [earlier.after, earlier.other].every((last) => {
    const [own, theirs] =
      member(later.other) === member(last)
        ? [later.other, later.before]
        : [later.before, later.other];
    return member(own) === member(last) && AWAY_FACTOR * km(last, own) < km(last, theirs);
  });
}

/**
 * The stretches of `located`, which is in time order, in which members were apart. Each has its
 * `start` and `end` (not included) in that list, and `apart`, the pairs of members as "a/b" and "b/a".
 */
export function findSplits(located) {
  const proofs = keepProofs(findDetours(located));
  if (proofs.length === 0) return [];

  const stays = [];
  const stayIndexes = new Map();
  for (const moments of cluster(located)) {
    const start = stays[stays.length - 1]?.end ?? 0;
    for (const moment of moments) stayIndexes.set(moment, stays.length);
    stays.push({ start, end: start + moments.length, members: new Set(moments.map(member)) });
  }

  const splits = [];
  for (const proof of proofs.sort((a, b) => a.before.takenAt - b.before.takenAt)) {
    const pair = [member(proof.before), member(proof.other)];
    const isMeeting = (stay) => pair.every((each) => stay.members.has(each));
    let [first, last] = [proof.before, proof.after].map((moment) => stayIndexes.get(moment));
    if (isMeeting(stays[first])) first += 1;
    if (isMeeting(stays[last])) last -= 1;
    if (first > last) continue;

    const open = splits[splits.length - 1];
    const goesOn =
      open &&
      (first <= open.last ||
        (staysApart(open.proof, proof) && !stays.slice(open.last, first).some(isMeeting)));
    if (!goesOn) splits.push({ first, last, apart: new Set() });
    const split = splits[splits.length - 1];
    Object.assign(split, { last: Math.max(split.last, last), proof });
    split.apart.add(pair.join('/')).add(pair.reverse().join('/'));
  }
  return splits.map(({ first, last, apart }) => ({
    start: stays[first].start,
    end: stays[last].end,
    apart,
  }));
}
