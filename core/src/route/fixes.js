import groupBy from 'lodash/groupBy.js';
import { distanceKm } from '../geo/index.js';
import { HOUR_MS } from '../time/index.js';
import { STOP_RADIUS_KM, TOP_SPEED_KMH } from './rules.js';
import { byInstant, byWallClock, countUpTo, putInOrder } from './sorted.js';

function withinReach(a, b, clock) {
  const km = distanceKm(a.position, b.position);
  return km <= STOP_RADIUS_KM || km <= (Math.abs(b[clock] - a[clock]) / HOUR_MS) * TOP_SPEED_KMH;
}

/** The moments that are out of reach of both neighbours, while those are in reach of each other. */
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
 * A bad GPS fix in another time zone also gives a wrong instant, which sorts the moment away from
 * its real neighbours. This finds such fixes by wall clock order, which is still right.
 */
function leapsAcrossZones(track) {
  const clocked = track.filter((moment) => moment.wallClock !== null);
  const suspects = loneLeaps(putInOrder(clocked, byWallClock), 'wallClock');
  // Several fixes can be wrong in the same way, so one suspect must not confirm another.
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

/**
 * The moments whose GPS position the photographer could not have reached and left again in time.
 */
export function impossibleFixes(moments) {
  const fixes = moments.filter((moment) => moment.placement === 'gps' && moment.takenAt !== null);
  return Object.values(groupBy(fixes, (moment) => moment.item.addedBy)).flatMap((track) => {
    putInOrder(track, byInstant);
    return [...loneLeaps(track, 'takenAt'), ...leapsAcrossZones(track)];
  });
}
