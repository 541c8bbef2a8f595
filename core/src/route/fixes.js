import groupBy from 'lodash/groupBy.js';
import { distanceKm } from '../geo/index.js';
import { HOUR_MS } from '../time/index.js';
import { STOP_RADIUS_KM, TOP_SPEED_KMH } from './rules.js';
import { byInstant, byWallClock, countUpTo, putInOrder } from './sorted.js';

function withinReach(a, b, clock) {
  const km = distanceKm(a.position, b.position);
  return km <= STOP_RADIUS_KM || km <= (Math.abs(b[clock] - a[clock]) / HOUR_MS) * TOP_SPEED_KMH;
}

/** The moments that leap away from two neighbours which agree with each other. */
function loneLeaps(track, clock) {
  const leaps = new Set();
  let before = track[0];
  for (let at = 1; at < track.length - 1; at += 1) {
    const moment = track[at];
    const after = track[at + 1];
    const isLeap =
      !withinReach(before, moment, clock) &&
      !withinReach(moment, after, clock) &&
      withinReach(before, after, clock);
    if (isLeap) leaps.add(moment);
    else before = moment;
  }
  return leaps;
}

/**
 * A bad fix in another zone also gives a bad instant, which carries the moment away from its true
 * neighbours. The wall clock still shows it between them.
 */
function leapsAcrossZones(track) {
  const clocked = track.filter((moment) => moment.wallClock !== null);
  const suspects = loneLeaps(putInOrder(clocked, byWallClock), 'wallClock');
  // A fault that repeats carries its moments away together, and they cannot vouch for each other.
  const trusted = track.filter((moment) => !suspects.has(moment));
  return [...suspects].filter((moment) => {
    const at = countUpTo(trusted, 'takenAt', moment.takenAt);
    const neighbours = [trusted[at - 1], trusted[at]].filter(Boolean);
    return (
      moment.item.offsetMinutes === null &&
      moment.position.timeZone !== neighbours[0].position.timeZone &&
      neighbours.some((next) => !withinReach(moment, next, 'takenAt'))
    );
  });
}

/** The GPS moments whose position the member who took them could not have reached and left again. */
export function impossibleFixes(moments) {
  const fixes = moments.filter((moment) => moment.placement === 'gps' && moment.takenAt !== null);
  return Object.values(groupBy(fixes, (moment) => moment.item.addedBy)).flatMap((track) => {
    putInOrder(track, byInstant);
    return [...loneLeaps(track, 'takenAt'), ...leapsAcrossZones(track)];
  });
}
