export { likeliestLandmark } from './confidence.js';
export { couldMoveToLandmark, isWithinReach, needsLandmark, withoutUnreachable } from './reach.js';
