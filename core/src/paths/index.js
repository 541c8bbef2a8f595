export { writeGpx } from './gpx.js';
export { drawLeg, encodePath } from './line.js';
export { dropStalePaths, listMissingPaths } from './lookups.js';
export { pathKey, readPathKey, withLegPaths } from './table.js';
