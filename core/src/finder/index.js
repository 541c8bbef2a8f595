export { findBuiltTrip } from './built.js';
export { combineCandidates, findCandidates, searchLibrary } from './candidates.js';
export { dividePick } from './division.js';
export { createEntry } from './entries.js';
export { measureLook } from './looks.js';
export { placesVisited } from './places.js';
export { findRivals, preselect } from './preselection.js';
