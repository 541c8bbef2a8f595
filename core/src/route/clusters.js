import { createCentroid, distanceKm } from '../geo/index.js';
import { STOP_GAP_MS, STOP_RADIUS_KM, TOLERANCE_KM } from './rules.js';
import { nearestBy } from './sorted.js';

/**
 * Groups located moments, given in travel order, into clusters. A new cluster starts at a moment that
 * is too far from the centroid so far, or too long after the moment before it.
 */
export function cluster(located) {
  const clusters = [];
  let centroid;
  located.forEach((moment, at) => {
    const startsStop =
      at === 0 ||
      Math.abs(moment.takenAt - located[at - 1].takenAt) > STOP_GAP_MS ||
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
 * Gives each located moment its `stopId`. A moment that is assigned to a kept stop stays there, and
 * the rest of its cluster joins it. That is how new photos join a stop that the user has edited.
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
  // The other moments are clustered again, with a break only where a kept stop begins. Its later
  // photos cause no break, since they may be a buddy's, taken elsewhere.
  const free = begun.size ? stretches.flatMap((each) => cluster(each.flat())) : stretches[0];
  for (const moments of free) for (const moment of moments) moment.stopId = moments[0].item.id;
}
