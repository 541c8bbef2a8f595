export { findCandidates } from './candidates.js';
export { createEntry } from './entries.js';
export { placesVisited } from './places.js';
export { preselect, rivalsOf } from './preselection.js';
export { sharpnessOf } from './sharpness.js';
