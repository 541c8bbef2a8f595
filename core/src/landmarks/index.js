export { likeliestLandmark } from './confidence.js';
export { isWithinReach, needsLandmark, withoutUnreachable } from './reach.js';
