import { createCentroid, distanceKm } from '../geo/index.js';
import { STOP_GAP_MS, STOP_RADIUS_KM, TOLERANCE_KM } from './rules.js';
import { nearestBy } from './sorted.js';

/** Cuts anchors, in time order, wherever one is too far from the running centroid or too late. */
export function cluster(anchors) {
  const clusters = [];
  let centroid;
  anchors.forEach((shot, at) => {
    const startsStop =
      at === 0 ||
      shot.takenAt - anchors[at - 1].takenAt > STOP_GAP_MS ||
      distanceKm(centroid.position(), shot.spot) > STOP_RADIUS_KM + TOLERANCE_KM;
    if (startsStop) {
      clusters.push([]);
      centroid = createCentroid();
    }
    clusters[clusters.length - 1].push(shot);
    centroid.add(shot.spot);
  });
  return clusters;
}

/**
 * Gives each anchor its `stopId`. One that is held stays in its kept stop, and draws the free
 * anchors of its cluster along: that is how new photos join a stop that the user has edited.
 */
export function clusterAnchors(anchors) {
  const begun = new Set();
  const stretches = [[]];
  for (const shots of cluster(anchors)) {
    const held = shots.filter((shot) => shot.hold);
    if (held.length === 0) {
      stretches[stretches.length - 1].push(shots);
      continue;
    }
    for (const shot of shots) {
      shot.stopId = (shot.hold ?? nearestBy(held, 'takenAt', shot.takenAt).hold).stopId;
    }
    if (held.some(({ stopId }) => !begun.has(stopId))) stretches.push([]);
    for (const { stopId } of held) begun.add(stopId);
  }
  // Only the start of a kept stop parts the others: its later photos may be a buddy's, elsewhere.
  const free = begun.size ? stretches.flatMap((each) => cluster(each.flat())) : stretches[0];
  for (const shots of free) for (const shot of shots) shot.stopId = shots[0].item.id;
}
