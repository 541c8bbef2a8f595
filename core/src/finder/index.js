export { findCandidates } from './candidates.js';
export { createEntry } from './entries.js';
export { placesVisited } from './places.js';
export { preselect, findRivals } from './preselection.js';
export { scoreSharpness } from './sharpness.js';
