export { acceptingEdits, decliningEdit } from './answers.js';
export { likelyShift } from './clocks/cameras.js';
export { findLikelyModes, suggest, suggestInSlices } from './suggest.js';
export { openTerrain } from './terrain.js';
