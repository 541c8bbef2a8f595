import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import once from 'lodash/once.js';
import { distanceKm, indexNearby } from '../geo/index.js';
import { LANDMARKS } from './landmarks/index.js';

const WIDEST_KM = maxBy(LANDMARKS, 'radiusKm').radiusKm;
const landmarkIndex = once(() => indexNearby(LANDMARKS));

/** The landmark at a position. Where one lies inside another, the inner one is preferred. */
export function landmarkAt(position) {
  const around = landmarkIndex()(position, WIDEST_KM);
  const holders = around.filter((landmark) => distanceKm(landmark, position) <= landmark.radiusKm);
  return minBy(holders, (landmark) => distanceKm(landmark, position) + landmark.radiusKm);
}
