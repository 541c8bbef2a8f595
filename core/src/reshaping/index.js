// Splitting and joining trips. Each changes two trips at once, so neither is an edit.
export { joinTrips } from './join.js';
export { findLeavingPart, splitTrip } from './split.js';
