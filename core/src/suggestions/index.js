export { acceptingEdits, decliningEdit } from './answers.js';
export { likelyShift } from './clocks/cameras.js';
export { findLikelyModes, suggest } from './suggest.js';
export { openTerrain } from './terrain.js';
