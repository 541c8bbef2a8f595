import { createCentroid, distanceKm } from '../geo/index.js';
import { STOP_GAP_MS, STOP_RADIUS_KM, TOLERANCE_KM } from './rules.js';
import { nearestBy } from './sorted.js';

/** Cuts located, in time order, wherever one is too far from the running centroid or too late. */
export function cluster(located) {
  const clusters = [];
  let centroid;
  located.forEach((moment, at) => {
    const startsStop =
      at === 0 ||
      moment.takenAt - located[at - 1].takenAt > STOP_GAP_MS ||
      distanceKm(centroid.position(), moment.position) > STOP_RADIUS_KM + TOLERANCE_KM;
    if (startsStop) {
      clusters.push([]);
      centroid = createCentroid();
    }
    clusters[clusters.length - 1].push(moment);
    centroid.add(moment.position);
  });
  return clusters;
}

/**
 * Gives each anchor its `stopId`. One that is held stays in its kept stop, and draws the free
 * located of its cluster along: that is how new photos join a stop that the user has edited.
 */
export function clusterLocated(located) {
  const begun = new Set();
  const stretches = [[]];
  for (const moments of cluster(located)) {
    const assigned = moments.filter((moment) => moment.assignment);
    if (assigned.length === 0) {
      stretches[stretches.length - 1].push(moments);
      continue;
    }
    for (const moment of moments) {
      moment.stopId = (
        moment.assignment ?? nearestBy(assigned, 'takenAt', moment.takenAt).assignment
      ).stopId;
    }
    if (assigned.some(({ stopId }) => !begun.has(stopId))) stretches.push([]);
    for (const { stopId } of assigned) begun.add(stopId);
  }
  // Only the start of a kept stop parts the others: its later photos may be a buddy's, elsewhere.
  const free = begun.size ? stretches.flatMap((each) => cluster(each.flat())) : stretches[0];
  for (const moments of free) for (const moment of moments) moment.stopId = moments[0].item.id;
}
