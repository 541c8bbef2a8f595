import groupBy from 'lodash/groupBy.js';
import { distanceKm } from '../geo/index.js';
import { HOUR_MS } from '../time/index.js';
import { STOP_RADIUS_KM, TOP_SPEED_KMH } from './rules.js';
import { byInstant, byWallClock, countUpTo, putInOrder } from './sorted.js';

function withinReach(a, b, clock) {
  const km = distanceKm(a.spot, b.spot);
  return km <= STOP_RADIUS_KM || km <= (Math.abs(b[clock] - a[clock]) / HOUR_MS) * TOP_SPEED_KMH;
}

/** The shots that leap away from two neighbours which agree with each other. */
function loneLeaps(track, clock) {
  const leaps = new Set();
  let before = track[0];
  for (let at = 1; at < track.length - 1; at += 1) {
    const shot = track[at];
    const after = track[at + 1];
    const isLeap =
      !withinReach(before, shot, clock) &&
      !withinReach(shot, after, clock) &&
      withinReach(before, after, clock);
    if (isLeap) leaps.add(shot);
    else before = shot;
  }
  return leaps;
}

/**
 * A bad fix in another zone also gives a bad instant, which carries the shot away from its true
 * neighbours. The wall clock still shows it between them.
 */
function leapsAcrossZones(track) {
  const clocked = track.filter((shot) => shot.wallClock !== null);
  const suspects = loneLeaps(putInOrder(clocked, byWallClock), 'wallClock');
  // A fault that repeats carries its shots away together, and they cannot vouch for each other.
  const trusted = track.filter((shot) => !suspects.has(shot));
  return [...suspects].filter((shot) => {
    const at = countUpTo(trusted, 'takenAt', shot.takenAt);
    const neighbours = [trusted[at - 1], trusted[at]].filter(Boolean);
    return (
      shot.item.offsetMinutes === null &&
      shot.spot.timeZone !== neighbours[0].spot.timeZone &&
      neighbours.some((next) => !withinReach(shot, next, 'takenAt'))
    );
  });
}

/** The GPS shots whose position the member who took them could not have reached and left again. */
export function impossibleFixes(shots) {
  const fixes = shots.filter((shot) => shot.placement === 'gps' && shot.takenAt !== null);
  return Object.values(groupBy(fixes, (shot) => shot.item.addedBy)).flatMap((track) => {
    putInOrder(track, byInstant);
    return [...loneLeaps(track, 'takenAt'), ...leapsAcrossZones(track)];
  });
}
