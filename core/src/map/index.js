export * from './closeUp.js';
export * from './labels.js';
export * from './paints.js';
export * from './pins.js';
export * from './projection.js';
export * from './trace.js';
export * from './trails.js';
export * from './views.js';
export * from './tiles/atlas.js';
export * from './tiles/grid.js';
export * from './tiles/pack.js';
export { linePath, parsePathData } from './paths.js';

export const MAP_CREDIT = '© OpenStreetMap · GeoNames · GSHHG · Natural Earth';
